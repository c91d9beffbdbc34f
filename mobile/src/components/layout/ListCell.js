import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList cell that reports its layout to its current onLayout. A measurement can arrive after
 * the list has shrunk and recycled the cell. The earlier onLayout holds an index that no longer
 * exists, and FlashList throws "index out of bounds" for it.
 */
export default function ListCell({ index: _index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return <View onLayout={(event) => onLayoutRef.current?.(event)} {...viewProps} />;
}

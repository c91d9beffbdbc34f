import { useCallback, useState } from 'react';

/** Returns [size, onLayout]. size is 0 × 0 until the view has been laid out. */
export function useMeasuredSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = useCallback((event) => {
    const { width, height } = event.nativeEvent.layout;
    setSize((current) =>
      current.width === width && current.height === height ? current : { width, height },
    );
  }, []);
  return [size, handleLayout];
}

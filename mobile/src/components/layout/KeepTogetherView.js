import { View } from 'react-native';
import { usePageSpanRef } from '../../hooks/ui/usePageSpans';

/** A row that a CuedScrollView shows whole, or leaves for its next page. */
export default function KeepTogetherView(viewProps) {
  return <View ref={usePageSpanRef()} testID="keep-together" {...viewProps} />;
}

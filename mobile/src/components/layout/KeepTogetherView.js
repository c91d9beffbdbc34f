import { View } from 'react-native';
import { usePageSpanRef } from '../../hooks/ui/usePageSpans';

/** A view that a CuedScrollView does not split between pages. */
export default function KeepTogetherView(viewProps) {
  return <View ref={usePageSpanRef()} testID="keep-together" {...viewProps} />;
}

import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import Button from '../buttons/Button';

const OVERFLOW_TOLERANCE = 8;
const PAGE_FRACTION = 0.7;

/**
 * A scroll view that shows a "More" button below its content whenever the content overflows,
 * except above the keyboard, where the field needs the height.
 */
export default function CuedScrollView({ style, ...scrollProps }) {
  const { translate } = useLocale();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [{ height }, handleLayout] = useMeasuredSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasOverflow = height > 0 && contentHeight > height + OVERFLOW_TOLERANCE;

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    scrollOffsetRef.current = contentOffset.y;
    const remainingHeight = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAtEnd(remainingHeight <= OVERFLOW_TOLERANCE);
  }

  function scrollOnePage() {
    const y = isAtEnd ? 0 : scrollOffsetRef.current + height * PAGE_FRACTION;
    scrollViewRef.current.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <View onLayout={handleLayout} style={[styles.frame, style]}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        tabIndex={0}
        onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        {...scrollProps}
      />
      {hasOverflow && !isKeyboardVisible && (
        <View style={[styles.cue, { borderColor: palette.divider }]}>
          <Button
            variant="tinted"
            shape="pill"
            icon={isAtEnd ? 'arrow-up' : 'arrow-down'}
            label={translate(isAtEnd ? 'common.scrollToTop' : 'common.scrollDown')}
            onPress={scrollOnePage}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  cue: { alignItems: 'center', paddingTop: spacing.sm, borderTopWidth: 1 },
});

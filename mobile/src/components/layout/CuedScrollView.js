import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useLocale } from '../../context/LocaleContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { PageSpanContext, usePageSpans } from '../../hooks/ui/usePageSpans';
import { spacing } from '../../theme';
import { findNextPageTop, findPageBottom } from '../../utils/pageBreaks';
import Button from '../buttons/Button';

const OVERFLOW_TOLERANCE = 8;

/**
 * A scroll view that shows a "More" button below its content whenever the content overflows,
 * except above the keyboard, where the field needs the height. Each page then ends between lines
 * of text, and outside any KeepTogetherView. ref receives `{scrollToOffset(offset)}`.
 */
export default function CuedScrollView({ ref, style, ...scrollProps }) {
  const { translate } = useLocale();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const [cueSize, handleCueLayout] = useMeasuredSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const [page, setPage] = useState({ top: 0, needsScroll: false });
  const { spans, addElement } = usePageSpans(scrollViewRef, `${width}:${contentHeight}`);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasCue = height > 0 && contentHeight > height + OVERFLOW_TOLERANCE && !isKeyboardVisible;

  const layout = { spans, contentHeight, viewportHeight: height - cueSize.height };
  // page.top is out of range when contentHeight has decreased below it.
  const pageTop = page.top < contentHeight ? page.top : 0;
  const unusedHeight = hasCue
    ? pageTop + layout.viewportHeight - findPageBottom(layout, pageTop)
    : 0;

  // Scrolls after the render, because the last page.top is reachable only once unusedHeight is
  // applied.
  useEffect(() => {
    if (!page.needsScroll) return;
    scrollViewRef.current.scrollTo({ y: page.top, animated: !isMotionReduced });
  }, [page, isMotionReduced]);

  const scrollToOffset = (top) => setPage({ top, needsScroll: true });
  useImperativeHandle(ref, () => ({ scrollToOffset }));

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    scrollOffsetRef.current = contentOffset.y;
    const remainingHeight = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAtEnd(remainingHeight <= OVERFLOW_TOLERANCE);
  }

  function handleScrollEnd() {
    setPage({ top: Math.max(0, scrollOffsetRef.current), needsScroll: false });
  }

  function showNextPage() {
    scrollToOffset(isAtEnd ? 0 : findNextPageTop(layout, scrollOffsetRef.current));
  }

  return (
    <View onLayout={handleLayout} style={[styles.frame, style]}>
      <PageSpanContext value={hasCue ? addElement : null}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          tabIndex={0}
          onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
          onScroll={handleScroll}
          onScrollEndDrag={handleScrollEnd}
          onMomentumScrollEnd={handleScrollEnd}
          scrollEventThrottle={16}
          style={{ marginBottom: unusedHeight }}
          {...scrollProps}
        />
      </PageSpanContext>
      {hasCue && (
        <View onLayout={handleCueLayout} style={styles.cue}>
          <Button
            variant="tinted"
            shape="pill"
            icon={isAtEnd ? 'arrow-up' : 'arrow-down'}
            label={translate(isAtEnd ? 'common.scrollToTop' : 'common.scrollDown')}
            onPress={showNextPage}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  cue: { alignItems: 'center', paddingTop: spacing.sm },
});

import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useLayout } from '../../context/LayoutContext';
import { useKeyedState } from '../ui/useKeyedState';
import { useTimeout } from '../ui/useTimeout';
import { usePlayerMetrics } from './usePlayerMetrics';

const MAX_HEIGHT_RATIOS = { regular: 0.2, narrow: 0.16 };
const MIN_PAGE_LINE_COUNT = 2;

/**
 * Shows a long text one page of whole lines at a time, so that it leaves the photo its area.
 * While narrationMs, the duration of the whole narration, is not null, pages turn at its pace.
 * Spread scrollProps on a ScrollView whose key is text.
 */
export function useCaptionPaging({ text, textHeight, lineHeight, narrationMs }) {
  const { height } = useLayout();
  const maxHeight = height * MAX_HEIGHT_RATIOS[usePlayerMetrics().isNarrow ? 'narrow' : 'regular'];
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [firstLineIndex, setFirstLineIndex] = useKeyedState(text, 0);

  const lineCount = text ? Math.round(textHeight / lineHeight) : 0;
  const fittingLineCount = Math.floor(maxHeight / lineHeight);
  const pageLineCount = Math.max(MIN_PAGE_LINE_COUNT, fittingLineCount);
  const isLastPage = firstLineIndex + pageLineCount >= lineCount;

  function showNextPage() {
    const y = isLastPage ? 0 : (firstLineIndex + pageLineCount) * lineHeight;
    scrollViewRef.current.scrollTo({ y, animated: !isMotionReduced });
  }

  const pageMs = narrationMs && !isLastPage ? (narrationMs * pageLineCount) / lineCount : null;
  useTimeout(showNextPage, pageMs, firstLineIndex);

  return {
    hasPages: lineCount > pageLineCount,
    isLastPage,
    showNextPage,
    scrollProps: {
      ref: scrollViewRef,
      style: { flexGrow: 0, maxHeight: pageLineCount * lineHeight },
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        setFirstLineIndex(Math.round(nativeEvent.contentOffset.y / lineHeight)),
    },
  };
}

import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';

/** Holds addElement of usePageSpans while the enclosing CuedScrollView overflows. */
export const PageSpanContext = createContext(null);

/**
 * Returns the ref for a view that no page of the enclosing CuedScrollView should cut. With
 * lineHeight, it is a text that can break between lines. A new contentKey measures it again.
 */
export function usePageSpanRef({ lineHeight, contentKey } = {}) {
  const addElement = useContext(PageSpanContext);
  const ref = useRef(null);
  useEffect(() => addElement?.({ ref, lineHeight }), [addElement, lineHeight, contentKey]);
  return ref;
}

function measureSpan({ ref, lineHeight }, contentView) {
  return new Promise((resolve) =>
    ref.current.measureLayout(
      contentView,
      (_left, top, _width, height) => resolve([{ top, bottom: top + height, lineHeight }]),
      () => resolve([]),
    ),
  );
}

/** Returns the spans of the added elements in a scroll view. A new layoutKey measures them again. */
export function usePageSpans(scrollViewRef, layoutKey) {
  const [elements, setElements] = useState([]);
  const [spans, setSpans] = useState([]);

  const addElement = useCallback((element) => {
    setElements((current) => [...current, element]);
    return () => setElements((current) => current.filter((other) => other !== element));
  }, []);

  useEffect(() => {
    const mountedElements = elements.filter(({ ref }) => ref.current);
    if (mountedElements.length === 0) return undefined;
    let isCurrent = true;
    const contentView = scrollViewRef.current.getInnerViewRef();
    Promise.all(mountedElements.map((element) => measureSpan(element, contentView))).then(
      (results) => isCurrent && setSpans(results.flat()),
    );
    return () => {
      isCurrent = false;
    };
  }, [elements, layoutKey, scrollViewRef]);

  return { spans, addElement };
}

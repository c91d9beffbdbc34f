/**
 * Runs in the page and returns one description for each control without a role, a label or a 56 pt
 * target, and for each text that is clipped, off screen, overlapped, broken inside a word or not
 * resolved.
 */
export function findLayoutViolations() {
  const MIN_TARGET_SIZE = 56;
  const TOLERANCE_PX = 1.5;
  // Longer tokens, such as e-mail addresses, cannot fit one line at every text size.
  const MAX_UNBREAKABLE_WORD_LENGTH = 16;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';
  const UNRESOLVED_VALUE_PATTERN = /\[missing |\[object |\{\{|\b(undefined|NaN|Invalid Date)\b/;
  const rootElement = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const violations = [];
  const lineBoxes = [];

  const isExposed = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [inert]');
  const isScrollable = (overflow) => overflow === 'auto' || overflow === 'scroll';
  // A glyph box is taller than a tight line box, although no ink lies outside the line.
  const getVerticalTolerance = (element) => parseFloat(getComputedStyle(element).fontSize) / 4;

  function checkControl(element) {
    const label = (element.getAttribute('aria-label') ?? element.innerText).trim();
    const { width, height } = element.getBoundingClientRect();
    if (!element.matches(CONTROL_SELECTOR)) {
      violations.push(`control has no role: "${label}"`);
    }
    if (!/[\p{L}\p{N}]/u.test(label)) {
      violations.push(`control has no label: ${element.outerHTML.slice(0, 120)}`);
    }
    if (Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE_PX) {
      violations.push(`target is ${Math.round(width)}x${Math.round(height)}: "${label}"`);
    }
  }

  /** Tests one axis against each clipping ancestor up to the first that scrolls on that axis. */
  function isClipped(
    textBounds,
    element,
    { start, end, overflowProperty, viewportSize, tolerance },
  ) {
    const exceedsBounds = (bounds) =>
      textBounds[start] < bounds[start] - tolerance || textBounds[end] > bounds[end] + tolerance;
    for (let ancestor = element; ancestor !== document.body; ancestor = ancestor.parentElement) {
      const overflow = getComputedStyle(ancestor)[overflowProperty];
      if (isScrollable(overflow)) {
        return false;
      }
      if (overflow !== 'visible' && exceedsBounds(ancestor.getBoundingClientRect())) {
        return true;
      }
    }
    // The guest page scrolls as a document, and only vertically. The app's body hides its overflow.
    if (
      overflowProperty === 'overflowY' &&
      getComputedStyle(document.body).overflowY === 'visible'
    ) {
      return false;
    }
    return exceedsBounds({ [start]: 0, [end]: viewportSize });
  }

  function checkText(textNode) {
    const element = textNode.parentElement;
    const range = document.createRange();
    if (UNRESOLVED_VALUE_PATTERN.test(textNode.data)) {
      violations.push(`text has an unresolved value: "${textNode.data.slice(0, 60)}"`);
    }
    const axes = [
      {
        start: 'left',
        end: 'right',
        overflowProperty: 'overflowX',
        // On a phone, innerWidth grows to include whatever overflows the screen.
        viewportSize: document.documentElement.clientWidth,
        tolerance: TOLERANCE_PX,
      },
      {
        start: 'top',
        end: 'bottom',
        overflowProperty: 'overflowY',
        viewportSize: innerHeight,
        tolerance: getVerticalTolerance(element),
      },
    ];
    for (const { 0: word, index } of textNode.data.matchAll(/[^\s\-–/]+/gu)) {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size;
      if (lineCount > 1 && word.length <= MAX_UNBREAKABLE_WORD_LENGTH) {
        violations.push(`word is broken across lines: "${word}"`);
      }
      if (axes.some((axis) => isClipped(range.getBoundingClientRect(), element, axis))) {
        violations.push(`text is clipped or off screen: "${textNode.data.slice(0, 60)}"`);
        return;
      }
    }
  }

  /**
   * Returns the nearest ancestor that scrolls or is a snackbar. Texts in different layers can cover
   * each other, as the tab bar covers a list, because the user can uncover them.
   */
  function findLayer(element) {
    const { overflowX, overflowY } = getComputedStyle(element);
    const isLayer = [overflowX, overflowY].some(isScrollable) || element.matches('[role=status]');
    return isLayer || element === rootElement ? element : findLayer(element.parentElement);
  }

  function collectLineBoxes(textNode) {
    const text = textNode.data.trim().slice(0, 60);
    if (!text) return;
    const layer = findLayer(textNode.parentElement);
    const inset = getVerticalTolerance(textNode.parentElement);
    const range = document.createRange();
    range.selectNodeContents(textNode);
    for (const { left, right, top, bottom } of range.getClientRects()) {
      lineBoxes.push({
        textNode,
        text,
        layer,
        left,
        right,
        top: top + inset,
        bottom: bottom - inset,
      });
    }
  }

  function findOverlaps() {
    const isOverlapping = (first, second) =>
      first.layer === second.layer &&
      // A line that ends in an ellipsis has two boxes.
      !(first.textNode === second.textNode && first.top === second.top) &&
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE_PX &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE_PX;
    const descriptions = lineBoxes.flatMap((lineBox, index) =>
      lineBoxes
        .slice(index + 1)
        .filter((otherBox) => isOverlapping(lineBox, otherBox))
        .map((otherBox) => `text overlaps: "${lineBox.text}" and "${otherBox.text}"`),
    );
    return new Set(descriptions);
  }

  [...rootElement.querySelectorAll(`${CONTROL_SELECTOR}, [tabindex="0"]`)]
    .filter(
      (element) =>
        element.matches(CONTROL_SELECTOR) || getComputedStyle(element).cursor === 'pointer',
    )
    .filter(isExposed)
    .forEach(checkControl);

  const textWalker = document.createTreeWalker(rootElement, NodeFilter.SHOW_TEXT);
  while (textWalker.nextNode()) {
    const { parentElement } = textWalker.currentNode;
    if (isExposed(parentElement) && !parentElement.matches('textarea')) {
      checkText(textWalker.currentNode);
      collectLineBoxes(textWalker.currentNode);
    }
  }
  return [...violations, ...findOverlaps()];
}

/**
 * Runs in the page and returns one description for each line of text, and each KeepTogetherView,
 * that the top or bottom edge of a scroll view clips.
 */
export function findClippedRows() {
  const ROW_TOLERANCE_PX = 2;
  // A taller row may be split between its lines.
  const MAX_WHOLE_ROW_FRACTION = 0.4;
  const rootElement = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const violations = new Set();

  function checkBounds(element, { top, bottom, height }, tolerance) {
    let scrollView = element;
    while (scrollView && !/auto|scroll/.test(getComputedStyle(scrollView).overflowY)) {
      scrollView = scrollView.parentElement;
    }
    if (!scrollView || element.closest('[aria-hidden=true], [inert]')) return;
    const viewport = scrollView.getBoundingClientRect();
    const isClipped = [viewport.top, viewport.bottom].some(
      (edge) => top + tolerance < edge && edge < bottom - tolerance,
    );
    if (isClipped && height < viewport.height * MAX_WHOLE_ROW_FRACTION) {
      violations.add(`row is clipped: "${element.textContent.slice(0, 60)}"`);
    }
  }

  for (const row of rootElement.querySelectorAll('[data-testid=keep-together]')) {
    checkBounds(row, row.getBoundingClientRect(), ROW_TOLERANCE_PX);
  }
  const textWalker = document.createTreeWalker(rootElement, NodeFilter.SHOW_TEXT);
  while (textWalker.nextNode()) {
    const { data, parentElement } = textWalker.currentNode;
    // An icon is a glyph too.
    if (!/[\p{L}\p{N}]/u.test(data)) continue;
    const range = document.createRange();
    range.selectNodeContents(textWalker.currentNode);
    const tolerance = parseFloat(getComputedStyle(parentElement).fontSize) / 4;
    for (const line of range.getClientRects()) checkBounds(parentElement, line, tolerance);
  }
  return [...violations];
}

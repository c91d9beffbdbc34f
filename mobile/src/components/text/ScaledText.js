import { Children } from 'react';
import { Text } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { usePageSpanRef } from '../../hooks/ui/usePageSpans';
import { resolveTextStyle } from '../../theme';

// Screen padding, card padding and one icon: what usually shares a line with text.
const DEFAULT_RESERVED_WIDTH = 100;

function extractText(children) {
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

/**
 * All text in the app. variant and weight are defined in theme/typography.js; color is a palette
 * token. In a narrow container, pass availableWidth so that the longest word still fits a line.
 * Texts that must share one size pass all of their words as fittedText.
 */
export default function ScaledText({
  variant = 'body',
  weight,
  color = 'primaryText',
  align,
  maxScale,
  availableWidth,
  fittedText,
  style,
  children,
  ...textProps
}) {
  const palette = usePalette();
  const { width, textScale, isTablet } = useLayout();
  const text = extractText(children);
  const textStyle = resolveTextStyle({
    variant,
    weight,
    textScale,
    maxScale,
    isTablet,
    text: fittedText ?? text,
    availableWidth: availableWidth > 0 ? availableWidth : width - DEFAULT_RESERVED_WIDTH,
  });
  const ref = usePageSpanRef({ lineHeight: textStyle.lineHeight, contentKey: text });

  return (
    <Text
      ref={ref}
      // textScale already includes the system's font scale.
      allowFontScaling={false}
      style={[textStyle, { color: palette[color], textAlign: align }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

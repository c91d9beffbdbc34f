import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScaledText } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { radius, spacing } from '../../../theme';
import PinKeypad from './PinKeypad';

const PIN_LENGTH = 4;
const COLUMN_WIDTHS = { phone: 340, tablet: 460 };

function PinDots({ enteredCount }) {
  const { translate } = useLocale();
  const palette = usePalette();
  const label = translate('settings.pin.progress', { enteredCount, length: PIN_LENGTH });
  const filledColors = { borderColor: palette.accentText, backgroundColor: palette.accentText };
  useAnnouncement(enteredCount > 0 ? label : null);

  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < enteredCount ? filledColors : { borderColor: palette.inputBorder },
          ]}
        />
      ))}
    </View>
  );
}

/** Awaits onComplete(pin) after the last digit, then starts again. error replaces hint. */
export default function PinInput({ hint, error, action, onComplete }) {
  const { isLandscape, isTablet } = useLayout();
  const [digits, setDigits] = useState('');
  const isComplete = digits.length === PIN_LENGTH;
  const columnStyle = [
    styles.column,
    { maxWidth: COLUMN_WIDTHS[isTablet ? 'tablet' : 'phone'] },
    isLandscape && styles.landscapeColumn,
  ];
  useAnnouncement(error);

  async function changeDigits(newDigits) {
    if (isComplete) return;
    setDigits(newDigits);
    if (newDigits.length < PIN_LENGTH) return;
    await onComplete(newDigits);
    setDigits('');
  }

  return (
    <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
      <View style={[columnStyle, styles.summary]}>
        <ScaledText
          role={error ? 'alert' : undefined}
          align="center"
          color={error ? 'dangerText' : 'secondaryText'}
          weight={error ? 'medium' : 'regular'}
          // Larger text would push the keypad off the screen.
          maxScale={1.3}
        >
          {error ?? hint}
        </ScaledText>
        <PinDots enteredCount={digits.length} />
        {isLandscape && action}
      </View>
      <View style={columnStyle}>
        <PinKeypad
          isLastDigit={digits.length === PIN_LENGTH - 1}
          onDigit={(digit) => changeDigits(digits + digit)}
          onDelete={() => changeDigits(digits.slice(0, -1))}
        />
      </View>
      {!isLandscape && action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  landscapeContainer: { flexDirection: 'row', gap: spacing.xl },
  column: { width: '100%' },
  landscapeColumn: { flex: 1 },
  summary: { flexGrow: 1, maxHeight: 240, justifyContent: 'center', gap: spacing.lg },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl, padding: spacing.xs },
  dot: { width: 26, height: 26, borderWidth: 2, borderRadius: radius.round },
});

import { StyleSheet, View } from 'react-native';
import { BasePressable, Icon, ScaledText, SurfaceCard } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { sizes, spacing } from '../../../theme';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_HEIGHTS = { phone: 76, tablet: 112 };
const MIN_TALL_WINDOW_HEIGHT = 760;

/** isLastDigit: the next digit completes the PIN, so a repeat of it would start another entry. */
export default function PinKeypad({ isLastDigit, onDigit, onDelete }) {
  const { translate } = useLocale();
  const { height, isTablet } = useLayout();
  const isTall = height >= MIN_TALL_WINDOW_HEIGHT;
  const keyHeight = KEY_HEIGHTS[isTablet ? 'tablet' : 'phone'];
  const gapStyle = { gap: isTall ? spacing.md : spacing.xs };
  const keyStyle = [styles.key, { height: isTall ? keyHeight : sizes.touchTarget }];

  const renderDigitKey = (digit) => (
    <View key={digit} style={styles.cell}>
      <SurfaceCard
        label={digit}
        isRepeatable={!isLastDigit}
        onPress={() => onDigit(digit)}
        style={keyStyle}
      >
        <ScaledText variant="title" weight="semibold" maxScale={1.25}>
          {digit}
        </ScaledText>
      </SurfaceCard>
    </View>
  );

  return (
    <View style={gapStyle}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={[styles.row, gapStyle]}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={[styles.row, gapStyle]}>
        <View style={styles.cell} />
        {renderDigitKey('0')}
        <BasePressable
          label={translate('settings.pin.deleteDigit')}
          isRepeatable
          onPress={onDelete}
          style={[styles.cell, keyStyle]}
        >
          <Icon name="backspace" size={36} color="accentText" />
        </BasePressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  key: { alignItems: 'center', justifyContent: 'center', padding: 0 },
});

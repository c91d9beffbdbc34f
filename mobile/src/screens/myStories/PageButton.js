import { StyleSheet, View } from 'react-native';
import { Button, StackedButton } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';

const DIRECTIONS = {
  newer: { variant: 'surface', icon: 'chevron-back' },
  older: { variant: 'primary', icon: 'chevron-forward' },
};
const MAX_LONG_LABEL_SCALE = 1.3;
const SIDE_BUTTON_WIDTH = 124;

/** Shows the `newer` or `older` page. Without onPress, it renders an empty slot. */
export default function PageButton({ direction, onPress }) {
  const { translate } = useLocale();
  const { isShort, isTablet, textScale } = useLayout();
  const getLabels = (name) => translate(`myStories.${name}`);
  const { short: shortLabel, long: longLabel } = getLabels(direction);
  const buttonProps = { ...DIRECTIONS[direction], 'aria-label': longLabel, onPress };

  return (
    <View style={[styles.slot, isShort ? styles.sideSlot : styles.fill]}>
      {onPress &&
        (isTablet ? (
          <Button
            label={textScale > MAX_LONG_LABEL_SCALE ? shortLabel : longLabel}
            style={styles.tabletButton}
            {...buttonProps}
          />
        ) : (
          <StackedButton
            label={shortLabel}
            fittedText={`${getLabels('newer').short} ${getLabels('older').short}`}
            style={isShort && styles.sideButton}
            {...buttonProps}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row' },
  fill: { flex: 1 },
  sideSlot: { width: SIDE_BUTTON_WIDTH, alignItems: 'center' },
  sideButton: { minHeight: 112 },
  tabletButton: { flex: 1, minHeight: 76 },
});

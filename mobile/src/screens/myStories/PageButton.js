import { StyleSheet, View } from 'react-native';
import { Button, StackedButton } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';

const DIRECTIONS = {
  newer: { variant: 'surface', icon: 'chevron-back' },
  older: { variant: 'primary', icon: 'chevron-forward' },
};
const SIDE_BUTTON_WIDTH = 112;

/** Turns to the `newer` or `older` page. Without onPress, it only holds the button's space. */
export default function PageButton({ direction, onPress }) {
  const { translate } = useLocale();
  const { isShort, isTablet } = useLayout();
  const getLabels = (name) => translate(`myStories.${name}`);
  const { short: shortLabel, long: longLabel } = getLabels(direction);
  const buttonProps = { ...DIRECTIONS[direction], onPress };

  return (
    <View style={[styles.slot, isShort ? styles.sideSlot : styles.fill]}>
      {onPress &&
        (isTablet ? (
          <Button label={longLabel} style={styles.tabletButton} {...buttonProps} />
        ) : (
          <StackedButton
            shape="small"
            label={shortLabel}
            aria-label={longLabel}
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

import { StyleSheet, View } from 'react-native';
import { Button, ScaledText } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useHomeActions } from '../../hooks/home/useHomeActions';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { radius, spacing } from '../../theme';
import { usePaneWidth } from './HomePane';

// A button's widths from which its longest label fits an equal column, and fits beside its icon.
const MIN_EQUAL_COLUMN_WIDTH_EM = 5.9;
const MIN_UNSTACKED_WIDTH_EM = 7.8;
const BUTTON_PADDING = spacing.xs;
const MAX_SHOWN_COUNT = 99;

function ActionButton({
  action: { icon, labelKey, routeName, count, countKey },
  style,
  ...buttonProps
}) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { isTablet } = useLayout();
  const palette = usePalette();
  const label = translate(labelKey);
  const countColors = {
    backgroundColor: palette.declineBackground,
    borderColor: palette.screenBackground,
  };

  return (
    <View style={style}>
      <Button
        variant="tinted"
        shape={isTablet ? 'regular' : 'compact'}
        icon={icon}
        label={label}
        aria-label={count > 0 ? `${label}, ${translate(countKey, { count })}` : label}
        onPress={() => openRoute(routeName)}
        style={[styles.button, isTablet && styles.tabletButton]}
        {...buttonProps}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.count, countColors]}>
          <ScaledText variant="label" weight="bold" color="actionText" maxScale={1.1}>
            {Math.min(count, MAX_SHOWN_COUNT)}
          </ScaledText>
        </View>
      )}
    </View>
  );
}

/** The senior's buttons. Each is shown only while it would work. */
export default function HomeActions() {
  const { em, gap } = useHomeMetrics();
  const { translate } = useLocale();
  const widthEm = usePaneWidth() / em;
  const actions = useHomeActions();
  if (actions.length === 0) return null;

  const columnWidthEm = widthEm / actions.length;
  // The labels share one row, so they are fitted as one word to the width that they have together.
  const labelProps = {
    isStacked: actions.length > 1 && columnWidthEm < MIN_UNSTACKED_WIDTH_EM,
    fittedText: actions.map(({ labelKey }) => translate(labelKey)).join(''),
    availableWidth: widthEm * em + gap - actions.length * (2 * BUTTON_PADDING + gap),
  };

  return (
    <View style={[styles.row, { gap }]}>
      {actions.map((action) => (
        <ActionButton
          key={action.routeName}
          action={action}
          style={
            columnWidthEm >= MIN_EQUAL_COLUMN_WIDTH_EM ? styles.equalColumn : styles.contentColumn
          }
          {...labelProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  equalColumn: { flex: 1 },
  contentColumn: { flexGrow: 1, maxWidth: '100%' },
  button: { paddingHorizontal: BUTTON_PADDING },
  tabletButton: { paddingVertical: spacing.sm },
  count: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.xs,
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 2,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});

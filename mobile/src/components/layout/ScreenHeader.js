import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { useScreenInsets } from '../../hooks/ui/useScreenInsets';
import { sizes, spacing } from '../../theme';
import Button from '../buttons/Button';
import HomeButton from '../buttons/HomeButton';
import IconButton from '../buttons/IconButton';
import ScaledText from '../text/ScaledText';

/** Returns the number of screens below this one in the stack; 0 for a tab. */
function useStackIndex() {
  const { key } = useRoute();
  return useNavigationState(({ type, routes }) =>
    type === 'stack' ? routes.findIndex((route) => route.key === key) : 0,
  );
}

function BackButton({ hasVisibleLabel, labelProps, onPress }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const buttonProps = {
    variant: 'surface',
    icon: 'arrow-back',
    label: translate('common.back'),
    onPress,
  };
  return hasVisibleLabel ? (
    <Button shape="compact" isStacked={shouldStack} {...labelProps} {...buttonProps} />
  ) : (
    <IconButton {...buttonProps} />
  );
}

/**
 * A title with an optional mainButton and action. A pushed screen also gets Back, and on the
 * senior's device Home. onBack replaces the default of popping the screen. maxWidth is the body's.
 */
export default function ScreenHeader({ title, mainButton, action, onBack, maxWidth }) {
  const navigation = useNavigation();
  const { translate } = useLocale();
  const stackIndex = useStackIndex();
  const { isSenior } = useSession();
  const { shouldStack, sizeClass } = useLayout();
  const [titleSize, handleTitleLayout] = useMeasuredSize();

  const hasHome = isSenior && stackIndex > 0;
  const hasBack = Boolean(onBack) || stackIndex > (hasHome ? 1 : 0);
  const controlCount = [hasHome, hasBack, mainButton || action].filter(Boolean).length;
  const hasTitleRow = controlCount > 1 && (hasHome ? sizeClass !== 'wide' : shouldStack);
  const isActionInTitleRow = hasTitleRow && hasHome && hasBack;
  // Home stays in the window's corner, as in the Story Player, however narrow the body is.
  const { horizontal, contentWidth } = useScreenInsets(hasHome ? Infinity : maxWidth);
  // Home and Back share one row and one label size. spacing.md is a Button's padding.
  const labelProps = hasBack && {
    fittedText: `${translate('common.home')} ${translate('common.back')}`,
    availableWidth: (contentWidth - spacing.sm) / 2 - 2 * spacing.md,
  };
  const heading = (
    <View style={styles.title}>
      <ScaledText
        role="heading"
        variant={hasBack || hasHome ? 'subtitle' : 'title'}
        // The header does not scroll, so its title grows less than other text.
        maxScale={hasHome && !hasTitleRow ? 1.1 : 1.25}
        availableWidth={titleSize.width - spacing.sm}
        numberOfLines={3}
        onLayout={handleTitleLayout}
      >
        {title}
      </ScaledText>
    </View>
  );

  const actions = (mainButton || action) && (
    <View style={styles.action}>
      {mainButton}
      {action}
    </View>
  );

  return (
    <View style={[styles.header, { paddingHorizontal: horizontal }]}>
      <View style={[styles.row, styles.controlRow, hasTitleRow && styles.wrappingRow]}>
        {hasHome && <HomeButton {...labelProps} />}
        {hasBack && (
          <BackButton
            hasVisibleLabel={hasHome}
            labelProps={labelProps}
            onPress={onBack ?? navigation.goBack}
          />
        )}
        {!hasTitleRow && heading}
        {!isActionInTitleRow && actions}
      </View>
      {hasTitleRow && (
        <View style={styles.row}>
          {heading}
          {isActionInTitleRow && actions}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  controlRow: { minHeight: sizes.touchTarget },
  wrappingRow: { flexWrap: 'wrap', gap: spacing.sm },
  title: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
});

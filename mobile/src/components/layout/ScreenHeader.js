import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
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

function BackButton({ hasVisibleLabel, onPress }) {
  const { translate } = useLocale();
  const buttonProps = {
    variant: 'surface',
    icon: 'arrow-back',
    label: translate('common.back'),
    onPress,
  };
  return hasVisibleLabel ? (
    <Button shape="compact" maxScale={1.3} hasRepeatGuard {...buttonProps} />
  ) : (
    <IconButton {...buttonProps} />
  );
}

/**
 * A title with an optional action. A pushed screen also gets Back, and on the senior's device
 * Home. onBack replaces the default of popping the screen.
 */
export default function ScreenHeader({ title, action, onBack }) {
  const navigation = useNavigation();
  const stackIndex = useStackIndex();
  const { isSenior } = useSession();
  const { shouldStack } = useLayout();
  const [titleSize, handleTitleLayout] = useMeasuredSize();

  const hasHome = isSenior && stackIndex > 0;
  const hasBack = Boolean(onBack) || stackIndex > (hasHome ? 1 : 0);
  const hasTitleRow = hasHome || (shouldStack && hasBack && Boolean(action));
  const heading = (
    <ScaledText
      role="heading"
      variant={hasBack || hasHome ? 'subtitle' : 'title'}
      // The header does not scroll, so its title grows less than other text.
      maxScale={1.25}
      availableWidth={titleSize.width - spacing.sm}
      numberOfLines={3}
      onLayout={handleTitleLayout}
    >
      {title}
    </ScaledText>
  );

  return (
    <View style={styles.header}>
      <View style={[styles.row, hasTitleRow && styles.wrappingRow]}>
        {hasHome && <HomeButton />}
        {hasBack && <BackButton hasVisibleLabel={hasHome} onPress={onBack ?? navigation.goBack} />}
        {!hasTitleRow && <View style={styles.title}>{heading}</View>}
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {hasTitleRow && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  wrappingRow: { flexWrap: 'wrap', gap: spacing.sm },
  title: { flex: 1 },
  action: { marginLeft: 'auto' },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import Button from '../buttons/Button';
import Icon from '../text/Icon';
import ScaledText from '../text/ScaledText';
import SectionHeading from '../text/SectionHeading';

function StateIcon({ icon, tone, isSmall }) {
  const palette = usePalette();
  const size = isSmall ? 56 : 88;
  const ringStyle = {
    padding: isSmall ? spacing.sm : spacing.lg,
    backgroundColor: palette[`${tone}Background`],
  };
  const discStyle = {
    width: size,
    height: size,
    backgroundColor: palette.cardBackground,
    boxShadow: palette.cardShadow,
  };
  return (
    <View style={[styles.circle, ringStyle]}>
      <View style={[styles.circle, discStyle]}>
        <Icon name={icon} size={size / 2} color={`${tone}Text`} />
      </View>
    </View>
  );
}

/**
 * An icon, an optional title, one sentence and one action (Button props), centred in the space
 * that it is given. The icon yields its space to the action in a short window or with large text,
 * and whatever still does not fit scrolls.
 */
export default function EmptyState({ icon, tone = 'accent', title, message, action, children }) {
  const { isShort, shouldStack, isSmall } = useLayout();
  const isCompact = isSmall || shouldStack;
  const hasIcon = !isShort && !(shouldStack && action);
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
    >
      {hasIcon && <StateIcon icon={icon} tone={tone} isSmall={isCompact} />}
      <View style={styles.column}>
        {title ? (
          <SectionHeading variant="heading" align="center">
            {title}
          </SectionHeading>
        ) : null}
        {message ? (
          <ScaledText
            variant={shouldStack ? 'secondary' : 'body'}
            color="secondaryText"
            align="center"
          >
            {message}
          </ScaledText>
        ) : null}
        {action && <Button style={styles.action} {...action} />}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compactContent: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  column: { width: '100%', maxWidth: 440, gap: spacing.sm },
  action: { marginTop: spacing.lg },
});

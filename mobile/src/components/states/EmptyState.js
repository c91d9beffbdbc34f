import { ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import Button from '../buttons/Button';
import Icon from '../text/Icon';
import ScaledText from '../text/ScaledText';
import SectionHeading from '../text/SectionHeading';

/**
 * An icon, an optional title, one sentence and one action (Button props), centred in the space
 * that it is given. It scrolls when large text does not fit that space.
 */
export default function EmptyState({ icon, tone = 'accent', title, message, action, children }) {
  const palette = usePalette();
  const discColors = { backgroundColor: palette.cardBackground, boxShadow: palette.cardShadow };
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={[styles.ring, { backgroundColor: palette[`${tone}Background`] }]}>
        <View style={[styles.disc, discColors]}>
          <Icon name={icon} size={44} color={`${tone}Text`} />
        </View>
      </View>
      <View style={styles.column}>
        {title ? (
          <SectionHeading variant="heading" align="center">
            {title}
          </SectionHeading>
        ) : null}
        {message ? (
          <ScaledText color="secondaryText" align="center">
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
  ring: { padding: spacing.lg, borderRadius: radius.round },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  column: { width: '100%', maxWidth: 440, gap: spacing.sm },
  action: { marginTop: spacing.lg },
});

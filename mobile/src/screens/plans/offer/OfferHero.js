import { StyleSheet, View } from 'react-native';
import { GradientSurface, PrintCollage, ScaledText, SectionHeading } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { radius, spacing } from '../../../theme';
import MemberAvatar from '../../shared/MemberAvatar';

const AVATAR_SIZE = 68;
const COLLAGE_WIDTH = 164;

/** The user and the senior, on either side of the photos that they would watch together. */
export default function OfferHero({ senior }) {
  const { translate } = useLocale();
  const { user } = useSession();
  const headline = senior
    ? translate('plans.offer.headlineWithName', { name: senior.displayName })
    : translate('plans.offer.headline');

  return (
    <GradientSurface style={styles.hero}>
      <View aria-hidden style={styles.artwork}>
        <View style={styles.avatar}>
          <MemberAvatar member={user} size={AVATAR_SIZE} hasRing />
        </View>
        <PrintCollage width={COLLAGE_WIDTH} />
        <View style={styles.avatar}>
          <MemberAvatar member={senior} size={AVATAR_SIZE} hasRing />
        </View>
      </View>
      <SectionHeading variant="heading" weight="bold" color="actionText" align="center">
        {headline}
      </SectionHeading>
      <ScaledText variant="secondary" color="actionText" align="center">
        {translate('plans.offer.tagline')}
      </ScaledText>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, padding: spacing.lg, borderRadius: radius.card },
  artwork: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  avatar: { zIndex: 1, marginHorizontal: -spacing.md },
});

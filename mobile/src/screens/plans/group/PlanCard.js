import { TZDate } from '@date-fns/tz';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Button,
  GradientSurface,
  Icon,
  ScaledText,
  SectionHeading,
  SurfaceCard,
} from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useDeviceMinute } from '../../../hooks/ui/useDeviceMinute';
import { radius, spacing } from '../../../theme';

const STATUS_BADGES = {
  active: { tone: 'success', icon: 'checkmark-circle' },
  grace: { tone: 'warning', icon: 'time' },
  expired: { tone: 'danger', icon: 'close-circle' },
};

export default function PlanCard({ group }) {
  const { translate, formatDate } = useLocale();
  const { timeZone } = useDeviceMinute();
  const { openRoute } = useAppNavigation();
  const { shouldStack } = useLayout();
  const { plan, planStatus } = group;
  const isActive = planStatus === 'active';
  const endsAt = isActive ? group.planExpiresAt : group.planGraceEndsAt;
  const date = endsAt && formatDate(new TZDate(endsAt, timeZone));
  const badge = STATUS_BADGES[planStatus];

  return (
    <SurfaceCard>
      <View style={styles.header}>
        {!shouldStack && (
          <GradientSurface style={styles.emblem}>
            <Icon name={plan === 'none' ? 'heart' : 'sparkles'} size={30} color="actionText" />
          </GradientSurface>
        )}
        <View style={styles.titles}>
          <SectionHeading variant="subheading">{translate(`plans.names.${plan}`)}</SectionHeading>
          {badge && <Badge label={translate(`plans.statuses.${planStatus}`)} {...badge} />}
        </View>
      </View>
      <ScaledText variant="secondary" color="secondaryText">
        {translate(`plans.statusDescriptions.${planStatus}`, { date })}
      </ScaledText>
      <Button
        variant={isActive ? 'tinted' : 'primary'}
        shape="compact"
        label={translate('plans.seePlans')}
        onPress={() => openRoute('PlanOffer', plan === 'none' ? undefined : { plan })}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  emblem: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  titles: { flex: 1, gap: spacing.xs },
});

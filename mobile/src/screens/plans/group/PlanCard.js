import { StyleSheet, View } from 'react-native';
import { Badge, Button, ScaledText, SectionHeading, SurfaceCard } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { spacing } from '../../../theme';

const STATUS_BADGES = {
  active: { tone: 'success', icon: 'checkmark-circle' },
  grace: { tone: 'warning', icon: 'time' },
  expired: { tone: 'danger', icon: 'close-circle' },
};

export default function PlanCard({ group }) {
  const { translate, formatDate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { plan, planStatus } = group;
  const isActive = planStatus === 'active';
  const endsAt = isActive ? group.planExpiresAt : group.planGraceEndsAt;
  const date = endsAt && formatDate(new Date(endsAt));
  const badge = STATUS_BADGES[planStatus];

  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <SectionHeading variant="subheading" style={styles.shrinkable}>
          {translate(`plans.names.${plan}`)}
        </SectionHeading>
        {badge && (
          <Badge
            label={translate(`plans.statuses.${planStatus}`)}
            style={styles.shrinkable}
            {...badge}
          />
        )}
      </View>
      <ScaledText variant="secondary" color="secondaryText">
        {translate(`plans.statusDescriptions.${planStatus}`, { date })}
      </ScaledText>
      <Button
        variant={isActive ? 'tinted' : 'primary'}
        shape="compact"
        icon="sparkles"
        label={translate('plans.seePlans')}
        onPress={() => openRoute('PlanOffer', plan === 'none' ? undefined : { plan })}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});

import { TZDate } from '@date-fns/tz';
import { StyleSheet, View } from 'react-native';
import { IconText, MemberAvatar, ScaledText, SectionHeading, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { spacing } from '../../theme';
import { getTimeZoneCity } from '../../utils/timeZoneCity';

function LocalTime({ timeZone }) {
  const { translate, formatTime } = useLocale();
  const now = useCurrentMinute();
  return (
    <ScaledText variant="secondary" color="secondaryText">
      {translate('family.localTime', {
        time: formatTime(new TZDate(now, timeZone)),
        city: getTimeZoneCity(timeZone),
      })}
    </ScaledText>
  );
}

export default function SeniorCard({ senior, group }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  return (
    <SurfaceCard>
      <View style={[styles.identity, !shouldStack && styles.row]}>
        <MemberAvatar member={senior} size={68} />
        <View style={!shouldStack && styles.rowDetails}>
          <SectionHeading variant="heading">{senior.displayName}</SectionHeading>
          <IconText icon="checkmark-circle" color="successText">
            {translate('family.devicePaired')}
          </IconText>
          <LocalTime timeZone={group.timeZone} />
        </View>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  identity: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowDetails: { flex: 1 },
});

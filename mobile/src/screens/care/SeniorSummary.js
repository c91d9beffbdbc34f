import { TZDate } from '@date-fns/tz';
import { StyleSheet, View } from 'react-native';
import { BasePressable, Icon, IconText, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useGroupTimeZone } from '../../hooks/calendar/useGroupTimeZone';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { spacing } from '../../theme';
import { summarizeDeviceStatus } from '../../utils/care/deviceStatus';
import { getTimeZoneCity } from '../../utils/timeZones';
import MemberAvatar from '../shared/MemberAvatar';

/** The senior's photo, name, device status and local time. With onPress it is one button. */
export default function SeniorSummary({ senior, status, onPress }) {
  const locale = useLocale();
  const { shouldStack } = useLayout();
  const now = useCurrentMinute();
  const timeZone = useGroupTimeZone();
  const { icon, color, text } = summarizeDeviceStatus(status, now, locale);
  const localTime = locale.translate('family.localTime', {
    time: locale.formatTime(new TZDate(now, timeZone)),
    city: getTimeZoneCity(timeZone),
  });
  const style = [styles.summary, !shouldStack && styles.row];

  const content = (
    <>
      <MemberAvatar member={senior} size={68} />
      <View style={!shouldStack && styles.flexible}>
        <View style={styles.row}>
          <ScaledText variant="heading" style={styles.flexible}>
            {senior.displayName}
          </ScaledText>
          {onPress && <Icon name="chevron-forward" size={24} color="secondaryText" />}
        </View>
        <IconText icon={icon} color={color}>
          {text}
        </IconText>
        <ScaledText variant="secondary" color="secondaryText">
          {localTime}
        </ScaledText>
      </View>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  const title = locale.translate('care.status.title', { name: senior.displayName });
  return (
    <BasePressable label={[title, text, localTime].join(', ')} onPress={onPress} style={style}>
      {content}
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { ScaledText } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { spacing } from '../../theme';

export default function Clock() {
  const { formatClock, formatDate, formatDayPart } = useLocale();
  const now = useCurrentMinute();
  const { time, period } = formatClock(now);
  return (
    <View accessible role="timer">
      <View style={styles.timeRow}>
        <ScaledText variant="clock">{time}</ScaledText>
        {period && <ScaledText variant="subheading">{period}</ScaledText>}
      </View>
      <ScaledText variant="heading">{formatDayPart(now)}</ScaledText>
      <ScaledText color="secondaryText">{formatDate(now)}</ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});

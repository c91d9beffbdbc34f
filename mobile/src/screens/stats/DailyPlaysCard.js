import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, Icon, Row, RowGroup, ScaledText, SurfaceCard } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useDescribePlays } from '../../hooks/stats/useDescribePlays';
import { spacing } from '../../theme';
import { findPeakDay } from '../../utils/stats/dailyPlayCounts';
import DailyPlaysChart from './DailyPlaysChart';

function DayRows({ days }) {
  const { formatDayHeading } = useLocale();
  const describePlays = useDescribePlays();
  return (
    <RowGroup>
      {[...days].reverse().map(({ date, ...counts }) => (
        <View key={date.getTime()} accessible>
          <Row title={formatDayHeading(date, days.at(-1).date)} subtitle={describePlays(counts)} />
        </View>
      ))}
    </RowGroup>
  );
}

/** The chart, as one button that opens the same counts as text. */
export default function DailyPlaysCard({ days }) {
  const { translate, formatDate } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { senior } = useGroup();
  const title = translate('stats.chart.title');
  const peakDay = findPeakDay(days);
  const label = translate('stats.chart.summary', {
    todayCount: days.at(-1).playCount,
    peakCount: peakDay.playCount,
    peakDate: formatDate(peakDay.date, 'monthDay'),
  });

  return (
    <>
      <SurfaceCard label={label} onPress={() => setIsSheetVisible(true)}>
        <View style={styles.header}>
          <ScaledText weight="semibold" style={styles.title}>
            {title}
          </ScaledText>
          <Icon name="chevron-forward" size={24} color="secondaryText" />
        </View>
        <DailyPlaysChart
          days={days}
          maxPlayCount={peakDay.playCount}
          seniorName={senior?.displayName}
        />
      </SurfaceCard>
      <BottomSheet
        isVisible={isSheetVisible}
        title={title}
        onClose={() => setIsSheetVisible(false)}
      >
        <DayRows days={days} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

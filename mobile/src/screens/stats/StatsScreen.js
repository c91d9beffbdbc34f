import { StyleSheet, View } from 'react-native';
import {
  AdaptiveRow,
  EmptyState,
  QueryState,
  Row,
  RowGroup,
  ScaledText,
  ScreenFrame,
  Skeleton,
  SurfaceCard,
} from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useDescribePlays } from '../../hooks/stats/useDescribePlays';
import { useStats } from '../../hooks/stats/useStats';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { sizes, spacing } from '../../theme';
import { countFamilyPlays, sumPlayCounts } from '../../utils/stats/dailyPlayCounts';
import TimeZoneNote from '../calendar/TimeZoneNote';
import OfflineBanner from '../shared/OfflineBanner';
import StoryThumbnail from '../shared/StoryThumbnail';
import DailyPlaysCard from './DailyPlaysCard';

const SKELETON_CHART_HEIGHT = 180;
// Below this width ÷ textScale, a story's title has too little of its column.
const MIN_TWO_COLUMN_WIDTH = 560;

const PHONE_THUMBNAIL_SIZE = 64;
const TABLET_THUMBNAIL_SIZE = 88;

const TILE_LABEL_KEYS = { today: 'stats.playsToday', period: 'stats.playsInPeriod' };

/** Leads with the senior's plays, if the group has a senior. span is today or period. */
function PlayCountTile({ span, counts }) {
  const { translate } = useLocale();
  const { senior } = useGroup();
  const [{ width }, handleLayout] = useMeasuredSize();
  const familyCount = countFamilyPlays(counts);
  const textProps = { color: 'secondaryText', availableWidth: width };
  return (
    <SurfaceCard accessible style={styles.tile}>
      <View onLayout={handleLayout}>
        <ScaledText variant="prompt">
          {senior ? counts.seniorPlayCount : counts.playCount}
        </ScaledText>
        <ScaledText variant="secondary" {...textProps}>
          {senior
            ? translate(`stats.senior.${span}`, { name: senior.displayName })
            : translate(TILE_LABEL_KEYS[span], { count: counts.playCount })}
        </ScaledText>
        {senior && familyCount > 0 && (
          <ScaledText variant="label" {...textProps}>
            {translate('stats.family.extraCount', { count: familyCount })}
          </ScaledText>
        )}
      </View>
    </SurfaceCard>
  );
}

function TopStories({ stories }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const describePlays = useDescribePlays();
  const thumbnailSize = useLayout().isTablet ? TABLET_THUMBNAIL_SIZE : PHONE_THUMBNAIL_SIZE;
  return (
    <RowGroup title={translate('stats.topStories')}>
      {stories.map((story) => (
        <Row
          key={story.storyId}
          leading={<StoryThumbnail story={story} size={thumbnailSize} />}
          title={story.title}
          subtitle={describePlays(story)}
          onPress={() => openRoute('StoryPlayer', { storyId: story.storyId, trigger: 'manual' })}
        />
      ))}
    </RowGroup>
  );
}

function StatsContent({ days, topStories, hasTwoColumns }) {
  const { translate } = useLocale();
  return (
    <>
      <OfflineBanner message={translate('stats.offline')} />
      <View style={hasTwoColumns ? styles.columns : styles.stack}>
        <View style={[styles.stack, hasTwoColumns && styles.chartColumn]}>
          <AdaptiveRow>
            <PlayCountTile span="today" counts={days.at(-1)} />
            <PlayCountTile span="period" counts={sumPlayCounts(days)} />
          </AdaptiveRow>
          <DailyPlaysCard days={days} />
          <TimeZoneNote />
        </View>
        {topStories.length > 0 && (
          <View style={hasTwoColumns && styles.storyColumn}>
            <TopStories stories={topStories} />
          </View>
        )}
      </View>
    </>
  );
}

export default function StatsScreen() {
  const { translate } = useLocale();
  const { width, sizeClass, textScale, isLandscape } = useLayout();
  const { openRoute } = useAppNavigation();
  const { days, topStories, ...query } = useStats();
  const hasTwoColumns =
    sizeClass === 'wide' && isLandscape && width / textScale >= MIN_TWO_COLUMN_WIDTH;

  const emptyState = (
    <EmptyState
      icon="bar-chart"
      title={translate('stats.empty.title')}
      message={translate('stats.empty.message')}
      action={{
        icon: 'images',
        label: translate('stats.empty.action'),
        onPress: () => openRoute('Stories'),
      }}
    />
  );

  return (
    <ScreenFrame
      title={translate('stats.title')}
      maxWidth={hasTwoColumns ? Infinity : sizes.readableWidth}
    >
      <QueryState
        query={query}
        isEmpty={sumPlayCounts(days).playCount === 0}
        skeleton={<Skeleton count={2} coverHeight={SKELETON_CHART_HEIGHT} />}
        emptyState={emptyState}
      >
        <StatsContent days={days} topStories={topStories} hasTwoColumns={hasTwoColumns} />
      </QueryState>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xl },
  chartColumn: { flex: 4 },
  storyColumn: { flex: 3 },
  tile: { flexGrow: 1 },
});

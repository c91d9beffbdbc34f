import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, QueryState, ScreenGrid, Skeleton } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useStories } from '../../../hooks/stories/useStories';
import { spacing } from '../../../theme';
import OfflineBanner from '../../shared/OfflineBanner';
import FailedWritesBanner from '../../sync/FailedWritesBanner';
import DraftCards from './DraftCards';
import StoryActionSheet from './StoryActionSheet';
import StoryListItem from './StoryListItem';

const MIN_COLUMN_WIDTHS = { phone: 320, tablet: 370 };

export default function StoryList({ header }) {
  const { translate } = useLocale();
  const { textScale, isTablet } = useLayout();
  const { openRoute } = useAppNavigation();
  const isFocused = useIsFocused();
  const { stories, ...query } = useStories();
  const [menuStoryId, setMenuStoryId] = useState(null);
  const menuStory = stories.find(({ id }) => id === menuStoryId);

  const emptyState = (
    <EmptyState
      icon="images"
      title={translate('stories.list.emptyTitle')}
      message={translate('stories.list.emptyMessage')}
      action={{
        icon: 'add',
        label: translate('stories.list.emptyAction'),
        onPress: () => openRoute('StoryEditor'),
      }}
    />
  );

  return (
    <>
      <ScreenGrid
        data={stories}
        keyExtractor={({ id }) => id}
        minColumnWidth={MIN_COLUMN_WIDTHS[isTablet ? 'tablet' : 'phone'] * Math.sqrt(textScale)}
        renderItem={({ item, columnWidth }) => (
          <StoryListItem story={item} width={columnWidth} onOpenMenu={setMenuStoryId} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <OfflineBanner />
            <FailedWritesBanner resourceName="stories" status="conflict" />
            {/* Below an open editor, these would re-render on each write of its draft. */}
            {isFocused && <DraftCards />}
          </View>
        }
        ListEmptyComponent={
          <QueryState
            query={query}
            isEmpty
            skeleton={<Skeleton count={2} coverHeight={176} />}
            emptyState={emptyState}
          />
        }
      />
      {menuStory && <StoryActionSheet story={menuStory} onClose={() => setMenuStoryId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});

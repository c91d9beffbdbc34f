import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, QueryState, ScreenGrid, SegmentedControl, Skeleton } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { usePermission } from '../../../hooks/permissions/usePermission';
import { useSystemSettingsAction } from '../../../hooks/permissions/useSystemSettingsAction';
import { usePlanGate } from '../../../hooks/plans/usePlanGate';
import { useSourceAlbums } from '../../../hooks/stories/editor/useSourceAlbums';
import { useHasCloudSources } from '../../../hooks/stories/useCloudSources';
import { spacing } from '../../../theme';
import AlbumTile, { MIN_ALBUM_TILE_WIDTH } from '../AlbumTile';
import SourceEmptyState from './SourceEmptyState';
import StepFrame from './StepFrame';

const BUILT_IN_CATEGORIES = ['local', 'group'];

function getCategory(source) {
  return BUILT_IN_CATEGORIES.includes(source) ? source : 'cloud';
}

/** Picks an album from the gallery, the group or a linked cloud service. */
export default function SourceStep({ previousAlbum, isAdding, onSelect, onBack }) {
  const { translate, describeError } = useLocale();
  const { textScale, isTablet } = useLayout();
  const { photoSources } = useServices();
  const settingsAction = useSystemSettingsAction();
  const { isSenior } = useSession();
  const { requirePlan } = usePlanGate();
  const permission = usePermission('photos');
  const [category, setCategory] = useState(getCategory(previousAlbum?.source ?? 'local'));
  const { albums, isAccessible, ...query } = useSourceAlbums(category, permission.status);
  const categories = useHasCloudSources() ? [...BUILT_IN_CATEGORIES, 'cloud'] : BUILT_IN_CATEGORIES;

  function selectAlbum(album) {
    if (category !== 'cloud' || isSenior || requirePlan()) onSelect(album);
  }

  const header = (
    <View style={styles.header}>
      <SegmentedControl
        label={translate('stories.source.categoriesLabel')}
        options={categories.map((value) => ({
          value,
          label: translate(`stories.source.categories.${value}`),
        }))}
        value={category}
        onChange={setCategory}
      />
      {category === 'local' && permission.status === 'limited' && (
        <Banner
          tone="accent"
          message={translate('stories.source.limitedAccess')}
          action={settingsAction}
        />
      )}
      {query.error && albums.length > 0 && (
        <Banner
          message={describeError(query.error)}
          action={{ label: translate('common.retry'), onPress: query.refetch }}
        />
      )}
    </View>
  );

  return (
    <StepFrame
      title={translate(isAdding ? 'stories.details.addPhotos' : 'stories.source.title')}
      stepNumber={isAdding ? null : 1}
      onBack={onBack}
    >
      <ScreenGrid
        data={albums}
        keyExtractor={({ key }) => key}
        minColumnWidth={MIN_ALBUM_TILE_WIDTH * Math.max(textScale, isTablet ? 1.25 : 1)}
        renderItem={({ item, columnWidth }) => (
          <AlbumTile
            album={item}
            subtitle={photoSources[item.source]?.displayName}
            width={columnWidth}
            onPress={() => selectAlbum(item)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryState
            query={query}
            isEmpty
            skeleton={<Skeleton count={2} coverHeight={130} />}
            emptyState={
              <SourceEmptyState
                category={category}
                isAccessible={isAccessible}
                permission={permission}
                onChangeCategory={setCategory}
              />
            }
          />
        }
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});

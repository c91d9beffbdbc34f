import { useQueries } from '@tanstack/react-query';
import { useServices } from '../../../context/ServicesContext';
import { buildPhotoSourceQuery } from '../../../utils/stories/photoSourceQuery';
import { describeGroupAlbum, describeSourceAlbum } from '../../../utils/stories/storyDraft';
import { useAlbums } from '../../albums/useAlbums';
import { useCloudSources } from '../useCloudSources';

const READABLE_STATUSES = ['granted', 'limited'];

/** One failing source sets `error`, and the albums of the others are still listed. */
function usePhotoSourceAlbums(sources) {
  const { photoSources } = useServices();
  const queries = useQueries({
    queries: sources.map((source) =>
      buildPhotoSourceQuery([source, 'albums'], async () =>
        (await photoSources[source].listAlbums()).map((album) =>
          describeSourceAlbum(source, album),
        ),
      ),
    ),
  });
  return {
    albums: queries.flatMap(({ data }) => data ?? []),
    isLoading: queries.some(({ isLoading }) => isLoading),
    error: queries.find(({ error }) => error)?.error ?? null,
    refetch: () => queries.forEach(({ refetch }) => refetch()),
  };
}

/**
 * Returns the SourceAlbums of a category, with the load state. `isAccessible` is false while the
 * gallery may not be read or no cloud service is linked.
 * @param {'local' | 'group' | 'cloud'} category
 * @param {string | null} permissionStatus The status of the `photos` permission.
 */
export function useSourceAlbums(category, permissionStatus) {
  const groupQuery = useAlbums();
  const linkQuery = useCloudSources();
  const sources = {
    local: READABLE_STATUSES.includes(permissionStatus) ? ['local'] : [],
    group: [],
    cloud: linkQuery.cloudSources.filter(({ isLinked }) => isLinked).map(({ source }) => source),
  }[category];
  const sourceQuery = usePhotoSourceAlbums(sources);

  if (category === 'group') {
    return { ...groupQuery, albums: groupQuery.albums.map(describeGroupAlbum), isAccessible: true };
  }
  const isCheckingAccess = category === 'local' ? permissionStatus === null : linkQuery.isLoading;
  return {
    ...sourceQuery,
    isLoading: isCheckingAccess || sourceQuery.isLoading,
    isAccessible: sources.length > 0,
  };
}

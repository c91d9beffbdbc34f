import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { refreshResources } from '../../sync/cache/queries';
import {
  buildPhotoSourceQuery,
  PHOTO_SOURCES_QUERY_NAME,
} from '../../utils/stories/photoSourceQuery';

function listCloudSourceKeys(photoSources) {
  return Object.keys(photoSources).filter((source) => source !== 'local');
}

export function useHasCloudSources() {
  return listCloudSourceKeys(useServices().photoSources).length > 0;
}

/** Returns the cloud services as `{source, displayName, isLinked}`, and links or unlinks one. */
export function useCloudSources() {
  const { photoSources } = useServices();
  const queryClient = useQueryClient();

  async function describeSource(source) {
    const { displayName } = photoSources[source];
    return { source, displayName, isLinked: await photoSources[source].isLinked() };
  }

  const { data, isLoading, error, refetch } = useQuery(
    buildPhotoSourceQuery(['links'], () =>
      Promise.all(listCloudSourceKeys(photoSources).map(describeSource)),
    ),
  );

  async function setLinked(source, isLinked) {
    await (isLinked ? photoSources[source].linkAccount() : photoSources[source].unlinkAccount());
    await refreshResources(queryClient, [PHOTO_SOURCES_QUERY_NAME]);
  }

  return { cloudSources: data ?? [], isLoading, error, refetch, setLinked };
}

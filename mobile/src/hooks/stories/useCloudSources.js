import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { refreshResources } from '../../sync/cache/queries';

const QUERY_NAME = 'photoSources';

/** Builds the options of a query on a PhotoSource. Its URIs expire, so it is never persisted. */
export function buildPhotoSourceQuery(keyParts, fetchData) {
  return {
    queryKey: [QUERY_NAME, ...keyParts],
    queryFn: (context) =>
      fetchData(context).catch((cause) => {
        const error = new Error(`The PhotoSource query ${keyParts.join('/')} failed`, { cause });
        throw Object.assign(error, { code: 'photo_source_unavailable' });
      }),
    gcTime: 0,
    meta: { isEphemeral: true },
  };
}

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
    await refreshResources(queryClient, [QUERY_NAME]);
  }

  return { cloudSources: data ?? [], isLoading, error, refetch, setLinked };
}

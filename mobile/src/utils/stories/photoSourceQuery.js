export const PHOTO_SOURCES_QUERY_NAME = 'photoSources';

/** Builds the options of a query on a PhotoSource. Its URIs expire, so it is never persisted. */
export function buildPhotoSourceQuery(keyParts, fetchData) {
  return {
    queryKey: [PHOTO_SOURCES_QUERY_NAME, ...keyParts],
    queryFn: (context) =>
      fetchData(context).catch((cause) => {
        const error = new Error(`The PhotoSource query ${keyParts.join('/')} failed`, { cause });
        throw Object.assign(error, { code: 'photo_source_unavailable' });
      }),
    gcTime: 0,
    meta: { isEphemeral: true },
  };
}

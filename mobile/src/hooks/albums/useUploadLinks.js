import { createUploadLink, revokeUploadLink, UPLOAD_LINKS } from '../../api/guestUploads';
import { useDataRuntime, useSession } from '../../context/SessionContext';
import { buildListQuery, refreshResources } from '../../sync/cache/queries';
import { getLoadState, useAccountQuery } from '../sync/useAccountQuery';
import { useCurrentMinute } from '../ui/useCurrentMinute';

/**
 * Returns an album's active upload links; only the owner receives otherLinks. The writes are never
 * queued, and reject with ApiError.
 */
export function useUploadLinks(albumId) {
  const { client, queryClient } = useDataRuntime();
  const { user } = useSession();
  const now = useCurrentMinute();
  const query = useAccountQuery(buildListQuery(client, UPLOAD_LINKS));
  const links = (query.data ?? []).filter(
    (link) => link.albumId === albumId && new Date(link.expiresAt) > now,
  );
  const ownLink = links.find(({ creatorId }) => creatorId === user?.id);

  return {
    ownLink,
    otherLinks: links.filter((link) => link !== ownLink),
    ...getLoadState(query),
    async createLink() {
      await createUploadLink(client, albumId);
      await refreshResources(queryClient, [UPLOAD_LINKS.name]);
    },
    async revokeLink(linkId) {
      await revokeUploadLink(client, linkId);
      await refreshResources(queryClient, [UPLOAD_LINKS.name]);
    },
  };
}

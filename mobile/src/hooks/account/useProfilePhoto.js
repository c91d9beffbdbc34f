import { useMemo } from 'react';
import { deleteProfilePhoto, uploadProfilePhoto } from '../../api/account/profile';
import { buildUploadConfig } from '../../api/client';
import { useDataRuntime } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';
import { importMediaFile } from '../../sync/media/uploadWrites';

/** Returns the requests that change the user's photo. Neither is queued. */
export function useProfilePhoto() {
  const runtime = useDataRuntime();

  return useMemo(() => {
    const { services, client, queryClient } = runtime;
    const refreshProfile = () => refreshResources(queryClient, ['me', 'group']);
    return {
      /** @param pickedFile An element of the result of mediaPicker.pickMedia. */
      async saveProfilePhoto(pickedFile) {
        const mediaItem = await importMediaFile(runtime, pickedFile);
        await uploadProfilePhoto(client, buildUploadConfig(services.files, mediaItem));
        await refreshProfile();
      },
      async removeProfilePhoto() {
        await deleteProfilePhoto(client);
        await refreshProfile();
      },
    };
  }, [runtime]);
}

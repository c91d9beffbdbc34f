import { useMemo } from 'react';
import { deleteProfilePhoto, uploadProfilePhoto } from '../../api/account/profile';
import { buildUploadConfig } from '../../api/client';
import { useServices } from '../../context/ServicesContext';
import { useDataRuntime } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';
import { importMediaFile } from '../../sync/media/uploadWrites';

/** Returns the requests that change the photo of the member userId. Neither is queued. */
export function useProfilePhoto(userId) {
  const runtime = useDataRuntime();
  // Unlike that of runtime.services, this picker suspends auto-return while it is open.
  const { mediaPicker } = useServices();

  return useMemo(() => {
    const { services, client, queryClient } = runtime;
    const refreshProfile = () => refreshResources(queryClient, ['me', 'group']);
    return {
      /** Opens the system's picker, and does nothing when it is cancelled. */
      async chooseProfilePhoto() {
        const [pickedFile] = await mediaPicker.pickMedia({
          allowsMultiple: false,
          includesVideos: false,
        });
        if (!pickedFile) return;
        const mediaItem = await importMediaFile(runtime, pickedFile);
        await uploadProfilePhoto(client, userId, buildUploadConfig(services.files, mediaItem));
        await refreshProfile();
      },
      async removeProfilePhoto() {
        await deleteProfilePhoto(client, userId);
        await refreshProfile();
      },
    };
  }, [runtime, mediaPicker, userId]);
}

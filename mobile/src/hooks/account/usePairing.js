import { useMemo } from 'react';
import { previewPairingCode } from '../../api/account/auth';
import { createPairingCode, joinGroup, unpairSeniorDevice } from '../../api/account/group';
import { useDataRuntime } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';
import { loadDeviceKey } from '../../sync/session/deviceKey';

/** Returns the pairing requests. None is queued; each rejects with ApiError. */
export function usePairing() {
  const { services, session, client, anonymousClient, queryClient } = useDataRuntime();

  return useMemo(
    () => ({
      createPairingCode: (fields) => createPairingCode(client, fields),
      previewPairingCode: async (code, expectedGroupId) =>
        previewPairingCode(
          anonymousClient,
          { code, expectedGroupId },
          await loadDeviceKey(services),
        ),
      joinGroup: (fields) => session.signIn((deviceKey) => joinGroup(client, fields, deviceKey)),
      async unpairSeniorDevice() {
        await unpairSeniorDevice(client);
        await refreshResources(queryClient, ['group']);
      },
    }),
    [services, session, client, anonymousClient, queryClient],
  );
}

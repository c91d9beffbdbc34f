import { createExportUrl, deleteAccount } from '../../api/account/privacy';
import { useDataRuntime } from '../../context/SessionContext';

/** Neither request is queued. */
export function usePrivacyActions() {
  const { services, session, client } = useDataRuntime();

  return {
    /** The browser downloads the archive, which can be larger than the app should store. */
    async downloadExport() {
      await services.sharing.openUrl(await createExportUrl(client));
    },
    async deleteAccount(options) {
      await deleteAccount(client, options);
      await session.signOut();
    },
  };
}

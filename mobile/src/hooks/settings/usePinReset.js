import { requestPinResetCode, verifyPinResetCode } from '../../api/account/pinReset';
import { useApiClient } from '../../context/SessionContext';

/** Returns the requests of the PIN reset. Neither is queued; each rejects with ApiError. */
export function usePinReset() {
  const client = useApiClient();
  return {
    requestResetCode: () => requestPinResetCode(client),
    verifyResetCode: (code) => verifyPinResetCode(client, code),
  };
}

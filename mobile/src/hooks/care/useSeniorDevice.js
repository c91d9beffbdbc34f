import { buildSeniorDeviceQuery } from '../../api/seniorDevice';
import { useApiClient } from '../../context/SessionContext';
import { getLoadState, useAccountQuery } from '../sync/useAccountQuery';

/** Returns the senior's device as the server knows it. Both parts are null until it has reported. */
export function useSeniorDevice() {
  const query = useAccountQuery(buildSeniorDeviceQuery(useApiClient()));
  return {
    status: query.data?.status ?? null,
    remoteSettings: query.data?.settings ?? null,
    ...getLoadState(query),
  };
}

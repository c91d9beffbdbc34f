import { useSelector } from 'react-redux';
import { buildSeniorDeviceQuery } from '../../api/seniorDevice';
import { useApiClient } from '../../context/SessionContext';
import { selectIsOnline } from '../../store/connectionSlice';
import { getLoadState, useAccountQuery } from '../sync/useAccountQuery';

/** Returns the senior's device as the server knows it. Both parts are null until it has reported. */
export function useSeniorDevice() {
  const query = useAccountQuery(buildSeniorDeviceQuery(useApiClient()));
  const isConnected = useSelector(selectIsOnline);
  const { status = null, settings = null } = query.data ?? {};
  return {
    // A cached isOnline says nothing about the present while this device is offline.
    status: status && { ...status, isOnline: status.isOnline && isConnected },
    remoteSettings: settings,
    ...getLoadState(query),
  };
}

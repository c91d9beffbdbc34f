import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { createEmitter } from '../../utils/createEmitter';

// A request on one screen also changes what the screens behind it show.
const requestEmitter = createEmitter();

/**
 * Returns the status of the permission `name`, which is null until it has been read. It is read
 * again whenever the app's state changes, because the user can change it in the system's settings.
 * requestPermission() resolves with the new status.
 */
export function usePermission(name) {
  const { permissions } = useServices();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const refreshStatus = () => permissions.getStatus(name).then(setStatus);
    refreshStatus();
    const subscription = AppState.addEventListener('change', refreshStatus);
    const unsubscribe = requestEmitter.subscribe(refreshStatus);
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [permissions, name]);

  const requestPermission = useCallback(async () => {
    const newStatus = await permissions.requestPermission(name);
    setStatus(newStatus);
    requestEmitter.notifyListeners();
    return newStatus;
  }, [permissions, name]);

  return { status, requestPermission };
}

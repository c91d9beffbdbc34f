import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings, settingsUpdated } from '../../store/settingsSlice';

/** Returns this device's persisted settings. settingsSlice.js lists the keys and their defaults. */
export function useDeviceSettings() {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const updateSettings = useCallback(
    (changes) => {
      dispatch(settingsUpdated(changes));
    },
    [dispatch],
  );
  return { settings, updateSettings };
}

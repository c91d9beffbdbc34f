import { useCallback } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectSettings } from '../../store/settingsSlice';
import { changeDeviceSettings } from '../../sync/settingChanges';

/** Returns this device's persisted settings. settingsSlice.js lists the keys and their defaults. */
export function useDeviceSettings() {
  const store = useStore();
  const settings = useSelector(selectSettings);
  const updateSettings = useCallback((changes) => changeDeviceSettings(store, changes), [store]);
  return { settings, updateSettings };
}

// The senior's settings change at the device and remotely. The server lets the later change win.
import { REMOTE_SETTING_KEYS } from '../api/seniorDevice';
import { userStateSlice } from '../store/keyedSlices';
import { selectUser } from '../store/sessionSlice';
import { settingsUpdated } from '../store/settingsSlice';
import { omitKeys, pickChangedKeys, pickKeys } from '../utils/objectKeys';
import { getServerTimeMs } from './session/serverClock';

const CHANGE_TIMES_KEY = 'settingChangeTimes';

/** Returns when each setting was changed at this device, until a report has told the server. */
export function selectSettingChangeTimes(state) {
  return userStateSlice.selectors.selectValue(state, CHANGE_TIMES_KEY) ?? {};
}

function storeChangeTimes(store, changeTimes) {
  store.dispatch(userStateSlice.actions.valueStored({ key: CHANGE_TIMES_KEY, value: changeTimes }));
}

/** Applies changes that someone made at this device. */
export function changeDeviceSettings(store, changes) {
  if (selectUser(store.getState())?.role === 'senior') {
    const changedAt = new Date(getServerTimeMs(store)).toISOString();
    const keys = REMOTE_SETTING_KEYS.filter((key) => key in changes);
    storeChangeTimes(store, {
      ...selectSettingChangeTimes(store.getState()),
      ...Object.fromEntries(keys.map((key) => [key, changedAt])),
    });
  }
  store.dispatch(settingsUpdated(changes));
}

/** Applies a report's response, except to the settings that changed here while it was in transit. */
export function applyPendingSettings(store, pendingSettings, reportedChangeTimes) {
  const changeTimes = pickChangedKeys(
    selectSettingChangeTimes(store.getState()),
    reportedChangeTimes,
  );
  if (Object.keys(reportedChangeTimes).length > 0) storeChangeTimes(store, changeTimes);
  const acceptedSettings = pickKeys(pendingSettings, REMOTE_SETTING_KEYS);
  store.dispatch(settingsUpdated(omitKeys(acceptedSettings, Object.keys(changeTimes))));
}

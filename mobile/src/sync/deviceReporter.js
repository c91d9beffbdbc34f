import { AppState } from 'react-native';
import { isTransientError } from '../api/ApiError';
import { sendDeviceHeartbeat } from '../api/deviceHeartbeat';
import { REMOTE_SETTING_KEYS, sendDeviceReport } from '../api/seniorDevice';
import { userStateSlice } from '../store/keyedSlices';
import { selectIsAuthRejected, selectUser } from '../store/sessionSlice';
import { selectSettings } from '../store/settingsSlice';
import { DEVICE_PERMISSIONS } from '../utils/care/devicePermissions';
import { logWarning } from '../utils/logWarning';
import { pickKeys } from '../utils/objectKeys';
import { coalesceCalls, createRetryTimer, runOnAbort } from '../utils/taskScheduling';
import { subscribeToSocketEvent } from './connection';
import { applyPendingSettings, selectSettingChangeTimes } from './settingChanges';
import { SYNC_INTERVAL_MS } from './syncEngine';

const HAS_REPORTED_KEY = 'hasReportedDevice';

async function listMissingPermissions(permissions) {
  const missingNames = [];
  for (const [name, systemNames] of Object.entries(DEVICE_PERMISSIONS)) {
    const statuses = await Promise.all(
      systemNames.map((systemName) => permissions.getStatus(systemName)),
    );
    if (statuses.some((status) => status !== 'granted')) missingNames.push(name);
  }
  return missingNames;
}

async function readSystemState({ battery, homeApp, permissions, pinning }) {
  const { level, isCharging } = await battery.getState();
  return {
    batteryPercent: level === null ? null : Math.round(level * 100),
    isCharging,
    isPinned: (await pinning.getState()).isPinned,
    isHomeApp: (await homeApp.getState()).isHomeApp,
    missingPermissions: await listMissingPermissions(permissions),
  };
}

function buildReport({ services, socket, store }, { lastTouchAt, ...deviceState }) {
  const storeState = store.getState();
  const settings = selectSettings(storeState);
  const hasReported = userStateSlice.selectors.selectValue(storeState, HAS_REPORTED_KEY);
  return {
    state: deviceState,
    settings: {
      ...pickKeys(settings, REMOTE_SETTING_KEYS),
      language: settings.language ?? selectUser(storeState).language,
    },
    settingChangeTimes: selectSettingChangeTimes(storeState),
    socketId: socket.id ?? null,
    timeZone: services.localization.getLocaleInfo().timeZone,
    lastTouchAt,
    isNewDevice: !settings.isSetupComplete && !hasReported,
  };
}

function subscribeToSettings(store, listener) {
  let settings = selectSettings(store.getState());
  return store.subscribe(() => {
    const previousSettings = settings;
    settings = selectSettings(store.getState());
    if (settings !== previousSettings) listener();
  });
}

/**
 * Reports the senior's device on every change and every SYNC_INTERVAL_MS, and applies the family's
 * pending settings, until context.signal aborts. getAppState() returns lastTouchAt and the fields
 * of the report's state that come from hooks. Returns requestReport().
 */
export function startDeviceReporter(context, getAppState) {
  const { client, services, signal, socket, store } = context;
  let acceptedContent = null;
  const canReport = () =>
    !signal.aborted &&
    selectUser(store.getState()) !== null &&
    !selectIsAuthRejected(store.getState());

  async function sendReport() {
    const systemState = await readSystemState(services);
    if (!canReport()) return;
    const report = buildReport(context, { ...systemState, ...getAppState() });
    // socketId is not compared, because the server takes it from the heartbeat's connection.
    const content = JSON.stringify({ ...report, socketId: null });
    if (content === acceptedContent && (await sendDeviceHeartbeat(socket))) return;
    if (!canReport()) return;
    // The server can store a report whose response is then lost.
    acceptedContent = null;
    const pendingSettings = await sendDeviceReport(client, report);
    if (!canReport()) return;
    acceptedContent = content;
    retryTimer.reset();
    applyPendingSettings(store, pendingSettings, report.settingChangeTimes);
    store.dispatch(userStateSlice.actions.valueStored({ key: HAS_REPORTED_KEY, value: true }));
  }

  function handleFailure(error) {
    // The session manager handles a rejected token.
    if (error.status === 401) return;
    if (isTransientError(error)) retryTimer.scheduleRetry();
    else logWarning('Reporting the device state failed', error);
  }

  const requestReport = coalesceCalls(() => sendReport().catch(handleFailure));
  const retryTimer = createRetryTimer(requestReport, signal);
  const intervalId = setInterval(requestReport, SYNC_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', requestReport);

  runOnAbort(signal, () => clearInterval(intervalId));
  runOnAbort(signal, () => appStateSubscription.remove());
  runOnAbort(signal, subscribeToSettings(store, requestReport));
  runOnAbort(signal, services.battery.subscribe(requestReport));
  runOnAbort(signal, services.homeApp.subscribe(requestReport));
  runOnAbort(signal, services.pinning.subscribe(requestReport));
  subscribeToSocketEvent(context, 'connect', requestReport);
  subscribeToSocketEvent(context, 'settings:pending', requestReport);
  return requestReport;
}

import { AppRegistry, AppState } from 'react-native';
import OngoingCall from '../../../modules/ongoing-call';
import { logWarning } from '../../utils/logWarning';

const TASK_NAME = 'OngoingCall';

let callEnd = Promise.resolve();

AppRegistry.registerHeadlessTask(TASK_NAME, () => () => callEnd);

/**
 * In the background, Android mutes the microphone of an app without a foreground service, and React
 * Native runs timers, such as the call's heartbeat, only during a headless task. iOS needs only the
 * `audio` background mode. Returns a function that ends the task, and with it the service.
 */
function startForegroundService() {
  let endTask;
  callEnd = new Promise((resolve) => {
    endTask = resolve;
  });
  OngoingCall?.startService(TASK_NAME).catch((error) =>
    logWarning('Starting the foreground service of the call failed', error),
  );
  return endTask;
}

/** Both platforms stop the camera in the background, which would freeze the peer's last frame. */
function pauseCameraInBackground(session) {
  let isPaused = false;
  return AppState.addEventListener('change', (appState) => {
    if (appState === 'background' && session.getState().isCameraOn) {
      isPaused = true;
      session.setCameraOn(false);
    } else if (appState === 'active' && isPaused) {
      isPaused = false;
      session.setCameraOn(true);
    }
  });
}

/** Returns a media session that continues as a voice call while the app is in the background. */
export function continueInBackground(session) {
  const stopForegroundService = startForegroundService();
  const subscription = pauseCameraInBackground(session);
  return {
    ...session,
    close() {
      subscription.remove();
      stopForegroundService();
      session.close();
    },
  };
}

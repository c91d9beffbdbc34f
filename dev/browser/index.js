import { createServerConnection } from 'veranda-mobile/src/device/connection';
import { crypto, generateUuid } from 'veranda-mobile/src/device/crypto';
import { localization } from 'veranda-mobile/src/device/localization';
import {
  createBatteryStandIn,
  createBillingStandIn,
  createLocationStandIn,
  createPinningStandIn,
  createRecognitionStandIn,
  createStandInServices,
} from 'veranda-mobile/test/standIns';
import { createCloudSources } from '../cloudSources';
import { createBrowserAudioRecorder } from './audioRecorder';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { createBrowserCallMedia } from './callMedia';
import './coveredScreens.css';
import './textFields.css';
import { addDemoSession, addDemoSettings } from './demoSession';
import { createBrowserFiles } from './files';
import { createBrowserGallery } from './gallery';
import { browserMediaPicker } from './mediaPicker';
import { createBrowserPhoneCalendar } from './phoneCalendar';
import { createBrowserAudioPlayer, createBrowserSpeech } from './playback';
import { createBrowserStorage } from './storage';
import { createBrowserNetwork, createBrowserPermissions, createBrowserSharing } from './system';

function readLaunchParameters() {
  const query = new URLSearchParams(window.location.search);
  const demoUser = query.get('demoUser');
  // window.name belongs to one tab or frame, and survives a reload after the URL has changed.
  window.name = query.get('device') || demoUser || window.name || 'default';
  return {
    demoUser,
    namespace: `veranda:${window.name}`,
    simulatesCalls: query.has('simulateCalls'),
  };
}

/** Builds the services for the browser preview. dev/README.md lists its parameters and controls. */
export function createBrowserServices() {
  const { demoUser, namespace, simulatesCalls } = readLaunchParameters();
  const options = globalThis.verandaStandInOptions ?? {};
  const connection = createServerConnection(
    globalThis.verandaServerUrl ?? process.env.EXPO_PUBLIC_API_URL,
  );
  const keyValueStorage = createBrowserStorage(`${namespace}:keyValue`);
  const secureStorage = createBrowserStorage(`${namespace}:secure`);

  globalThis.verandaStandIns = createStandInServices({
    ...connection,
    audioPlayer: createBrowserAudioPlayer(options.audioPlayer),
    audioRecorder: createBrowserAudioRecorder(),
    battery: createBatteryStandIn(options.battery),
    billing: createBillingStandIn(options.billing),
    callMedia: createBrowserCallMedia({ isSimulated: simulatesCalls, ...options.callMedia }),
    crypto,
    DateTimePicker: BrowserDateTimePicker,
    files: createBrowserFiles(namespace),
    generateUuid,
    keyValueStorage: demoUser ? addDemoSettings(keyValueStorage) : keyValueStorage,
    localization,
    location: createLocationStandIn(options.location),
    mediaPicker: browserMediaPicker,
    network: createBrowserNetwork(options.network),
    permissions: createBrowserPermissions(`${namespace}:permissions`, options.permissions),
    phoneCalendar: createBrowserPhoneCalendar(options.phoneCalendar),
    photoSources: { local: createBrowserGallery(), ...createCloudSources(keyValueStorage) },
    pinning: createPinningStandIn(options.pinning),
    recognition: createRecognitionStandIn(options.recognition),
    secureStorage: demoUser
      ? addDemoSession(secureStorage, connection.serverUrl, demoUser)
      : secureStorage,
    sharing: createBrowserSharing(),
    speech: createBrowserSpeech(options.speech),
  });
  return globalThis.verandaStandIns;
}

import { act, screen } from '@testing-library/react-native';
import { TRIAL_TIMEOUT_MS } from '../../../src/hooks/prompts/useVoiceTrial';
import { PinCheckResolver } from '../../../src/navigation/background/deviceGuards';
import { createPermissionsStandIn, createRecognitionStandIn } from '../../standIns';
import { pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { setAppState } from '../../support/playback';
import { renderScreen } from '../../support/renderScreen';
import { createServicesWithPin, enterPins, PIN } from './support';

const CONSENT_TITLE = 'Allow online recognition';
const ANDROID_WITHOUT_MODEL = { provider: 'android', isOnDevice: false };

/** Opens the screen from the setup checklist, and returns the recognition stand-in. */
async function openFromSetup(recognitionOptions, services) {
  const recognition = createRecognitionStandIn(recognitionOptions);
  await renderScreen({
    member: 'senior',
    route: 'Setup',
    element: <PinCheckResolver />,
    settings: { isSetupComplete: false },
    services: { recognition, ...services },
  });
  await pressControl(/^Spoken answers/);
  return recognition;
}

async function agreeToOnlineRecognition() {
  await pressControl(CONSENT_TITLE, 'switch');
  await pressControl('I agree');
}

const getConsentSwitch = () => screen.getByRole('switch', { name: CONSENT_TITLE });

test('a spoken yes completes the checklist’s step, and its permissions', async () => {
  const permissions = createPermissionsStandIn({ defaultStatus: 'undetermined' });
  const recognition = await openFromSetup({ needsTrial: true }, { permissions });
  await pressControl('Try it');
  expect(await screen.findByText('Say “yes”')).toBeOnTheScreen();

  await act(async () => recognition.emitTranscript('yes'));
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Spoken answers, Working' })).toBeOnTheScreen();
  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

test('a trial that hears nothing turns the microphone off and says so', async () => {
  const recognition = await openFromSetup();
  await pressControl('Try it');

  await advanceTime(TRIAL_TIMEOUT_MS);

  expect(recognition.isListening()).toBe(false);
  expect(screen.getByRole('alert')).toHaveTextContent(/didn’t hear/);
});

test.each([
  ['Cancel', () => pressControl('Cancel')],
  ['Back', () => pressControl('Back')],
  ['leaving the app', () => setAppState('background')],
])('%s turns the microphone off', async (_, endTrial) => {
  const recognition = await openFromSetup();
  await pressControl('Try it');
  expect(recognition.isListening()).toBe(true);

  await endTrial();

  expect(recognition.isListening()).toBe(false);
});

test.each([
  ['apple', /Turn on Dictation/],
  ['android', /“voice input”/],
])('a failed trial on %s says what to turn on', async (provider, expectedText) => {
  await openFromSetup({ provider, isFailing: true });

  await pressControl('Try it');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('a denied microphone offers the system’s settings', async () => {
  const permissions = createPermissionsStandIn({ statuses: { microphone: 'denied' } });
  await openFromSetup({}, { permissions });

  await pressControl('Try it');
  await pressControl('Open Settings');

  expect(permissions.openedSettingsCount).toBe(1);
});

test.each([
  [{ isOnDevice: false }, /Turn on Dictation/],
  [ANDROID_WITHOUT_MODEL, /Allow online recognition below/],
  [{ ...ANDROID_WITHOUT_MODEL, hasServer: false }, /no speech recognition/],
])('with the support %j there is advice and no trial', async (support, expectedText) => {
  await openFromSetup(support);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  expect(screen.queryByText('Try it')).toBeNull();
});

test('Android downloads the model, and then offers the trial', async () => {
  await openFromSetup({ ...ANDROID_WITHOUT_MODEL, canDownloadModel: true });

  await pressControl('Download');

  expect(await screen.findByText('Try it')).toBeOnTheScreen();
});

test('a model that was installed outside the app is found on the return', async () => {
  const recognition = await openFromSetup({ isOnDevice: false });
  await screen.findByRole('alert');

  await recognition.downloadModel();
  await setAppState('active');

  expect(await screen.findByText('Try it')).toBeOnTheScreen();
});

describe('online recognition', () => {
  test('is used after a relative has agreed', async () => {
    const recognition = await openFromSetup({ isOnDevice: false });

    await agreeToOnlineRecognition();
    await pressControl('Try it');

    expect(recognition.serverSessionCount).toBe(1);
  });

  test('stays off when the confirmation is cancelled', async () => {
    await openFromSetup({ isOnDevice: false });

    await pressControl(CONSENT_TITLE, 'switch');
    await pressControl('Cancel');

    expect(getConsentSwitch()).not.toBeChecked();
  });

  test('needs the PIN in the checklist', async () => {
    await openFromSetup({ isOnDevice: false }, await createServicesWithPin());
    await agreeToOnlineRecognition();
    expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();

    await enterPins(PIN);

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });

  test('is turned off from Settings', async () => {
    await renderScreen({ route: 'Settings', settings: { allowsServerRecognition: true } });
    await pressControl(/^Spoken answers/);

    await pressControl(CONSENT_TITLE, 'switch');

    expect(getConsentSwitch()).not.toBeChecked();
  });
});

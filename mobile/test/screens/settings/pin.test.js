import { act, fireEvent, screen } from '@testing-library/react-native';
import { readPinRecord } from '../../../src/store/pinStorage';
import {
  fillField,
  flushPromises,
  openRoute,
  pressControl,
  returnHome,
} from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { setAppState } from '../../support/playback';
import { renderApp } from '../../support/renderApp';
import { renderScreen } from '../../support/renderScreen';
import { createServicesWithPin, enterPins, MINUTE_MS, PIN } from './support';

const WRONG_PIN = '1111';

const queryUnlockedSettings = () => screen.queryByText('Text size');
const queryLockoutNotice = () => screen.queryByText('Too many wrong tries');

async function renderLockedSettings(recordOverrides, render = renderScreen) {
  return render({
    member: 'senior',
    route: 'Settings',
    services: await createServicesWithPin(recordOverrides),
  });
}

test('the corner’s accessibility action asks for the PIN', async () => {
  await renderScreen({ member: 'senior', route: 'Home', services: await createServicesWithPin() });

  fireEvent(screen.getByLabelText('Settings'), 'accessibilityAction');
  await flushPromises();

  expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
});

test('returning to Home locks Settings again', async () => {
  await renderLockedSettings();
  await enterPins(PIN);
  expect(queryUnlockedSettings()).toBeOnTheScreen();

  await returnHome();
  await openRoute('Settings');

  expect(queryUnlockedSettings()).toBeNull();
});

test('a wrong PIN says how many tries are left', async () => {
  await renderLockedSettings();

  await enterPins(WRONG_PIN, WRONG_PIN);

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 3 tries left.');
});

test('the lockout survives a restart', async () => {
  const { server, device, unmount } = await renderLockedSettings({ failedAttemptCount: 4 });
  await enterPins(WRONG_PIN);
  await advanceTime(4 * MINUTE_MS);
  unmount();

  await renderScreen({ server, device, route: 'Settings' });
  expect(queryLockoutNotice()).toBeOnTheScreen();
});

test('a restart does not extend the five minutes of a lockout', async () => {
  const { server, device, unmount } = await renderLockedSettings({ failedAttemptCount: 4 });
  await enterPins(WRONG_PIN);
  await advanceTime(4 * MINUTE_MS);
  unmount();

  await renderScreen({ server, device, route: 'Settings' });
  await advanceTime(MINUTE_MS);
  await enterPins(PIN);

  expect(queryUnlockedSettings()).toBeOnTheScreen();
});

test('the lockout ends after five minutes when the clock was set back a day', async () => {
  await renderLockedSettings({ lockedUntilMs: Date.now() + 24 * 60 * MINUTE_MS });
  expect(queryLockoutNotice()).toBeOnTheScreen();

  await advanceTime(5 * MINUTE_MS);

  expect(queryLockoutNotice()).toBeNull();
});

test('the e-mailed code allows a new PIN, also during a lockout', async () => {
  const { server } = await renderLockedSettings({ lockedUntilMs: Date.now() + 5 * MINUTE_MS });
  server.addRoute('POST /pin-reset/code');
  server.addRoute('POST /pin-reset/verify');

  await pressControl('Forgot the PIN');
  await pressControl('Send the code');
  await fillField('6-digit code', '246810');
  await pressControl('Continue');
  await screen.findByText('Choose a PIN');
  await enterPins('9753', '9753');

  expect(server.getRequests('POST /pin-reset/verify')).toMatchObject([
    { body: { code: '246810' } },
  ]);
  expect(queryUnlockedSettings()).toBeOnTheScreen();
});

test('a wrong reset code does not allow a new PIN', async () => {
  const { server } = await renderLockedSettings();
  server.failNext('POST /pin-reset/verify', { status: 422, code: 'invalid_code' });

  await pressControl('Forgot the PIN');
  await pressControl('I already have a code');
  await fillField('6-digit code', '000000');
  await pressControl('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong code');
});

test('a new PIN is stored as a salted hash', async () => {
  const { services } = await renderScreen({ route: 'PinChange' });

  await enterPins(PIN, PIN);

  const { salt, ...otherFields } = await readPinRecord(services.secureStorage);
  const hash = await services.crypto.hashSecret(PIN, salt);
  expect(otherFields).toEqual({ hash, failedAttemptCount: 0, lockedUntilMs: null });
});

test('a PIN that is repeated differently is not stored', async () => {
  const { services } = await renderScreen({ route: 'PinChange' });

  await enterPins(PIN, WRONG_PIN);

  expect(screen.getByRole('alert')).toHaveTextContent(/different/);
  expect(await readPinRecord(services.secureStorage)).toBeNull();
});

test('the end of the session deletes the PIN', async () => {
  const { server, senior, services } = await renderLockedSettings({}, renderApp);

  await act(async () => server.rejectSessions(senior, 'session_revoked'));

  expect(await readPinRecord(services.secureStorage)).toBeNull();
});

test('Settings is locked when the device wakes after ten minutes', async () => {
  await renderLockedSettings({}, renderApp);
  await enterPins(PIN);

  await setAppState('background');
  await advanceTime(10 * MINUTE_MS);
  await setAppState('active');

  expect(queryUnlockedSettings()).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { createPermissionsStandIn } from '../../standIns';
import { getCurrentRoute, openRoute, pressControl, returnHome } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { createServicesWithPin, enterPins, PIN } from './support';

const settings = { isSetupComplete: false };

async function renderSetup(permissionOptions) {
  const permissions = createPermissionsStandIn(permissionOptions);
  await renderApp({ member: 'senior', settings, services: { permissions } });
  return permissions;
}

test('the senior’s device cannot leave the checklist without a PIN', async () => {
  await renderSetup();

  await returnHome();

  expect(getCurrentRoute().name).toBe('Setup');
  expect(screen.queryByText('Finish')).toBeNull();
});

test('a family phone has no checklist', async () => {
  await renderApp({ settings });

  expect(getCurrentRoute().name).toBe('Home');
});

test('finishing opens Home with Settings locked', async () => {
  await renderSetup();

  await pressControl('Choose a PIN');
  await enterPins(PIN, PIN);
  await pressControl('Finish');

  expect(getCurrentRoute().name).toBe('Home');
  await openRoute('Settings');
  expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
});

test('the microphone step also requests speech recognition', async () => {
  const permissions = await renderSetup({ defaultStatus: 'undetermined' });

  await pressControl(/^Microphone/);

  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  expect(permissions.requestedNames).toEqual(['microphone', 'speechRecognition']);
});

test('a blocked permission opens the system’s settings', async () => {
  const permissions = await renderSetup({ statuses: { camera: 'denied' } });

  await pressControl(/^Camera, Blocked/);

  expect(permissions.openedSettingsCount).toBe(1);
});

test('a PIN that was just chosen is needed to change it', async () => {
  await renderSetup();
  await pressControl('Choose a PIN');
  await enterPins(PIN, PIN);

  await pressControl(/^PIN/);

  expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
});

test('the current PIN opens the choice of a new one', async () => {
  await renderApp({ member: 'senior', settings, services: await createServicesWithPin() });
  await pressControl(/^PIN/);

  await enterPins(PIN);

  expect(await screen.findByRole('heading', { name: 'Choose a PIN' })).toBeOnTheScreen();
});

test('the checklist turns pinned mode off only after the PIN', async () => {
  const services = await createServicesWithPin();
  await renderApp({ member: 'senior', settings: { ...settings, pinned: true }, services });
  await pressControl(/^Pinned mode/);
  await pressControl(/^Keep Veranda open/, 'switch');
  expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();

  await enterPins(PIN);

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

test('the checklist turns the photo frame on', async () => {
  await renderSetup();

  await pressControl('Photo frame', 'switch');

  expect(screen.getByRole('switch', { name: 'Photo frame' })).toBeChecked();
});

import { screen } from '@testing-library/react-native';
import { createPermissionsStandIn } from '../../standIns';
import {
  getCurrentRoute,
  openRoute,
  pressControl,
  renderFamilyApp,
  renderSeniorApp,
  returnHome,
} from '../../support/renderApp';
import { enterPins, PIN } from './support';

const settings = { isSetupComplete: false };

async function renderSetup(permissionOptions) {
  const permissions = createPermissionsStandIn(permissionOptions);
  await renderSeniorApp({ settings, services: { permissions } });
  return permissions;
}

test('the senior’s device cannot leave the checklist without a PIN', async () => {
  await renderSetup();

  await returnHome();

  expect(getCurrentRoute().name).toBe('Setup');
  expect(screen.queryByText('Finish')).toBeNull();
});

test('a family phone has no checklist', async () => {
  await renderFamilyApp({ settings });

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

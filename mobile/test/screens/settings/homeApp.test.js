import { act, screen } from '@testing-library/react-native';
import { createHomeAppStandIn } from '../../standIns';
import { pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { renderApp } from '../../support/renderApp';
import { renderScreen } from '../../support/renderScreen';
import { createServicesWithPin, enterPins, PIN } from './support';

const ROW_NAME = /^Open after a restart/;

async function getIsHomeApp({ homeApp }) {
  return (await homeApp.getState()).isHomeApp;
}

async function renderWithPin({ isHomeApp = true } = {}) {
  const homeApp = createHomeAppStandIn({ isHomeApp });
  const services = { homeApp, ...(await createServicesWithPin()) };
  return renderApp({ member: 'senior', route: 'HomeApp', services });
}

test('setup makes Veranda the home app', async () => {
  const { services } = await renderScreen({ member: 'senior', route: 'Setup' });
  await pressControl(ROW_NAME);
  await advanceTime(600);

  await pressControl('Choose the home app');

  expect(await getIsHomeApp(services)).toBe(true);
});

test.each([
  ['a family phone', 'owner', false],
  ['an iPad', 'senior', null],
])('%s is not offered it', async (_device, member, isHomeApp) => {
  const services = { homeApp: createHomeAppStandIn({ isHomeApp }) };
  await renderScreen({ member, route: 'Settings', services });

  await screen.findByText('Pinned mode');

  expect(screen.queryByRole('button', { name: ROW_NAME })).toBeNull();
});

test('requesting the home role needs the PIN', async () => {
  const { services } = await renderWithPin({ isHomeApp: false });
  await pressControl('Choose the home app');
  expect(await getIsHomeApp(services)).toBe(false);

  await advanceTime(600);
  await enterPins(PIN);
  await advanceTime();

  expect(await getIsHomeApp(services)).toBe(true);
});

test('releasing the home role needs the PIN', async () => {
  const { services } = await renderWithPin();
  await pressControl('Go back to the usual home screen');
  expect(await getIsHomeApp(services)).toBe(true);

  await advanceTime(600);
  await enterPins(PIN);
  await advanceTime();

  expect(await getIsHomeApp(services)).toBe(false);
});

test('opening the system’s settings needs the PIN', async () => {
  const { services } = await renderWithPin();
  await pressControl('Open Android’s settings');
  expect(services.homeApp.getSettingsOpenCount()).toBe(0);

  await advanceTime(600);
  await enterPins(PIN);
  await advanceTime();

  expect(services.homeApp.getSettingsOpenCount()).toBe(1);
});

test('a change is reported to the family', async () => {
  const { server, services } = await renderApp({ member: 'senior' });

  await act(() => services.homeApp.requestHomeRole());

  const { body } = server.getRequests('PUT /group/senior-device/report').at(-1);
  expect(body.state.isHomeApp).toBe(true);
});

test('a device that a family member signs in on stops being a home app', async () => {
  const homeApp = createHomeAppStandIn({ isHomeApp: true });

  await renderApp({ services: { homeApp } });

  expect(await getIsHomeApp({ homeApp })).toBe(false);
});

import { act, screen } from '@testing-library/react-native';
import { createLocationStandIn, createPermissionsStandIn } from '../../standIns';
import { fillField, openRoute, pressControl, returnHome } from '../../support/controls';
import { renderScreen } from '../../support/renderScreen';
import { createHousehold, MONTREAL } from '../home/homeHousehold';

const CITY = { ...MONTREAL, regionCode: 'QC', countryCode: 'CA' };

function renderLocationScreen({ household = createHousehold(), ...options } = {}) {
  const { server, owner } = household;
  server.addRoute('GET /cities', ({ query }) => ({ items: query.query === 'montr' ? [CITY] : [] }));
  server.addRoute('GET /cities/nearest', () => CITY);
  return renderScreen({ server, user: owner, route: 'WeatherLocation', ...options });
}

async function renderAboveHome(options) {
  const app = await renderLocationScreen({ route: 'Home', ...options });
  await openRoute('WeatherLocation');
  return app;
}

test('choosing a city shows its weather on Home', async () => {
  await renderAboveHome();

  await fillField('Town or city', ' montr ');
  await pressControl('Montréal, QC, Canada');

  expect(await screen.findByText('−4 °C')).toBeOnTheScreen();
});

test('a name with no match suggests a nearby town', async () => {
  await renderLocationScreen();

  await fillField('Town or city', 'Atlantis');

  expect(await screen.findByText(/try a larger town nearby/)).toBeOnTheScreen();
});

test.each(['99693', 'H2X 1Y4'])('the postcode %s gets a hint to type the town', async (text) => {
  await renderLocationScreen();

  await fillField('Town or city', text);

  expect(await screen.findByText(/Type the name of the town/)).toBeOnTheScreen();
});

describe('an offline search', () => {
  beforeEach(async () => {
    const { device } = await renderLocationScreen();
    await act(async () => device.setOnline(false));
    await fillField('Town or city', 'montr');
  });

  test('says so', async () => {
    expect(await screen.findByText(/We can’t reach Veranda/)).toBeOnTheScreen();
  });

  test('keeps the text', async () => {
    await screen.findByText(/We can’t reach Veranda/);

    expect(screen.getByLabelText('Town or city')).toHaveDisplayValue('montr');
  });
});

test('the device’s position is rounded before it is sent', async () => {
  const { server } = await renderAboveHome();

  await pressControl('Use my location');
  await screen.findByText('−4 °C');

  const sentLatitudes = server.getRequests().flatMap(({ query }) => query?.latitude ?? []);
  expect(new Set(sentLatitudes)).toEqual(new Set([45.5]));
});

test('a denied permission suggests typing a city', async () => {
  const permissions = createPermissionsStandIn({ statuses: { location: 'denied' } });
  await renderLocationScreen({ services: { permissions } });

  await pressControl('Use my location');

  expect(await screen.findByText(/isn’t allowed.*Type a town/)).toBeOnTheScreen();
});

test('an unavailable position suggests typing a city', async () => {
  await renderLocationScreen({
    services: { location: createLocationStandIn({ coordinates: null }) },
  });

  await pressControl('Use my location');

  expect(await screen.findByText(/can’t tell where it is/)).toBeOnTheScreen();
});

test('a server without a weather provider is explained', async () => {
  const household = createHousehold();
  household.server.addRoute('GET /weather', () => ({ current: null }));

  await renderLocationScreen({ household, settings: { weatherLocation: MONTREAL } });

  expect(await screen.findByText(/^Weather isn’t available/)).toBeOnTheScreen();
});

test('hiding the weather removes the tile', async () => {
  await renderAboveHome({ settings: { weatherLocation: MONTREAL } });
  await screen.findByText('−4 °C', { includeHiddenElements: true });

  await pressControl('Hide the weather');
  await returnHome();

  expect(screen.queryByText('−4 °C')).toBeNull();
});

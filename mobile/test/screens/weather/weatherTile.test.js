import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../support/renderScreen';
import { advanceTimeTo, createHousehold, MONTREAL } from '../home/homeHousehold';

async function renderTile(householdOptions) {
  const { server, senior } = createHousehold(householdOptions);
  const settings = { weatherLocation: MONTREAL };
  const { device } = await renderScreen({ server, user: senior, route: 'Home', settings });
  return { device, tile: await screen.findByRole('img', { name: /^Weather/ }) };
}

test.each([0, -0.4])('tempC %s with code 0 shows 0 °C', async (tempC) => {
  const { tile } = await renderTile({ weather: { tempC, code: 0 } });

  expect(tile).toHaveAccessibleName('Weather, 0 °C, Sunny');
  expect(screen.getByText('0 °C')).toBeOnTheScreen();
});

test('a group in the United States sees Fahrenheit', async () => {
  await renderTile({ group: { country: 'US' } });

  expect(await screen.findByText('25 °F')).toBeOnTheScreen();
});

test('offline, the tile shows the time of its reading', async () => {
  const { device } = await renderTile();

  await act(async () => device.setOnline(false));

  expect(await screen.findByText('updated 10:24 a.m.')).toBeOnTheScreen();
});

test('the tile is hidden once its reading is over six hours old', async () => {
  const { device } = await renderTile();
  await act(async () => device.setOnline(false));

  await advanceTimeTo('2027-01-12T16:26:00-05:00');

  expect(screen.queryByText(/°C/)).toBeNull();
});

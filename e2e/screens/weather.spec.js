import { openTab, tapButton } from '../support/controls.js';
import { disconnectNetwork } from '../support/device.js';
import { tapMatchingButton } from '../support/screenActions.js';
import { captureScreen } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';

test('weather location', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({
    account: claire,
    settings: { weatherLocation: { name: 'Ottawa', latitude: 45.4, longitude: -75.7 } },
    standIns: { permissions: { statuses: { location: 'denied' } } },
  });
  const cityField = page.getByRole('textbox', { name: translate('weather.search.label') });

  await openTab(page, translate('common.tabs.family'));
  await tapButton(page, translate('settings.title'));
  await tapMatchingButton(page, 'Ottawa');
  await expect(cityField).toBeVisible();
  await captureScreen(page, 'weather-location');

  await tapMatchingButton(page, translate('weather.location.locate'));
  await expect(page.getByText(translate('weather.location.denied'))).toBeVisible();
  await captureScreen(page, 'weather-location-denied');

  await cityField.fill('st jean');
  await expect(page.getByText('Saint-Jean-sur-Richelieu')).toBeVisible();
  await captureScreen(page, 'weather-location-results');

  await cityField.fill('Zzyzxw');
  await expect(page.getByText(translate('weather.search.noMatch'))).toBeVisible();
  await captureScreen(page, 'weather-location-no-match');

  await cityField.fill('H2X 1Y4');
  await expect(page.getByText(translate('weather.search.postcode'))).toBeVisible();
  await captureScreen(page, 'weather-location-postcode');

  await disconnectNetwork(page);
  await cityField.fill('Laval');
  await expect(page.getByText(translate('errors.network_error'))).toBeVisible();
  await captureScreen(page, 'weather-location-offline');
});

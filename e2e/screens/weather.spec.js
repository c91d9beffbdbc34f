import { disconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenCapture.js';

test('weather location', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({
    account: claire,
    settings: { weatherLocation: { name: 'Ottawa', latitude: 45.4, longitude: -75.7 } },
    standIns: { permissions: { statuses: { location: 'denied' } } },
  });
  const cityField = page.getByRole('textbox', { name: translate('weather.search.label') });

  await page.getByRole('tab', { name: translate('common.tabs.family') }).tap();
  await page.getByRole('button', { name: translate('settings.title'), exact: true }).tap();
  await page.getByRole('button', { name: 'Ottawa' }).tap();
  await expect(cityField).toBeVisible();
  await captureScreen(page, 'weather-location');

  await page.getByRole('button', { name: translate('weather.location.locate') }).tap();
  await expect(page.getByText(translate('weather.location.denied'))).toBeVisible();
  await captureScreen(page, 'weather-location-denied');

  await cityField.fill('st jean');
  await expect(page.getByText('Saint-Jean-sur-Richelieu')).toBeVisible();
  await captureScreen(page, 'weather-location-results');

  await cityField.fill('Zzyzxw');
  await expect(page.getByText(translate('weather.search.noMatch'))).toBeVisible();
  await captureScreen(page, 'weather-location-no-match');

  await disconnectNetwork(page);
  await cityField.fill('Laval');
  await expect(page.getByText(translate('errors.network_error'))).toBeVisible();
  await captureScreen(page, 'weather-location-offline');
});

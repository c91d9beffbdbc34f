import { chooseFiles, createAlbum, readPhoto } from '../support/albums.js';
import { setViewport } from '../support/device.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';

const ALBUM_TITLE = 'Léa & Sam <3';
const DEFAULT_FONT_SIZE = 16;
const TEXT_FILE = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('No photo') };

test('Guest upload page', async ({ createHousehold, fontScale, language, page }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const albumId = await createAlbum(claire, ALBUM_TITLE);
  const { data: link } = await claire.api.post(`/albums/${albumId}/upload-links`);
  const getRows = (state) => page.locator(`li[data-state=${state}]`);
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Page.setFontSizes', {
    fontSizes: { standard: (DEFAULT_FONT_SIZE * fontScale) / 100 },
  });
  await setViewport(page, 'phone');

  await page.goto(link.url);
  if (language === 'fr') await page.getByRole('button', { name: 'Français' }).click();
  await expect(page.locator(`html[lang=${language}]`).getByText(ALBUM_TITLE)).toBeVisible();
  await captureScreenVariants(page, 'guest-page');

  const heldRoutes = [];
  await page.route('**/guest/photos?*', (route) => heldRoutes.push(route), { times: 1 });
  await chooseFiles(page.locator('#pick'), [readPhoto('family'), readPhoto('friends'), TEXT_FILE]);
  await expect(getRows('failed')).toHaveCount(1);
  await captureScreen(page, 'guest-page-sending');

  await heldRoutes[0].abort();
  await expect(getRows('failed')).toHaveCount(2);
  await captureScreen(page, 'guest-page-failed');

  await page.getByRole('listitem').getByRole('button').click();
  await expect(getRows('sent')).toHaveCount(2);
  await page.reload();
  await chooseFiles(page.locator('#pick'), [readPhoto('skyline')]);
  await expect(getRows('sent')).toHaveCount(1);
  await captureScreen(page, 'guest-page-sent');

  await claire.api.delete(`/upload-links/${link.id}`);
  await Promise.all([page.waitForResponse('**/guest/link'), page.reload()]);
  await captureScreen(page, 'guest-page-revoked');
  await expect(page.locator('#pick')).toBeHidden();
});

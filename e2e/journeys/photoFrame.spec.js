import { disconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import { getFramePage, getPhotoFrame, openPhotoFrame } from '../support/photoFrame.js';
import { getSlide, keepNewestStory, waitForDownloads } from '../support/player.js';
import { waitForStableScreen } from '../support/screenCapture.js';

const PAGE_DURATION_MS = 20_000;

test('a remotely chosen photo frame shows every photo offline, and a touch presses nothing', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire, rose } = await createHousehold({ demoData: ['stories'] });
  const story = await keepNewestStory(claire);
  const page = await openDevice({ account: rose, clockTime: new Date() });
  const fetchSettings = async () => (await claire.api.get('/group/senior-device')).data.settings;
  await expect.poll(fetchSettings).not.toBeNull();
  await claire.api.patch('/group/senior-device/settings', { showsPhotoFrame: true });
  await expect.poll(fetchSettings).toMatchObject({ isPending: false });
  await waitForDownloads(
    page,
    story.slides.map(({ mediaItemId }) => mediaItemId),
  );
  const tile = page.getByRole('button', { name: story.title }).first();
  await waitForStableScreen(page);
  const { x, y, width, height } = await tile.boundingBox();
  await disconnectNetwork(page);

  await openPhotoFrame(page);
  for (const { caption } of story.slides) {
    await expect(getFramePage(page).getByText(caption)).toBeVisible();
    await page.clock.fastForward(PAGE_DURATION_MS);
  }
  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await expect(getPhotoFrame(page)).toBeHidden();
  await expect(tile).toBeVisible();
  await expect(getSlide(page)).toBeHidden();
});

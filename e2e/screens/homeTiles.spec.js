import sharp from 'sharp';
import { createAlbum, createStory, readPhoto } from '../support/albums.js';
import { waitForDownloads } from '../support/player.js';
import { captureSeniorScreen } from '../support/screenCapture.js';
import { expect, SENIOR_TAG, test } from '../support/screenFixtures.js';

const PORTRAIT_SIZE = { width: 900, height: 1200 };
const LANDSCAPE_SIZE = { width: 1600, height: 900 };

async function uploadCrop({ api }, albumId, [photoName, size]) {
  const form = new FormData();
  form.set('id', crypto.randomUUID());
  form.set('file', new Blob([await sharp(readPhoto(photoName).buffer).resize(size).toBuffer()]));
  return (await api.post(`/albums/${albumId}/media`, form)).data.id;
}

/** Creates a story from crops, each a photo's name and size, and returns its media item ids. */
async function createCroppedStory(account, title, crops) {
  const albumId = await createAlbum(account, title);
  const ids = await Promise.all(crops.map((crop) => uploadCrop(account, albumId, crop)));
  const slides = ids.map((mediaItemId) => ({ mediaItemId, caption: '' }));
  await createStory(account, { albumId, title, slides });
  return ids;
}

const STORIES = {
  portrait: [['family', PORTRAIT_SIZE]],
  wide: [['family-play-02', LANDSCAPE_SIZE]],
  mixed: [
    ['family', PORTRAIT_SIZE],
    ['family-reading', PORTRAIT_SIZE],
    ['family-play-02', LANDSCAPE_SIZE],
    ['family-play-01', LANDSCAPE_SIZE],
  ],
};

for (const [name, crops] of Object.entries(STORIES)) {
  test(`Home’s tiles with ${name} photos`, SENIOR_TAG, async ({ createHousehold, openDevice }) => {
    const { claire, rose } = await createHousehold({
      demoData: ['profiles', 'events', 'notice_cards'],
    });
    await createCroppedStory(claire, 'Julie', [['couple-moving-03', PORTRAIT_SIZE]]);
    await createCroppedStory(claire, 'New York', [['city-night-01', LANDSCAPE_SIZE]]);
    const mediaItemIds = await createCroppedStory(claire, 'Le déménagement', crops);

    for (const simpleMode of [false, true]) {
      const page = await openDevice({ account: rose, settings: { simpleMode } });
      await waitForDownloads(page, mediaItemIds);
      await captureSeniorScreen(page, `home-tiles-${name}${simpleMode ? '-simple' : ''}`);
      await expect(page.locator('img[style*="blur"]')).toHaveCount(0);
      await page.close();
    }
  });
}

import { setViewport } from '../support/device.js';
import { createPhotoStory, openPhotoFrame } from '../support/photoFrame.js';
import { waitForDownloads } from '../support/player.js';
import { captureScreen, captureSeniorScreen } from '../support/screenCapture.js';
import { LONG_WORD_TITLE, SENIOR_TAG, test } from '../support/screenFixtures.js';

const LONG_CAPTION = `${LONG_WORD_TITLE}: ${'we carried every box up four floors, '.repeat(5)}`;

const STORIES = {
  'photo-frame': [{ photoName: 'family-play-03' }],
  'photo-frame-long-caption': [{ photoName: 'couple-moving-03', caption: LONG_CAPTION }],
  'photo-frame-portraits': [
    { photoName: 'family', isPortrait: true, caption: 'Léa would not let go of Dad.' },
    { photoName: 'senior-coffee', isPortrait: true },
  ],
};

for (const [name, photos] of Object.entries(STORIES)) {
  test(name, SENIOR_TAG, async ({ createHousehold, openDevice }) => {
    const { claire, rose } = await createHousehold({ demoData: ['profiles', 'events'] });
    const { slides } = await createPhotoStory(claire, LONG_WORD_TITLE, photos);
    const page = await openDevice({
      account: rose,
      clockTime: new Date(),
      settings: { showsPhotoFrame: true },
      // Two portraits are paired only on a screen that is already in landscape.
      viewportName: 'tablet',
    });
    await waitForDownloads(
      page,
      slides.map(({ mediaItemId }) => mediaItemId),
    );
    await openPhotoFrame(page);
    await captureSeniorScreen(page, name);
    for (const viewportName of ['landscape', 'small']) {
      await setViewport(page, viewportName);
      await captureScreen(page, `${name}--${viewportName}`);
    }
  });
}

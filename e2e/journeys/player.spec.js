import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { BACKEND_DIRECTORY, PYTHON_PATH } from '../../scripts/paths.mjs';
import { disconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import {
  getSlide,
  keepNewestStory,
  listUtterances,
  openFeaturedStory,
  readSlideTransform,
  updateStory,
  waitForDownloads,
} from '../support/player.js';
import { dragTouch, pinchTouch } from '../support/touch.js';

const ENCODE_VIDEO_SCRIPT = `
import sys
from tests.media.media_files import encode_video
sys.stdout.buffer.write(encode_video(duration_sec=2, size=(320, 240), audio_codec="aac"))
`;

async function uploadVideo({ api }, albumId) {
  const content = execFileSync(PYTHON_PATH, ['-c', ENCODE_VIDEO_SCRIPT], {
    cwd: BACKEND_DIRECTORY,
  });
  const form = new FormData();
  form.append('id', randomUUID());
  form.append('file', new Blob([content]), 'clip.mp4');
  return (await api.post(`/albums/${albumId}/media`, form)).data.id;
}

test('acceptance 3: a photo zooms and pans, and is narrated in French', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire, rose } = await createHousehold({ language: 'fr', demoData: ['stories'] });
  const story = await keepNewestStory(claire);
  const page = await openDevice({ account: rose });
  const slide = getSlide(page);
  const readZoom = async () => (await readSlideTransform(page)).zoom;
  await openFeaturedStory(page, story);
  // Unlike a tap, a pinch does not wait for the input lock of a new screen.
  await slide.tap({ trial: true });

  await pinchTouch(slide, 100, 320);
  await expect.poll(readZoom).toBeGreaterThan(1.5);

  await dragTouch(slide, { x: 180 });
  await dragTouch(slide, { x: 180 });
  const zoom = await readZoom();
  const maxOffsetX = (page.viewportSize().width * (zoom - 1)) / 2;
  await expect
    .poll(() => readSlideTransform(page))
    .toEqual({ zoom, offsetX: expect.closeTo(maxOffsetX, 0) });

  await slide.dblclick();
  await expect.poll(readZoom).toBe(1);

  await dragTouch(slide, { x: -150, y: 40 });
  await expect(page.getByText('2 sur 3')).toBeVisible();
  await expect
    .poll(() => listUtterances(page))
    .toEqual(story.slides.slice(0, 2).map(({ caption }) => ({ text: caption, language: 'fr' })));
});

test('a video slide plays to its end offline', async ({ createHousehold, openDevice }) => {
  const { claire, rose } = await createHousehold({ demoData: ['stories'] });
  const story = await keepNewestStory(claire);
  const mediaItemId = await uploadVideo(claire, story.albumId);
  await updateStory(claire, story, { slides: [{ mediaItemId, caption: '' }] });
  const page = await openDevice({ account: rose });
  await waitForDownloads(page, [mediaItemId]);
  await disconnectNetwork(page);

  await openFeaturedStory(page, story);

  const video = page.locator('video');
  await expect(video).toHaveJSProperty('ended', true);
  const frameCount = await video.evaluate(
    (element) => element.getVideoPlaybackQuality().totalVideoFrames,
  );
  expect(frameCount).toBeGreaterThan(1);
});

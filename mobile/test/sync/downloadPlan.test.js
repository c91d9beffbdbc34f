import { planDownloads } from '../../src/sync/media/downloadPlan';

test('a second plan reuses the downloads of an unchanged story', () => {
  const mediaItem = { id: 'photo-1', kind: 'photo', displayUrl: '/media/photo-1/display.jpg' };
  const story = { recording: null, slides: [{ mediaItem, recording: null }] };
  const planStory = () =>
    planDownloads({
      members: [],
      messages: [],
      summaries: [],
      stories: [story],
      localMedia: { listFiles: () => [] },
      maxByteCount: Infinity,
    });

  const [firstDownload] = planStory();
  const [secondDownload] = planStory();

  expect(firstDownload.mediaItemId).toBe(mediaItem.id);
  expect(secondDownload).toBe(firstDownload);
});

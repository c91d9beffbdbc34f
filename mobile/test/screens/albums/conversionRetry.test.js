import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../support/renderApp';
import { renderStory } from '../stories/editorSteps';
import { createAlbumFamily } from './albumFamily';

const FAILED_VIDEO = { kind: 'video', uploadState: 'failed', failureCode: 'conversion_failed' };

async function openFailedVideo() {
  const { server, owner, album, renderRoute } = createAlbumFamily();
  server.addMediaItem(owner, { albumId: album.id, ...FAILED_VIDEO });
  const app = await renderRoute('Album');
  await pressControl('Video 1, Can’t be played');
  return app;
}

test('Retry in an album converts a failed video again', async () => {
  await openFailedVideo();

  await pressControl('Retry');

  expect(await screen.findByText(/is getting ready/)).toBeOnTheScreen();
});

test('Retry waits for a connection', async () => {
  const { device } = await openFailedVideo();

  await act(async () => device.setOnline(false));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
});

test('Retry on a story converts its failed video again', async () => {
  const { server, owner, story } = await renderStory('Stories');
  Object.assign(server.mediaItems.get(story.slides[1].mediaItemId), FAILED_VIDEO);
  await act(async () => server.notifyChange(owner.groupId, 'stories'));

  await pressControl('Retry');

  expect(await screen.findByText(/^Getting the video ready/)).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../support/controls';
import { renderStory, updateSecondMediaItem } from '../stories/editorSteps';
import { createAlbumFamily } from './albumFamily';

const CONVERSION_ROUTE = 'POST /media/:id/conversion';
const CONVERTING_VIDEO = { kind: 'video', uploadState: 'uploading', failureCode: null };
const FAILED_VIDEO = { kind: 'video', uploadState: 'failed', failureCode: 'conversion_failed' };

async function openFailedVideo() {
  const { server, owner, album, renderRoute } = createAlbumFamily();
  server.addMediaItem(owner, { albumId: album.id, ...FAILED_VIDEO });
  server.addRoute(CONVERSION_ROUTE, ({ params }) =>
    server.addMediaItem(owner, { id: params.id, albumId: album.id, ...CONVERTING_VIDEO }),
  );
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
  const app = await renderStory('Stories');
  await act(async () => updateSecondMediaItem(app, FAILED_VIDEO));
  app.server.addRoute(CONVERSION_ROUTE, () => updateSecondMediaItem(app, CONVERTING_VIDEO));

  await pressControl('Retry');

  expect(await screen.findByText(/^Getting the video ready/)).toBeOnTheScreen();
});

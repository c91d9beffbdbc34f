import { screen } from '@testing-library/react-native';
import { buildPickedFiles, createMediaPickerStandIn } from '../../standIns';
import { pressControl } from '../../support/controls';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';
import { waitForStoredStory } from '../stories/editorSteps';

const OFFER_NAME = 'Show this album to Margaret';

async function renderAlbum(addAlbumId) {
  const server = createFakeServer();
  const { owner } = server.addFamily();
  const params = { albumId: addAlbumId(server, owner) };
  return { ...params, ...(await renderScreen({ server, user: owner, route: 'Album', params })) };
}

test('one tap makes a story that follows the album', async () => {
  const { server, albumId } = await renderAlbum(
    (fakeServer, owner) => fakeServer.addAlbum(owner, { itemCount: 2 }).id,
  );

  await pressControl(OFFER_NAME);

  await waitForStoredStory(server, { albumId, title: 'Summer', mode: 'album', slides: [{}, {}] });
  await screen.findByText('Sent, waiting for Margaret’s device');
});

test('an album that a story already follows is not offered again', async () => {
  await renderAlbum((server, owner) => server.addStory(owner, { mode: 'album' }).albumId);

  await screen.findByText(/^The story “A day at the lake” shows this album/);
  expect(screen.queryByRole('button', { name: OFFER_NAME })).toBeNull();
});

test('the offer follows an upload to an empty album', async () => {
  const server = createFakeServer();
  const { owner } = server.addFamily();
  const params = { albumId: server.addAlbum(owner).id };
  const services = { mediaPicker: createMediaPickerStandIn({ pickedFiles: buildPickedFiles(2) }) };
  await renderScreen({ server, user: owner, route: 'Upload', params, services });
  await pressControl(/^Choose photos/);

  await pressControl(OFFER_NAME);

  await waitForStoredStory(server, { ...params, mode: 'album', slides: [{}, {}] });
});

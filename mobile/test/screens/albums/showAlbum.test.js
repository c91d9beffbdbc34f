import { screen } from '@testing-library/react-native';
import { buildPickedFiles, createMediaPickerStandIn } from '../../standIns';
import { pressControl } from '../../support/controls';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';
import { setLandscapeWindow } from '../../support/windows';
import { waitForStoredStory } from '../stories/editorSteps';

const OFFER_NAME = 'Show this album to Margaret';

async function renderAlbum(addAlbumId, settings) {
  const server = createFakeServer();
  const { owner } = server.addFamily();
  const params = { albumId: addAlbumId(server, owner) };
  const app = await renderScreen({ server, user: owner, route: 'Album', params, settings });
  return { ...params, ...app };
}

const addAlbumWithPhotos = (server, owner) => server.addAlbum(owner, { itemCount: 2 }).id;
const addAlbumWithStory = (server, owner) => server.addStory(owner, { mode: 'album' }).albumId;

test('one tap makes a story that follows the album', async () => {
  const { server, albumId } = await renderAlbum(addAlbumWithPhotos);

  await pressControl(OFFER_NAME);

  await waitForStoredStory(server, { albumId, title: 'Summer', mode: 'album', slides: [{}, {}] });
  await screen.findByText('Sent, waiting for Margaret’s device');
});

test('an album that a story already follows is not offered again', async () => {
  await renderAlbum(addAlbumWithStory);

  await screen.findByText(/^The story “A day at the lake” shows this album/);
  expect(screen.queryByRole('button', { name: OFFER_NAME })).toBeNull();
});

describe('with large text', () => {
  const settings = { fontScale: 200 };

  test('the album’s menu makes the story and confirms it', async () => {
    const { server, albumId } = await renderAlbum(addAlbumWithPhotos, settings);
    await pressControl('Album options');

    await pressControl(OFFER_NAME);

    await screen.findByText(/^The story “Summer” shows this album/);
    await waitForStoredStory(server, { albumId, mode: 'album', slides: [{}, {}] });
  });

  test('the album shows its story’s delivery status', async () => {
    await renderAlbum(addAlbumWithStory, settings);

    expect(await screen.findByText('Sent, waiting for Margaret’s device')).toBeOnTheScreen();
  });

  test('the side pane of a phone in landscape has the offer', async () => {
    setLandscapeWindow();
    await renderAlbum(addAlbumWithPhotos, settings);

    expect(await screen.findByRole('button', { name: OFFER_NAME })).toBeOnTheScreen();
  });

  test('the menu of an album that a story already follows has no offer', async () => {
    await renderAlbum(addAlbumWithStory, settings);
    await screen.findByLabelText('Photo 1');

    await pressControl('Album options');

    expect(screen.getByRole('button', { name: 'Rename album' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: OFFER_NAME })).toBeNull();
  });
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

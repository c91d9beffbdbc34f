import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, getCurrentRoute, pressControl } from '../../support/controls';
import { createAlbumFamily } from './albumFamily';

async function removeFirstPhoto() {
  await pressControl('Photo 1');
  await pressControl('Remove');
  await pressControl('Remove from album');
}

describe('an album of 1,000 items', () => {
  let server;

  beforeEach(async () => {
    const family = createAlbumFamily({ itemCount: 1000 });
    server = family.server;
    await family.renderRoute('Album');
    await screen.findByLabelText('Photo 1');
  });

  test('mounts few tiles', () => {
    expect(screen.getAllByLabelText(/^Photo \d+$/).length).toBeLessThan(100);
  });

  test('fetches one page at a time', async () => {
    const listCursors = () =>
      server.getRequests('GET /albums/:id/media').map(({ query }) => query.cursor);
    expect(listCursors()).toEqual([undefined]);

    fireEvent(screen.getByTestId('album-grid'), 'endReached');

    await waitFor(() => expect(listCursors()).toEqual([undefined, '200']));
  });
});

test('with large text, the menu starts a story from the album', async () => {
  const { album, renderRoute } = createAlbumFamily({ itemCount: 1 });
  await renderRoute('Album', { settings: { fontScale: 200 } });
  await screen.findByLabelText('Photo 1');
  expect(screen.queryByText('Make a story')).not.toBeOnTheScreen();

  await pressControl('Album options');
  await pressControl('Make a story');

  expect(getCurrentRoute()).toMatchObject({ name: 'StoryEditor', params: { albumId: album.id } });
});

test('renaming sends the trimmed title', async () => {
  const { server, album, renderRoute } = createAlbumFamily();
  await renderRoute('Album');

  await pressControl('Album options');
  await pressControl('Rename album');
  await fillField('Album name', ' Winter ');
  await pressControl('Save');

  await waitFor(() => expect(server.collections.albums.getRow(album.id).title).toBe('Winter'));
});

describe('a confirmed deletion', () => {
  let server;

  beforeEach(async () => {
    const family = createAlbumFamily();
    server = family.server;
    await family.renderRoute('Album');
    await pressControl('Album options');
    await pressControl('Delete album');
    await screen.findByText('Delete this album?');
    await pressControl('Delete album');
  });

  test('is sent', async () => {
    await waitFor(() => expect(server.getRequests('DELETE /albums/:id')).toHaveLength(1));
  });

  test('closes the album', async () => {
    await waitFor(() => expect(getCurrentRoute().name).not.toBe('Album'));
  });
});

test('the viewer moves on after a removal', async () => {
  const { server, renderRoute } = createAlbumFamily({ itemCount: 2 });
  await renderRoute('Album');

  await removeFirstPhoto();

  expect(await screen.findByLabelText(/ 1 of 1$/)).toBeOnTheScreen();
  await waitFor(() => expect(server.mediaItems.size).toBe(1));
});

test('a refused removal names the story that uses the photo', async () => {
  const { server, renderRoute } = createAlbumFamily({ itemCount: 2 });
  server.failNext('DELETE /media/:id', { status: 422, code: 'media_in_use', storyTitle: 'Picnic' });
  await renderRoute('Album');

  await removeFirstPhoto();

  expect(await screen.findByText('This is used in the story “Picnic”.')).toBeOnTheScreen();
});

test('a refused removal is shown in its own album only', async () => {
  const { server, owner, renderRoute } = createAlbumFamily({ itemCount: 1 });
  server.addAlbum(owner, { title: 'Winter', itemCount: 1 });
  server.failNext('DELETE /media/:id', { status: 422, code: 'media_in_use', storyTitle: 'Picnic' });
  await renderRoute('Stories');
  await pressControl('Albums', 'radio');
  await pressControl(/^Summer/);
  await removeFirstPhoto();
  await pressControl('Close');
  await screen.findByText(/Picnic/);

  await pressControl('Back');
  await pressControl(/^Winter/);

  await screen.findByLabelText('Photo 1');
  expect(screen.queryByText(/Picnic/)).toBeNull();
});

test('a refused removal can be dismissed after its photo has left the album', async () => {
  const { server, owner, album, renderRoute } = createAlbumFamily({ itemCount: 1 });
  server.failNext('DELETE /media/:id', { status: 422, code: 'media_in_use', storyTitle: 'Picnic' });
  await renderRoute('Album');
  await removeFirstPhoto();
  await pressControl('Close');
  server.mediaItems.delete(album.items[0].id);
  await act(async () => server.notifyChange(owner.groupId, 'albumMedia'));
  await screen.findByText('No photos yet');

  await pressControl('Keep it');

  expect(screen.queryByText(/Picnic/)).toBeNull();
});

describe('the confirmation of a removal', () => {
  /** Opens the viewer as user, on the senior's photo, which author has in the story "Picnic". */
  async function renderUsedPhoto({ userName, authorName, mode }) {
    const family = createAlbumFamily();
    const { server, album, senior } = family;
    const { id } = server.addMediaItem(senior, { albumId: album.id });
    const slides = [{ mediaItemId: id, caption: '' }];
    const story = server.addStory(family[authorName], {
      title: 'Picnic',
      albumId: album.id,
      mode,
      slides,
    });
    server.addStory(family[authorName], { title: 'Wedding' });
    const app = await family.renderRoute('Album', { user: family[userName] });
    await pressControl('Photo 1');
    server.addRoute('GET /stories', ({ query }) => ({
      items: query.mediaItemId === id ? [story] : [],
    }));
    return app;
  }

  test('shows the owner the stories that lose the photo', async () => {
    await renderUsedPhoto({ userName: 'owner', authorName: 'senior', mode: 'photo' });

    await pressControl('Remove');

    expect(await screen.findByText('Picnic')).toBeOnTheScreen();
    expect(screen.queryByText('Wedding')).toBeNull();
    expect(screen.getByText('Remove from album')).toBeOnTheScreen();
  });

  test('lets the uploader take a photo out of another member’s whole-album story', async () => {
    const { server } = await renderUsedPhoto({
      userName: 'senior',
      authorName: 'owner',
      mode: 'album',
    });
    server.addRoute('DELETE /media/:id');

    await pressControl('Remove');
    await pressControl('Remove from album');

    await waitFor(() => expect(server.getRequests('DELETE /media/:id')).toHaveLength(1));
  });

  test('tells the uploader that another member chose the photo', async () => {
    await renderUsedPhoto({ userName: 'senior', authorName: 'owner', mode: 'photo' });

    await pressControl('Remove');

    expect(await screen.findByText('This photo can’t be removed')).toBeOnTheScreen();
    expect(screen.queryByText('Remove from album')).toBeNull();
  });

  test('offline, lists the stories that the device knows of and warns of others', async () => {
    const { device } = await renderUsedPhoto({
      userName: 'owner',
      authorName: 'owner',
      mode: 'photo',
    });
    await act(async () => device.setOnline(false));

    await pressControl('Remove');

    expect(await screen.findByText(/can’t check every story/)).toBeOnTheScreen();
    expect(screen.getByText('Picnic')).toBeOnTheScreen();
  });
});

test('a member cannot remove another member’s photo', async () => {
  const { senior, renderRoute } = createAlbumFamily({ itemCount: 1 });
  await renderRoute('Album', { user: senior });

  await pressControl('Photo 1');

  await screen.findByLabelText(/ 1 of 1$/);
  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
});

test.each([
  [{ uploadState: 'uploading' }, 'Getting ready', /is getting ready/],
  [
    { uploadState: 'failed', failureCode: 'conversion_failed' },
    'Can’t be played',
    /couldn’t get this/,
  ],
])('a video with %j says why it cannot play', async (fields, statusLabel, expectedMessage) => {
  const { server, owner, album, renderRoute } = createAlbumFamily();
  server.addMediaItem(owner, { albumId: album.id, kind: 'video', durationMs: 6000, ...fields });
  await renderRoute('Album');

  await pressControl(`Video 1, 6 seconds, ${statusLabel}`);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test('a video plays only after Play is pressed', async () => {
  const { server, owner, album, renderRoute } = createAlbumFamily();
  server.addMediaItem(owner, { albumId: album.id, kind: 'video' });
  await renderRoute('Album');
  await pressControl('Video 1');
  const { player } = (await screen.findByTestId('video-view')).props;
  expect(player.playing).toBe(false);

  await pressControl('Play');

  expect(player.playing).toBe(true);
});

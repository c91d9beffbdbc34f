import './native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { gallery } from '../../src/device/photos/gallery';

const { library } = globalThis.expo.modules.ExpoMediaLibraryNext;

function buildAsset(index, overrides) {
  const metadata = { mediaType: 'image', width: 400, height: 300, duration: null };
  return { id: `ph://${index}`, albumId: 'garden', ...metadata, ...overrides };
}

const describeOnIos = Platform.OS === 'ios' ? describe : describe.skip;

function writeFile(name) {
  const file = new File(Paths.cache, name);
  file.write('video');
  return file;
}

beforeEach(() => {
  library.accessPrivileges = 'all';
  library.albumTitles = { garden: 'Garden', music: 'Music' };
  library.assets = [buildAsset(1), buildAsset(2, { albumId: 'music', mediaType: 'audio' })];
});

test('lists all photos before the albums', async () => {
  library.albumTitles = { garden: 'Garden' };
  expect(await gallery.listAlbums()).toEqual([
    { externalRef: 'all', title: null, itemCount: null, coverUri: 'ph://1' },
    { externalRef: 'garden', title: 'Garden', itemCount: null, coverUri: 'ph://1' },
  ]);
});

test('omits an album without a photo or video', async () => {
  const albums = await gallery.listAlbums();
  expect(albums.map(({ externalRef }) => externalRef)).toEqual(['all', 'garden']);
});

test('omits an album whose title cannot be read', async () => {
  library.albumTitles = { garden: null };
  expect(await gallery.listAlbums()).toMatchObject([{ externalRef: 'all' }]);
});

test('lists only the selected photos under limited access', async () => {
  library.accessPrivileges = 'limited';
  expect(await gallery.listAlbums()).toMatchObject([{ title: null }]);
});

test('lists no album for an empty library', async () => {
  library.assets = [];
  expect(await gallery.listAlbums()).toEqual([]);
});

test('two full pages hold each item once and end without an empty page', async () => {
  library.assets = Array.from({ length: 240 }, (_, index) => buildAsset(index));
  const firstPage = await gallery.listItems('garden', null);
  const lastPage = await gallery.listItems('garden', firstPage.nextCursor);
  expect([...firstPage.items, ...lastPage.items].map((item) => item.externalRef)).toEqual(
    library.assets.map((asset) => asset.id),
  );
  expect(lastPage.nextCursor).toBeNull();
});

test('a video item carries its duration', async () => {
  library.assets = [buildAsset(1, { mediaType: 'video', duration: 2500 })];
  const { items } = await gallery.listItems('all');
  expect(items).toMatchObject([{ kind: 'video', durationMs: 2500 }]);
});

test('resolves the file of a video whose URI has a fragment', async () => {
  const file = writeFile('IMG_1.MOV');
  library.assets = [buildAsset(1, { uri: `${file.uri}#YnBsaXN0` })];
  expect(await gallery.resolveItemFile({ externalRef: 'ph://1', kind: 'video' })).toMatchObject({
    uri: file.uri,
    fileName: 'IMG_1.MOV',
  });
});

test.each([
  ['cannot be downloaded from iCloud', undefined],
  ['has lost its file', 'file:///storage/deleted.jpg'],
])('rejects with not_on_device when an item %s', async (_description, uri) => {
  library.assets = [buildAsset(1, { uri })];
  await expect(gallery.resolveItemFile({ externalRef: 'ph://1' })).rejects.toMatchObject({
    code: 'not_on_device',
  });
});

describeOnIos('on iOS', () => {
  const videoItem = { externalRef: 'ph://1', kind: 'video' };

  test('Favourites follows all photos', async () => {
    library.assets = [buildAsset(1), buildAsset(2, { isFavorite: true })];
    const [, favorites] = await gallery.listAlbums();
    expect(favorites).toMatchObject({ externalRef: 'favorites', title: null, coverUri: 'ph://2' });
  });

  test('Favourites holds only the marked items', async () => {
    library.assets = [buildAsset(1), buildAsset(2, { isFavorite: true })];
    const { items } = await gallery.listItems('favorites');
    expect(items).toMatchObject([{ externalRef: 'ph://2' }]);
  });

  test('a trimmed video resolves without the parts that were cut', async () => {
    const editedUri = writeFile('FullSizeRender.mov').uri;
    library.assets = [buildAsset(1, { uri: writeFile('IMG_1.MOV').uri, editedUri })];
    expect(await gallery.resolveItemFile(videoItem)).toMatchObject({ uri: editedUri });
  });

  test('a slow-motion video is refused, because only its uncut original is readable', async () => {
    const uri = writeFile('IMG_1.MOV').uri;
    library.assets = [buildAsset(1, { uri, subtypes: ['highFrameRate'] })];
    await expect(gallery.resolveItemFile(videoItem)).rejects.toMatchObject({
      code: 'slow_motion_video',
    });
  });
});

import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { createFiles } from '../../src/device/files';

const PHOTO_PATH = 'user/media/photo.jpg';
const UPLOAD_REQUEST = { url: 'https://veranda.test/media', path: PHOTO_PATH, fields: { id: '1' } };
const files = createFiles();

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteDirectory('user');
});

test('readText returns null for a missing file', async () => {
  expect(await files.readText('user/cache.json')).toBeNull();
});

test('writeText replaces the previous text', async () => {
  await files.writeText('user/cache.json', 'hiver');
  await files.writeText('user/cache.json', 'été');
  expect(await files.readText('user/cache.json')).toBe('été');
});

test('text survives an interruption after the overwriting move deleted its destination', async () => {
  await files.writeText('user/cache.json', 'old');
  const { moveSync } = File.prototype;
  jest
    .spyOn(File.prototype, 'moveSync')
    .mockImplementationOnce(moveSync)
    .mockImplementationOnce((destination) => {
      destination.delete();
      throw new Error('Process killed');
    });

  await expect(files.writeText('user/cache.json', 'new')).rejects.toThrow('Process killed');

  expect(await createFiles().readText('user/cache.json')).toBe('new');
});

test('importFile copies the source instead of moving it', async () => {
  const source = new File(Paths.cache, 'picked.jpg');
  source.write('12345');
  expect(await files.importFile(source.uri, PHOTO_PATH)).toEqual({
    name: 'photo.jpg',
    path: PHOTO_PATH,
    uri: new File(Paths.document, PHOTO_PATH).uri,
    byteSize: 5,
  });
  expect(source.exists).toBe(true);
});

test('listFiles returns downloaded files and omits directories', async () => {
  const entry = await files.downloadFile('https://veranda.test/photo', PHOTO_PATH);
  await files.writeText('user/media/nested/note.txt', 'text');
  expect(await files.listFiles('user/media')).toEqual([entry]);
});

describe('a listing in which each file takes 100 ms', () => {
  beforeEach(async () => {
    await files.writeText('user/media/first.txt', 'text');
    await files.writeText('user/media/second.txt', 'text');
    jest.spyOn(File.prototype, 'size', 'get').mockImplementation(() => {
      jest.setSystemTime(Date.now() + 100);
      return 4;
    });
  });

  /** Returns whether a timer that is due at the start of the listing runs before its end. */
  async function isListingInterrupted(options) {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);
    const result = files.listFiles('user/media', options).then((entries) => {
      expect(entries).toHaveLength(2);
      return onTimeout.mock.calls.length > 0;
    });
    await jest.runAllTimersAsync();
    return result;
  }

  test('lets other tasks run with isTimeSliced', async () => {
    expect(await isListingInterrupted({ isTimeSliced: true })).toBe(true);
  });

  test('is one task by default', async () => {
    expect(await isListingInterrupted()).toBe(false);
  });
});

test('findFile returns a downloaded file', async () => {
  const entry = await files.downloadFile('https://veranda.test/photo', PHOTO_PATH);
  expect(await files.findFile(PHOTO_PATH)).toEqual(entry);
});

test('findFile returns null for a missing file', async () => {
  expect(await files.findFile(PHOTO_PATH)).toBeNull();
});

test('an interrupted download leaves no partial file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write('partial');
    throw new Error('Connection reset');
  });
  await expect(files.downloadFile('https://veranda.test/photo', PHOTO_PATH)).rejects.toThrow(
    'reset',
  );
  expect(await files.listFiles('user/media')).toEqual([]);
  expect(await files.listFiles('staging')).toEqual([]);
});

test('a launch deletes the staged files of a killed process', async () => {
  await files.writeText('staging/partial', 'partial');
  createFiles();
  expect(new Directory(Paths.document, 'staging').exists).toBe(false);
});

test('deleteFile can be repeated', async () => {
  await files.writeText(PHOTO_PATH, 'photo');
  await files.deleteFile(PHOTO_PATH);
  await files.deleteFile(PHOTO_PATH);
  expect(await files.readText(PHOTO_PATH)).toBeNull();
});

test('uploadFile resolves with an HTTP error', async () => {
  await files.writeText(PHOTO_PATH, 'photo');
  jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 415, body: '{}' });
  expect(await files.uploadFile(UPLOAD_REQUEST)).toEqual({ status: 415, body: '{}' });
});

test('uploadFile sends a multipart request', async () => {
  await files.writeText(PHOTO_PATH, 'photo');
  const upload = jest.spyOn(File.prototype, 'upload');
  await files.uploadFile(UPLOAD_REQUEST);
  expect(upload.mock.calls[0][1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    sessionType: 'background',
    fieldName: 'file',
    parameters: { id: '1' },
  });
});

test('uploadFile reports progress as a fraction', async () => {
  await files.writeText(PHOTO_PATH, 'photo');
  const onProgress = jest.fn();
  await files.uploadFile({ ...UPLOAD_REQUEST, onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('uploadFile rejects with file_missing when the file is gone', async () => {
  await expect(files.uploadFile(UPLOAD_REQUEST)).rejects.toMatchObject({ code: 'file_missing' });
});

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/paths.mjs';
import { createStoryEditor } from './storyEditor.js';

const PHOTO_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/@solid-design-system/placeholders/src/images',
);

export function readPhoto(photoName) {
  const name = `${photoName}.jpg`;
  return { name, mimeType: 'image/jpeg', buffer: readFileSync(path.join(PHOTO_DIRECTORY, name)) };
}

export function readTruncatedPhoto(photoName) {
  const photo = readPhoto(photoName);
  return { ...photo, buffer: photo.buffer.subarray(0, photo.buffer.length / 2) };
}

/** Creates a group album and returns its id. */
export async function createAlbum({ api }, title) {
  const body = { title, source: 'group', updatedAt: new Date().toISOString() };
  return (await api.put(`/albums/${crypto.randomUUID()}`, body)).data.id;
}

/** Uploads a photo through the API and returns its id. */
export async function uploadPhoto({ api }, albumId, photoName) {
  const form = new FormData();
  form.set('id', crypto.randomUUID());
  form.set('file', new Blob([readPhoto(photoName).buffer]));
  return (await api.post(`/albums/${albumId}/media`, form)).data.id;
}

/** Creates a story through the API and returns it. */
export async function createStory({ api }, fields) {
  const body = { mode: 'photo', slides: [], updatedAt: new Date().toISOString(), ...fields };
  return (await api.put(`/stories/${crypto.randomUUID()}`, body)).data;
}

/** Presses button, and answers the file chooser that it opens with files. */
export async function chooseFiles(button, files) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Returns the album screens' actions on page. */
export function createAlbumActions(page, translate) {
  const { getControl, openAlbum, openList, pressButton, selectOption } = createStoryEditor(
    page,
    translate,
  );
  return {
    getControl,
    openAlbum,
    pressButton,
    async openAlbumList() {
      await openList();
      await selectOption('stories.list.segments.albums');
    },
    /** Add photos, on an album's screen, opens the Upload screen and its picker. */
    uploadFiles: (files, buttonKey = 'albums.addPhotos') =>
      chooseFiles(getControl('button', buttonKey), files),
  };
}

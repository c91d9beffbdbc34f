import { expect } from '@playwright/test';
import sharp from 'sharp';
import { createAlbum, createStory, readPhoto } from './albums.js';

const IDLE_TIMEOUT_MS = 120_000;
const PORTRAIT_SIZE = { width: 900, height: 1200 };

async function uploadSlide({ api }, albumId, { photoName, isPortrait = false, caption = '' }) {
  const { buffer } = readPhoto(photoName);
  const form = new FormData();
  form.set('id', crypto.randomUUID());
  form.set(
    'file',
    new Blob([isPortrait ? await sharp(buffer).resize(PORTRAIT_SIZE).toBuffer() : buffer]),
  );
  return { mediaItemId: (await api.post(`/albums/${albumId}/media`, form)).data.id, caption };
}

/** Creates a story from stock photos, each `{photoName, isPortrait?, caption?}`, and returns it. */
export async function createPhotoStory(account, title, photos) {
  const albumId = await createAlbum(account, title);
  const slides = await Promise.all(photos.map((photo) => uploadSlide(account, albumId, photo)));
  return createStory(account, { albumId, title, slides });
}

export function getPhotoFrame(page) {
  return page.getByRole('dialog', { name: /^(Photo frame|Cadre photo)$/ });
}

/** Returns the frame's page that has loaded, and not the one that it replaces or waits for. */
export function getFramePage(page) {
  return getPhotoFrame(page).locator('> div:not([aria-hidden=true]):has(img)');
}

/** Advances page.clock until the frame is open, and waits for its first photo. */
export async function openPhotoFrame(page) {
  await page.clock.fastForward(IDLE_TIMEOUT_MS);
  await expect(getFramePage(page)).toBeVisible();
}

import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { updateStory } from './player.js';

const NOTE_LIFETIME_MS = 6 * 60 * 60 * 1000;

/** Waits until the senior's device has reported every story, which are then its backlog. */
export async function waitForBacklog({ api }) {
  const countItems = async (path) => (await api.get(path)).data.items.length;
  const storyCount = await countItems('/stories');
  await expect.poll(() => countItems('/story-receipts')).toBeGreaterThanOrEqual(storyCount);
}

/** Sends a new story with the first photo of story, and returns it. */
export async function sendPhoto(account, story, changes) {
  const slides = story.slides.slice(0, 1);
  return (await updateStory(account, { ...story, id: randomUUID() }, { slides, ...changes })).data;
}

export async function sendNote({ api }, content) {
  const expiresAt = new Date(Date.now() + NOTE_LIFETIME_MS).toISOString();
  const body = { ...content, expiresAt, updatedAt: new Date().toISOString() };
  return (await api.put(`/notes/${randomUUID()}`, body)).data;
}

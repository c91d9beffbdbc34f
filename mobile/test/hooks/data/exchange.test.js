import { useNoteActions, useNotes } from '../../../src/hooks/exchange/useNotes';
import { useStoryReceipts } from '../../../src/hooks/exchange/useStoryReceipts';
import { useStoryActions } from '../../../src/hooks/stories/useStoryActions';
import {
  advanceTime,
  createHousehold,
  DAY_MS,
  performAction,
  renderDataHook,
  setUpDataTests,
} from '../../support/dataRuntime';

setUpDataTests();

const MINUTE_MS = 60_000;
const getTimestampIn = (delayMs) => new Date(Date.now() + delayMs).toISOString();
const useNotesWithActions = () => ({ ...useNotes(), ...useNoteActions(), ...useStoryActions() });

test('notes are listed newest first', async () => {
  const { server, owner, tablet } = createHousehold();
  server.addNote(owner, { text: 'First', sentAt: getTimestampIn(-MINUTE_MS) });
  server.addNote(owner, { text: 'Second' });

  const { result } = await renderDataHook(tablet, useNotes);

  expect(result.current.notes).toMatchObject([{ text: 'Second' }, { text: 'First' }]);
});

test('a note expires on a device that is offline', async () => {
  const { server, owner, tablet } = createHousehold();
  server.addNote(owner, { expiresAt: getTimestampIn(MINUTE_MS) });
  const { result } = await renderDataHook(tablet, useNotes);
  await performAction(() => tablet.setOnline(false));
  expect(result.current.notes).toHaveLength(1);

  await advanceTime(2 * MINUTE_MS);

  expect(result.current.notes).toEqual([]);
});

test("expiry follows the server's clock on a device whose clock is fast", async () => {
  const { server, owner, tablet } = createHousehold();
  server.clockOffsetMs = -DAY_MS;
  server.addNote(owner);

  const { result } = await renderDataHook(tablet, useNotes);

  expect(result.current.notes).toHaveLength(1);
});

test('a note that was written offline is listed at once and sent on reconnection', async () => {
  const { server, owner, phone } = createHousehold();
  const { result } = await renderDataHook(phone, useNotesWithActions);
  await performAction(() => phone.setOnline(false));
  const expiresAt = getTimestampIn(DAY_MS);
  await performAction(() => result.current.sendNote({ text: ' Hello ', expiresAt }));
  expect(result.current.notes).toMatchObject([{ authorId: owner.id, isPending: true }]);

  await performAction(() => phone.setOnline(true));

  expect(server.collections.notes.listRows()).toMatchObject([{ text: 'Hello', expiresAt }]);
});

test('a note that is withdrawn offline never uploads its recording', async () => {
  const { server, phone } = createHousehold();
  const { result } = await renderDataHook(phone, useNotesWithActions);
  await performAction(() => phone.setOnline(false));
  const recordedFile = { uri: 'file:///cache/voice.m4a', mimeType: 'audio/mp4', durationMs: 4000 };
  const recording = await performAction(() => result.current.storeRecording(recordedFile));
  const fields = { text: '', recording, expiresAt: getTimestampIn(DAY_MS) };
  const note = await performAction(() => result.current.sendNote(fields));

  await performAction(() => result.current.withdrawNote(note.id));
  await performAction(() => phone.setOnline(true));

  expect(server.getRequests('POST /recordings')).toEqual([]);
  expect(server.collections.notes.listRows()).toEqual([]);
});

test('a receipt reaches an open phone', async () => {
  const { server, owner, phone } = createHousehold();
  const story = server.addStory(owner);
  const { result } = await renderDataHook(phone, useStoryReceipts);
  const seenAt = server.getTimestamp();

  await performAction(() => server.storeStoryReceipt(story, { seenAt }));

  expect(result.current.receiptsByStoryId.get(story.id)).toMatchObject({ seenAt });
});

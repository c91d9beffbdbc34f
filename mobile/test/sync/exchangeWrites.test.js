import { randomUUID } from 'node:crypto';
import { NOTES } from '../../src/api/exchange/notes';
import { DELIVERIES, REPLIES } from '../../src/api/exchange/replies';
import { selectUploads } from '../../src/store/uploadsSlice';
import { sendNote } from '../../src/sync/exchange/noteWrites';
import { sendReply } from '../../src/sync/exchange/replyWrites';
import { importMediaFile, queueUploads } from '../../src/sync/media/uploadWrites';
import { saveRow } from '../../src/sync/outbox/outboxWrites';
import {
  advanceTime,
  createHousehold,
  launchRuntime,
  setUpDataTests,
  silenceStorageErrors,
} from '../support/dataRuntime';

setUpDataTests();

const RECORDED_FILE = { uri: 'file:///cache/voice.m4a', kind: 'audio', mimeType: 'audio/mp4' };

async function saveWithRecording(device, resource, fields) {
  const runtime = await launchRuntime(device, NOTES);
  const recording = await importMediaFile(runtime, RECORDED_FILE);
  await queueUploads(runtime, null, [recording]);
  await saveRow(runtime, resource, { ...fields, recordingId: recording.id });
  await advanceTime();
  await advanceTime();
  return runtime;
}

test('a note is stored with its uploaded recording', async () => {
  const { phone } = createHousehold();

  const runtime = await saveWithRecording(phone, NOTES, { expiresAt: '2027-03-02T05:00:00Z' });

  expect(runtime.getRows(NOTES)).toMatchObject([{ version: 1, recording: { kind: 'audio' } }]);
});

test('a voice reply is sent after its recording', async () => {
  const { server, tablet } = createHousehold();
  const uploadedStates = [];
  server.addRoute('PUT /replies/:id', ({ params, body }) => {
    uploadedStates.push(server.mediaItems.has(body.recordingId));
    const references = { storyId: null, noteId: null, recipientId: null };
    return { ...params, ...references, createdAt: server.getTimestamp(), ...body };
  });

  await saveWithRecording(tablet, REPLIES, { kind: 'voice', noteId: randomUUID() });

  expect(uploadedStates).toEqual([true]);
});

describe('when the outbox cannot be written', () => {
  beforeEach(silenceStorageErrors);

  function rejectOutboxWrites({ services: { files } }) {
    const { writeText } = files;
    files.writeText = async (path, text) => {
      if (path.includes('outbox')) throw new Error(`No space left for path ${path}`);
      await writeText(path, text);
    };
  }

  test.each([
    ['note', sendNote, { text: '', expiresAt: '2027-03-02T05:00:00Z' }],
    ['reply', sendReply, { kind: 'voice' }],
  ])('the recording of a %s does not stay queued', async (_, sendRow, fields) => {
    const { tablet } = createHousehold();
    const runtime = await launchRuntime(tablet);
    tablet.setOnline(false);
    const recording = await importMediaFile(runtime, RECORDED_FILE);
    rejectOutboxWrites(tablet);

    await expect(sendRow(runtime, { ...fields, recording })).rejects.toThrow('outbox');

    expect(selectUploads(runtime.store.getState())).toEqual([]);
  });

  test('a delivery report resolves, and is sent from memory', async () => {
    const { server, tablet } = createHousehold();
    const runtime = await launchRuntime(tablet);
    rejectOutboxWrites(tablet);

    await saveRow(runtime, DELIVERIES, { storyIds: [randomUUID()], noteIds: [] });
    await advanceTime();

    expect(server.getRequests('PUT /deliveries/:id')).toHaveLength(1);
  });
});

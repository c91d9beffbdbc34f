import { randomUUID } from 'node:crypto';
import { NOTES } from '../../src/api/exchange/notes';
import { REPLIES } from '../../src/api/exchange/replies';
import { importMediaFile, queueUploads } from '../../src/sync/media/uploadWrites';
import { saveRow } from '../../src/sync/outbox/outboxWrites';
import {
  advanceTime,
  createHousehold,
  launchRuntime,
  setUpDataTests,
} from '../support/dataRuntime';

setUpDataTests();

async function saveWithRecording(device, resource, fields) {
  const runtime = await launchRuntime(device, NOTES);
  const file = { uri: 'file:///cache/voice.m4a', kind: 'audio', mimeType: 'audio/mp4' };
  const recording = await importMediaFile(runtime, file);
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

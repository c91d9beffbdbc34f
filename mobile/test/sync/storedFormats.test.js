// These texts have the formats of release 1.0.0. A later format adds a case and changes none.
import { randomUUID } from 'node:crypto';
import { EVENTS } from '../../src/api/calendar/events';
import {
  advanceTime,
  createHousehold,
  launchRuntime,
  setUpDataTests,
} from '../support/dataRuntime';

setUpDataTests();

const EVENT_ID = '0b0c6f0e-6a1e-4c56-9d0e-3f2f6f1f8a11';
const EVENT_FIELDS = {
  title: 'Dentist',
  start: '2027-03-02T10:00:00',
  end: '2027-03-02T11:00:00',
  updatedAt: '2027-03-01T09:00:00.000Z',
};
const EVENT = { id: EVENT_ID, ...EVENT_FIELDS };

const QUERY_CACHE_VERSION_1 = JSON.stringify({
  buster: '1',
  timestamp: 1803891600000,
  clientState: {
    mutations: [],
    queries: [
      {
        queryKey: ['events'],
        queryHash: '["events"]',
        state: {
          data: [EVENT],
          dataUpdatedAt: 1803891600000,
          error: null,
          isInvalidated: false,
          status: 'success',
          fetchStatus: 'idle',
        },
      },
    ],
  },
});

const OUTBOX_VERSION_1 = JSON.stringify({
  _persist: JSON.stringify({ version: 1, rehydrated: true }),
  entries: JSON.stringify([
    {
      id: '5d1f3c52-0c0b-4a57-8b5e-7d8f0a9c2e44',
      status: 'pending',
      error: null,
      resource: {
        name: 'events',
        path: '/events',
        fields: Object.keys(EVENT_FIELDS),
        methods: ['GET', 'PUT', 'DELETE'],
        detailFields: [],
        affectedNames: [],
        isDisposable: false,
      },
      method: 'PUT',
      rowId: EVENT_ID,
      body: EVENT_FIELDS,
      row: EVENT,
      dependencyIds: [],
      isCreation: true,
    },
  ]),
});

test('a version 1 query cache is shown offline', async () => {
  const { senior, tablet } = createHousehold();
  const path = `account/queryCache-${senior.id}.json`;
  await tablet.services.files.writeText(path, QUERY_CACHE_VERSION_1);
  tablet.setOnline(false);

  const app = await launchRuntime(tablet);

  expect(app.getRows(EVENTS)).toEqual([EVENT]);
});

test('a version 1 upload queue is sent in the order picked', async () => {
  const { server, owner, phone } = createHousehold();
  const { files } = phone.services;
  const albumId = server.addAlbum(owner).id;
  const queue = [4, 5].map((sequenceNumber) => ({
    id: randomUUID(),
    kind: 'photo',
    path: `account/media/photo-${sequenceNumber}.original.jpg`,
    mimeType: 'image/jpeg',
    albumId,
    uploaderId: owner.id,
    sequenceNumber,
    uploadState: 'queued',
    failureCode: null,
    attemptCount: 0,
  }));
  await Promise.all(queue.map(({ path }) => files.writeText(path, 'photo')));
  const version = JSON.stringify({ version: 1, rehydrated: true });
  const text = JSON.stringify({ _persist: version, queue: JSON.stringify(queue) });
  await files.writeText('account/uploads.json', text);

  await launchRuntime(phone);

  const [firstId, secondId] = queue.map(({ id }) => id);
  expect(server.getRequests('POST /albums/:id/media')).toMatchObject([
    { body: { id: firstId, batchId: firstId, batchIndex: '0' } },
    { body: { id: secondId, batchId: firstId, batchIndex: '1' } },
  ]);
});

test('a version 1 outbox is sent', async () => {
  const { server, phone } = createHousehold();
  await phone.services.files.writeText('account/outbox.json', OUTBOX_VERSION_1);

  await launchRuntime(phone);
  await advanceTime();

  expect(server.collections.events.appliedWrites).toMatchObject([EVENT]);
});

import { entryRetried } from '../../src/store/outboxSlice';
import { deleteRow, saveRow } from '../../src/sync/outbox/outboxWrites';
import { computeRetryDelayMs, MAX_RETRY_DELAY_MS } from '../../src/utils/taskScheduling';
import {
  advanceTime,
  createHousehold,
  HOUR_MS,
  launchRuntime,
  NOTES,
  setUpDataTests,
} from '../support/dataRuntime';

setUpDataTests();

async function launchPhone() {
  const household = createHousehold();
  const note = household.notes.storeRow(household.group.id, { text: 'original' });
  return { ...household, note, app: await launchRuntime(household.phone) };
}

async function saveAndSend(app, changes) {
  await saveRow(app, NOTES, changes);
  await advanceTime();
}

describe('response table', () => {
  test('2xx caches the row and removes the entry', async () => {
    const { app, note } = await launchPhone();
    await saveAndSend(app, { id: note.id, text: 'edited' });

    expect(app.getEntries()).toEqual([]);
    expect(app.queryClient.getQueryData(['notes'])).toMatchObject([{ text: 'edited' }]);
  });

  test.each([408, 429, 500, 503, 507])(
    '%i keeps the entry and retries with the same key',
    async (status) => {
      const { app, server, notes, note } = await launchPhone();
      server.failNext('PUT /notes/:id', { status, code: 'service_unavailable' });
      await saveAndSend(app, { id: note.id, text: 'edited' });
      const [entry] = app.getEntries();
      expect(entry.status).toBe('pending');

      await advanceTime(1000);

      expect(notes.getRow(note.id).text).toBe('edited');
      expect(server.getRequests('PUT /notes/:id').map((request) => request.idempotencyKey)).toEqual(
        [entry.id, entry.id],
      );
    },
  );

  test('retries continue after 50 failures', async () => {
    const { app, server, notes } = await launchPhone();
    for (let index = 0; index < 50; index += 1) {
      server.failNext('PUT /notes/:id', { status: 503, code: 'service_unavailable' });
    }
    await saveAndSend(app, { text: 'new' });
    await advanceTime(HOUR_MS);

    expect(notes.appliedWrites).toMatchObject([{ text: 'new' }]);
  });

  test("a captive portal's 200 does not acknowledge the entry", async () => {
    const { app, server } = await launchPhone();
    server.addRoute('PUT /notes/:id', () => '<html>Accept the terms</html>');
    await saveAndSend(app, { text: 'new' });

    expect(app.getEntries()).toMatchObject([{ status: 'pending' }]);
  });

  test('401 pauses the queue until the token is accepted again', async () => {
    const { app, server, owner, notes } = await launchPhone();
    server.rejectSessions(owner, 'invalid_token');
    await saveAndSend(app, { text: 'new' });
    const requestCount = server.getRequests('PUT /notes/:id').length;
    await advanceTime(HOUR_MS);
    expect(server.getRequests('PUT /notes/:id')).toHaveLength(requestCount);

    server.rejectSessions(owner, null);
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(notes.appliedWrites).toMatchObject([{ text: 'new' }]);
  });

  test.each([
    [403, 'plan_required'],
    [422, 'validation_failed'],
  ])('%i %s marks the entry failed and sends the next one', async (status, code) => {
    const { app, server, notes, note } = await launchPhone();
    server.failNext('PUT /notes/:id', { status, code });
    await saveRow(app, NOTES, { id: note.id, text: 'rejected' });
    await saveAndSend(app, { text: 'accepted' });

    expect(notes.appliedWrites).toMatchObject([{ text: 'accepted' }]);
    expect(app.getRows(NOTES)[0]).toMatchObject({
      text: 'rejected',
      isFailed: true,
      syncError: { code },
    });
  });

  test('404 for a DELETE counts as success', async () => {
    const { app, server, note } = await launchPhone();
    server.failNext('DELETE /notes/:id', { status: 404, code: 'not_found' });
    await deleteRow(app, NOTES, note.id);
    await advanceTime();

    expect(app.getEntries()).toEqual([]);
  });

  test('a rejected DELETE shows the row again', async () => {
    const { app, server, note } = await launchPhone();
    server.failNext('DELETE /notes/:id', { status: 403, code: 'author_or_owner_required' });
    await deleteRow(app, NOTES, note.id);
    await advanceTime();

    expect(app.getRows(NOTES)).toMatchObject([{ text: 'original', isFailed: true }]);
  });
});

describe('recovery', () => {
  test('a failed entry is sent again only on request', async () => {
    const { app, server, notes } = await launchPhone();
    server.failNext('PUT /notes/:id', { status: 403, code: 'plan_required' });
    await saveAndSend(app, { text: 'new' });
    await advanceTime(HOUR_MS);
    expect(notes.appliedWrites).toEqual([]);

    app.store.dispatch(entryRetried(app.getEntries()[0].id));
    await advanceTime();

    expect(notes.appliedWrites).toMatchObject([{ text: 'new' }]);
  });
});

describe('ordering', () => {
  test('entries are sent first in, first out', async () => {
    const { app, phone, notes } = await launchPhone();
    phone.setOnline(false);
    for (const text of ['first', 'second', 'third']) await saveAndSend(app, { text });
    phone.setOnline(true);
    await advanceTime();

    expect(notes.appliedWrites.map(({ text }) => text)).toEqual(['first', 'second', 'third']);
  });

  test('an edit made while the previous one is in transit wins', async () => {
    const { app, phone, notes, note } = await launchPhone();
    const releaseResponse = phone.holdNextResponse('PUT /notes/:id');
    await saveAndSend(app, { id: note.id, text: 'first' });
    await saveAndSend(app, { id: note.id, text: 'second' });
    releaseResponse();
    await advanceTime();

    expect(notes.getRow(note.id).text).toBe('second');
    expect(app.getEntries()).toEqual([]);
  });

  test('a refetch does not erase an unsent edit', async () => {
    const { app, server, note } = await launchPhone();
    server.failNext('PUT /notes/:id', { status: 503, code: 'service_unavailable' });
    await saveAndSend(app, { id: note.id, text: 'edited' });
    await app.queryClient.refetchQueries({ queryKey: ['notes'] });

    expect(app.getRows(NOTES)).toMatchObject([{ text: 'edited', isPending: true }]);
  });

  test('a slow response that predates a write does not erase it', async () => {
    const { app, phone, note } = await launchPhone();
    const releaseResponse = phone.holdNextResponse('GET /notes');
    app.queryClient.refetchQueries({ queryKey: ['notes'] });
    await advanceTime();
    await saveAndSend(app, { id: note.id, text: 'edited' });
    releaseResponse();
    await advanceTime();

    expect(app.getRows(NOTES)).toMatchObject([{ text: 'edited' }]);
  });
});

test.each([
  [0, 1000],
  [3, 8000],
  [5000, MAX_RETRY_DELAY_MS],
])('the delay after %i failures is 50 to 100 percent of %i ms', (failureCount, maxDelayMs) => {
  const delayMs = computeRetryDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

import { NOTICE_CARDS } from '../../src/api/calendar/noticeCards';
import { entryRetried } from '../../src/store/outboxSlice';
import { deleteRow, saveRow } from '../../src/sync/outbox/outboxWrites';
import { computeRetryDelayMs, MAX_RETRY_DELAY_MS } from '../../src/utils/taskScheduling';
import {
  advanceTime,
  createHousehold,
  HOUR_MS,
  launchRuntime,
  setUpDataTests,
} from '../support/dataRuntime';
import { buildCardRow } from '../support/events';

setUpDataTests();

async function launchPhone() {
  const household = createHousehold();
  const card = household.cards.storeRow(household.group.id, buildCardRow({ value: 'original' }));
  return { ...household, card, app: await launchRuntime(household.phone) };
}

async function saveAndSend(app, changes) {
  await saveRow(app, NOTICE_CARDS, changes);
  await advanceTime();
}

describe('response table', () => {
  test('2xx caches the row and removes the entry', async () => {
    const { app, card } = await launchPhone();
    await saveAndSend(app, { id: card.id, value: 'edited' });

    expect(app.getEntries()).toEqual([]);
    expect(app.queryClient.getQueryData([NOTICE_CARDS.name])).toMatchObject([{ value: 'edited' }]);
  });

  test.each([408, 429, 500, 503, 507])(
    '%i keeps the entry and retries with the same key',
    async (status) => {
      const { app, server, cards, card } = await launchPhone();
      server.failNext('PUT /notice-cards/:id', { status, code: 'service_unavailable' });
      await saveAndSend(app, { id: card.id, value: 'edited' });
      const [entry] = app.getEntries();
      expect(entry.status).toBe('pending');

      await advanceTime(1000);

      expect(cards.getRow(card.id).value).toBe('edited');
      expect(
        server.getRequests('PUT /notice-cards/:id').map((request) => request.idempotencyKey),
      ).toEqual([entry.id, entry.id]);
    },
  );

  test('retries continue after 50 failures', async () => {
    const { app, server, cards } = await launchPhone();
    for (let index = 0; index < 50; index += 1) {
      server.failNext('PUT /notice-cards/:id', { status: 503, code: 'service_unavailable' });
    }
    await saveAndSend(app, buildCardRow({ value: 'new' }));
    await advanceTime(HOUR_MS);

    expect(cards.appliedWrites).toMatchObject([{ value: 'new' }]);
  });

  test("a captive portal's 200 does not acknowledge the entry", async () => {
    const { app, phone } = await launchPhone();
    phone.replaceNextResponse('PUT /notice-cards/:id', '<html>Accept the terms</html>');
    await saveAndSend(app, buildCardRow({ value: 'new' }));

    expect(app.getEntries()).toMatchObject([{ status: 'pending' }]);
  });

  test('401 pauses the queue until the token is accepted again', async () => {
    const { app, server, owner, cards } = await launchPhone();
    server.rejectSessions(owner, 'invalid_token');
    await saveAndSend(app, buildCardRow({ value: 'new' }));
    const requestCount = server.getRequests('PUT /notice-cards/:id').length;
    await advanceTime(HOUR_MS);
    expect(server.getRequests('PUT /notice-cards/:id')).toHaveLength(requestCount);

    server.rejectSessions(owner, null);
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(cards.appliedWrites).toMatchObject([{ value: 'new' }]);
  });

  test.each([
    [403, 'plan_required'],
    [422, 'validation_failed'],
  ])('%i %s marks the entry failed and sends the next one', async (status, code) => {
    const { app, server, cards, card } = await launchPhone();
    server.failNext('PUT /notice-cards/:id', { status, code });
    await saveRow(app, NOTICE_CARDS, { id: card.id, value: 'rejected' });
    await saveAndSend(app, buildCardRow({ value: 'accepted' }));

    expect(cards.appliedWrites).toMatchObject([{ value: 'accepted' }]);
    expect(app.getRows(NOTICE_CARDS)[0]).toMatchObject({
      value: 'rejected',
      isFailed: true,
      syncError: { code },
    });
  });

  test('404 for a DELETE counts as success', async () => {
    const { app, server, card } = await launchPhone();
    server.failNext('DELETE /notice-cards/:id', { status: 404, code: 'not_found' });
    await deleteRow(app, NOTICE_CARDS, card.id);
    await advanceTime();

    expect(app.getEntries()).toEqual([]);
  });

  test('a rejected DELETE shows the row again', async () => {
    const { app, server, card } = await launchPhone();
    server.failNext('DELETE /notice-cards/:id', { status: 403, code: 'author_or_owner_required' });
    await deleteRow(app, NOTICE_CARDS, card.id);
    await advanceTime();

    expect(app.getRows(NOTICE_CARDS)).toMatchObject([{ value: 'original', isFailed: true }]);
  });
});

describe('recovery', () => {
  test('a failed entry is sent again only on request', async () => {
    const { app, server, cards } = await launchPhone();
    server.failNext('PUT /notice-cards/:id', { status: 403, code: 'plan_required' });
    await saveAndSend(app, buildCardRow({ value: 'new' }));
    await advanceTime(HOUR_MS);
    expect(cards.appliedWrites).toEqual([]);

    app.store.dispatch(entryRetried(app.getEntries()[0].id));
    await advanceTime();

    expect(cards.appliedWrites).toMatchObject([{ value: 'new' }]);
  });
});

describe('ordering', () => {
  test('entries are sent first in, first out', async () => {
    const { app, phone, cards } = await launchPhone();
    phone.setOnline(false);
    for (const value of ['first', 'second', 'third'])
      await saveAndSend(app, buildCardRow({ value }));
    phone.setOnline(true);
    await advanceTime();

    expect(cards.appliedWrites.map(({ value }) => value)).toEqual(['first', 'second', 'third']);
  });

  test('an edit made while the previous one is in transit wins', async () => {
    const { app, phone, cards, card } = await launchPhone();
    const releaseResponse = phone.holdNextResponse('PUT /notice-cards/:id');
    await saveAndSend(app, { id: card.id, value: 'first' });
    await saveAndSend(app, { id: card.id, value: 'second' });
    releaseResponse();
    await advanceTime();

    expect(cards.getRow(card.id).value).toBe('second');
    expect(app.getEntries()).toEqual([]);
  });

  test('a refetch does not erase an unsent edit', async () => {
    const { app, server, card } = await launchPhone();
    server.failNext('PUT /notice-cards/:id', { status: 503, code: 'service_unavailable' });
    await saveAndSend(app, { id: card.id, value: 'edited' });
    await app.queryClient.refetchQueries({ queryKey: [NOTICE_CARDS.name] });

    expect(app.getRows(NOTICE_CARDS)).toMatchObject([{ value: 'edited', isPending: true }]);
  });

  test('a slow response that predates a write does not erase it', async () => {
    const { app, phone, card } = await launchPhone();
    const releaseResponse = phone.holdNextResponse('GET /notice-cards');
    app.queryClient.refetchQueries({ queryKey: [NOTICE_CARDS.name] });
    await advanceTime();
    await saveAndSend(app, { id: card.id, value: 'edited' });
    releaseResponse();
    await advanceTime();

    expect(app.getRows(NOTICE_CARDS)).toMatchObject([{ value: 'edited' }]);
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

import { NOTICE_CARDS } from '../../src/api/calendar/noticeCards';
import { NOTES } from '../../src/api/exchange/notes';
import { STORIES } from '../../src/api/stories';
import { selectIsAuthRejected } from '../../src/store/sessionSlice';
import { observeQuery } from '../../src/sync/cache/queries';
import { DEFAULT_MAX_AGE_MS } from '../../src/sync/cache/stalenessRules';
import { SYNC_INTERVAL_MS } from '../../src/sync/syncEngine';
import {
  advanceTime,
  createHousehold,
  HOUR_MS,
  launchRuntime,
  setUpDataTests,
} from '../support/dataRuntime';
import { buildCardRow } from '../support/events';

setUpDataTests();

const REVISIONS_PATH = '/group/revisions';

async function launchDevice({ deviceName = 'tablet', resource = NOTICE_CARDS } = {}) {
  const household = createHousehold();
  const { server, owner, cards, group } = household;
  server.addStory(owner);
  const app = await launchRuntime(household[deviceName], resource);
  return {
    ...household,
    app,
    addCard: () => cards.storeRow(group.id, buildCardRow()),

    /** Returns the paths that the device requests during action. */
    async listRequestedPaths(action) {
      const requestCount = server.getRequests().length;
      await action();
      await advanceTime();
      return server
        .getRequests()
        .slice(requestCount)
        .map(({ path }) => path);
    },

    /** Observes a query as a screen does, and returns its mocked queryFn after the first fetch. */
    async observeMockQuery(options, data = {}) {
      const queryFn = jest.fn(async () => data);
      const context = { queryClient: app.queryClient, signal: new AbortController().signal };
      observeQuery(context, { ...options, queryFn }, jest.fn());
      await advanceTime();
      return queryFn.mockClear();
    },
  };
}

const waitForCheck = () => advanceTime(SYNC_INTERVAL_MS);

test('an idle five minutes requests only the revisions', async () => {
  const { listRequestedPaths } = await launchDevice();

  expect(await listRequestedPaths(waitForCheck)).toEqual([REVISIONS_PATH]);
});

test('a reconnection with no change requests only the revisions', async () => {
  const { server, listRequestedPaths } = await launchDevice();
  server.setReachable(false);

  expect(await listRequestedPaths(() => server.setReachable(true))).toEqual([REVISIONS_PATH]);
});

test('a reconnection refetches only the resource that changed', async () => {
  const { server, addCard, listRequestedPaths } = await launchDevice();
  server.setReachable(false);
  addCard();

  const paths = await listRequestedPaths(() => server.setReachable(true));

  expect(paths).toEqual([REVISIONS_PATH, '/notice-cards']);
});

test('a change that arrived as an event is not fetched again', async () => {
  const { server, owner, addCard, listRequestedPaths } = await launchDevice();
  addCard();
  addCard();
  server.addStory(owner);
  await advanceTime();

  expect(await listRequestedPaths(waitForCheck)).toEqual([REVISIONS_PATH]);
});

test('a later event does not hide a lost one', async () => {
  const { app, server, owner } = await launchDevice();
  const emitSpy = jest.spyOn(server, 'emitToGroup').mockReturnValue();
  server.addStory(owner);
  emitSpy.mockRestore();
  server.addStory(owner);

  await waitForCheck();

  expect(app.getRows(STORIES)).toHaveLength(3);
});

test('a revision that decreases, as after a restored backup, causes a refetch', async () => {
  const { server, listRequestedPaths } = await launchDevice();
  server.addRoute(`GET ${REVISIONS_PATH}`, () => ({ revisions: {} }));

  expect(await listRequestedPaths(waitForCheck)).toContain('/stories');
});

test('a check that gets 503 is retried', async () => {
  const { app, server, addCard } = await launchDevice();
  server.setReachable(false);
  addCard();
  server.failNext(`GET ${REVISIONS_PATH}`, { status: 503, code: 'service_unavailable' });
  server.setReachable(true);

  await advanceTime(1100);

  expect(app.getRows(NOTICE_CARDS)).toHaveLength(1);
});

test('a refused refetch is repeated at the next check', async () => {
  const { app, server, addCard } = await launchDevice();
  server.failNext('GET /notice-cards', { status: 403, code: 'plan_required' });
  addCard();

  await waitForCheck();

  expect(app.getRows(NOTICE_CARDS)).toHaveLength(1);
});

test('a successful check ends the pause after a rejected token', async () => {
  const { app, server, addCard } = await launchDevice();
  server.failNext('GET /notice-cards', { status: 401, code: 'invalid_token' });
  addCard();
  await advanceTime();
  expect(selectIsAuthRejected(app.store.getState())).toBe(true);

  await waitForCheck();

  expect(selectIsAuthRejected(app.store.getState())).toBe(false);
});

test('a list is refetched before its signed URLs expire', async () => {
  const { listRequestedPaths } = await launchDevice();

  const paths = await listRequestedPaths(() => advanceTime(DEFAULT_MAX_AGE_MS + HOUR_MS));

  expect(paths.filter((path) => path === '/group')).toHaveLength(1);
});

test('a list is refetched when one of its rows has expired', async () => {
  const { observeMockQuery } = await launchDevice();
  const expiresAt = new Date(Date.now() + SYNC_INTERVAL_MS / 2).toISOString();
  const queryFn = await observeMockQuery({ queryKey: ['sentInvites'] }, [{ expiresAt }]);

  await waitForCheck();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('an expired note causes no refetch', async () => {
  const { server, group, owner, listRequestedPaths } = await launchDevice({ resource: NOTES });
  const expiresAt = new Date(Date.now() + 1.5 * SYNC_INTERVAL_MS).toISOString();
  server.collections.notes.storeRow(group.id, { authorId: owner.id, text: 'Hello', expiresAt });
  await waitForCheck();

  expect(await listRequestedPaths(waitForCheck)).toEqual([REVISIONS_PATH]);
});

test('the weather is refetched three times an hour', async () => {
  const { observeMockQuery } = await launchDevice();
  const queryFn = await observeMockQuery({ queryKey: ['weather'] });

  await advanceTime(HOUR_MS);

  expect(queryFn).toHaveBeenCalledTimes(3);
});

test.each([
  ['phone', 1],
  ['tablet', 0],
])("the %s refetches the device's status %i times a check", async (deviceName, expectedCount) => {
  const { observeMockQuery } = await launchDevice({ deviceName });
  const queryFn = await observeMockQuery({ queryKey: ['seniorDevice'] });

  await waitForCheck();

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});

test('an ephemeral query without a counter is refetched at every check', async () => {
  const { observeMockQuery } = await launchDevice();
  const queryFn = await observeMockQuery({ queryKey: ['lookup'], meta: { isEphemeral: true } });

  await waitForCheck();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

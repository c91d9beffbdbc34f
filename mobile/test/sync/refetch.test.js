import { AppState } from 'react-native';
import { NOTICE_CARDS } from '../../src/api/calendar/noticeCards';
import { STORIES } from '../../src/api/stories';
import { selectIsOnline } from '../../src/store/connectionSlice';
import { SYNC_INTERVAL_MS } from '../../src/sync/syncEngine';
import { MAX_RETRY_DELAY_MS } from '../../src/utils/taskScheduling';
import {
  advanceTime,
  createHousehold,
  HOUR_MS,
  launchRuntime,
  setUpDataTests,
  waitForCacheSave,
} from '../support/dataRuntime';
import { buildCardRow } from '../support/events';

setUpDataTests();

async function launchTablet() {
  const household = createHousehold();
  const { server, owner, cards, group, tablet } = household;
  server.addStory(owner);
  return {
    ...household,
    app: await launchRuntime(tablet),
    addCard: () => cards.storeRow(group.id, buildCardRow({ value: 'new' })),
    addCardWithoutEvent() {
      jest.spyOn(server, 'emitToGroup').mockReturnValueOnce();
      cards.storeRow(group.id, buildCardRow());
    },
  };
}

test('resource:changed refetches only that resource', async () => {
  const { app, server, addCard } = await launchTablet();
  const requestCount = server.getRequests().length;
  addCard();
  await advanceTime();

  expect(app.getRows(NOTICE_CARDS)).toHaveLength(1);
  expect(server.getRequests().slice(requestCount)).toMatchObject([{ path: '/notice-cards' }]);
});

test('a burst of 100 events causes at most two requests', async () => {
  const { app, server, addCard } = await launchTablet();
  const requestCount = server.getRequests().length;
  Array.from({ length: 100 }, addCard);
  await advanceTime();

  expect(app.getRows(NOTICE_CARDS)).toHaveLength(100);
  expect(server.getRequests().length - requestCount).toBeLessThanOrEqual(2);
});

test('a change made while the socket was down arrives on reconnect', async () => {
  const { app, server, addCard } = await launchTablet();
  server.setReachable(false);
  addCard();
  expect(selectIsOnline(app.store.getState())).toBe(false);

  server.setReachable(true);
  await advanceTime();

  expect(app.getRows(NOTICE_CARDS)).toHaveLength(1);
  expect(selectIsOnline(app.store.getState())).toBe(true);
});

test('returning to the foreground refetches', async () => {
  const { app, addCardWithoutEvent } = await launchTablet();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  addCardWithoutEvent();
  handleAppStateChange('active');
  await advanceTime();

  expect(app.getRows(NOTICE_CARDS)).toHaveLength(1);
});

test('collections are refetched every five minutes', async () => {
  const { app, addCardWithoutEvent } = await launchTablet();
  addCardWithoutEvent();
  await advanceTime(SYNC_INTERVAL_MS);

  expect(app.getRows(NOTICE_CARDS)).toHaveLength(1);
});

test('a refetch that gets 503 is retried', async () => {
  const { app, server, addCard } = await launchTablet();
  server.failNext('GET /notice-cards', { status: 503, code: 'service_unavailable' });
  addCard();
  await advanceTime(1000);

  expect(app.getRows(NOTICE_CARDS)).toHaveLength(1);
});

test('the socket reconnects after the server refused it for an hour', async () => {
  const { app, server, senior } = await launchTablet();
  server.rejectSessions(senior, 'invalid_token');
  await advanceTime(HOUR_MS);
  server.rejectSessions(senior, null);
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(app.socket.connected).toBe(true);
});

test('a device that starts while the server is down for an hour shows its cache, then syncs', async () => {
  const { app, server, owner } = await launchTablet();
  await waitForCacheSave();
  server.setReachable(false);
  const nextApp = await app.restart();
  await advanceTime(HOUR_MS);
  expect(nextApp.getRows(STORIES)).toHaveLength(1);

  server.addStory(owner);
  server.setReachable(true);
  await advanceTime();

  expect(nextApp.getRows(STORIES)).toHaveLength(2);
});

test('a failed refetch does not remove data from the cache file', async () => {
  const { app, server, group, addCard } = await launchTablet();
  server.failNext('GET /stories', { status: 403, code: 'enrolment_required' });
  server.notifyChange(group.id, 'stories');
  addCard();
  await waitForCacheSave();
  server.setReachable(false);

  expect((await app.restart()).getRows(STORIES)).toHaveLength(1);
});

test('the number of timers is level after 20 outages', async () => {
  const { tablet } = await launchTablet();
  await waitForCacheSave();
  jest.runAllTicks();
  const timerCount = jest.getTimerCount();
  for (let index = 0; index < 20; index += 1) {
    tablet.setOnline(false);
    await advanceTime(SYNC_INTERVAL_MS);
    tablet.setOnline(true);
    await advanceTime(SYNC_INTERVAL_MS);
  }
  jest.runAllTicks();

  expect(jest.getTimerCount()).toBe(timerCount);
});

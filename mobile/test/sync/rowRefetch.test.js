import { EVENTS } from '../../src/api/calendar/events';
import { saveRow } from '../../src/sync/outbox/outboxWrites';
import {
  advanceTime,
  createHousehold,
  launchRuntime,
  setUpDataTests,
} from '../support/dataRuntime';
import { buildEventRow } from '../support/events';

setUpDataTests();

async function launchWithTwoEvents() {
  const { server, group, tablet } = createHousehold();
  const { events } = server.collections;
  const [first, second] = ['first', 'second'].map((title) =>
    events.storeRow(group.id, buildEventRow({ id: undefined, title })),
  );
  const app = await launchRuntime(tablet, EVENTS);
  const launchRequestCount = server.getRequests('GET /events').length;
  return {
    server,
    events,
    group,
    tablet,
    app,
    first,
    second,
    editEvent: ({ id }, title) => events.storeRow(group.id, { id, title }),
    getTitles: () => app.getRows(EVENTS).map(({ title }) => title),
    getListQueries: () =>
      server
        .getRequests('GET /events')
        .slice(launchRequestCount)
        .map(({ query }) => query),
  };
}

test('an edit on another device refetches only its row', async () => {
  const { first, editEvent, getTitles, getListQueries } = await launchWithTwoEvents();
  editEvent(first, 'edited');
  await advanceTime();

  expect(getListQueries()).toEqual([{ id: first.id }]);
  expect(getTitles()).toEqual(['edited', 'second']);
});

test('a deletion on another device removes its row', async () => {
  const { events, first, getTitles } = await launchWithTwoEvents();
  events.deleteRow(first.id);
  await advanceTime();

  expect(getTitles()).toEqual(['second']);
});

test("the device's own edit does not refetch the whole list", async () => {
  const { app, first, getListQueries } = await launchWithTwoEvents();
  await saveRow(app, EVENTS, { id: first.id, title: 'edited' });
  await advanceTime();

  expect(getListQueries()).toContainEqual({ id: first.id });
  expect(getListQueries()).not.toContainEqual({});
});

test('simultaneous edits to two rows share one refetch of the whole list', async () => {
  const { first, second, editEvent, getListQueries } = await launchWithTwoEvents();
  editEvent(first, 'edited');
  editEvent(second, 'edited');
  await advanceTime();

  expect(getListQueries()).toEqual([{}]);
});

test('a failed refetch of a row is followed by one of the whole list', async () => {
  const { server, first, editEvent, getTitles } = await launchWithTwoEvents();
  server.failNext('GET /events', { status: 503, code: 'service_unavailable' });
  editEvent(first, 'edited');
  await advanceTime();

  expect(getTitles()).toEqual(['edited', 'second']);
});

test('an edit refetches the whole list after a failed refetch of it', async () => {
  const { server, group, first, editEvent, getListQueries } = await launchWithTwoEvents();
  server.failNext('GET /events', { status: 503, code: 'service_unavailable' });
  server.notifyChange(group.id, EVENTS.name);
  await advanceTime();
  editEvent(first, 'edited');
  await advanceTime();

  expect(getListQueries()).toEqual([{}, {}]);
});

test("a delayed response does not overwrite the device's later edit", async () => {
  const { app, tablet, first, editEvent, getTitles } = await launchWithTwoEvents();
  const releaseResponse = tablet.holdNextResponse('GET /events');
  editEvent(first, 'earlier');
  await advanceTime();
  await saveRow(app, EVENTS, { id: first.id, title: 'later' });
  await advanceTime();
  tablet.holdNextResponse('GET /events');
  releaseResponse();
  await advanceTime();

  expect(getTitles()).toEqual(['later', 'second']);
});

test('a response that arrives after a sign-out is not cached', async () => {
  const { app, tablet, first, editEvent, getTitles } = await launchWithTwoEvents();
  const releaseResponse = tablet.holdNextResponse('GET /events');
  editEvent(first, 'edited');
  await advanceTime();
  await app.session.signOut();
  releaseResponse();
  await advanceTime();

  expect(getTitles()).toEqual([]);
});

import { saveRow } from '../../src/sync/outbox/outboxWrites';
import {
  advanceTime,
  createHousehold,
  launchRuntime,
  NOTES,
  setUpDataTests,
} from '../support/dataRuntime';

setUpDataTests();

async function launchWithTwoNotes() {
  const { server, notes, group, tablet } = createHousehold();
  const [first, second] = ['first', 'second'].map((text) => notes.storeRow(group.id, { text }));
  const app = await launchRuntime(tablet);
  const launchRequestCount = server.getRequests('GET /notes').length;
  return {
    server,
    notes,
    group,
    tablet,
    app,
    first,
    second,
    editNote: ({ id }, text) => notes.storeRow(group.id, { id, text }),
    getTexts: () => app.getRows(NOTES).map(({ text }) => text),
    getListQueries: () =>
      server
        .getRequests('GET /notes')
        .slice(launchRequestCount)
        .map(({ query }) => query),
  };
}

test('an edit on another device refetches only its row', async () => {
  const { first, editNote, getTexts, getListQueries } = await launchWithTwoNotes();
  editNote(first, 'edited');
  await advanceTime();

  expect(getListQueries()).toEqual([{ id: first.id }]);
  expect(getTexts()).toEqual(['edited', 'second']);
});

test('a deletion on another device removes its row', async () => {
  const { notes, first, getTexts } = await launchWithTwoNotes();
  notes.deleteRow(first.id);
  await advanceTime();

  expect(getTexts()).toEqual(['second']);
});

test("the device's own edit does not refetch the whole list", async () => {
  const { app, first, getListQueries } = await launchWithTwoNotes();
  await saveRow(app, NOTES, { id: first.id, text: 'edited' });
  await advanceTime();

  expect(getListQueries()).toContainEqual({ id: first.id });
  expect(getListQueries()).not.toContainEqual({});
});

test('simultaneous edits to two rows share one refetch of the whole list', async () => {
  const { first, second, editNote, getListQueries } = await launchWithTwoNotes();
  editNote(first, 'edited');
  editNote(second, 'edited');
  await advanceTime();

  expect(getListQueries()).toEqual([{}]);
});

test('a failed refetch of a row is followed by one of the whole list', async () => {
  const { server, first, editNote, getTexts } = await launchWithTwoNotes();
  server.failNext('GET /notes', { status: 503, code: 'service_unavailable' });
  editNote(first, 'edited');
  await advanceTime();

  expect(getTexts()).toEqual(['edited', 'second']);
});

test('an edit refetches the whole list after a failed refetch of it', async () => {
  const { server, group, first, editNote, getListQueries } = await launchWithTwoNotes();
  server.failNext('GET /notes', { status: 503, code: 'service_unavailable' });
  server.notifyChange(group.id, NOTES.name);
  await advanceTime();
  editNote(first, 'edited');
  await advanceTime();

  expect(getListQueries()).toEqual([{}, {}]);
});

test("a delayed response does not overwrite the device's later edit", async () => {
  const { app, tablet, first, editNote, getTexts } = await launchWithTwoNotes();
  const releaseResponse = tablet.holdNextResponse('GET /notes');
  editNote(first, 'earlier');
  await advanceTime();
  await saveRow(app, NOTES, { id: first.id, text: 'later' });
  await advanceTime();
  tablet.holdNextResponse('GET /notes');
  releaseResponse();
  await advanceTime();

  expect(getTexts()).toEqual(['later', 'second']);
});

test('a response that arrives after a sign-out is not cached', async () => {
  const { app, tablet, first, editNote, getTexts } = await launchWithTwoNotes();
  const releaseResponse = tablet.holdNextResponse('GET /notes');
  editNote(first, 'edited');
  await advanceTime();
  await app.session.signOut();
  releaseResponse();
  await advanceTime();

  expect(getTexts()).toEqual([]);
});

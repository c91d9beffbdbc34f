import { ALBUMS } from '../../src/api/albums';
import { deleteAlbum } from '../../src/sync/media/albumWrites';
import { chooseVersion, restoreDeletedRow } from '../../src/sync/outbox/conflictWrites';
import { deleteRow, saveRow } from '../../src/sync/outbox/outboxWrites';
import { MAX_RETRY_DELAY_MS } from '../../src/utils/taskScheduling';
import {
  advanceTime,
  createHousehold,
  launchRuntime,
  NOTES,
  setUpDataTests,
} from '../support/dataRuntime';

setUpDataTests();

const PUT_ROUTE = 'PUT /notes/:id';

/** Launches a phone that has one note. editRemotely changes it as another device would. */
async function launchPhone() {
  const { server, notes, group, phone } = createHousehold();
  const note = notes.storeRow(group.id, { title: 'Title', text: 'Text' });
  const app = await launchRuntime(phone);
  const waitAfter = async (write) => {
    await write;
    await advanceTime();
  };
  return {
    app,
    server,
    phone,
    notes,
    note,
    getStoredNote: () => notes.getRow(note.id),
    editLocally: (changes, baseRow) =>
      waitAfter(saveRow(app, NOTES, { id: note.id, ...changes }, baseRow)),
    deleteLocally: (baseRow) => waitAfter(deleteRow(app, NOTES, note.id, baseRow)),
    editRemotely: (changes) => waitAfter(notes.storeRow(group.id, { id: note.id, ...changes })),
    async reconnect() {
      phone.setOnline(true);
      await advanceTime(MAX_RETRY_DELAY_MS);
    },
  };
}

async function launchOffline() {
  const context = await launchPhone();
  context.phone.setOnline(false);
  return context;
}

/** Saves changes, which the server applies, and goes offline without the response. */
async function launchAfterLostResponse(changes) {
  const context = await launchPhone();
  context.phone.loseNextResponse(PUT_ROUTE);
  await context.editLocally(changes);
  context.phone.setOnline(false);
  return context;
}

describe('different fields', () => {
  test('an offline edit and a remote one both survive', async () => {
    const { app, editLocally, editRemotely, reconnect, getStoredNote } = await launchOffline();
    await editLocally({ title: 'Mine' });
    await editRemotely({ text: 'Theirs' });

    await reconnect();

    expect(getStoredNote()).toMatchObject({ title: 'Mine', text: 'Theirs' });
    expect(app.getEntries()).toEqual([]);
  });

  test('a whole row saved from its older base keeps a remote edit', async () => {
    const { note, editLocally, editRemotely, getStoredNote } = await launchPhone();
    await editRemotely({ text: 'Theirs' });

    await editLocally({ ...note, title: 'Mine' }, note);

    expect(getStoredNote()).toMatchObject({ title: 'Mine', text: 'Theirs' });
  });

  test('a refetched remote edit shows beside an unsent one', async () => {
    const { app, server, editLocally, editRemotely } = await launchPhone();
    server.failNext(PUT_ROUTE, { status: 503, code: 'service_unavailable' });
    await editLocally({ title: 'Mine' });

    await editRemotely({ text: 'Theirs' });

    expect(app.getRows(NOTES)).toMatchObject([{ title: 'Mine', text: 'Theirs', isPending: true }]);
  });

  test('a row that was cached without a version is merged', async () => {
    const { note, editLocally, editRemotely, getStoredNote } = await launchPhone();
    await editRemotely({ text: 'Theirs' });

    await editLocally({ title: 'Mine' }, { ...note, version: undefined });

    expect(getStoredNote()).toMatchObject({ title: 'Mine', text: 'Theirs' });
  });

  test("a failed read of the server's row is retried", async () => {
    const { server, note, editLocally, editRemotely, reconnect, getStoredNote } =
      await launchPhone();
    await editRemotely({ text: 'Theirs' });
    server.failNext('GET /notes/:id', { status: 503, code: 'service_unavailable' });

    await editLocally({ title: 'Mine' }, note);
    await reconnect();

    expect(getStoredNote()).toMatchObject({ title: 'Mine', text: 'Theirs' });
  });
});

describe('one field', () => {
  async function createConflict(editorNames) {
    const context = await launchOffline();
    const edits = {
      editLocally: { title: 'My title', text: 'Mine' },
      editRemotely: { text: 'Theirs' },
    };
    for (const name of editorNames) await context[name](edits[name]);
    await context.reconnect();
    return context;
  }

  test.each([
    ['Theirs', ['editLocally', 'editRemotely']],
    ['Mine', ['editRemotely', 'editLocally']],
  ])('the newer value %s is stored, and both are kept', async (expectedText, editorNames) => {
    const { app, getStoredNote } = await createConflict(editorNames);

    expect(getStoredNote()).toMatchObject({ title: 'My title', text: expectedText });
    expect(app.getEntries()).toMatchObject([
      { status: 'conflict', row: { text: 'Mine' }, remoteRow: { text: 'Theirs' } },
    ]);
  });

  test('choosing a version keeps a later edit of another field', async () => {
    const { app, editRemotely, getStoredNote } = await createConflict([
      'editLocally',
      'editRemotely',
    ]);
    await editRemotely({ title: 'Later title' });

    await chooseVersion(app, app.getEntries()[0], 'local', app.getRows(NOTES)[0]);
    await advanceTime();

    expect(getStoredNote()).toMatchObject({ title: 'Later title', text: 'Mine' });
    expect(app.getEntries()).toHaveLength(1);
  });

  test('the overwritten value survives a crash before the response', async () => {
    const { app, server, phone, note, editLocally, editRemotely, getStoredNote } =
      await launchPhone();
    await editRemotely({ text: 'Theirs' });
    const releaseRead = phone.holdNextResponse('GET /notes/:id');
    await editLocally({ text: 'Mine' }, note);
    phone.holdNextResponse(PUT_ROUTE);
    releaseRead();
    await advanceTime();
    expect(server.getRequests(PUT_ROUTE)).toHaveLength(2);

    const restartedApp = await app.restart();

    expect(getStoredNote().text).toBe('Mine');
    expect(restartedApp.getEntries()).toMatchObject([{ remoteRow: { text: 'Theirs' } }]);
  });
});

describe("a device's own writes", () => {
  test.each(['Second', 'Text'])('%s replaces a value whose response was lost', async (text) => {
    const { app, editLocally, reconnect, getStoredNote } = await launchAfterLostResponse({
      text: 'First',
    });

    await editLocally({ text });
    await reconnect();

    expect(getStoredNote().text).toBe(text);
    expect(app.getEntries()).toEqual([]);
  });

  test('an edit whose response was lost does not return after another device undid it', async () => {
    const { app, editLocally, editRemotely, reconnect, getStoredNote } =
      await launchAfterLostResponse({ text: 'Mine' });
    await editRemotely({ text: 'Text' });

    await editLocally({ title: 'My title' });
    await reconnect();

    expect(getStoredNote()).toMatchObject({ title: 'My title', text: 'Text' });
    expect(app.getEntries()).toEqual([]);
  });

  test('a form that was opened on an unsent edit saves after its confirmation', async () => {
    const { app, editLocally, reconnect, getStoredNote } = await launchOffline();
    await editLocally({ text: 'First' });
    const [baseRow] = app.getRows(NOTES);
    await reconnect();

    await editLocally({ text: 'Second' }, baseRow);

    expect(getStoredNote().text).toBe('Second');
    expect(app.getEntries()).toEqual([]);
  });

  test('a deletion follows an edit whose response was lost', async () => {
    const { app, deleteLocally, reconnect, getStoredNote } = await launchAfterLostResponse({
      text: 'First',
    });

    await deleteLocally();
    await reconnect();

    expect(getStoredNote()).toBeUndefined();
    expect(app.getEntries()).toEqual([]);
  });
});

describe('deletions', () => {
  test('one that did not see a later edit does not happen', async () => {
    const { app, deleteLocally, editRemotely, reconnect } = await launchOffline();
    await deleteLocally();
    await editRemotely({ text: 'Theirs' });

    await reconnect();

    expect(app.getRows(NOTES)).toMatchObject([{ text: 'Theirs' }]);
    expect(app.getEntries()).toMatchObject([{ status: 'conflict', method: 'DELETE' }]);
  });

  test("one happens despite the server's own change to the row", async () => {
    const { note, deleteLocally, editRemotely, reconnect, getStoredNote } = await launchOffline();
    await deleteLocally();
    await editRemotely({ storyId: 'changed-by-server', updatedAt: note.updatedAt });

    await reconnect();

    expect(getStoredNote()).toBeUndefined();
  });

  test('an album that the server keeps for unseen photos is a conflict', async () => {
    const { server, owner, phone } = createHousehold();
    const album = server.addAlbum(owner, { itemCount: 2 });
    const app = await launchRuntime(phone, ALBUMS);
    server.failNext('DELETE /albums/:id', { status: 409, code: 'edit_conflict' });

    await deleteAlbum(app, album.id);
    await advanceTime();

    expect(server.getRequests('DELETE /albums/:id')).toMatchObject([
      { query: { baseVersion: 1, baseItemCount: 2 } },
    ]);
    expect(app.getEntries()).toMatchObject([{ status: 'conflict', method: 'DELETE' }]);
  });

  test('the edits of a deleted row can be restored as a new row', async () => {
    const { app, notes, note, editLocally, reconnect } = await launchOffline();
    await editLocally({ title: 'My title' });
    await editLocally({ text: 'Mine' });
    notes.deleteRow(note.id);
    await reconnect();
    expect(app.getRows(NOTES)).toEqual([]);

    await restoreDeletedRow(app, app.getEntries()[0]);
    await advanceTime();

    expect(notes.listRows()).toMatchObject([{ title: 'My title', text: 'Mine' }]);
    expect(app.getEntries()).toEqual([]);
  });
});

import { ALBUMS } from '../../src/api/albums';
import { NOTICE_CARDS } from '../../src/api/calendar/noticeCards';
import { deleteAlbum } from '../../src/sync/media/albumWrites';
import { chooseVersion, restoreDeletedRow } from '../../src/sync/outbox/conflictWrites';
import { deleteRow, saveRow } from '../../src/sync/outbox/outboxWrites';
import { MAX_RETRY_DELAY_MS } from '../../src/utils/taskScheduling';
import {
  advanceTime,
  createHousehold,
  launchRuntime,
  setUpDataTests,
} from '../support/dataRuntime';
import { buildCardRow } from '../support/events';

setUpDataTests();

const PUT_ROUTE = 'PUT /notice-cards/:id';

/** Launches a phone that has one card. editRemotely changes it as another device would. */
async function launchPhone() {
  const { server, cards, group, phone } = createHousehold();
  const card = cards.storeRow(group.id, buildCardRow({ label: 'Title', value: 'Text' }));
  const app = await launchRuntime(phone);
  const flushWrite = async (write) => {
    await write;
    await advanceTime();
  };
  return {
    app,
    server,
    phone,
    cards,
    card,
    getStoredCard: () => cards.getRow(card.id),
    editLocally: (changes, baseRow) =>
      flushWrite(saveRow(app, NOTICE_CARDS, { id: card.id, ...changes }, baseRow)),
    deleteLocally: (baseRow) => flushWrite(deleteRow(app, NOTICE_CARDS, card.id, baseRow)),
    editRemotely: (changes) => flushWrite(cards.storeRow(group.id, { id: card.id, ...changes })),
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
    const { app, editLocally, editRemotely, reconnect, getStoredCard } = await launchOffline();
    await editLocally({ label: 'Mine' });
    await editRemotely({ value: 'Theirs' });

    await reconnect();

    expect(getStoredCard()).toMatchObject({ label: 'Mine', value: 'Theirs' });
    expect(app.getEntries()).toEqual([]);
  });

  test('a whole row saved from its older base keeps a remote edit', async () => {
    const { card, editLocally, editRemotely, getStoredCard } = await launchPhone();
    await editRemotely({ value: 'Theirs' });

    await editLocally({ ...card, label: 'Mine' }, card);

    expect(getStoredCard()).toMatchObject({ label: 'Mine', value: 'Theirs' });
  });

  test('a refetched remote edit shows beside an unsent one', async () => {
    const { app, server, editLocally, editRemotely } = await launchPhone();
    server.failNext(PUT_ROUTE, { status: 503, code: 'service_unavailable' });
    await editLocally({ label: 'Mine' });

    await editRemotely({ value: 'Theirs' });

    expect(app.getRows(NOTICE_CARDS)).toMatchObject([
      { label: 'Mine', value: 'Theirs', isPending: true },
    ]);
  });

  test('a row that was cached without a version is merged', async () => {
    const { card, editLocally, editRemotely, getStoredCard } = await launchPhone();
    await editRemotely({ value: 'Theirs' });

    await editLocally({ label: 'Mine' }, { ...card, version: undefined });

    expect(getStoredCard()).toMatchObject({ label: 'Mine', value: 'Theirs' });
  });

  test("a failed read of the server's row is retried", async () => {
    const { server, card, editLocally, editRemotely, reconnect, getStoredCard } =
      await launchPhone();
    await editRemotely({ value: 'Theirs' });
    server.failNext('GET /notice-cards/:id', { status: 503, code: 'service_unavailable' });

    await editLocally({ label: 'Mine' }, card);
    await reconnect();

    expect(getStoredCard()).toMatchObject({ label: 'Mine', value: 'Theirs' });
  });
});

describe('one field', () => {
  async function createConflict(editorNames) {
    const context = await launchOffline();
    const edits = {
      editLocally: { label: 'My label', value: 'Mine' },
      editRemotely: { value: 'Theirs' },
    };
    for (const name of editorNames) await context[name](edits[name]);
    await context.reconnect();
    return context;
  }

  test.each([
    ['Theirs', ['editLocally', 'editRemotely']],
    ['Mine', ['editRemotely', 'editLocally']],
  ])('the newer value %s is stored, and both are kept', async (expectedText, editorNames) => {
    const { app, getStoredCard } = await createConflict(editorNames);

    expect(getStoredCard()).toMatchObject({ label: 'My label', value: expectedText });
    expect(app.getEntries()).toMatchObject([
      { status: 'conflict', row: { value: 'Mine' }, remoteRow: { value: 'Theirs' } },
    ]);
  });

  test('choosing a version keeps a later edit of another field', async () => {
    const { app, editRemotely, getStoredCard } = await createConflict([
      'editLocally',
      'editRemotely',
    ]);
    await editRemotely({ label: 'Later label' });

    await chooseVersion(app, app.getEntries()[0], 'local', app.getRows(NOTICE_CARDS)[0]);
    await advanceTime();

    expect(getStoredCard()).toMatchObject({ label: 'Later label', value: 'Mine' });
    expect(app.getEntries()).toHaveLength(1);
  });

  test('the overwritten value survives a crash before the response', async () => {
    const { app, server, phone, card, editLocally, editRemotely, getStoredCard } =
      await launchPhone();
    await editRemotely({ value: 'Theirs' });
    const releaseRead = phone.holdNextResponse('GET /notice-cards/:id');
    await editLocally({ value: 'Mine' }, card);
    phone.holdNextResponse(PUT_ROUTE);
    releaseRead();
    await advanceTime();
    expect(server.getRequests(PUT_ROUTE)).toHaveLength(2);

    const restartedApp = await app.restart();

    expect(getStoredCard().value).toBe('Mine');
    expect(restartedApp.getEntries()).toMatchObject([{ remoteRow: { value: 'Theirs' } }]);
  });
});

describe("a device's own writes", () => {
  test.each(['Second', 'Text'])('%s replaces a value whose response was lost', async (value) => {
    const { app, editLocally, reconnect, getStoredCard } = await launchAfterLostResponse({
      value: 'First',
    });

    await editLocally({ value });
    await reconnect();

    expect(getStoredCard().value).toBe(value);
    expect(app.getEntries()).toEqual([]);
  });

  test('an edit whose response was lost does not return after another device undid it', async () => {
    const { app, editLocally, editRemotely, reconnect, getStoredCard } =
      await launchAfterLostResponse({ value: 'Mine' });
    await editRemotely({ value: 'Text' });

    await editLocally({ label: 'My label' });
    await reconnect();

    expect(getStoredCard()).toMatchObject({ label: 'My label', value: 'Text' });
    expect(app.getEntries()).toEqual([]);
  });

  test('a form that was opened on an unsent edit saves after its confirmation', async () => {
    const { app, editLocally, reconnect, getStoredCard } = await launchOffline();
    await editLocally({ value: 'First' });
    const [baseRow] = app.getRows(NOTICE_CARDS);
    await reconnect();

    await editLocally({ value: 'Second' }, baseRow);

    expect(getStoredCard().value).toBe('Second');
    expect(app.getEntries()).toEqual([]);
  });

  test('a deletion follows an edit whose response was lost', async () => {
    const { app, deleteLocally, reconnect, getStoredCard } = await launchAfterLostResponse({
      value: 'First',
    });

    await deleteLocally();
    await reconnect();

    expect(getStoredCard()).toBeUndefined();
    expect(app.getEntries()).toEqual([]);
  });
});

describe('deletions', () => {
  test('a deletion based on an outdated version becomes a conflict', async () => {
    const { app, deleteLocally, editRemotely, reconnect } = await launchOffline();
    await deleteLocally();
    await editRemotely({ value: 'Theirs' });

    await reconnect();

    expect(app.getRows(NOTICE_CARDS)).toMatchObject([{ value: 'Theirs' }]);
    expect(app.getEntries()).toMatchObject([{ status: 'conflict', method: 'DELETE' }]);
  });

  test("a deletion succeeds despite the server's own change to the row", async () => {
    const { card, deleteLocally, editRemotely, reconnect, getStoredCard } = await launchOffline();
    await deleteLocally();
    await editRemotely({ order: 2048, updatedAt: card.updatedAt });

    await reconnect();

    expect(getStoredCard()).toBeUndefined();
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
    const { app, cards, card, editLocally, reconnect } = await launchOffline();
    await editLocally({ label: 'My label' });
    await editLocally({ value: 'Mine' });
    cards.deleteRow(card.id);
    await reconnect();
    expect(app.getRows(NOTICE_CARDS)).toEqual([]);

    await restoreDeletedRow(app, app.getEntries()[0]);
    await advanceTime();

    expect(cards.listRows()).toMatchObject([{ label: 'My label', value: 'Mine' }]);
    expect(app.getEntries()).toEqual([]);
  });
});

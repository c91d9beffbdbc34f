import { deleteSender, saveSender } from '../../src/sync/senderWrites';
import { createHousehold, launchRuntime, setUpDataTests } from '../support/dataRuntime';

setUpDataTests();

const SENDER_ROUTE = 'PUT /message-senders';

/** Answers the next write with 409 and version 2 of baseSender, which has remoteChanges. */
async function launchAfterRemoteEdit(remoteChanges) {
  const { server, group, phone } = createHousehold();
  const { sender: baseSender } = server.addMessage(group.id, { senderName: 'Sales' });
  const sender = { ...baseSender, ...remoteChanges, version: 2 };
  server.failNext(SENDER_ROUTE, { status: 409, code: 'edit_conflict', sender });
  server.addRoute(SENDER_ROUTE);
  const listRetries = () =>
    server
      .getRequests(SENDER_ROUTE)
      .slice(1)
      .map(({ body }) => body);
  return { app: await launchRuntime(phone), baseSender, listRetries };
}

test('a form that was opened before a block keeps it', async () => {
  const { app, listRetries, baseSender } = await launchAfterRemoteEdit({ isBlocked: true });

  await saveSender(app, { ...baseSender, name: 'Shop' }, baseSender);

  expect(listRetries()).toMatchObject([{ name: 'Shop', isBlocked: true, baseVersion: 2 }]);
  expect(app.getEntries()).toEqual([]);
});

test('adding a named number again to block it keeps its name', async () => {
  const { app, listRetries } = await launchAfterRemoteEdit();

  await saveSender(app, { phoneNumber: '514 555-0117', name: null, isBlocked: true });

  expect(listRetries()).toMatchObject([{ name: 'Sales', isBlocked: true, baseVersion: 2 }]);
});

test('adding a blocked number again to name it keeps its block', async () => {
  const { app, listRetries } = await launchAfterRemoteEdit({ name: null, isBlocked: true });

  await saveSender(app, { phoneNumber: '514 555-0117', name: 'Shop', isBlocked: false });

  expect(listRetries()).toMatchObject([{ name: 'Shop', isBlocked: true, baseVersion: 2 }]);
});

test('adding a named number under another name is refused with its name', async () => {
  const { app, listRetries } = await launchAfterRemoteEdit();

  const save = saveSender(app, { phoneNumber: '514 555-0117', name: 'Shop', isBlocked: false });

  await expect(save).rejects.toMatchObject({ code: 'sender_exists', details: { name: 'Sales' } });
  expect(listRetries()).toEqual([]);
});

test('two names are kept in a conflict', async () => {
  const { app, listRetries, baseSender } = await launchAfterRemoteEdit({ name: 'Theirs' });

  await saveSender(app, { ...baseSender, name: 'Mine' }, baseSender);

  expect(listRetries()).toMatchObject([{ name: 'Mine', baseVersion: 2 }]);
  expect(app.getEntries()).toMatchObject([
    { row: { name: 'Mine' }, remoteRow: { name: 'Theirs' } },
  ]);
});

test('a name does not conflict with an attempt whose response was lost', async () => {
  const { app, listRetries, baseSender } = await launchAfterRemoteEdit({ name: 'First' });
  const attemptedSender = { ...baseSender, name: 'First' };

  await saveSender(app, { ...baseSender, name: 'Second' }, baseSender, [attemptedSender]);

  expect(listRetries()).toMatchObject([{ name: 'Second', baseVersion: 2 }]);
  expect(app.getEntries()).toEqual([]);
});

test('a deletion that predates a remote block becomes a conflict', async () => {
  const { app, listRetries, baseSender } = await launchAfterRemoteEdit({ isBlocked: true });

  await deleteSender(app, baseSender);

  expect(listRetries()).toEqual([]);
  expect(app.getEntries()).toMatchObject([{ status: 'conflict', method: 'DELETE' }]);
});

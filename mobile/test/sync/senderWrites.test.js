import { deleteSender, saveSender } from '../../src/sync/senderWrites';
import { createHousehold, launchRuntime, setUpDataTests } from '../support/dataRuntime';

setUpDataTests();

/** storedSender is the server's row, and baseSender is its state before remoteChanges. */
async function launchAfterRemoteEdit(remoteChanges) {
  const { server, group, phone } = createHousehold();
  const { sender: storedSender } = server.addMessage(group.id, { senderName: 'Sales' });
  const baseSender = { ...storedSender };
  if (remoteChanges) Object.assign(storedSender, remoteChanges, { version: 2 });
  return { app: await launchRuntime(phone), phone, storedSender, baseSender };
}

test('a form that was opened before a block keeps it', async () => {
  const { app, storedSender, baseSender } = await launchAfterRemoteEdit({ isBlocked: true });

  await saveSender(app, { ...baseSender, name: 'Shop' }, baseSender);

  expect(storedSender).toMatchObject({ name: 'Shop', isBlocked: true });
  expect(app.getEntries()).toEqual([]);
});

test('adding a named number again to block it keeps its name', async () => {
  const { app, storedSender } = await launchAfterRemoteEdit();

  await saveSender(app, { phoneNumber: '514 555-0117', name: null, isBlocked: true });

  expect(storedSender).toMatchObject({ name: 'Sales', isBlocked: true });
});

test('adding a blocked number again to name it keeps its block', async () => {
  const { app, storedSender } = await launchAfterRemoteEdit({ name: null, isBlocked: true });

  await saveSender(app, { phoneNumber: '514 555-0117', name: 'Shop', isBlocked: false });

  expect(storedSender).toMatchObject({ name: 'Shop', isBlocked: true });
});

test('adding a named number under another name is refused with its name', async () => {
  const { app, storedSender } = await launchAfterRemoteEdit();

  const save = saveSender(app, { phoneNumber: '514 555-0117', name: 'Shop', isBlocked: false });

  await expect(save).rejects.toMatchObject({ code: 'sender_exists', details: { name: 'Sales' } });
  expect(storedSender.name).toBe('Sales');
});

test('two names are kept in a conflict', async () => {
  const { app, storedSender, baseSender } = await launchAfterRemoteEdit({ name: 'Theirs' });

  await saveSender(app, { ...baseSender, name: 'Mine' }, baseSender);

  expect(storedSender.name).toBe('Mine');
  expect(app.getEntries()).toMatchObject([
    { row: { name: 'Mine' }, remoteRow: { name: 'Theirs' } },
  ]);
});

test('a name does not conflict with an attempt whose response was lost', async () => {
  const { app, phone, storedSender, baseSender } = await launchAfterRemoteEdit();
  const attemptedSender = { ...baseSender, name: 'First' };
  phone.loseNextResponse('PUT /message-senders');
  await expect(saveSender(app, attemptedSender, baseSender)).rejects.toThrow();

  await saveSender(app, { ...baseSender, name: 'Second' }, baseSender, [attemptedSender]);

  expect(storedSender.name).toBe('Second');
  expect(app.getEntries()).toEqual([]);
});

test('a deletion that did not see a block does not happen', async () => {
  const { app, storedSender, baseSender } = await launchAfterRemoteEdit({ isBlocked: true });

  await deleteSender(app, baseSender);

  expect(storedSender).toMatchObject({ name: 'Sales', isBlocked: true });
  expect(app.getEntries()).toMatchObject([{ status: 'conflict', method: 'DELETE' }]);
});

import { screen } from '@testing-library/react-native';
import { fillField, getCurrentRoute, openRoute, pressControl } from '../../support/controls';
import { advanceSeconds, pressAndWait } from '../../support/playback';
import { renderWithMessages } from './support';

async function renderRoute(routeName, { messages = [], ...options } = {}) {
  const app = await renderWithMessages(messages, { member: 'owner', ...options });
  await openRoute(routeName);
  await advanceSeconds(1);
  const listBodies = (route) => app.server.getRequests(route).map(({ body }) => body);
  return { ...app, listBodies };
}

test("the inbox marks nothing as read on the senior's device", async () => {
  await renderRoute('Inbox', { messages: [{}], member: 'senior' });

  expect(screen.getByText('Not read yet')).toBeOnTheScreen();
});

test('a message is deleted after a confirmation', async () => {
  const { server } = await renderRoute('Inbox', {
    messages: [{ body: 'Hello' }, { body: 'Pay now', senderName: null }],
  });
  server.addRoute(`DELETE /messages/${server.messages[0].id}`, () => {
    server.messages.shift();
  });

  await pressAndWait('Delete the message from (514) 555-0117');
  await pressAndWait('Delete');

  expect(screen.queryByText('Pay now')).toBeNull();
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test("the senior's device cannot delete a message", async () => {
  await renderRoute('Inbox', { messages: [{}], member: 'senior' });

  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});

test('an unknown sender is blocked from its message', async () => {
  const { server, listBodies } = await renderRoute('Inbox', { messages: [{ senderName: null }] });
  server.addRoute('PUT /message-senders');

  await pressAndWait('Name or block');
  await pressControl('Block this number', 'switch');
  await pressAndWait('Save');

  expect(listBodies('PUT /message-senders')).toEqual([
    { phoneNumber: '+15145550117', name: '', isBlocked: true, baseVersion: 1 },
  ]);
});

test('a refused number shows its cause and keeps the typed text', async () => {
  const { server } = await renderRoute('SenderEditor');
  server.failNext('PUT /message-senders', { status: 422, code: 'invalid_phone_number' });
  await fillField('Phone number', '555-0117');
  await fillField('Name', 'Léa');

  await pressAndWait('Save');

  expect(screen.getByText(/Check the number and its area code/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('555-0117')).toBeOnTheScreen();
});

test('a new sender needs a name or a block', async () => {
  await renderRoute('SenderEditor');
  await fillField('Phone number', '514 555-0117');

  await pressAndWait('Save');

  expect(screen.getByText('Give a name, or block the number.')).toBeOnTheScreen();
});

test('Named senders only is saved', async () => {
  const { server, listBodies } = await renderRoute('Senders');
  server.addRoute('PUT /group/inbox', ({ group, body }) => ({
    ...group,
    ...body,
    displayNumber: null,
  }));

  await pressControl('Named senders only', 'switch');
  await advanceSeconds(1);

  expect(listBodies('PUT /group/inbox')).toEqual([{ acceptsNamedSendersOnly: true }]);
});

test('asking for a number without the plan opens the offer', async () => {
  await renderRoute('Inbox', { group: { plan: 'share', phoneNumber: null } });

  await pressAndWait('Get a phone number');

  expect(getCurrentRoute().name).toBe('PlanOffer');
});

test('an exhausted number pool is explained', async () => {
  const { server } = await renderRoute('Inbox', { group: { phoneNumber: null } });
  server.failNext('POST /group/phone-number', { status: 409, code: 'no_number_available' });

  await pressAndWait('Get a phone number');

  expect(screen.getByText(/No number is free in your country/)).toBeOnTheScreen();
});

test('an expired plan shows the release date', async () => {
  const numberReleaseAt = new Date(2027, 1, 9, 12).toISOString();

  await renderRoute('Inbox', { group: { planStatus: 'expired', numberReleaseAt } });

  expect(screen.getByText(/will be released on February 9, 2027/)).toBeOnTheScreen();
});

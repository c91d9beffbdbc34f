import { screen } from '@testing-library/react-native';
import { fillField, getCurrentRoute, openRoute, pressControl } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { createPlansFamily, serveReceivedInvites } from '../plans/support';
import { createServicesWithPin, enterPins, PIN } from './support';

const EXITS = [
  {
    route: 'Profile',
    labels: ['Sign out'],
    labelsAfterPin: ['Sign out'],
    request: 'POST /auth/sign-out',
  },
  {
    route: 'Profile',
    labels: [/^Sign out my other devices/],
    labelsAfterPin: ['Sign them out'],
    request: 'POST /auth/sign-out-others',
  },
  {
    route: 'DeleteAccount',
    labels: ['Delete the account', 'Delete for good'],
    request: 'DELETE /me',
  },
  {
    route: 'LeaveGroup',
    labels: ['Leave the group', 'Leave'],
    request: 'POST /group/leave',
    buildResponse: ({ user }) => user,
  },
  {
    route: 'ReceivedInvite',
    labels: ['Join the family', 'Yes, join'],
    request: 'POST /me/invites/:id/accept',
    buildResponse: ({ user }) => user,
  },
];

async function pressControls(labels = []) {
  for (const label of labels) await pressControl(label);
}

async function renderPhoneWithPin({ route, pinned = true }) {
  const { server, relative } = createPlansFamily();
  const services = await createServicesWithPin();
  await renderApp({ server, user: relative, services, settings: { pinned } });
  const [invite] = route === 'ReceivedInvite' ? serveReceivedInvites(server, server.addUser()) : [];
  await openRoute(route, invite ? { inviteId: invite.id } : undefined);
  return server;
}

test.each(EXITS)('a pinned phone sends $request only after the PIN', async (exit) => {
  const server = await renderPhoneWithPin(exit);
  server.addRoute(exit.request, exit.buildResponse);
  await pressControls(exit.labels);
  expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
  expect(server.getRequests(exit.request)).toEqual([]);

  await enterPins(PIN);
  await pressControls(exit.labelsAfterPin);

  expect(server.getRequests(exit.request)).toHaveLength(1);
});

test('going back after a wrong PIN cancels the action', async () => {
  const server = await renderPhoneWithPin({ route: 'LeaveGroup' });
  await pressControls(['Leave the group', 'Leave']);
  await enterPins('1111');

  await pressControl('Back');

  expect(getCurrentRoute().name).toBe('LeaveGroup');
  expect(server.getRequests('POST /group/leave')).toEqual([]);
});

test('the PIN allows one action only', async () => {
  await renderPhoneWithPin({ route: 'Profile' });
  await pressControl('Sign out');
  await enterPins(PIN);
  await pressControl('Cancel');

  await pressControl('Sign out');

  expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
});

test('a reset of the forgotten PIN continues the action', async () => {
  const server = await renderPhoneWithPin({ route: 'Profile' });
  server.addRoute('POST /pin-reset/verify');
  await pressControls(['Sign out', 'Forgot the PIN', 'I already have a code']);
  await fillField('6-digit code', '246810');
  await pressControl('Continue');

  await enterPins('1357', '1357');

  expect(await screen.findByText('Sign out of this device?')).toBeOnTheScreen();
});

test('a phone that is not pinned signs out without its PIN', async () => {
  await renderPhoneWithPin({ route: 'Profile', pinned: false });

  await pressControls(['Sign out', 'Sign out']);

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

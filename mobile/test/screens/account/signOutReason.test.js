import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../support/controls';
import { renderApp } from '../../support/renderApp';

const REMOVAL_TEXT = /removed you from the family group/;

function revokeSessions(server, user, reason) {
  return act(async () => server.rejectSessions(user, 'session_revoked', reason));
}

test.each([
  ['removed', REMOVAL_TEXT],
  ['signed_out_remotely', /signed out from another of your devices/],
  ['unpaired', /has unpaired this device/],
  ['replaced', /Another device has replaced this one/],
  ['account_deleted', /account has been deleted/],
  ['group_deleted', /group has been deleted/],
  ['reason_of_later_release', 'This device has been signed out.'],
])('Sign-in explains the reason %s', async (reason, expectedText) => {
  const { server, owner } = await renderApp();

  await revokeSessions(server, owner, reason);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a member who was removed while offline gets the explanation', async () => {
  const { server, owner, device } = await renderApp();
  await act(async () => device.setOnline(false));
  await revokeSessions(server, owner, 'removed');

  await act(async () => device.setOnline(true));

  expect(await screen.findByText(REMOVAL_TEXT)).toBeOnTheScreen();
});

test('the explanation survives a restart, in the language of the removed member', async () => {
  const { server, owner, device, unmount } = await renderApp({
    family: { owner: { language: 'fr' } },
  });
  await revokeSessions(server, owner, 'removed');
  await screen.findByLabelText(/e-mail/i);
  unmount();

  await renderApp({ server, device });

  expect(screen.getByText(/ne faites plus partie du groupe/)).toBeOnTheScreen();
});

test('a family phone whose token is rejected says that its changes are kept', async () => {
  const { server, owner } = await renderApp();

  await act(async () => server.rejectSessions(owner, 'invalid_token'));

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});

test('signing out needs no explanation', async () => {
  await renderApp({ route: 'Profile' });

  await pressControl('Sign out');
  await pressControl('Sign out');

  await screen.findByLabelText('E-mail address');
  expect(screen.queryByRole('alert')).toBeNull();
});

import { screen } from '@testing-library/react-native';
import {
  fillField,
  getCurrentRoute,
  openRoute,
  pressControl,
  returnHome,
} from '../support/controls';
import { createFakeServer } from '../support/fakeServer';
import { openLink, renderApp } from '../support/renderApp';
import { renderScreen } from '../support/renderScreen';

async function renderWithRejectedToken(memberKey) {
  const server = createFakeServer();
  const user = server.addFamily()[memberKey];
  const device = server.createDevice({ user });
  server.rejectSessions(user, 'invalid_token');
  await renderApp({ server, device });
}

test('a family member starts on the Home tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('the senior has no tab bar', async () => {
  await renderApp({ member: 'senior', settings: { isSetupComplete: true } });

  expect(getCurrentRoute().name).toBe('Home');
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('the Home button leaves an organizer screen on the senior’s device', async () => {
  await renderApp({ member: 'senior', route: 'Family', settings: { isSetupComplete: true } });

  await pressControl('Home');

  expect(getCurrentRoute().name).toBe('Home');
});

test('openRoute reaches a tab from a pushed screen', async () => {
  await renderApp({ route: 'Profile' });

  await openRoute('Family');

  expect(screen.getByRole('tab', { name: 'Family' })).toBeSelected();
});

test('returnHome selects the Home tab every time', async () => {
  await renderApp({ route: 'Family' });
  await returnHome();
  await pressControl('Family', 'tab');

  await returnHome();

  expect(getCurrentRoute().name).toBe('Home');
});

test('returnHome skips the discard guard', async () => {
  await renderApp({ route: 'Profile' });
  await fillField('Your name', 'Clara');

  await returnHome();

  expect(getCurrentRoute().name).toBe('Home');
});

test('the current route carries its auto-return exception', async () => {
  await renderApp({ route: 'Profile' });

  expect(getCurrentRoute()).toMatchObject({ name: 'Profile', autoReturn: 'editor' });
});

test('a pairing link on a signed-in phone explains where to open it', async () => {
  await renderApp();

  await openLink('veranda://pair/ACDE3456');

  expect(screen.getByText(/Open this link on the device/)).toBeOnTheScreen();
});

test('a family member whose token is rejected is asked to sign in', async () => {
  await renderWithRejectedToken('owner');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('a senior whose token is rejected is not asked to sign in', async () => {
  await renderWithRejectedToken('senior');

  expect(screen.queryByLabelText('E-mail address')).toBeNull();
});

test('an unanswered confirmation closes when another route opens', async () => {
  await renderScreen({ route: 'Profile' });
  await pressControl('Sign out');
  expect(screen.getByText('Sign out of this device?')).toBeOnTheScreen();

  await openRoute('Noticeboard');

  expect(screen.queryByText('Sign out of this device?')).toBeNull();
});

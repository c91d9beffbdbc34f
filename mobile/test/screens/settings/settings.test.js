import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { NOTICE_CARDS } from '../../../src/api/calendar/noticeCards';
import { useResourceWrites } from '../../../src/hooks/sync/useCollection';
import { fillField, flushPromises, getCurrentRoute, pressControl } from '../../support/controls';
import { buildCardRow } from '../../support/events';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { renderScreen } from '../../support/renderScreen';
import { servePairing } from './support';

function UnsentWrite() {
  const { saveRow } = useResourceWrites(NOTICE_CARDS);
  useEffect(() => {
    saveRow(buildCardRow());
  }, [saveRow]);
  return null;
}

async function submitPairingCode(code) {
  await pressControl('Enter a pairing code');
  await fillField('Pairing code', code);
  await pressControl('Continue');
}

test('a larger text size enlarges the preview at once', async () => {
  await renderScreen({ member: 'senior', route: 'Settings', settings: { fontScale: 140 } });

  await pressControl('Increase: Text size');

  expect(screen.getByText('Tea in the garden')).toHaveStyle({ fontSize: 33 });
});

test('a new language applies to the screen at once', async () => {
  await renderScreen({ route: 'Settings' });

  await pressControl(/^Language/);
  await pressControl('Français', 'radio');

  expect(screen.getByText('Taille du texte')).toBeOnTheScreen();
});

test('a family member’s new language is saved in the profile', async () => {
  const { owner } = await renderApp({ route: 'Settings' });

  await pressControl(/^Language/);
  await pressControl('Français', 'radio');

  expect(owner.language).toBe('fr');
});

test('photo services are not offered without a cloud source', async () => {
  await renderScreen({ route: 'Settings' });

  expect(screen.getByText('Voice commands')).toBeOnTheScreen();
  expect(screen.queryByText('Photo services')).toBeNull();
});

test('the senior’s Settings opens the organizer screens', async () => {
  await renderScreen({ member: 'senior', route: 'Settings' });

  await pressControl('Family');

  expect(getCurrentRoute().name).toBe('Family');
});

test('auto-answer is off for a member until it is confirmed', async () => {
  await renderScreen({ member: 'senior', route: 'AutoAnswer' });
  expect(await screen.findByRole('switch', { name: 'Claire' })).not.toBeChecked();

  await pressControl('Claire', 'switch');
  await pressControl('Turn on');

  expect(screen.getByRole('switch', { name: 'Claire' })).toBeChecked();
});

test('a senior who signed in by e-mail joins a group only after seeing whose it is', async () => {
  const server = createFakeServer();
  const owner = server.addUser({ displayName: 'Claire' });
  const senior = server.addUser({ role: 'senior' });
  await renderApp({ server, user: senior, route: 'Settings' });

  await submitPairingCode(servePairing(server, { ...senior, groupId: owner.groupId }));
  expect(await screen.findByText('Join Claire’s group?')).toBeOnTheScreen();
  expect(server.getRequests('POST /group/join')).toEqual([]);
  await pressControl('Pair this device');

  expect(await screen.findByText('This device is paired.')).toBeOnTheScreen();
  expect(server.getRequests('POST /group/join')).toHaveLength(1);
});

test('pairing warns of unsent changes', async () => {
  const server = createFakeServer();
  const user = server.addUser({ role: 'senior' });
  server.failNext('PUT /notice-cards/:id', { status: 403, code: 'plan_required' });
  await renderScreen({ server, user, route: 'Settings', element: <UnsentWrite /> });

  await submitPairingCode(servePairing(server, user));

  expect(await screen.findByText(/1 change on this device has not been sent/)).toBeOnTheScreen();
});

test('a pairing code reconnects a device whose token was rejected', async () => {
  const { server, senior } = await renderApp({ member: 'senior', route: 'Settings' });
  await act(async () => server.rejectSessions(senior, 'invalid_token'));

  await submitPairingCode(servePairing(server, senior));
  await pressControl('Pair this device');

  await waitFor(() => expect(server.getSockets(senior)).toHaveLength(1));
});

test('a VoiceOver double tap on the corner opens Settings', async () => {
  await renderScreen({ member: 'senior', route: 'Home' });

  fireEvent(screen.getByLabelText('Settings'), 'accessibilityTap');
  await flushPromises();

  expect(getCurrentRoute().name).toBe('Settings');
});

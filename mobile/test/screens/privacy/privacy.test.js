import { screen } from '@testing-library/react-native';
import { pressControl } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { renderScreen } from '../../support/renderScreen';
import { createPlansFamily } from '../plans/support';

function acceptDeletion(server) {
  server.addRoute('DELETE /me', ({ user }) => server.rejectSessions(user, 'session_revoked'));
}

test('the export opens its signed link in the browser', async () => {
  const { server, services } = await renderScreen({ route: 'Export' });
  server.addRoute('POST /group/export/links', () => ({ url: 'https://veranda.test/export' }));

  await pressControl('Download');

  await screen.findByText('The download continues in your browser.');
  expect(services.sharing.openedUrls).toEqual(['https://veranda.test/export']);
});

test('the export says why it cannot start while the media disk is unavailable', async () => {
  const { server, services } = await renderScreen({ route: 'Export' });
  server.failNext('POST /group/export/links', { status: 503, code: 'media_unavailable' });

  await pressControl('Download');

  await screen.findByText(/can’t reach your family’s photos right now/);
  expect(services.sharing.openedUrls).toEqual([]);
});

test.each([
  ['Leave them with the family', false],
  ['Remove them', true],
])('a member who chooses “%s” sends removeStories=%s', async (choice, removeStories) => {
  const { server, relative } = createPlansFamily();
  acceptDeletion(server);
  await renderApp({ server, user: relative, route: 'DeleteAccount' });
  await pressControl(choice, 'radio');
  await pressControl('Delete the account');

  await pressControl('Delete for good');

  await screen.findByText('Your account has been deleted.');
  expect(server.getRequests('DELETE /me')[0].query).toEqual({ removeStories });
});

test('the only family member is told what the senior loses before anything is deleted', async () => {
  const { server } = await renderScreen({ route: 'DeleteAccount' });

  await pressControl('Delete everything');

  expect(screen.getByText(/Margaret will no longer see them/)).toBeOnTheScreen();
  expect(server.getRequests('DELETE /me')).toEqual([]);
});

test('deletion signs the device out', async () => {
  const { server, services } = await renderApp({ route: 'DeleteAccount' });
  acceptDeletion(server);
  await pressControl('Delete everything');

  await pressControl('Delete for good');

  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
  expect(await services.secureStorage.getItem('sessionToken')).toBeNull();
});

test('a failed deletion is reported and keeps the session', async () => {
  const { server, services } = await renderScreen({ route: 'DeleteAccount' });
  server.failNext('DELETE /me', { status: 503, code: 'service_unavailable' });
  await pressControl('Delete everything');

  await pressControl('Delete for good');

  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  expect(await services.secureStorage.getItem('sessionToken')).not.toBeNull();
});

test('an owner with other family members must transfer ownership first', async () => {
  const { server, owner } = createPlansFamily();

  await renderScreen({ server, user: owner, route: 'DeleteAccount' });

  expect(await screen.findByText('Hand over the group first')).toBeOnTheScreen();
  expect(screen.queryByText('Delete everything')).not.toBeOnTheScreen();
});

import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NOTIFICATION_PAGE_SIZE } from '../../../src/api/notifications';
import { createPermissionsStandIn } from '../../standIns/permissions';
import { openRoute, pressControl } from '../../support/controls';
import { renderScreen } from '../../support/renderScreen';
import { runAndSettle, sendNotifications } from './support';

const OFFER_TITLE = 'Turn on notifications?';

async function renderWithPermission(status, route) {
  const permissions = createPermissionsStandIn({ statuses: { notifications: status } });
  return { permissions, ...(await renderScreen({ services: { permissions }, route })) };
}

test('a notification is marked as new during the first visit only', async () => {
  const { server, owner } = await renderScreen({ route: 'Family' });
  await runAndSettle(() => sendNotifications(server, owner, 1));

  await pressControl('Notices, 1 new');
  expect(await screen.findByRole('button', { name: /^New, Alert 0/ })).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl('Notices');
  expect(await screen.findByRole('button', { name: /^Alert 0/ })).toBeOnTheScreen();
});

test('a notification of a deleted story is not a button', async () => {
  const { server, owner } = await renderScreen({ route: 'Notifications' });

  await runAndSettle(() => server.sendNotification(owner, { storyId: randomUUID() }));

  expect(screen.getByText('Story deleted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Picnic by Marc/ })).toBeNull();
});

test('a failed next page can be retried', async () => {
  const { server, owner } = await renderScreen({ route: 'Family' });
  await runAndSettle(() => sendNotifications(server, owner, NOTIFICATION_PAGE_SIZE + 1));
  server.failNext('GET /notifications', { status: 404, code: 'not_found' });
  await openRoute('Notifications');
  await runAndSettle(() => fireEvent(screen.getByTestId('notification-list'), 'endReached'));

  await pressControl('Retry');
  await runAndSettle();

  expect(server.getRequests('GET /notifications').at(-1).query.cursor).toBe(
    String(NOTIFICATION_PAGE_SIZE),
  );
  expect(screen.queryByText('Older notices didn’t load.')).toBeNull();
});

test('the permission is explained before it is requested', async () => {
  const { permissions } = await renderWithPermission('undetermined', 'Family');
  await screen.findByText(OFFER_TITLE);
  expect(permissions.requestedNames).toEqual([]);

  await pressControl('Turn on');

  expect(permissions.requestedNames).toEqual(['notifications']);
});

test('a dismissed offer disappears and requests nothing', async () => {
  const { permissions } = await renderWithPermission('undetermined', 'Family');

  await pressControl('Not now');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  expect(permissions.requestedNames).toEqual([]);
});

test('the list requests the permission after the offer was dismissed', async () => {
  const { permissions } = await renderWithPermission('undetermined', 'Family');
  await pressControl('Not now');

  await pressControl('Notices');
  await pressControl('Turn on');

  expect(permissions.requestedNames).toEqual(['notifications']);
});

test('a denied permission leads to the system settings', async () => {
  const { permissions } = await renderWithPermission('denied', 'Notifications');

  await pressControl('Open Settings');

  expect(permissions.openedSettingsCount).toBe(1);
});

test('a notification of an unknown kind is left out of the list', async () => {
  const { server, device, owner } = await renderScreen({ route: 'Notifications' });
  const knownItem = {
    id: 'known',
    kind: 'device_alert',
    title: 'Alert',
    body: 'Known kind',
    createdAt: server.getTimestamp(),
  };
  const unknownItem = { ...knownItem, id: 'unknown', kind: 'future_kind', body: 'Unknown kind' };
  const items = [unknownItem, knownItem];
  device.replaceNextResponse('GET /notifications', JSON.stringify({ items, nextCursor: null }));

  await act(async () => server.notifyChange(owner.groupId, 'notifications'));

  expect(await screen.findByText('Known kind')).toBeOnTheScreen();
  expect(screen.queryByText('Unknown kind')).toBeNull();
});

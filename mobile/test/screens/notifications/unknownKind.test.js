import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../support/renderScreen';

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

import { act, screen } from '@testing-library/react-native';
import { renderFamilyApp } from '../../support/renderApp';

test('a notification of an unknown kind is left out of the list', async () => {
  const { server, owner } = await renderFamilyApp({ route: 'Notifications' });

  await act(async () => {
    server.sendNotification(owner, { kind: 'future_kind', body: 'Unknown kind' });
    server.sendNotification(owner, { kind: 'device_alert', body: 'Known kind' });
  });

  expect(await screen.findByText('Known kind')).toBeOnTheScreen();
  expect(screen.queryByText('Unknown kind')).toBeNull();
});

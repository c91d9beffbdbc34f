import { act } from '@testing-library/react-native';
import { advanceSeconds } from '../../support/playback';
import { renderApp } from '../../support/renderApp';
import { renderBeforeSchedule } from './support';

test('closing the app keeps its scheduled notifications', async () => {
  const { services, unmount } = await renderBeforeSchedule({ render: renderApp });
  unmount();
  expect(services.notifications.scheduledNotifications).not.toEqual([]);
});

test('unpairing the device cancels its scheduled notifications', async () => {
  const { server, services, senior } = await renderBeforeSchedule({ render: renderApp });
  await act(async () => server.rejectSessions(senior, 'session_revoked'));
  await advanceSeconds(1);
  expect(services.notifications.scheduledNotifications).toEqual([]);
});

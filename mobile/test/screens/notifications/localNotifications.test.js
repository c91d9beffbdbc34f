import { getCurrentRoute } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { runAndSettle, sendNotifications } from './support';

const listTitles = (services) =>
  services.notifications.presentedNotifications.map(({ title }) => title);

function tapFirstNotification({ notifications }) {
  notifications.emitTap(notifications.presentedNotifications[0].data);
}

async function restartApp({ server, device, unmount }, runWhileClosed) {
  await runAndSettle();
  unmount();
  runWhileClosed?.();
  await renderApp({ server, device });
  await runAndSettle();
}

test('a notification is presented once, also after a restart', async () => {
  const app = await renderApp();
  await runAndSettle();

  await runAndSettle(() => app.server.sendNotification(app.owner));
  await restartApp(app);

  expect(app.services.notifications.presentedNotifications).toMatchObject([
    { title: 'New story', body: 'Picnic by Marc' },
  ]);
});

test.each([
  [2, ['Alert 0', 'Alert 1']],
  [4, ['News from your family']],
])('%i notifications missed while closed are presented as %j', async (count, expectedTitles) => {
  const app = await renderApp();

  await restartApp(app, () => sendNotifications(app.server, app.owner, count));

  expect(listTitles(app.services)).toEqual(expectedTitles);
});

test('a notification missed while offline is presented after reconnecting', async () => {
  const { server, owner, device, services } = await renderApp();
  await runAndSettle();
  await runAndSettle(() => device.setOnline(false));
  server.sendNotification(owner);

  await runAndSettle(() => device.setOnline(true));

  expect(listTitles(services)).toEqual(['New story']);
});

test('notifications that precede the sign-in are not presented', async () => {
  const { server, owner, unmount } = await renderApp();
  unmount();
  server.sendNotification(owner);

  const { services } = await renderApp({ server, user: owner });
  await runAndSettle();

  expect(listTitles(services)).toEqual([]);
});

test('the device of the senior presents nothing', async () => {
  const { server, senior, services } = await renderApp({ member: 'senior' });

  await runAndSettle(() => server.sendNotification(senior));

  expect(listTitles(services)).toEqual([]);
});

test('the channel is named in the language of the app', async () => {
  const { services } = await renderApp({ member: 'senior', settings: { language: 'fr' } });

  expect(services.notifications.channelName).toBe('Histoires, rappels et appels');
});

test.each([
  ['device_alert', 'DeviceStatus'],
  ['guest_photos', 'GuestPhotos'],
])('a tap on %s opens %s', async (kind, expectedRouteName) => {
  const { server, owner, services } = await renderApp();
  await runAndSettle(() => server.sendNotification(owner, { kind }));

  await runAndSettle(() => tapFirstNotification(services));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('a tap opens the story from a cold start', async () => {
  const app = await renderApp();
  const storyId = app.server.addStory(app.owner, { title: 'Picnic' }).id;
  await runAndSettle(() => app.server.sendNotification(app.owner, { storyId }));

  await restartApp(app, () => tapFirstNotification(app.services));

  expect(getCurrentRoute()).toMatchObject({ name: 'StoryPlayer', params: { storyId } });
});

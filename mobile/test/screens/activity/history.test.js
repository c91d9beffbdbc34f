import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCurrentRoute, openRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { renderActivity } from './support';

const PAGE_SIZE = 50;

async function addNotification({ server, owner, addItem }, fields) {
  await act(async () => server.sendNotification(owner, fields));
  const [notification] = server.notifications;
  await addItem({ kind: 'notification', notification, storyId: notification.storyId });
}

test('items are grouped by the senior’s days', async () => {
  const { addItem } = await renderActivity('History');

  for (const occurredAt of [
    '2027-01-09T15:00:00Z',
    '2027-01-12T04:30:00Z',
    '2027-01-12T05:30:00Z',
  ]) {
    await addItem({ kind: 'acknowledgement', occurredAt });
  }

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(
    expect.arrayContaining(['Margaret’s days', 'Today', 'Yesterday', 'Saturday, January 9']),
  );
});

test('a notification is marked as new during the first visit only', async () => {
  await addNotification(await renderActivity('Family'), { kind: 'device_alert', title: 'Alert' });
  expect(screen.getByText('1 new')).toBeOnTheScreen();

  await pressControl('History');
  expect(await screen.findByRole('button', { name: /^New, Alert/ })).toBeOnTheScreen();

  await pressControl('Back');
  await advanceTime(1000);
  await pressControl('History');
  expect(await screen.findByRole('button', { name: /^Alert/ })).toBeOnTheScreen();
});

test('a story notification opens its story', async () => {
  const context = await renderActivity('History');
  const storyId = context.server.addStory(context.owner).id;
  await addNotification(context, { storyId });

  await pressControl(/Picnic by Marc/);

  expect(getCurrentRoute()).toMatchObject({ name: 'StoryPlayer', params: { storyId } });
});

test('a story that is not listed is shown as unavailable, and is not a button', async () => {
  await addNotification(await renderActivity('History'), { storyId: randomUUID() });

  expect(screen.getByText('Story no longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Picnic by Marc/ })).toBeNull();
});

test('an unavailable story is not marked as new', async () => {
  await addNotification(await renderActivity('Family'), { storyId: randomUUID() });

  await pressControl('History');

  await screen.findByText('Story no longer available');
  expect(screen.queryByText('New')).toBeNull();
});

test('a failed next page can be retried', async () => {
  const { server, group } = await renderActivity('Family');
  await act(async () => {
    for (let index = 0; index <= PAGE_SIZE; index += 1) {
      server.addActivityItem(group.id, { kind: 'acknowledgement' });
    }
  });
  await openRoute('History');
  await advanceTime();
  server.failNext('GET /activity', { status: 404, code: 'not_found' });
  await act(async () => fireEvent(screen.getByTestId('history-list'), 'endReached'));

  await pressControl('Retry');
  await advanceTime();

  expect(server.getRequests('GET /activity').at(-1).query.cursor).toMatch(`${PAGE_SIZE}-`);
  expect(screen.queryByText('Earlier days didn’t load.')).toBeNull();
});

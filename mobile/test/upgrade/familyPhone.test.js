import { screen } from '@testing-library/react-native';
import { enterPins } from '../screens/settings/support';
import { openRoute, pressControl } from '../support/controls';
import { advanceTime } from '../support/dataRuntime';
import { renderApp } from '../support/renderApp';
import { launchReleasedDevice, readStorage } from './releasedDevice';

const BEST_OF_SUMMER_ID = '8a6a0526-6b85-45b2-ba01-6293f3b942da';
const DENTIST_ID = 'f69765ed-6528-4a5c-9582-e8a9b137cec1';
const GARDEN_DRAFT_ID = '8234429d-7624-481f-a137-ef4cac81af69';

const launchPhone = (route, params) => launchReleasedDevice('phone', { route, params });

async function launchAndReconnect() {
  const app = await launchPhone();
  await app.reconnect();
  return app;
}

describe('offline', () => {
  test('Home shows the cache with the unsent writes applied', async () => {
    await launchPhone();

    ['Lunch with Tom', 'Piano recital', '514 555-0177', 'Door code', 'Picnic'].forEach((text) =>
      expect(screen.getByText(text)).toBeOnTheScreen(),
    );
    expect(screen.queryByText('Télé')).toBeNull();
  });

  test('the PIN unlocks Settings, which has the stored values', async () => {
    await launchPhone('Settings');

    await enterPins('1379');

    expect(screen.getByText('110%')).toBeOnTheScreen();
    expect(screen.getByText('Halifax')).toBeOnTheScreen();
  });

  test('an unsent story plays from its copied files', async () => {
    const { services } = await launchPhone();

    await pressControl(/^Picnic/);

    expect(await screen.findByText('Picnic begins')).toBeOnTheScreen();
    expect(services.audioPlayer.playedUris).toEqual([expect.stringMatching(/^file:.*\.m4a$/)]);
  });

  test.each([
    ['a conflicting edit', 'Noticeboard', /Taxi/],
    ['an edit of a deleted event', 'Calendar', /Hairdresser/],
    ['a failed story', 'Stories', /Attic finds/],
  ])('%s is still listed', async (_, route, expectedText) => {
    await launchPhone(route);

    expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
  });

  test.each([
    ['a new story', 'StoryEditor', { storyId: GARDEN_DRAFT_ID }, 'Garden begins'],
    ['an edited story', 'StoryEditor', { storyId: BEST_OF_SUMMER_ID }, 'Big waves'],
    ['a card', 'NoticeCardEditor', {}, 'Plumber'],
    ['an event', 'EventEditor', { eventId: DENTIST_ID }, 'Bring the green card'],
    ['a sender', 'SenderEditor', {}, 'Odile'],
  ])('the draft of %s is restored', async (_, route, params, expectedValue) => {
    await launchPhone(route, params);

    expect(await screen.findByDisplayValue(expectedValue)).toBeOnTheScreen();
  });

  test('the draft of a schedule is restored', async () => {
    await launchPhone('ScheduleEditor', { storyId: BEST_OF_SUMMER_ID });

    expect(screen.getByRole('checkbox', { name: 'Sunday' })).not.toBeChecked();
  });
});

describe('after reconnecting', () => {
  test('calendar and noticeboard writes are stored, and conflicting edits are not', async () => {
    const { listServerRows } = await launchAndReconnect();

    const events = listServerRows('events');
    expect(events.map(({ title }) => title).sort()).toEqual([
      'Bingo',
      'Cleaner',
      'Dentist',
      'Lunch with Tom',
      'Piano recital',
      'Rose’s birthday',
    ]);
    expect(events.find(({ title }) => title === 'Bingo').exceptions).toHaveLength(3);
    expect(listServerRows('noticeCards').map(({ value }) => value)).toEqual([
      '514 555-0177',
      '514 555-0122',
      '1948',
    ]);
    expect(listServerRows('schedules')).toMatchObject([{ timeOfDay: '10:30', days: [1, 3, 5] }]);
  });

  test('story writes are stored with their files', async () => {
    const { server, listServerRows } = await launchAndReconnect();

    const storiesByTitle = Object.fromEntries(
      listServerRows('stories').map((story) => [story.title, story]),
    );
    expect(Object.keys(storiesByTitle).sort()).toEqual([
      'Best of summer',
      'Picnic',
      'The lake house',
      'Un été au lac',
    ]);
    expect(storiesByTitle['The lake house'].slides[0].caption).toBe('The dock at dawn');
    const [firstSlide, secondSlide] = storiesByTitle.Picnic.slides;
    expect(
      [firstSlide.mediaItemId, firstSlide.recordingId, secondSlide.mediaItemId].map(
        (mediaId) => server.readMediaItem(mediaId).kind,
      ),
    ).toEqual(['photo', 'audio', 'photo']);
    expect(server.getRequests('PUT /play-logs/:id')).toMatchObject([
      { body: { secondsWatched: 25 } },
    ]);
    expect(server.getRequests('PUT /story-reactions/:id')).toHaveLength(1);
  });

  test('album writes and uploads are stored', async () => {
    const { server, listServerRows } = await launchAndReconnect();

    const countMediaItems = (album) =>
      [...server.mediaItems.values()].filter(({ albumId }) => albumId === album.id).length;
    expect(
      Object.fromEntries(
        listServerRows('albums').map((album) => [album.title, countMediaItems(album)]),
      ),
    ).toEqual({ Attic: 0, 'Summer 2026': 5, 'The lake house': 2, Winter: 2, Picnic: 2 });
  });

  test('each upload has the bytes that were queued', async () => {
    const { server } = await launchAndReconnect();

    const storedFiles = [...readStorage('phone').files];
    const uploads = server.getRequests().filter(({ file }) => file);
    expect(uploads).toHaveLength(5);
    uploads.forEach(({ body, file }) =>
      expect(file.content).toBe(storedFiles.find(([path]) => path.includes(body.id))[1]),
    );
  });

  test('a story draft can still be saved with its recording', async () => {
    const { server, listServerRows } = await launchAndReconnect();

    await openRoute('StoryEditor', { storyId: GARDEN_DRAFT_ID });
    await pressControl('Save story');
    await advanceTime(5000);

    const { slides } = listServerRows('stories').find(({ title }) => title === 'Garden');
    expect(slides).toMatchObject([{ caption: 'Garden begins' }, { caption: '' }]);
    expect(server.readMediaItem(slides[0].recordingId).kind).toBe('audio');
  });

  test('the draft of an edited story has no base row, and is sent without baseVersion', async () => {
    const { server } = await launchAndReconnect();

    await openRoute('StoryEditor', { storyId: BEST_OF_SUMMER_ID });
    await pressControl('Save story');
    await advanceTime(5000);

    const { body } = server.getRequests(`PUT /stories/${BEST_OF_SUMMER_ID}`).at(-1);
    expect(body).not.toHaveProperty('baseVersion');
    expect(JSON.stringify(server.collections.stories.getRow(BEST_OF_SUMMER_ID))).toContain(
      'Big waves',
    );
  });

  test('a conflicting edit can still be restored', async () => {
    const { listServerRows } = await launchAndReconnect();

    await openRoute('Noticeboard');
    await pressControl('Use mine');
    await advanceTime();

    expect(listServerRows('noticeCards')).toContainEqual(
      expect.objectContaining({ label: 'Taxi', value: '514 555-0111' }),
    );
  });

  test('seen notifications are neither announced nor counted again', async () => {
    const { services } = await launchAndReconnect();

    await openRoute('Family');

    expect(services.notifications.presentedNotifications).toEqual([]);
    expect(screen.getByRole('button', { name: 'History' })).toHaveAccessibilityValue({
      text: 'Day by day',
    });
  });
});

test('the unsent writes survive a second launch', async () => {
  const { server, device, unmount, reconnect, listServerRows } = await launchPhone();
  await advanceTime(5000);
  unmount();

  await renderApp({ server, device });
  await reconnect();

  expect(listServerRows('stories')).toContainEqual(expect.objectContaining({ title: 'Picnic' }));
});

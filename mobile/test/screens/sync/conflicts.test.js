import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { CURRENT_TIME, renderWithCalendar } from '../../support/calendar';
import { fillField, openRoute, pressControl, returnHome } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { renderApp } from '../../support/renderApp';
import { renderStory, waitForStoredStory } from '../stories/editorSteps';

beforeEach(() => jest.setSystemTime(CURRENT_TIME));

const CARD = { id: randomUUID(), label: 'Doctor', value: '555-0100', order: 1024 };

/** Opens the card's form. editRemotely changes the card as another device would. */
async function renderCardForm(options) {
  const app = await renderWithCalendar({ cards: [CARD], route: 'Noticeboard', ...options });
  const { noticeCards } = app.server.collections;
  await pressControl('Edit: Doctor');
  return {
    getStoredCard: () => noticeCards.getRow(CARD.id),
    async editRemotely(changes) {
      await act(async () => noticeCards.storeRow(app.group.id, { id: CARD.id, ...changes }));
      await advanceTime(1000);
    },
  };
}

async function pressAndSync(name) {
  await pressControl(name);
  await advanceTime(1000);
}

async function renderCardConflict(options) {
  const context = await renderCardForm(options);
  await fillField('Text', '555-0111');
  await context.editRemotely({ value: '555-0122' });
  await pressAndSync('Save card');
  return context;
}

describe('two edits of one field', () => {
  test("the family's Home leads to both values", async () => {
    await renderCardConflict({ render: renderApp });
    await returnHome();

    await pressControl('1 change to check');

    expect(screen.getByText('“Doctor” has two versions')).toBeOnTheScreen();
    expect(screen.getByText('555-0111')).toBeOnTheScreen();
    expect(screen.getByText('555-0122')).toBeOnTheScreen();
  });

  test("the senior's Home shows no conflict", async () => {
    await renderCardConflict({ render: renderApp, member: 'senior' });
    expect(screen.getByText('“Doctor” has two versions')).toBeOnTheScreen();

    await returnHome();

    expect(screen.queryByText(/to check|two versions/)).toBeNull();
  });

  test('the values can be swapped in both directions', async () => {
    const { getStoredCard } = await renderCardConflict();

    await pressAndSync('Use theirs');
    expect(getStoredCard().value).toBe('555-0122');
    await pressAndSync('Use mine');
    expect(getStoredCard().value).toBe('555-0111');
  });

  test('the other value is discarded only after a confirmation', async () => {
    await renderCardConflict();
    await pressAndSync('Discard theirs');
    await pressAndSync('Cancel');
    expect(screen.getByText('555-0122')).toBeOnTheScreen();

    await pressAndSync('Discard theirs');
    await pressAndSync('Discard');

    expect(screen.queryByText('555-0122')).toBeNull();
  });
});

describe('a resumed draft', () => {
  async function resumeAfterRemoteEdit(changes) {
    const context = await renderCardForm();
    await fillField('Text', '555-0111');
    await returnHome();
    await context.editRemotely(changes);
    await openRoute('Noticeboard');
    await pressControl(/^Edit: /);
    return context;
  }

  test('shows the remote edit of another field', async () => {
    await resumeAfterRemoteEdit({ label: 'Dr. Roy' });

    expect(screen.getByDisplayValue('Dr. Roy')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('555-0111')).toBeOnTheScreen();
  });

  test('keeps the remote value of its own field in a conflict', async () => {
    await resumeAfterRemoteEdit({ value: '555-0122' });

    await pressAndSync('Save card');

    expect(screen.getByText('555-0122')).toBeOnTheScreen();
  });
});

describe('a deletion that did not see an edit', () => {
  async function renderRefusedDeletion() {
    const context = await renderCardForm();
    await context.editRemotely({ value: '555-0122' });
    await pressAndSync('Delete card');
    await pressAndSync('Delete');
    return context;
  }

  test('leaves the card and says so', async () => {
    const { getStoredCard } = await renderRefusedDeletion();

    expect(screen.getByText('“Doctor” wasn’t deleted')).toBeOnTheScreen();
    expect(getStoredCard().value).toBe('555-0122');
  });

  test('can be repeated', async () => {
    const { getStoredCard } = await renderRefusedDeletion();

    await pressAndSync('Delete anyway');
    await pressAndSync('Delete');

    expect(getStoredCard()).toBeUndefined();
    expect(screen.queryByText('“Doctor” wasn’t deleted')).toBeNull();
  });
});

describe('stories', () => {
  async function saveAfterRemoteCaption(slideIndex) {
    const { server, owner, story } = await renderStory('StoryEditor', { captions: ['One', 'Two'] });
    const { stories } = server.collections;
    await fillField('Caption for photo 1', 'Mine');
    const slides = stories
      .getRow(story.id)
      .slides.map((slide, index) =>
        index === slideIndex ? { ...slide, caption: 'Other' } : slide,
      );
    await act(async () => stories.storeRow(owner.groupId, { id: story.id, slides }));
    await advanceTime(1000);
    await pressAndSync('Save story');
    return server;
  }

  test("an open editor keeps another slide's remote caption", async () => {
    const server = await saveAfterRemoteCaption(1);

    await waitForStoredStory(server, { slides: [{ caption: 'Mine' }, { caption: 'Other' }] });
  });

  test('the recording of a slide that was removed unseen can be heard', async () => {
    const { server, services, owner, story } = await renderStory('StoryEditor', { slideCount: 2 });
    const { stories } = server.collections;
    const [firstSlide, secondSlide] = stories.getRow(story.id).slides;
    const recordingId = server.addMediaItem(owner, { kind: 'audio', durationMs: 4000 }).id;
    const slides = [firstSlide, { ...secondSlide, recordingId }];
    await act(async () => stories.storeRow(owner.groupId, { id: story.id, slides }));
    await pressAndSync('Options for photo 2');
    await pressAndSync('Remove from story');
    await pressAndSync('Save story');

    await pressAndSync('Listen (0:04)');

    expect(services.audioPlayer.playedUris).toEqual([expect.stringContaining(recordingId)]);
  });

  test('two captions of one slide can be swapped', async () => {
    const server = await saveAfterRemoteCaption(0);

    await pressAndSync('Use theirs');

    await waitForStoredStory(server, { slides: [{ caption: 'Other' }, { caption: 'Two' }] });
  });
});

test("a schedule's form keeps a switch that was turned off meanwhile", async () => {
  const { server, owner, story } = await renderStory('Stories');
  const { schedules } = server.collections;
  const fields = {
    id: randomUUID(),
    storyId: story.id,
    timeOfDay: '10:00',
    days: [1],
    enabled: true,
  };
  schedules.storeRow(owner.groupId, fields);
  await openRoute('Schedules');
  await advanceTime(1000);
  await openRoute('ScheduleEditor', { scheduleId: fields.id });
  await pressControl('Sunday', 'checkbox');
  await act(async () => schedules.storeRow(owner.groupId, { id: fields.id, enabled: false }));

  await pressAndSync('Save story time');

  expect(schedules.listRows()).toMatchObject([{ days: [0, 1], enabled: false }]);
});

test("an album's rename keeps the title that it did not see in a conflict", async () => {
  const { server, owner, story } = await renderStory('Stories');
  await openRoute('Album', { albumId: story.albumId });
  await pressAndSync('Album options');
  await pressAndSync('Rename album');
  await fillField('Album name', 'Mine');
  const remoteChanges = { id: story.albumId, title: 'Other' };
  await act(async () => server.collections.albums.storeRow(owner.groupId, remoteChanges));
  await advanceTime(1000);
  await pressAndSync('Save');

  await openRoute('Conflicts');

  expect(screen.getByText('Other')).toBeOnTheScreen();
});

test('a note does not undo the move of an all-day event whose end the form normalizes', async () => {
  const buildDay = (date) => ({ start: `${date}T00:00:00`, end: `${date}T00:00:00` });
  const event = { id: randomUUID(), title: 'Fair', allDay: true, ...buildDay('2027-01-20') };
  const { server, group } = await renderWithCalendar({ events: [event], route: 'Calendar' });
  const { events } = server.collections;
  await openRoute('EventEditor', { eventId: event.id });
  await fillField('Note (optional)', 'Bring a hat');
  await act(async () => events.storeRow(group.id, { id: event.id, ...buildDay('2027-01-21') }));
  await advanceTime(1000);

  await pressControl('Save event');

  await waitFor(() =>
    expect(events.getRow(event.id)).toMatchObject({
      note: 'Bring a hat',
      ...buildDay('2027-01-21'),
    }),
  );
});

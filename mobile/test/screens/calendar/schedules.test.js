import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { pickValue } from '../../support/calendar';
import { openRoute, pressControl } from '../../support/controls';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';

/** Renders the list with one story, and with one schedule when scheduleOverrides is given. */
async function renderSchedules(scheduleOverrides, storyOverrides) {
  const server = createFakeServer();
  const { owner, group } = server.addFamily();
  const story = server.addStory(owner, { title: 'Picnic', ...storyOverrides });
  const { schedules } = server.collections;
  if (scheduleOverrides) {
    schedules.storeRow(group.id, {
      storyId: story.id,
      timeOfDay: '10:00',
      days: [0, 3],
      enabled: true,
      ...scheduleOverrides,
    });
  }
  await renderScreen({ server, user: owner, route: 'Schedules' });
  return { schedules, story };
}

test('a schedule is saved with its story, time and days', async () => {
  const { schedules, story } = await renderSchedules();
  await openRoute('ScheduleEditor', { storyId: story.id });

  await pickValue('Time', '16:30');
  await pressControl('Saturday', 'checkbox');
  await pressControl('Sunday', 'checkbox');
  await pressControl('Save story time');

  expect(await screen.findByText('Monday to Friday')).toBeOnTheScreen();
  expect(schedules.listRows()).toMatchObject([
    { storyId: story.id, timeOfDay: '16:30', days: [1, 2, 3, 4, 5], enabled: true },
  ]);
});

test('a new schedule has a null storyId', async () => {
  const { schedules } = await renderSchedules();

  await pressControl('Add a story time');
  await pressControl('Save story time');

  expect(await screen.findByRole('switch', { name: /Whatever is new/ })).toBeChecked();
  expect(schedules.listRows()).toMatchObject([{ storyId: null, enabled: true }]);
});

test('a schedule whose story was deleted needs another', async () => {
  await renderSchedules({ storyId: randomUUID(), enabled: false });

  await pressControl('Choose another story');
  await pressControl('Save story time');

  expect(screen.getByText('Please choose a story.')).toBeOnTheScreen();
});

test('an edit of the time keeps a schedule with a null storyId disabled', async () => {
  const { schedules } = await renderSchedules({ storyId: null, enabled: false });

  await pressControl(/Whatever is new/);
  await pickValue('Time', '16:30');
  await pressControl('Save story time');

  await screen.findByText('Story time saved');
  expect(schedules.listRows()).toMatchObject([
    { storyId: null, timeOfDay: '16:30', enabled: false },
  ]);
});

test('a schedule needs a day', async () => {
  await renderSchedules({ days: [3] });

  await pressControl(/Picnic, Wednesday$/);
  await pressControl('Wednesday', 'checkbox');
  await pressControl('Save story time');

  expect(screen.getByText('Please choose at least one day.')).toBeOnTheScreen();
});

test('the switch disables a schedule', async () => {
  const { schedules } = await renderSchedules({});

  await pressControl(/^Offer “Picnic”/, 'switch');

  expect(schedules.listRows()).toMatchObject([{ enabled: false }]);
});

test('a schedule whose story was deleted resumes with another story', async () => {
  const { schedules, story } = await renderSchedules({ storyId: randomUUID(), enabled: false });

  await pressControl('Choose another story');
  await pressControl('Choose a story');
  await pressControl(/^Picnic/);
  await pressControl('Save story time');

  expect(schedules.listRows()).toMatchObject([{ storyId: story.id, enabled: true }]);
});

test('a schedule says that its story has no photo left', async () => {
  await renderSchedules({}, { slides: [] });

  expect(await screen.findByText('No photos left')).toBeOnTheScreen();
});

test('an enabled schedule does not show its unlisted story as deleted', async () => {
  await renderSchedules({ storyId: randomUUID() });

  expect(await screen.findByText('This story has nothing to play')).toBeOnTheScreen();
});

test('Delete story time removes the schedule after a confirmation', async () => {
  const { schedules } = await renderSchedules({});

  await pressControl(/Picnic, Wed, Sun$/);
  await pressControl('Delete story time');
  await pressControl('Delete');

  expect(schedules.listRows()).toEqual([]);
});

test('without a story the editor offers to create one', async () => {
  await renderScreen({ route: 'ScheduleEditor' });

  expect(await screen.findByRole('button', { name: 'Make a story' })).toBeOnTheScreen();
});

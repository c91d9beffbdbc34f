import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { buildInstant, TODAY } from '../../support/routines';
import { renderActivity } from '../activity/support';

const buildItem = (kind, timeOfDay, routineFields) => ({
  kind,
  occurredAt: buildInstant(timeOfDay).toISOString(),
  routine: {
    id: randomUUID(),
    title: 'Morning pills',
    date: TODAY,
    missReason: null,
    ...routineFields,
  },
});

test.each([
  ['senior', TODAY, 'Marked done at 8:04 a.m.'],
  ['owner', TODAY, 'Marked done at 8:04 a.m. by Claire'],
  ['senior', '2027-01-11', 'For Monday · Marked done at 8:04 a.m.'],
])('a completion by the %s for %s reads "%s"', async (member, date, expectedText) => {
  const app = await renderActivity('History');

  await app.addItem({ ...buildItem('routine_done', '08:04', { date }), memberId: app[member].id });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['no_answer', 'Not marked done · 8:00 a.m.'],
  ['device_offline', 'Device offline, so we can’t tell · 8:00 a.m.'],
])('a miss for %s reads "%s" and opens the routines', async (missReason, expectedText) => {
  const { addItem } = await renderActivity('History');
  await addItem(buildItem('routine_missed', '08:00', { missReason }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  await pressControl(/Morning pills/);

  expect(getCurrentRoute().name).toBe('Routines');
});

test('later items do not push a miss off the Today card', async () => {
  const { addItem } = await renderActivity('Home');
  await addItem(buildItem('routine_missed', '08:00', { missReason: 'no_answer' }));

  for (const timeOfDay of ['09:10', '09:20', '09:30', '09:40'])
    await addItem(buildItem('routine_done', timeOfDay, { title: 'Eye drops' }));

  expect(screen.getByText('Morning pills')).toBeOnTheScreen();
});

test('the Today card shows every miss, also beyond its four rows', async () => {
  const { addItem } = await renderActivity('Home');

  for (const timeOfDay of ['05:00', '06:00', '07:00', '07:30', '08:00'])
    await addItem(buildItem('routine_missed', timeOfDay, { missReason: 'no_answer' }));

  expect(screen.getAllByText('Morning pills')).toHaveLength(5);
});

import { act, screen } from '@testing-library/react-native';
import { pickValue } from '../../support/calendar';
import { fillField, openRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { buildEventRow } from '../../support/events';
import { buildInstant, changeRemotely, renderWithRoutines, TODAY } from '../../support/routines';

const renderList = (timeOfDay, options) =>
  renderWithRoutines(timeOfDay, { route: 'Routines', ...options });

const listRoutines = ({ server }) => server.collections.routines.listRows();

function completeAsSenior({ server, senior, routine }) {
  const completedAt = buildInstant('08:04').toISOString();
  server.addCompletion(senior, { routineId: routine.id, date: TODAY, completedAt });
}

async function saveRoutine() {
  await pressControl('Save routine');
  await advanceTime(1000);
}

describe('the editor', () => {
  test('adds the first routine from the empty list', async () => {
    const app = await renderList('07:00', { routines: [] });

    await pressControl('Add a routine');
    await fillField('Title', ' Evening pills ');
    await pickValue('Time', '20:00');
    await saveRoutine();

    expect(listRoutines(app)).toMatchObject([
      { title: 'Evening pills', note: null, timeOfDay: '20:00', days: [0, 1, 2, 3, 4, 5, 6] },
    ]);
    expect(screen.getByRole('button', { name: /^Evening pills, 8:00/ })).toBeOnTheScreen();
  });

  test('saves nothing without a title', async () => {
    const app = await renderWithRoutines('07:00', { routines: [], route: 'RoutineEditor' });

    await saveRoutine();

    expect(listRoutines(app)).toEqual([]);
  });

  test('says when a new routine skips today', async () => {
    await renderWithRoutines('09:00', { routines: [], route: 'RoutineEditor' });
    expect(screen.getByText(/This time has passed today/)).toBeOnTheScreen();

    await pickValue('Time', '09:00');

    expect(screen.queryByText(/This time has passed today/)).not.toBeOnTheScreen();
  });

  test('Duplicate adds a copy and leaves the original', async () => {
    const app = await renderList('07:00', { routines: [{ note: 'Blue box', days: [1, 2] }] });
    await pressControl(/^Morning pills, 8:00/);

    await pressControl('Duplicate');
    await pickValue('Time', '12:00');
    await saveRoutine();

    const sharedFields = { title: 'Morning pills', note: 'Blue box', days: [1, 2] };
    expect(listRoutines(app)).toMatchObject([
      { ...sharedFields, timeOfDay: '08:00' },
      { ...sharedFields, timeOfDay: '12:00' },
    ]);
  });

  test('keeps the field that another relative changed meanwhile', async () => {
    const app = await renderList('07:00');
    const { server, group, routine } = app;
    await pressControl(/^Morning pills, 8:00/);
    await changeRemotely(() =>
      server.collections.routines.storeRow(group.id, { id: routine.id, timeOfDay: '09:00' }),
    );

    await pressControl('Tell the family if it is missed', 'switch');
    await saveRoutine();

    expect(listRoutines(app)).toMatchObject([{ timeOfDay: '09:00', alertsWhenMissed: false }]);
  });

  test('shows both values when two relatives changed the note', async () => {
    const { server, group, routine } = await renderList('07:00');
    await pressControl(/^Morning pills, 8:00/);
    await changeRemotely(() =>
      server.collections.routines.storeRow(group.id, { id: routine.id, note: 'Red box' }),
    );

    await fillField('Note', 'Blue box');
    await saveRoutine();

    expect(await screen.findByText('Red box')).toBeOnTheScreen();
    expect(screen.getByText('Blue box')).toBeOnTheScreen();
  });

  test('deletes after a confirmation', async () => {
    const app = await renderList('07:00');
    await pressControl(/^Morning pills, 8:00/);

    await pressControl('Delete routine');
    await pressControl('Delete');
    await advanceTime(1000);

    expect(listRoutines(app)).toEqual([]);
  });
});

describe('the list', () => {
  test('says who marked a routine done, in the time of the group', async () => {
    await renderList('09:00', { prepare: completeAsSenior });

    expect(await screen.findByText('Marked done at 8:04 a.m. by Margaret')).toBeOnTheScreen();
  });

  test.each([
    ['Today', TODAY],
    ['Yesterday', '2027-01-11'],
  ])('marks the routine of %s done', async (dayLabel, expectedDate) => {
    const { server, owner } = await renderList('09:00');

    await pressControl(`Mark done, Morning pills, ${dayLabel}`);
    await advanceTime(1000);

    expect(server.completions).toMatchObject([{ date: expectedDate, memberId: owner.id }]);
  });

  test('undoes a completion after a confirmation', async () => {
    const { server } = await renderList('09:00', { prepare: completeAsSenior });

    await pressControl('Undo, Morning pills, Today');
    await pressControl('Yes, undo it');
    await advanceTime(1000);

    expect(server.completions).toEqual([]);
    expect(screen.getByText('8:00 a.m. · Not marked done yet')).toBeOnTheScreen();
  });

  test('an offline completion is replaced by the one that the senior made meanwhile', async () => {
    const app = await renderList('09:00');
    await act(async () => app.device.setOnline(false));
    await pressControl('Mark done, Morning pills, Today');

    completeAsSenior(app);
    await changeRemotely(() => app.device.setOnline(true));

    expect(screen.getByText(/^Marked done at/)).toHaveTextContent(/by Margaret/);
  });
});

describe('the Calendar', () => {
  test('summarizes the routines of a day in one row, which opens them', async () => {
    await renderWithRoutines('09:00', {
      routines: [{}, { title: 'Evening pills', timeOfDay: '20:00' }, { days: [0] }],
      route: 'Calendar',
      prepare: completeAsSenior,
    });

    await pressControl('2 routines, 8:00 a.m. and 8:00 p.m. · 1 marked done');

    expect(await screen.findByText('All routines')).toBeOnTheScreen();
  });

  test('leads to the routines while it is empty', async () => {
    await renderWithRoutines('09:00', { routines: [], route: 'Calendar' });

    await pressControl('Routines');

    expect(await screen.findByText('No routines yet')).toBeOnTheScreen();
  });
});

describe('the event form', () => {
  async function openEvent(fields) {
    const event = buildEventRow({
      title: 'Pills',
      note: 'Blue box',
      start: `${TODAY}T20:30:00`,
      end: `${TODAY}T21:00:00`,
      recurrence: 'daily',
      reminderMin: 0,
      ...fields,
    });
    const app = await renderWithRoutines('07:00', {
      routines: [],
      route: 'Calendar',
      prepare: ({ server, group }) => server.collections.events.storeRow(group.id, event),
    });
    await openRoute('EventEditor', { eventId: event.id });
    return app;
  }

  test('replaces a daily event that has a reminder with a routine', async () => {
    const app = await openEvent();

    await pressControl('Make it a routine');
    await pressControl('Save as a routine');
    await advanceTime(1000);

    expect(listRoutines(app)).toMatchObject([
      { title: 'Pills', note: 'Blue box', timeOfDay: '20:30' },
    ]);
    expect(app.server.collections.events.listRows()).toEqual([]);
  });

  test.each([{ reminderMin: null }, { recurrence: 'weekly' }])(
    'makes no offer for %j',
    async (fields) => {
      await openEvent(fields);

      expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pills');
      expect(screen.queryByText('Make it a routine')).not.toBeOnTheScreen();
    },
  );
});

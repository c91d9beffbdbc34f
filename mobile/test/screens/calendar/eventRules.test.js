// The event form's repeat rule, reminder and defaults.
import { act, screen } from '@testing-library/react-native';
import { CURRENT_TIME, pickValue, renderWithCalendar } from '../../support/calendar';
import { fillField, openRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { buildEventRow, EVENT_ID } from '../../support/events';
import { serveSeniorDevice } from '../../support/seniorDevice';

beforeEach(() => jest.setSystemTime(CURRENT_TIME));

async function renderEditor(event) {
  const app = await renderWithCalendar({
    route: 'Calendar',
    events: event ? [event] : [],
  });
  await advanceTime();
  await openRoute('EventEditor', { eventId: event?.id });
  if (!event) await fillField('Title', 'Dentist');
  return {
    ...app,
    async saveEvent() {
      await pressControl('Save event');
      return app.server.collections.events.listRows().at(-1);
    },
  };
}

async function chooseOption(fieldLabel, optionLabel) {
  await pressControl(new RegExp(`^${fieldLabel},`));
  await pressControl(optionLabel, 'radio');
}

describe('an all-day event lasts one day', () => {
  const ONE_DAY = { start: '2027-01-12T00:00:00', end: '2027-01-12T23:59:00' };

  test('when it is added at 22:20', async () => {
    jest.setSystemTime(new Date('2027-01-12T22:20:00-05:00'));
    const { saveEvent } = await renderEditor();

    await pressControl('All day', 'switch');

    expect(await saveEvent()).toMatchObject(ONE_DAY);
  });

  test('when it was an evening that ran past midnight', async () => {
    const { saveEvent } = await renderEditor(buildEventRow({ end: '2027-01-13T01:00:00' }));

    await pressControl('All day', 'switch');

    expect(await saveEvent()).toMatchObject(ONE_DAY);
  });
});

describe('the last date', () => {
  const OLD_SERIES = buildEventRow({
    start: '2025-01-07T14:30:00',
    end: '2025-01-07T16:00:00',
    recurrence: 'weekly',
  });

  test('of an old series defaults to a future date', async () => {
    const { saveEvent } = await renderEditor(OLD_SERIES);

    await pressControl('Stop on a date', 'switch');

    expect((await saveEvent()).lastDate).toBe('2027-02-09');
  });

  test('says when it leaves no upcoming date', async () => {
    await renderEditor({ ...OLD_SERIES, lastDate: '2027-02-09' });

    await pickValue('Last date', '2027-01-11');

    expect(screen.getByText('With this last date, there are no upcoming dates.')).toBeOnTheScreen();
  });

  test('cannot precede the first chosen weekday', async () => {
    await renderEditor(
      buildEventRow({ recurrence: 'weekly', weekdays: [5], lastDate: '2027-02-09' }),
    );

    await pickValue('Last date', '2027-01-13');

    expect(screen.getByText('The last date can’t be before the start.')).toBeOnTheScreen();
  });
});

describe('the reminder', () => {
  test('of a new timed event is 30 minutes before', async () => {
    const { saveEvent } = await renderEditor();

    expect((await saveEvent()).reminderMin).toBe(30);
  });

  test('of a new all-day event is off', async () => {
    const { saveEvent } = await renderEditor();

    await pressControl('All day', 'switch');

    expect((await saveEvent()).reminderMin).toBeNull();
  });

  test.each([
    ['08:00', null, 'Margaret will be reminded aloud today at 9:30 a.m.'],
    ['20:00', null, 'That time has passed, so Margaret will be reminded aloud right away.'],
    [
      '22:20',
      null,
      'That time has passed, so Margaret will be reminded aloud tomorrow at 7:00 a.m.',
    ],
    [
      '20:00',
      { start: '19:00', end: '08:00' },
      'That time has passed, so Margaret will be reminded aloud tomorrow at 8:00 a.m.',
    ],
  ])(
    'chosen at %s with quiet hours %j shows the announcement time',
    async (time, quietHours, text) => {
      jest.setSystemTime(new Date(`2027-01-12T${time}:00-05:00`));
      const event = buildEventRow({ start: '2027-01-13T09:30:00', end: '2027-01-13T10:00:00' });
      const { server, group } = await renderEditor(event);
      await act(async () => serveSeniorDevice(server, group, { values: { quietHours } }));
      await advanceTime(1000);

      await chooseOption('Reminder', 'The day before');

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('of a past event says that it is too late', async () => {
    await renderEditor();

    await pickValue('Date', '2027-01-11');

    expect(screen.getByText('It is too late for a reminder.')).toBeOnTheScreen();
  });
});

describe('the repeat rule', () => {
  test('can have several weekdays, and starts on the first of them', async () => {
    const { saveEvent } = await renderEditor();

    await chooseOption('Repeat', 'Every two weeks');
    for (const day of ['Sunday', 'Monday', 'Tuesday']) await pressControl(day, 'checkbox');

    expect(screen.getByText('Starts on Sunday, January 17.')).toBeOnTheScreen();
    expect(await saveEvent()).toMatchObject({ weekdays: [0, 1], start: '2027-01-17T11:00:00' });
  });

  test('needs a weekday', async () => {
    const { saveEvent } = await renderEditor();
    await chooseOption('Repeat', 'Every week');

    await pressControl('Tuesday', 'checkbox');

    expect(await saveEvent()).toBeUndefined();
    expect(screen.getByText('Please choose at least one day.')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-12', 'The second Tuesday of the month', 2],
    ['2027-01-29', 'The last Friday of the month', -1],
    ['2027-02-26', 'The fourth Friday of the month', 4],
    ['2027-02-26', 'The last Friday of the month', -1],
  ])('from %s can be "%s"', async (date, label, weekOfMonth) => {
    const { saveEvent } = await renderEditor();
    await pickValue('Date', date);

    await chooseOption('Repeat', label);

    expect(await saveEvent()).toMatchObject({ recurrence: 'monthly', weekOfMonth });
  });

  test('by week of the month follows a new date', async () => {
    const { saveEvent } = await renderEditor(
      buildEventRow({ recurrence: 'monthly', weekOfMonth: 2 }),
    );

    await pickValue('Date', '2027-01-21');

    expect(await saveEvent()).toMatchObject({ weekOfMonth: 3, start: '2027-01-21T14:30:00' });
  });

  test('loses its weekdays when it is no longer weekly', async () => {
    const { saveEvent } = await renderEditor(
      buildEventRow({ recurrence: 'weekly', weekdays: [2, 4] }),
    );

    await chooseOption('Repeat', 'Every day');

    expect(await saveEvent()).toMatchObject({ recurrence: 'daily', weekdays: null });
  });
});

describe('Duplicate', () => {
  test('saves a second event with the details and the rule, and no exception', async () => {
    const fields = { note: 'Scones', reminderMin: 10, recurrence: 'weekly', weekdays: [2, 4] };
    const exceptions = [{ date: '2027-01-19', override: null }];
    const { server, saveEvent } = await renderEditor(buildEventRow({ ...fields, exceptions }));

    await pressControl('Duplicate');
    await fillField('Title', 'Tea with Marc');

    expect(await saveEvent()).toMatchObject({ ...fields, title: 'Tea with Marc', exceptions: [] });
    expect(server.collections.events.getRow(EVENT_ID).title).toBe('Tea with Claire');
  });

  test('of a past event starts at the next such time of day', async () => {
    const event = buildEventRow({ start: '2026-11-03T09:00:00', end: '2026-11-03T09:30:00' });
    const { saveEvent } = await renderEditor(event);

    await pressControl('Duplicate');

    expect(await saveEvent()).toMatchObject({
      start: '2027-01-13T09:00:00',
      end: '2027-01-13T09:30:00',
    });
  });
});

import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import AgendaList from '../../../src/screens/calendar/AgendaList';
import { createLocalizationStandIn } from '../../standIns/system';
import { CURRENT_TIME, pickValue, renderWithCalendar } from '../../support/calendar';
import { pressControl } from '../../support/controls';
import { buildAllDayRow, buildEventRow, buildException } from '../../support/events';

const SERIES = buildEventRow({ recurrence: 'weekly', lastDate: '2027-01-19' });
const SERIES_WITH_CANCELLATION = {
  ...SERIES,
  exceptions: [{ date: '2027-01-19', override: null }],
};

beforeEach(() => jest.setSystemTime(CURRENT_TIME));

async function renderSeriesAction(event, actionName) {
  const app = await renderWithCalendar({ route: 'Calendar', events: [event] });
  await pressControl(/^Tea with Claire, Next/);
  await pressControl(actionName);
  return app;
}

test('events are listed by day', async () => {
  const birthday = buildAllDayRow('2027-01-17', { id: randomUUID(), title: 'Birthday' });
  await renderWithCalendar({ route: 'Calendar', events: [birthday, buildEventRow()] });

  expect(await screen.findByText('Today, January 12')).toBeOnTheScreen();
  expect(screen.getByText('Sunday, January 17')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Birthday, All day' })).toBeOnTheScreen();
});

test('the next event is highlighted', async () => {
  await renderWithCalendar({ route: 'Calendar', events: [buildEventRow()] });

  expect(await screen.findByText('Next · 2:30 to 4:00 p.m.')).toBeOnTheScreen();
});

test('each day of a multi-day event has a row with its position', async () => {
  const event = buildEventRow({ end: '2027-01-14T09:00:00' });
  await renderWithCalendar({ route: 'Calendar', events: [event] });

  expect(await screen.findByText('Next · From 2:30 p.m. · Day 1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('All day · Day 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Until 9:00 a.m. · Day 3 of 3')).toBeOnTheScreen();
});

test('a series names its rule, and a changed occurrence says that it is a one-time change', async () => {
  const series = buildEventRow({ recurrence: 'monthly', weekOfMonth: 2, lastDate: '2027-03-31' });
  const changes = { start: '2027-02-09T09:00:00', end: '2027-02-09T10:00:00' };
  const exceptions = [buildException(series, '2027-02-09', changes)];
  await renderWithCalendar({ route: 'Calendar', events: [{ ...series, exceptions }] });

  expect(await screen.findByText('9:00 a.m. · One-time change')).toBeOnTheScreen();
  expect(screen.getByText('2:30 p.m. · Second Tuesday')).toBeOnTheScreen();
});

test('a long note is truncated between words', async () => {
  const event = buildEventRow({ note: 'Fasting.\n'.repeat(20) });
  await renderWithCalendar({ route: 'Calendar', events: [event] });

  expect(await screen.findByText(`${'Fasting. '.repeat(5)}Fasting…`)).toBeOnTheScreen();
});

test('a phone in another zone says whose time it shows', async () => {
  const localization = createLocalizationStandIn({ timeZone: 'Europe/London' });
  await renderWithCalendar({ route: 'Calendar', services: { localization } });

  expect(await screen.findByText('Times are Margaret’s, in Toronto')).toBeOnTheScreen();
});

test('reaching the end of the list adds later occurrences', async () => {
  await renderWithCalendar({ route: 'Calendar', events: [buildEventRow({ recurrence: 'daily' })] });
  const heading = await screen.findByText('Today, January 12');
  const countItems = () => screen.UNSAFE_getByType(AgendaList).props.days.length;
  const initialCount = countItems();

  fireEvent(heading, 'endReached');

  expect(countItems()).toBeGreaterThan(initialCount);
});

test('an event that has ended is under Past events', async () => {
  await renderWithCalendar({ route: 'Calendar', events: [buildAllDayRow('2027-01-11')] });

  await pressControl('January 2027, Choose a month');
  await pressControl('Past events');

  expect(await screen.findByText('Yesterday, January 11')).toBeOnTheScreen();
});

test('Cancel this one keeps the other occurrences', async () => {
  await renderSeriesAction(SERIES, /^Cancel this one/);

  await pressControl('Cancel this one');

  expect(screen.getByText('No events')).toBeOnTheScreen();
  expect(screen.getByText('Tuesday, January 19')).toBeOnTheScreen();
});

test('Change this one saves an override and leaves the series', async () => {
  const { server } = await renderSeriesAction(SERIES, /^Change this one/);

  await pickValue('Date', '2027-01-14');
  await pressControl('Save event');

  expect(server.collections.events.getRow(SERIES.id)).toMatchObject({
    start: SERIES.start,
    exceptions: [{ date: '2027-01-12', override: { start: '2027-01-14T14:30:00' } }],
  });
});

test('Duplicate adds a second series with the same rule', async () => {
  const { server } = await renderSeriesAction(SERIES, 'Duplicate');

  await pressControl('Save event');

  const rules = server.collections.events.listRows().map(({ recurrence }) => recurrence);
  expect(rules).toEqual(['weekly', 'weekly']);
});

test('Delete all removes the series after a confirmation', async () => {
  const { server } = await renderSeriesAction(SERIES, /^Delete all/);

  await pressControl('Delete');

  expect(server.collections.events.listRows()).toEqual([]);
});

test('Change all can restore a cancelled occurrence', async () => {
  await renderSeriesAction(SERIES_WITH_CANCELLATION, /^Change all/);

  await pressControl('Undo: Tuesday, January 19');
  await pressControl('Save event');

  expect(screen.getAllByRole('button', { name: /^Tea with Claire/ })).toHaveLength(2);
});

test('moving a series to another weekday warns that its cancellation is dropped', async () => {
  await renderSeriesAction(SERIES_WITH_CANCELLATION, /^Change all/);

  await pickValue('Date', '2027-01-13');

  expect(screen.getByRole('alert')).toHaveTextContent(/no longer part of this event/);
});

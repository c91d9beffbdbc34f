import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { advanceMinutes, CURRENT_TIME, renderWithCalendar } from '../../support/calendar';
import { pressControl } from '../../support/controls';
import { buildAllDayRow, buildEventRow } from '../../support/events';

const EVENTS = [
  buildEventRow(),
  buildAllDayRow('2027-01-15', { id: randomUUID(), title: 'Outing' }),
  buildAllDayRow('2020-03-03', { id: randomUUID(), title: 'Birthday', recurrence: 'yearly' }),
];

beforeEach(() => jest.setSystemTime(CURRENT_TIME));

function renderCalendar() {
  return renderWithCalendar({ route: 'Calendar', events: EVENTS });
}

async function jumpToMonth(yearButtonName, month) {
  await pressControl('January 2027, Choose a month');
  await pressControl(yearButtonName);
  await pressControl(month);
}

test('the strip starts today and counts the events of each day', async () => {
  await renderCalendar();

  expect(
    await screen.findByLabelText('Today, Tuesday, January 12, 1 event, selected'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Wednesday, January 13, no events')).toBeOnTheScreen();
});

test('choosing a day lists the events from that day on', async () => {
  await renderCalendar();

  await pressControl('Friday, January 15, 1 event');

  expect(screen.getByText('Outing')).toBeOnTheScreen();
  expect(screen.queryByText('Tea with Claire')).not.toBeOnTheScreen();
});

test('Add starts an event on the chosen day', async () => {
  await renderCalendar();
  await pressControl('Thursday, January 14, no events');

  await pressControl('Add');

  expect(screen.getByRole('button', { name: /^Date,.*January 14/ })).toBeOnTheScreen();
});

test.each([
  ['Increase: Year', 'March 2028', 'Friday, March 3, 2028'],
  ['Decrease: Year', 'March 2026', 'Tuesday, March 3, 2026'],
])('%s and %s list that month', async (yearButtonName, month, expectedHeading) => {
  await renderCalendar();

  await jumpToMonth(yearButtonName, month);

  expect(screen.getByText(month)).toBeOnTheScreen();
  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

test('Today returns from another month', async () => {
  await renderCalendar();
  await jumpToMonth('Increase: Year', 'March 2028');

  await pressControl('Back to today');

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(screen.getByText('Today, January 12')).toBeOnTheScreen();
});

test('the month follows the first day in view', async () => {
  await renderCalendar();
  await screen.findByText('January 2027');
  const strip = screen.UNSAFE_getByType(FlatList);

  fireEvent(strip, 'scroll', {
    nativeEvent: { contentOffset: { x: 20 * strip.props.snapToInterval } },
  });

  expect(screen.getByText('February 2027')).toBeOnTheScreen();
});

test('the strip and the list advance at midnight', async () => {
  jest.setSystemTime(new Date('2027-01-12T23:59:00-05:00'));
  await renderCalendar();
  await screen.findByText('Today, January 12');

  await advanceMinutes(1);

  expect(screen.getByText('Today, January 13')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Tuesday, January 12/)).not.toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import {
  advanceMinutes,
  CURRENT_TIME,
  pickValue,
  renderWithCalendar,
} from '../../support/calendar';
import { fillField, openRoute, pressControl, returnHome } from '../../support/controls';
import { buildEventRow, EVENT_ID } from '../../support/events';
import { renderScreen } from '../../support/renderScreen';

beforeEach(() => jest.setSystemTime(CURRENT_TIME));

async function renderNewEvent() {
  const app = await renderWithCalendar({ route: 'Calendar' });
  await pressControl('Add');
  await fillField('Title', ' Dentist ');
  return { ...app, events: app.server.collections.events };
}

async function renderStoredEvent() {
  const app = await renderWithCalendar({ route: 'Calendar', events: [buildEventRow()] });
  await pressControl(/^Tea with Claire, Next/);
  return { ...app, events: app.server.collections.events };
}

test('a new event is saved with its recurrence, reminder and note', async () => {
  const { events } = await renderNewEvent();

  await pressControl('Repeat, Does not repeat');
  await pressControl('Every month', 'radio');
  await pressControl('Stop on a date', 'switch');
  await pressControl('Reminder, 30 minutes before');
  await pressControl('1 hour before', 'radio');
  await fillField('Note (optional)', 'Bring your card');
  await pressControl('Save event');

  expect(events.listRows()).toMatchObject([
    {
      title: 'Dentist',
      start: '2027-01-12T11:00:00',
      end: '2027-01-12T12:00:00',
      recurrence: 'monthly',
      lastDate: '2027-05-12',
      reminderMin: 60,
      note: 'Bring your card',
    },
  ]);
});

test('an all-day event can cover several days', async () => {
  const { events } = await renderNewEvent();

  await pressControl('All day', 'switch');
  await pressControl('Ends on another day', 'switch');
  await pickValue('End date', '2027-01-15');
  await pressControl('Save event');

  expect(events.listRows()).toMatchObject([
    { allDay: true, start: '2027-01-12T00:00:00', end: '2027-01-15T23:59:00' },
  ]);
});

test('moving the start keeps the duration, also past midnight', async () => {
  const { events } = await renderStoredEvent();

  await pickValue('Start time', '23:00');
  await pressControl('Save event');

  expect(events.getRow(EVENT_ID).end).toBe('2027-01-13T00:30:00');
});

test('an end before the start is not saved', async () => {
  const { events } = await renderNewEvent();

  await pickValue('End time', '09:00');
  await pressControl('Save event');

  expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
  expect(events.listRows()).toEqual([]);
});

test('an event added offline is listed at once', async () => {
  const { server } = await renderNewEvent();
  await act(async () => server.setReachable(false));

  await pressControl('Save event');
  expect(
    await screen.findByRole('button', { name: /^Dentist.*Waiting to send/ }),
  ).toBeOnTheScreen();
});

test('an event added offline is sent after reconnecting', async () => {
  const { server, events } = await renderNewEvent();
  await act(async () => server.setReachable(false));

  await pressControl('Save event');
  await act(async () => server.setReachable(true));
  await advanceMinutes(1);

  expect(events.listRows()).toMatchObject([{ title: 'Dentist' }]);
});

test('saving an event that was deleted meanwhile reports the conflict', async () => {
  const { events } = await renderStoredEvent();
  await fillField('Title', 'Coffee');
  await act(async () => events.deleteRow(EVENT_ID));
  await advanceMinutes(1);

  await pressControl('Save event');

  expect(await screen.findByText('“Coffee” was deleted')).toBeOnTheScreen();
});

test('Delete event removes it after a confirmation', async () => {
  const { events } = await renderStoredEvent();

  await pressControl('Delete event');
  await pressControl('Delete');

  expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen();
  expect(events.listRows()).toEqual([]);
});

test('unsaved changes survive a return to Home', async () => {
  await renderNewEvent();
  await pickValue('Date', '2027-02-01');

  await returnHome();
  await openRoute('EventEditor');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  expect(screen.getByText('Monday, February 1, 2027')).toBeOnTheScreen();
});

test('unsaved changes survive a restart', async () => {
  const { server, device, unmount } = await renderNewEvent();
  await advanceMinutes(1);

  unmount();
  await renderScreen({ server, device, route: 'EventEditor' });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
});

test.each([[['Save event']], [['Back', 'Discard']]])(
  '%j clears a restored draft',
  async (controlNames) => {
    await renderNewEvent();
    await returnHome();
    await openRoute('EventEditor');

    for (const name of controlNames) await pressControl(name);
    await openRoute('EventEditor');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  },
);

import { act, screen } from '@testing-library/react-native';
import { useActivity } from '../../../src/context/ActivityContext';
import { useReminderNotifications } from '../../../src/hooks/calendar/useReminderNotifications';
import { useCurrentMinute } from '../../../src/hooks/ui/useCurrentMinute';
import { advanceMinutes, renderWithCalendar } from '../../support/calendar';
import { pressControl, tapControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { buildEventRow } from '../../support/events';
import { renderPrompts } from '../../support/renderScreen';

const EVENT = buildEventRow({ reminderMin: 30, note: 'She is bringing scones' });

beforeEach(() => jest.setSystemTime(new Date('2027-01-12T13:59:00-05:00')));

function renderBeforeReminder(options) {
  return renderWithCalendar({
    render: renderPrompts,
    member: 'senior',
    events: [EVENT],
    ...options,
  });
}

async function renderAtReminder(options) {
  const app = await renderBeforeReminder(options);
  await advanceMinutes(1);
  return app;
}

function queryReminder() {
  return screen.queryByText(EVENT.note);
}

function TimedCall({ endTime }) {
  useActivity('call', useCurrentMinute() < endTime);
  return null;
}

test('a due reminder is shown offline', async () => {
  const { server } = await renderBeforeReminder();
  await act(async () => server.setReachable(false));
  expect(queryReminder()).not.toBeOnTheScreen();

  await advanceMinutes(1);

  expect(queryReminder()).toBeOnTheScreen();
});

test('a due reminder is spoken with its time and note', async () => {
  const { services } = await renderBeforeReminder();

  await advanceMinutes(1);

  expect(services.speech.utterances.map(({ text }) => text)).toEqual([
    'Reminder. Tea with Claire. Today at 2:30\u00A0p.m. She is bringing scones. Say “okay”',
  ]);
});

test('saying "okay" closes the reminder', async () => {
  const { services } = await renderAtReminder();
  await act(async () => services.speech.finishSpeaking());
  expect(queryReminder()).toBeOnTheScreen();

  await act(async () => services.recognition.emitTranscript('okay'));
  await advanceMinutes(1);

  expect(queryReminder()).not.toBeOnTheScreen();
});

test('an unanswered reminder closes after ten minutes', async () => {
  await renderAtReminder();

  await advanceMinutes(9);
  expect(queryReminder()).toBeOnTheScreen();
  await advanceMinutes(1);

  expect(queryReminder()).not.toBeOnTheScreen();
});

test('a dismissed reminder is not shown again after a restart', async () => {
  const { server, device, unmount } = await renderAtReminder();
  await pressControl('Okay');
  await advanceMinutes(1);

  unmount();
  await renderPrompts({ server, device });
  await advanceMinutes(1);

  expect(queryReminder()).not.toBeOnTheScreen();
});

test('a double tap closes only the first of two reminders', async () => {
  await renderAtReminder({
    events: [{ ...EVENT, id: '00000000-0000-4000-8000-000000000001', note: null }, EVENT],
  });
  await advanceTime(600);

  await tapControl('Okay');
  await tapControl('Okay');

  expect(queryReminder()).toBeOnTheScreen();
});

test('a reminder that falls due during a call is shown after it', async () => {
  await renderAtReminder({
    element: <TimedCall endTime={new Date('2027-01-12T14:15:00-05:00')} />,
  });
  expect(queryReminder()).not.toBeOnTheScreen();

  await advanceMinutes(15);

  expect(queryReminder()).toBeOnTheScreen();
});

test('a family phone shows no reminder', async () => {
  await renderAtReminder({ member: 'owner' });

  expect(queryReminder()).not.toBeOnTheScreen();
});

test('a notification is worded for the time at which it fires', async () => {
  const onRender = jest.fn();
  function NotificationProbe() {
    onRender(useReminderNotifications());
    return null;
  }
  const event = buildEventRow({
    start: '2027-01-20T09:30:00',
    end: '2027-01-20T10:00:00',
    reminderMin: 1440,
  });

  await renderAtReminder({ events: [event], element: <NotificationProbe /> });

  expect(onRender.mock.lastCall[0]).toMatchObject([
    {
      title: 'Tea with Claire',
      body: 'Tomorrow at 9:30\u00A0a.m.',
      date: new Date('2027-01-19T09:30:00-05:00'),
    },
  ]);
});

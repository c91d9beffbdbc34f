// Each reminder is announced once: no edit or interruption repeats it, and no delay loses it.
import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { useActivity } from '../../../src/context/ActivityContext';
import { useReminderNotifications } from '../../../src/hooks/calendar/useReminderNotifications';
import { useCurrentMinute } from '../../../src/hooks/ui/useCurrentMinute';
import { advanceEachMinute, advanceMinutes, renderWithCalendar } from '../../support/calendar';
import { pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { buildEventRow, buildException } from '../../support/events';
import { setAppState } from '../../support/playback';
import { renderPrompts } from '../../support/renderScreen';

const buildTimes = (start, end = start, date = '2027-01-12') => ({
  start: `${date}T${start}:00`,
  end: `${date}T${end}:00`,
});

const PILLS = buildEventRow({
  title: 'Morning pills',
  ...buildTimes('08:00', '09:00'),
  recurrence: 'daily',
  reminderMin: 0,
});

async function renderAt(time, events, options) {
  jest.setSystemTime(new Date(`2027-01-12T${time}:00-05:00`));
  const app = await renderWithCalendar({
    render: renderPrompts,
    member: 'senior',
    events,
    ...options,
  });
  await advanceTime();
  return {
    ...app,
    listSpokenTexts: () => app.services.speech.utterances.map(({ text }) => text),
    async storeEvent(event) {
      await act(async () => app.server.collections.events.storeRow(app.group.id, event));
      await advanceTime(1000);
    },
  };
}

const queryReminder = () => screen.queryByRole('button', { name: 'Okay' });

describe('after Okay', () => {
  async function renderAcknowledged(event, options) {
    const app = await renderAt('08:00', [event], options);
    await pressControl('Okay');
    return app;
  }

  test.each([
    ['a later time for the series', PILLS, buildTimes('08:10', '09:00')],
    ['an earlier time for the series', PILLS, buildTimes('07:30', '09:00')],
    ['another reminder for the series', PILLS, { reminderMin: 10 }],
    ['another reminder for a single event', { ...PILLS, recurrence: null }, { reminderMin: 10 }],
    [
      'a later time that a changed occurrence inherits',
      PILLS,
      {
        ...buildTimes('08:10', '09:00'),
        exceptions: [
          buildException(PILLS, '2027-01-12', { ...buildTimes('08:10', '09:00'), note: 'Two' }),
        ],
      },
    ],
  ])('%s does not remind again', async (_description, event, changes) => {
    const { storeEvent, listSpokenTexts } = await renderAcknowledged(event);

    await storeEvent({ ...event, ...changes });
    await advanceMinutes(10);

    expect(queryReminder()).not.toBeOnTheScreen();
    expect(listSpokenTexts()).toHaveLength(1);
  });

  test.each([
    ['a single event', { ...PILLS, recurrence: null }, buildTimes('08:10', '09:00')],
    [
      'one occurrence',
      PILLS,
      { exceptions: [buildException(PILLS, '2027-01-12', buildTimes('08:10', '09:00'))] },
    ],
  ])('%s moved later reminds again, and says so', async (_description, event, changes) => {
    const { storeEvent, listSpokenTexts } = await renderAcknowledged(event);

    await storeEvent({ ...event, ...changes });
    await advanceMinutes(10);

    expect(screen.getByText('Moved to a new time')).toBeOnTheScreen();
    expect(listSpokenTexts()[1]).toMatch(/Morning pills\. Moved to a new time\. Today at 8:10/);
  });

  test('a later time for the series schedules no notification for that date', async () => {
    const onRender = jest.fn();
    function NotificationProbe() {
      onRender(useReminderNotifications());
      return null;
    }
    const { storeEvent } = await renderAcknowledged(PILLS, { element: <NotificationProbe /> });

    await storeEvent({ ...PILLS, ...buildTimes('10:00') });

    expect(onRender.mock.lastCall[0][0].date).toEqual(new Date('2027-01-13T10:00:00-05:00'));
  });

  test('Home shows the occurrence as acknowledged, also after an edit of the series', async () => {
    const { storeEvent } = await renderAcknowledged(PILLS, { route: 'Home' });

    await storeEvent({ ...PILLS, ...buildTimes('10:00') });

    expect(screen.getByText('Acknowledged · 10:00 a.m.')).toBeOnTheScreen();
  });
});

test('Home does not show an unanswered reminder as acknowledged', async () => {
  await renderAt('08:00', [PILLS], { route: 'Home' });

  await advanceMinutes(10);

  expect(screen.getByText('Now · Until 9:00 a.m.')).toBeOnTheScreen();
});

describe('an event added after the time of its reminder', () => {
  const DENTIST = buildEventRow({
    ...buildTimes('09:30', '10:00', '2027-01-13'),
    reminderMin: 1440,
  });

  test('is announced at once in the evening', async () => {
    const { storeEvent } = await renderAt('20:00', []);

    await storeEvent(DENTIST);

    expect(queryReminder()).toBeOnTheScreen();
  });

  test('waits for the end of quiet hours', async () => {
    const settings = { quietHours: { start: '20:00', end: '08:00' } };
    const { storeEvent } = await renderAt('20:00', [], { settings });
    await storeEvent(DENTIST);
    expect(queryReminder()).not.toBeOnTheScreen();

    jest.setSystemTime(new Date('2027-01-13T07:59:00-05:00'));
    await advanceMinutes(1);

    expect(queryReminder()).toBeOnTheScreen();
  });

  test('does not interrupt an open reminder', async () => {
    const { storeEvent, listSpokenTexts } = await renderAt('08:00', [PILLS]);

    await storeEvent({ ...DENTIST, id: randomUUID(), ...buildTimes('09:30') });

    expect(listSpokenTexts()).toHaveLength(1);
  });
});

describe('a reminder that has to wait', () => {
  const buildBriefEvent = (title) =>
    buildEventRow({ id: randomUUID(), title, ...buildTimes('08:00'), reminderMin: 0 });

  test('behind two unanswered ones is announced', async () => {
    const { listSpokenTexts } = await renderAt('08:00', ['A', 'B', 'C'].map(buildBriefEvent));

    await advanceEachMinute(30);

    expect(new Set(listSpokenTexts()).size).toBe(3);
  });

  test('behind others survives a restart', async () => {
    const { server, device, unmount } = await renderAt('08:00', ['A', 'B'].map(buildBriefEvent));
    await advanceEachMinute(16);

    unmount();
    await renderPrompts({ server, device });

    expect(queryReminder()).toBeOnTheScreen();
  });

  test('behind a call that outlasts its event is announced', async () => {
    function TimedCall() {
      useActivity('call', useCurrentMinute() < new Date('2027-01-12T08:20:00-05:00'));
      return null;
    }
    await renderAt('08:00', [buildBriefEvent('A')], { element: <TimedCall /> });

    await advanceEachMinute(20);

    expect(queryReminder()).toBeOnTheScreen();
  });
});

describe('an open reminder', () => {
  async function renderSpoken(time, event) {
    const app = await renderAt(time, [event]);
    await act(async () => app.services.speech.finishSpeaking());
    return app;
  }

  test('is not spoken again at midnight', async () => {
    const event = buildEventRow({ ...buildTimes('00:25', '01:00', '2027-01-13'), reminderMin: 30 });
    const { listSpokenTexts } = await renderSpoken('23:55', event);

    await advanceMinutes(6);

    expect(screen.getByText('Today at 12:25 a.m.')).toBeOnTheScreen();
    expect(listSpokenTexts()).toHaveLength(1);
  });

  test('is not spoken again on return from the background', async () => {
    const { listSpokenTexts } = await renderSpoken('08:00', PILLS);

    await setAppState('background');
    await advanceMinutes(20);
    await setAppState('active');
    await advanceTime(1000);

    expect(queryReminder()).toBeOnTheScreen();
    expect(listSpokenTexts()).toHaveLength(1);
  });

  test('is not spoken again after an edit of its note', async () => {
    const { storeEvent, listSpokenTexts } = await renderSpoken('08:00', PILLS);

    await storeEvent({ ...PILLS, note: 'The blue box' });

    expect(screen.getByText('The blue box')).toBeOnTheScreen();
    expect(listSpokenTexts()).toHaveLength(1);
  });
});

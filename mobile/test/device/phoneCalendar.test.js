import './native';
import { Platform } from 'react-native';
import { permissions } from '../../src/device/permissions';
import { phoneCalendar } from '../../src/device/system/phoneCalendar';

const { CalendarNext } = globalThis.expo.modules;
const FROM = new Date('2027-01-10T00:00:00Z');
const TO = new Date('2029-01-10T00:00:00Z');
const NATIVE_EVENT = {
  id: '7',
  calendarId: '1',
  title: 'Dentist',
  allDay: false,
  startDate: '2027-01-15T14:00:00.000Z',
  endDate: '2027-01-15T15:00:00.000Z',
  recurrenceRule: null,
  status: 'confirmed',
};

async function readInstances(changes, calendar = { id: '1', title: 'Personal' }) {
  CalendarNext.getCalendars.mockResolvedValue([calendar]);
  CalendarNext.listEvents.mockResolvedValue([{ ...NATIVE_EVENT, ...changes }]);
  return phoneCalendar.listInstances(FROM, TO);
}

test('only event calendars are read, between two ISO strings', async () => {
  await readInstances();

  expect(CalendarNext.getCalendars).toHaveBeenCalledWith('event');
  expect(CalendarNext.listEvents).toHaveBeenCalledWith(['1'], FROM.toISOString(), TO.toISOString());
});

test('an instance has its instants and its calendar, and none of its notes', async () => {
  expect(await readInstances({ notes: 'Private' })).toEqual([
    {
      sourceId: '7',
      title: 'Dentist',
      calendarTitle: 'Personal',
      isBirthday: false,
      allDay: false,
      startMs: Date.parse(NATIVE_EVENT.startDate),
      endMs: Date.parse(NATIVE_EVENT.endDate),
      rule: null,
    },
  ]);
});

test('an all-day event of two days has its two dates', async () => {
  const [start, end] = Platform.select({
    android: [new Date('2027-01-15'), new Date('2027-01-17')],
    ios: [new Date('2027-01-15T00:00-05:00'), new Date('2027-01-16T23:59:59-05:00')],
  });

  const [instance] = await readInstances({
    allDay: true,
    startDate: start.toISOString(),
    endDate: end.toISOString(),
  });

  expect(instance).toMatchObject({ startMs: Date.UTC(2027, 0, 15), endMs: Date.UTC(2027, 0, 17) });
});

test('a rule without an interval has the interval 1', async () => {
  const recurrenceRule = { frequency: 'weekly', interval: null, endDate: null, occurrence: 6 };

  const [{ rule }] = await readInstances({ recurrenceRule });

  expect(rule).toEqual({ frequency: 'weekly', interval: 1, untilMs: null, hasCount: true });
});

test('a cancelled event is omitted', async () => {
  expect(await readInstances({ status: 'canceled' })).toEqual([]);
});

test('the calendar permission is requested for full access', async () => {
  CalendarNext.getCalendarPermissions.mockResolvedValue({ status: 'undetermined' });
  CalendarNext.requestCalendarPermissions.mockResolvedValue({ status: 'granted' });

  expect(await permissions.requestPermission('calendar')).toBe('granted');
  expect(CalendarNext.requestCalendarPermissions).toHaveBeenCalledWith();
});

if (Platform.OS === 'ios') {
  test('a changed occurrence is an event of its own', async () => {
    const [instance] = await readInstances({
      isDetached: true,
      originalStartDate: '2027-01-14T14:00:00.000Z',
      recurrenceRule: { frequency: 'weekly', interval: 1 },
    });

    expect(instance).toMatchObject({ sourceId: '7:2027-01-14T14:00:00.000Z', rule: null });
  });

  test('an event of the birthday calendar is a birthday', async () => {
    const [instance] = await readInstances({}, { id: '1', title: 'Birthdays', type: 'birthdays' });

    expect(instance.isBirthday).toBe(true);
  });
}

import { screen } from '@testing-library/react-native';
import { createPermissionsStandIn } from '../../standIns/permissions';
import { buildInstances, createPhoneCalendarStandIn } from '../../standIns/phoneCalendar';
import { advanceMinutes, CURRENT_TIME, renderWithCalendar } from '../../support/calendar';
import { pressControl } from '../../support/controls';
import { buildEventRow } from '../../support/events';

const DENTIST = buildInstances('Dentist', ['2027-01-15T14:30:00Z']);
const MEETING = buildInstances('Budget review', ['2027-01-18T15:00:00Z']);
const BIRTHDAY = buildInstances('Léa’s 7th Birthday', ['2027-03-03'], {
  allDay: true,
  isBirthday: true,
});

beforeEach(() => jest.setSystemTime(CURRENT_TIME));

async function openPhoneCalendar() {
  await pressControl('Add');
  await pressControl('From my own calendar');
}

async function renderPhoneCalendar(instances, { events, isFailing, ...services } = {}) {
  const phoneCalendar = createPhoneCalendarStandIn({ instances, isFailing });
  const app = await renderWithCalendar({
    route: 'Calendar',
    events,
    services: { phoneCalendar, ...services },
  });
  await openPhoneCalendar();
  return { ...app, phoneCalendar, listEvents: () => app.server.collections.events.listRows() };
}

async function copyEntry(name) {
  await pressControl(name, 'checkbox');
  await pressControl('Copy 1 event');
}

test('only the checked events and birthdays are copied, in the senior’s zone', async () => {
  const { listEvents } = await renderPhoneCalendar([...DENTIST, ...MEETING, ...BIRTHDAY]);

  await pressControl(/^Dentist, Friday, January 15, 9:30/, 'checkbox');
  await pressControl('Birthdays', 'radio');
  await pressControl(/^Léa’s Birthday/, 'checkbox');
  await pressControl('Copy 2 events');

  expect(listEvents()).toMatchObject([
    { title: 'Dentist', start: '2027-01-15T09:30:00', reminderMin: 30 },
    { title: 'Léa’s Birthday', allDay: true, recurrence: 'yearly', reminderMin: null },
  ]);
  expect(screen.getByText('Friday, January 15')).toBeOnTheScreen();
});

test('a copied event cannot be copied twice', async () => {
  await renderPhoneCalendar(DENTIST);
  await copyEntry(/^Dentist/);

  await openPhoneCalendar();

  expect(await screen.findByText('Already in Veranda.')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test('copying an event that moved and was renamed updates its copy', async () => {
  const { phoneCalendar, listEvents } = await renderPhoneCalendar(DENTIST);
  await copyEntry(/^Dentist/);
  phoneCalendar.instances = buildInstances('Dr. Roy', ['2027-01-20T16:00:00Z'], {
    sourceId: 'Dentist',
  });
  await openPhoneCalendar();

  await copyEntry(/^Dr. Roy.*Tick to update it/);

  expect(listEvents()).toMatchObject([{ title: 'Dr. Roy', start: '2027-01-20T11:00:00' }]);
});

test('an event whose copy was deleted can be copied again', async () => {
  const { listEvents } = await renderPhoneCalendar(DENTIST);
  await copyEntry(/^Dentist/);
  await pressControl(/^Dentist/);
  await pressControl('Delete event');
  await pressControl('Delete');
  await openPhoneCalendar();

  await copyEntry(/^Dentist/);

  expect(listEvents()).toMatchObject([{ title: 'Dentist' }]);
});

test('an event that another member added is recognized', async () => {
  const event = buildEventRow({
    title: 'Dentist',
    start: '2027-01-15T09:30:00',
    end: '2027-01-15T10:30:00',
  });

  await renderPhoneCalendar(DENTIST, { events: [event] });

  expect(await screen.findByText('Already in Veranda.')).toBeOnTheScreen();
});

test('a lost response leaves one copy', async () => {
  const { device, listEvents } = await renderPhoneCalendar(DENTIST);
  device.loseNextResponse('PUT /events/:id');

  await copyEntry(/^Dentist/);
  await advanceMinutes(1);

  expect(listEvents()).toHaveLength(1);
});

test('an unsupported rule is named, and cannot be checked', async () => {
  const starts = ['2027-01-15T15:00Z', '2027-02-05T15:00Z'];

  await renderPhoneCalendar(
    buildInstances('Foot care', starts, { frequency: 'weekly', interval: 3 }),
  );

  expect(await screen.findByText(/^Can’t be copied.*every 3 weeks/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test('the permission is explained before it is requested', async () => {
  const permissions = createPermissionsStandIn({ statuses: { calendar: 'undetermined' } });
  await renderPhoneCalendar(DENTIST, { permissions });
  expect(permissions.requestedNames).toEqual([]);

  await pressControl('Continue');

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

test('a denied permission points to the settings', async () => {
  const permissions = createPermissionsStandIn({ statuses: { calendar: 'denied' } });

  await renderPhoneCalendar(DENTIST, { permissions });

  expect(await screen.findByText('Calendar access is off')).toBeOnTheScreen();
});

test('a calendar that cannot be read offers a retry', async () => {
  const { phoneCalendar } = await renderPhoneCalendar(DENTIST, { isFailing: true });
  await screen.findByText(/couldn’t read this phone’s calendar/);
  phoneCalendar.isFailing = false;

  await pressControl('Retry');

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

export const EVENT_ID = '7ea00000-0000-4000-8000-000000000001';

/** Builds an event on Tuesday, January 12, 2027. */
export function buildEventRow(overrides) {
  return {
    id: EVENT_ID,
    title: 'Tea with Claire',
    start: '2027-01-12T14:30:00',
    end: '2027-01-12T16:00:00',
    allDay: false,
    note: null,
    reminderMin: null,
    recurrence: null,
    weekdays: null,
    weekOfMonth: null,
    lastDate: null,
    exceptions: [],
    ...overrides,
  };
}

export function buildAllDayRow(date, overrides) {
  return buildEventRow({
    allDay: true,
    start: `${date}T00:00:00`,
    end: `${date}T23:59:00`,
    ...overrides,
  });
}

/** Builds an exception that changes event's occurrence on date. */
export function buildException({ title, note, allDay, reminderMin }, date, changes) {
  return { date, override: { title, note, allDay, reminderMin, ...changes } };
}

export function buildCardRow(overrides) {
  return { label: 'Label', value: 'Text', order: 1024, ...overrides };
}

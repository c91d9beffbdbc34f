class SharedObject {}

export function buildCalendarModules() {
  return {
    // The legacy module is required on import, for the enums that both APIs share.
    ExpoCalendar: {},
    CalendarNext: {
      ExpoCalendar: SharedObject,
      ExpoCalendarAttendee: SharedObject,
      ExpoCalendarEvent: SharedObject,
      ExpoCalendarReminder: SharedObject,
      getCalendars: jest.fn(),
      listEvents: jest.fn(),
      getCalendarPermissions: jest.fn(),
      requestCalendarPermissions: jest.fn(),
    },
  };
}

/** Stands in for `phoneCalendar`. Change `instances` or `isFailing` to change what it reads. */
export function createPhoneCalendarStandIn({ instances = [], isFailing = false } = {}) {
  const phoneCalendar = {
    instances,
    isFailing,
    async listInstances(from, to) {
      if (phoneCalendar.isFailing) throw new Error('The phoneCalendar stand-in has isFailing set');
      return phoneCalendar.instances.filter(({ startMs, endMs }) => endMs > from && startMs < to);
    },
  };
  return phoneCalendar;
}

/**
 * Builds the instances of one event in a phone's calendar, one for each of starts (Dates or ISO
 * texts). With frequency it is a series.
 */
export function buildInstances(title, starts, options = {}) {
  const { allDay = false, durationMin = allDay ? 24 * 60 : 60, isBirthday = false } = options;
  const { frequency, interval = 1, untilMs = null, hasCount = false } = options;
  const { sourceId = title, calendarTitle = 'Personal' } = options;
  const rule = frequency ? { frequency, interval, untilMs, hasCount } : null;
  return starts.map((start) => {
    const startMs = Number(new Date(start));
    const endMs = startMs + durationMin * 60_000;
    return { sourceId, title, calendarTitle, isBirthday, allDay, startMs, endMs, rule };
  });
}

import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { array, assert, constantFrom, integer, nat, option, property, record } from 'fast-check';
import { listOccurrences } from '../../../src/utils/calendar/occurrences';
import { RECURRENCES } from '../../../src/utils/calendar/recurrence';
import { addException } from '../../../src/utils/calendar/seriesEdits';
import {
  formatWallClock,
  formatWallClockDate,
  parseWallClock,
} from '../../../src/utils/calendar/wallClock';
import { buildEventRow } from '../../support/events';

const RUN_OPTIONS = { seed: 20270112, numRuns: 200 };
const RANGE_MS = 800 * millisecondsInDay;

const timeArbitrary = record({
  year: integer({ min: 2019, max: 2028 }),
  month: nat(11),
  day: constantFrom(1, 9, 14, 28, 29, 30, 31),
  minute: constantFrom(0, 150, 600, minutesInDay - 1),
}).map(({ year, month, day, minute }) => Date.UTC(year, month, day, 0, minute));

const seriesArbitrary = record({
  startMs: timeArbitrary,
  durationMin: constantFrom(0, 1, 450, minutesInDay, 40 * minutesInDay),
  recurrence: constantFrom(...RECURRENCES),
  dayCount: option(nat(3000)),
}).map(({ startMs, durationMin, recurrence, dayCount }) =>
  buildEventRow({
    start: formatWallClock(startMs),
    end: formatWallClock(startMs + durationMin * millisecondsInMinute),
    recurrence,
    lastDate:
      dayCount === null ? null : formatWallClockDate(startMs + dayCount * millisecondsInDay),
  }),
);

function matchesRecurrence(recurrence, first, candidate) {
  const dayCount = (candidate - first) / millisecondsInDay;
  const isMonthEnd = new Date(Number(candidate) + millisecondsInDay).getUTCDate() === 1;
  const matchesDay =
    candidate.getUTCDate() === first.getUTCDate() ||
    (isMonthEnd && candidate.getUTCDate() < first.getUTCDate());
  return {
    daily: true,
    weekly: dayCount % 7 === 0,
    biweekly: dayCount % 14 === 0,
    monthly: matchesDay,
    yearly: matchesDay && candidate.getUTCMonth() === first.getUTCMonth(),
  }[recurrence];
}

/** The reference implementation, which tests every day since the start of the series. */
function scanStarts({ start, end, recurrence, lastDate }, { afterMs, beforeMs }) {
  const first = new Date(parseWallClock(start));
  const durationMs = parseWallClock(end) - first;
  const limitMs = Math.min(
    beforeMs,
    lastDate ? parseWallClock(lastDate) + millisecondsInDay : Infinity,
  );
  const starts = [];
  for (let startMs = Number(first); startMs < limitMs; startMs += millisecondsInDay) {
    if (startMs + durationMs > afterMs && matchesRecurrence(recurrence, first, new Date(startMs))) {
      starts.push(startMs);
    }
  }
  return starts;
}

function listKeys(events, range) {
  return listOccurrences(events, range).map(({ key }) => key);
}

test('the occurrences in any range equal those of a day-by-day scan', () => {
  assert(
    property(seriesArbitrary, timeArbitrary, (event, afterMs) => {
      const range = { afterMs, beforeMs: afterMs + RANGE_MS };

      const starts = listOccurrences([event], range).map(({ startMs }) => startMs);

      expect(starts).toEqual(scanStarts(event, range));
    }),
    RUN_OPTIONS,
  );
});

test('maxCount gives a prefix of the full list, in any order of events', () => {
  assert(
    property(
      array(seriesArbitrary),
      timeArbitrary,
      integer({ min: 1, max: 20 }),
      (rows, afterMs, maxCount) => {
        const events = rows.map((row, index) => ({ ...row, id: `event-${index}` }));
        const range = { afterMs, beforeMs: afterMs + RANGE_MS };

        const keys = listKeys([...events].reverse(), { ...range, maxCount });

        expect(keys).toEqual(listKeys(events, range).slice(0, maxCount));
      },
    ),
    RUN_OPTIONS,
  );
});

test('cancelling an occurrence removes exactly that one', () => {
  assert(
    property(seriesArbitrary, timeArbitrary, nat(9), (row, afterMs, cancelledIndex) => {
      const event = { ...row, lastDate: null };
      const occurrences = listOccurrences([event], { afterMs, maxCount: 10 });
      const [{ date }] = occurrences.splice(cancelledIndex, 1);

      const editedEvent = addException(event, { date, override: null }, 10);

      expect(listKeys([editedEvent], { afterMs, maxCount: 9 })).toEqual(
        occurrences.map(({ key }) => key),
      );
    }),
    RUN_OPTIONS,
  );
});

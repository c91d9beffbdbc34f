import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';
import { constantFrom, integer, nat, option, record, sample, subarray } from 'fast-check';
import { listOccurrences } from '../../../src/utils/calendar/occurrences';
import { allowsWeekdays, RECURRENCES } from '../../../src/utils/calendar/recurrence';
import { formatWallClock, formatWallClockDate } from '../../../src/utils/calendar/wallClock';
import { buildEventRow } from '../../support/events';

const BACKEND_DIRECTORY = path.resolve(expect.getState().testPath, '../../../../../backend');
const CASE_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 300);
const RANGE_MS = 500 * millisecondsInDay;

const timeArbitrary = record({
  year: integer({ min: 2023, max: 2029 }),
  month: nat(11),
  day: integer({ min: 1, max: 31 }),
  minute: constantFrom(0, 150, 600, 1439),
}).map(({ year, month, day, minute }) => Date.UTC(year, month, day, 0, minute));

const caseArbitrary = record({
  startMs: timeArbitrary,
  afterMs: timeArbitrary,
  weekdays: option(subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })),
  weekOfMonth: constantFrom(null, 1, 2, 3, 4, -1),
  dayCount: option(nat(3000), { freq: 2 }),
});

function buildCase(recurrence, { startMs, afterMs, weekdays, weekOfMonth, dayCount }) {
  const event = buildEventRow({
    start: formatWallClock(startMs),
    end: formatWallClock(startMs),
    recurrence,
    weekdays: allowsWeekdays(recurrence) ? weekdays : null,
    weekOfMonth: recurrence === 'monthly' ? weekOfMonth : null,
    lastDate:
      dayCount === null ? null : formatWallClockDate(startMs + dayCount * millisecondsInDay),
  });
  return { event, afterMs, beforeMs: afterMs + RANGE_MS };
}

function expandWithDateutil(cases) {
  const input = cases.map(({ event, afterMs, beforeMs }) => ({
    event,
    after: formatWallClock(afterMs),
    before: formatWallClock(beforeMs),
  }));
  const options = { cwd: BACKEND_DIRECTORY, input: JSON.stringify(input), maxBuffer: Infinity };
  const scriptArguments = ['-m', 'tests.calendar.rrule_reference'];
  return JSON.parse(execFileSync('.venv/bin/python', scriptArguments, options));
}

test.each(RECURRENCES)('generated %s series have the starts of python-dateutil', (recurrence) => {
  const cases = sample(caseArbitrary, { seed: 20270112, numRuns: CASE_COUNT, unbiased: true }).map(
    (values) => buildCase(recurrence, values),
  );
  const expectedStarts = expandWithDateutil(cases);

  cases.forEach(({ event, ...range }, index) => {
    const starts = listOccurrences([event], range).map(({ startMs }) => formatWallClock(startMs));
    expect({ event, starts }).toEqual({ event, starts: expectedStarts[index] });
  });
});

import {
  findOverlap,
  listDueFirings,
  listFirings,
} from '../../../src/utils/schedules/scheduleFiring';

const timeZone = 'America/Toronto';
const [SUNDAY, TUESDAY, WEDNESDAY, SATURDAY] = [0, 2, 3, 6];

function buildSchedule(timeOfDay, day = TUESDAY, fields = {}) {
  return { id: `${day} ${timeOfDay}`, timeOfDay, days: [day], enabled: true, ...fields };
}

function listWeekTimes(schedules, startDate = '2027-01-09') {
  const startMs = Date.parse(startDate);
  return listFirings({ schedules, timeZone, startMs, endMs: startMs + 7 * 86_400_000 }).map(
    ({ dueAtMs }) => new Date(dueAtMs).toISOString().slice(0, 16),
  );
}

test('the weekday and time are those of the group’s zone', () => {
  expect(listWeekTimes([buildSchedule('21:30')])).toEqual(['2027-01-13T02:30']);
});

test('a disabled schedule never fires', () => {
  expect(listWeekTimes([buildSchedule('10:00', TUESDAY, { enabled: false })])).toEqual([]);
});

test.each([
  ['skips', '02:30', '2027-03-13', '2027-03-14T07:30'],
  ['repeats', '01:30', '2027-11-06', '2027-11-07T05:30'],
  ['shifts', '10:00', '2027-03-13', '2027-03-14T14:00'],
])('a time that a clock change %s fires once', (_effect, timeOfDay, startDate, expectedTime) => {
  expect(listWeekTimes([buildSchedule(timeOfDay, SUNDAY)], startDate)).toEqual([expectedTime]);
});

test('of overlapping schedules only the earlier fires', () => {
  const schedules = ['10:03', '10:01', '10:00'].map((timeOfDay) => buildSchedule(timeOfDay));
  expect(listWeekTimes(schedules)).toEqual(['2027-01-12T15:00', '2027-01-12T15:03']);
});

test.each([
  ['14:59:59', 0],
  ['15:00:00', 1],
  ['15:05:00', 1],
  ['15:05:01', 0],
])('at %s UTC, a 10:00 schedule has %i due firings', (time, expectedCount) => {
  const nowMs = Date.parse(`2027-01-12T${time}Z`);
  const schedules = [buildSchedule('10:00')];
  expect(listDueFirings({ schedules, timeZone, nowMs, handledKeys: [] })).toHaveLength(
    expectedCount,
  );
});

test('a firing stays due across midnight until it is handled', () => {
  const query = {
    schedules: [buildSchedule('23:58')],
    timeZone,
    nowMs: Date.parse('2027-01-13T05:01Z'),
  };
  const [{ key }] = listDueFirings({ ...query, handledKeys: [] });
  expect(listDueFirings({ ...query, handledKeys: [key] })).toEqual([]);
});

describe('findOverlap', () => {
  test('sees an overlap across the end of the week', () => {
    const [earlier, later] = [buildSchedule('23:59', SATURDAY), buildSchedule('00:00', SUNDAY)];

    expect(findOverlap(later, [earlier])).toEqual({
      other: earlier,
      isSkipped: true,
      days: [SUNDAY],
    });
    expect(findOverlap(earlier, [later])).toEqual({
      other: later,
      isSkipped: false,
      days: [SATURDAY],
    });
  });

  test('ignores the same time on another day', () => {
    expect(findOverlap(buildSchedule('10:00'), [buildSchedule('10:00', WEDNESDAY)])).toBeNull();
  });

  test('ignores a neighbour that is itself skipped', () => {
    const schedules = ['10:00', '10:02'].map((timeOfDay) => buildSchedule(timeOfDay));

    expect(findOverlap(buildSchedule('10:04'), schedules)).toBeNull();
  });

  test('agrees with listFirings on two schedules of the same minute', () => {
    const schedules = ['b', 'a'].map((id) => buildSchedule('10:00', TUESDAY, { id }));
    const startMs = Date.parse('2027-01-12T00:00Z');

    const [firing] = listFirings({ schedules, timeZone, startMs, endMs: startMs + 86_400_000 });

    expect(firing.schedule.id).toBe('a');
    expect(findOverlap(schedules[0], schedules)).toMatchObject({ isSkipped: true });
  });
});

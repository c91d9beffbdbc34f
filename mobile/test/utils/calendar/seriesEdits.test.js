import writeFields from '../../../src/api/writeFields.json';
import { buildDetails, buildFormValues } from '../../../src/utils/calendar/eventForm';
import { DETAIL_GROUPS } from '../../../src/utils/calendar/occurrences';
import { addException, applySeriesEdit } from '../../../src/utils/calendar/seriesEdits';
import { buildEventRow, buildException } from '../../support/events';

const WEEKLY_EVENT = buildEventRow({ recurrence: 'weekly' });
const CANCELLED = { date: '2027-01-19', override: null };
const MOVED = buildException(WEEKLY_EVENT, '2027-01-26', {
  start: '2027-01-27T09:00:00',
  end: '2027-01-27T10:00:00',
});
const RENAMED = buildException(WEEKLY_EVENT, '2027-02-02', {
  title: 'Tea with Marc',
  start: '2027-02-02T14:30:00',
  end: '2027-02-02T16:00:00',
});
const SERIES = { ...WEEKLY_EVENT, exceptions: [CANCELLED, MOVED, RENAMED] };

test.each([
  ['the API', writeFields['/events'].exceptions.override],
  ['the form', buildDetails(buildFormValues(WEEKLY_EVENT))],
])('an override in %s has the fields of DETAIL_GROUPS', (_source, override) => {
  expect(Object.keys(override).sort()).toEqual(DETAIL_GROUPS.flat().sort());
});

test('a new title reaches the overrides that kept the previous title', () => {
  const { exceptions } = applySeriesEdit(SERIES, { title: 'Coffee' });

  expect(exceptions).toMatchObject([CANCELLED, { override: { title: 'Coffee' } }, RENAMED]);
});

test('a new time reaches the overrides that kept the previous time', () => {
  const { exceptions } = applySeriesEdit(SERIES, { start: '2027-01-12T15:00:00' });

  expect(exceptions).toMatchObject([
    CANCELLED,
    MOVED,
    { override: { start: '2027-02-02T15:00:00' } },
  ]);
});

test.each([
  [{ recurrence: 'biweekly' }, [MOVED]],
  [{ lastDate: '2027-01-19' }, [CANCELLED]],
  [{ start: '2027-01-13T14:30:00', end: '2027-01-13T16:00:00' }, []],
  [{ recurrence: null, start: '2027-01-19T14:30:00', end: '2027-01-19T16:00:00' }, []],
])(
  'the edit %j drops the exceptions whose date leaves the series',
  (changes, expectedExceptions) => {
    expect(applySeriesEdit(SERIES, changes).exceptions).toEqual(expectedExceptions);
  },
);

test('a second exception for a date replaces the first', () => {
  const exception = { date: MOVED.date, override: null };

  expect(addException(SERIES, exception, 10).exceptions).toEqual([CANCELLED, exception, RENAMED]);
});

test('beyond maxCount the earliest exception is dropped', () => {
  const exception = { date: '2027-02-09', override: null };

  expect(addException(SERIES, exception, 3).exceptions).toEqual([MOVED, RENAMED, exception]);
});

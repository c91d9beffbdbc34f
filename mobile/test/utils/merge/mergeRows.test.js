import { EVENTS } from '../../../src/api/calendar/events';
import { NOTICE_CARDS } from '../../../src/api/calendar/noticeCards';
import { STORIES } from '../../../src/api/stories';
import { applySeriesEdit } from '../../../src/utils/calendar/seriesEdits';
import { mergeRows } from '../../../src/utils/merge/mergeRows';

const EARLIER_TIME = '2027-03-01T10:00:00.000Z';
const LATER_TIME = '2027-03-01T11:00:00.000Z';
const SIDES = ['local', 'remote'];

/** Returns mergeChanges(localChanges, remoteChanges, newerSide) for edits of baseRow. */
function createMerger(resource, baseRow) {
  return (localChanges, remoteChanges, newerSide = 'local') => {
    const getTime = (side) => (side === newerSide ? LATER_TIME : EARLIER_TIME);
    const localRow = { ...baseRow, ...localChanges, updatedAt: getTime('local') };
    const remoteRow = { ...baseRow, ...remoteChanges, version: 2, updatedAt: getTime('remote') };
    return mergeRows(baseRow, localRow, remoteRow, resource);
  };
}

describe('fields', () => {
  const card = { id: 'card', version: 1, label: 'Doctor', value: '555-0100', order: 2048 };
  const mergeChanges = createMerger(NOTICE_CARDS, card);

  test.each(SIDES)('changes to different fields survive when %s is newer', (newerSide) => {
    expect(mergeChanges({ order: 512 }, { value: '555-0199' }, newerSide)).toMatchObject({
      order: 512,
      value: '555-0199',
      version: 2,
    });
  });

  test.each(SIDES)('%s wins one field when it is newer', (newerSide) => {
    expect(mergeChanges({ value: 'local' }, { value: 'remote' }, newerSide).value).toBe(newerSide);
  });

  test('without a base row, the newer row stays whole', () => {
    const localRow = { ...card, label: 'Dr. Roy', updatedAt: LATER_TIME };
    const remoteRow = { ...card, value: '555-0199', updatedAt: EARLIER_TIME };

    expect(mergeRows(null, localRow, remoteRow, NOTICE_CARDS)).toEqual(localRow);
  });
});

describe('slides', () => {
  const buildSlides = (ids, captions = {}) =>
    [...ids].map((id) => ({ mediaItemId: id, mediaItem: { id }, caption: captions[id] ?? '' }));
  const listIds = (story) => story.slides.map(({ mediaItemId }) => mediaItemId).join('');
  const story = { title: 'Lake', recordingId: null, recording: null, slides: buildSlides('abcd') };
  const mergeChanges = createMerger(STORIES, story);
  const mergeIds = (localIds, remoteIds, newerSide) =>
    listIds(
      mergeChanges(
        { slides: buildSlides(localIds) },
        { slides: buildSlides(remoteIds) },
        newerSide,
      ),
    );

  test('captions of different slides survive', () => {
    const { slides } = mergeChanges(
      { slides: buildSlides('abcd', { a: 'First' }) },
      { slides: buildSlides('abcd', { b: 'Second' }) },
    );

    expect(slides.map(({ caption }) => caption)).toEqual(['First', 'Second', '', '']);
  });

  test("a slide's caption and its recording survive", () => {
    const recordedSlide = { ...story.slides[0], recordingId: 'voice', recording: { id: 'voice' } };

    const { slides } = mergeChanges(
      { slides: buildSlides('abcd', { a: 'First' }) },
      { slides: [recordedSlide, ...story.slides.slice(1)] },
    );

    expect(slides[0]).toEqual({ ...recordedSlide, caption: 'First' });
  });

  test.each([
    ['additions at the end', 'abcdx', 'abcdy', 'abcdyx'],
    ['equal additions', 'abcdx', 'abcdxy', 'abcdxy'],
    ['an addition and a removal', 'axbcd', 'acd', 'axcd'],
    ['two removals', 'bcd', 'abc', 'bc'],
    ['a move and an addition', 'dabc', 'abcdy', 'dabcy'],
    ['moves in separate parts', 'bacd', 'abdc', 'badc'],
  ])('%s survive whichever side is newer', (name, localIds, remoteIds, expectedIds) => {
    const mergedIds = SIDES.map((newerSide) => mergeIds(localIds, remoteIds, newerSide));

    expect(mergedIds).toEqual([expectedIds, expectedIds]);
  });

  test.each([
    ['local', 'bacd'],
    ['remote', 'acbd'],
  ])('overlapping moves take the order of %s when it is newer', (newerSide, expectedIds) => {
    expect(mergeIds('bacd', 'acbd', newerSide)).toBe(expectedIds);
  });

  test('a slide that was captioned after its removal stays', () => {
    const remoteChanges = { slides: buildSlides('abcd', { b: 'Second' }) };

    expect(listIds(mergeChanges({ slides: buildSlides('acd') }, remoteChanges, 'remote'))).toBe(
      'abcd',
    );
  });

  test('the cover and the slide count follow the merged slides', () => {
    const merged = mergeChanges({ slides: buildSlides('xabcd') }, { slides: buildSlides('abcdy') });

    expect(merged).toMatchObject({ cover: { id: 'x' }, slideCount: 6 });
  });

  test('a summary without slides keeps the local ones', () => {
    const localRow = { ...story, slides: buildSlides('ab'), updatedAt: EARLIER_TIME };
    const summary = { title: 'Shore', updatedAt: LATER_TIME };

    expect(mergeRows(story, localRow, summary, STORIES)).toMatchObject({
      title: 'Shore',
      slides: localRow.slides,
    });
  });
});

describe('events', () => {
  const details = { title: 'Nurse', allDay: false, note: null, reminderMin: 30 };
  const buildTimes = (date, hour = 10) => ({
    start: `${date}T${hour}:00:00`,
    end: `${date}T${hour + 1}:00:00`,
  });
  const cancelDate = (date) => ({ date, override: null });
  const changeDate = (date, changes) => ({
    date,
    override: { ...details, ...buildTimes(date), ...changes },
  });
  const series = {
    ...details,
    ...buildTimes('2027-03-02'),
    recurrence: 'weekly',
    lastDate: null,
    exceptions: [],
  };
  const mergeChanges = createMerger(EVENTS, series);

  test('a move and a note survive', () => {
    const times = buildTimes('2027-03-03');

    expect(mergeChanges({ note: 'Ring twice' }, times)).toMatchObject({
      note: 'Ring twice',
      ...times,
    });
  });

  test('the start and the end come from one side', () => {
    const merged = mergeChanges({ end: '2027-03-02T12:00:00' }, buildTimes('2027-03-03'));

    expect(merged).toMatchObject({ start: series.start, end: '2027-03-02T12:00:00' });
  });

  test.each([
    ['weekdays', { weekdays: [2, 4] }],
    ['a week of the month', { recurrence: 'monthly', weekOfMonth: 1 }],
  ])('a rule with %s comes from one side', (_description, rule) => {
    const dailyRule = { recurrence: 'daily', weekdays: null, weekOfMonth: null };

    expect(mergeChanges(dailyRule, rule)).toMatchObject(dailyRule);
  });

  test('exceptions of different dates survive, sorted by date', () => {
    const moved = changeDate('2027-03-09', buildTimes('2027-03-10'));
    const cancelled = cancelDate('2027-03-16');

    const merged = mergeChanges({ exceptions: [moved] }, { exceptions: [cancelled] });

    expect(merged.exceptions).toEqual([moved, cancelled]);
  });

  test.each(SIDES)('different changes to one date survive when %s is newer', (newerSide) => {
    const times = buildTimes('2027-03-09', 14);

    const merged = mergeChanges(
      { exceptions: [changeDate('2027-03-09', times)] },
      { exceptions: [changeDate('2027-03-09', { note: 'Flu shot' })] },
      newerSide,
    );

    expect(merged.exceptions).toEqual([changeDate('2027-03-09', { ...times, note: 'Flu shot' })]);
  });

  test('a moved date follows the new title of its series', () => {
    const times = buildTimes('2027-03-10');

    const merged = mergeChanges(
      { exceptions: [changeDate('2027-03-09', times)] },
      { title: 'Nurse Ana' },
    );

    expect(merged.exceptions).toEqual([changeDate('2027-03-09', { ...times, title: 'Nurse Ana' })]);
  });

  test.each([
    ['local', { recurrence: 'weekly', exceptions: [cancelDate('2027-03-09')] }],
    ['remote', { recurrence: null, exceptions: [] }],
  ])('an exception conflicts with the end of its series, and %s wins', (newerSide, expected) => {
    const localChanges = { exceptions: [cancelDate('2027-03-09')] };

    expect(mergeChanges(localChanges, { recurrence: null }, newerSide)).toMatchObject(expected);
  });

  test('a cancelled date stays when the timing that dropped it loses', () => {
    const baseRow = { ...series, exceptions: [cancelDate('2027-03-09')] };
    const remoteChanges = applySeriesEdit(baseRow, buildTimes('2027-03-03'));

    const merged = createMerger(EVENTS, baseRow)(buildTimes('2027-03-02', 14), remoteChanges);

    expect(merged.exceptions).toEqual(baseRow.exceptions);
  });
});

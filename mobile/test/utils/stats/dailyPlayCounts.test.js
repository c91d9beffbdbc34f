import { findPeakDay, listChartDays } from '../../../src/utils/stats/dailyPlayCounts';

const DAILY_PLAY_COUNTS = [
  { date: '2026-12-30', playCount: 4 },
  { date: '2026-12-31', playCount: 4 },
  { date: '2027-01-01', playCount: 2 },
];

test.each([
  ['current counts are unchanged', '2027-01-01', [4, 4, 2], new Date(2027, 0, 1)],
  ['counts cached yesterday shift by one day', '2027-01-02', [4, 2, 0], new Date(2027, 0, 2)],
  ['counts older than the period are dropped', '2027-02-01', [0, 0, 0], new Date(2027, 1, 1)],
  ['a slow device clock hides no day', '2026-12-31', [4, 4, 2], new Date(2027, 0, 1)],
])('%s', (_description, todayDate, expectedCounts, expectedLastDate) => {
  const days = listChartDays(DAILY_PLAY_COUNTS, todayDate);

  expect(days.map(({ playCount }) => playCount)).toEqual(expectedCounts);
  expect(days.at(-1).date).toEqual(expectedLastDate);
});

test('the latest of equal days is the peak', () => {
  expect(findPeakDay(DAILY_PLAY_COUNTS).date).toBe('2026-12-31');
});

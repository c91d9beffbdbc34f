import { TZDate } from '@date-fns/tz';
import { isWithinQuietHours } from '../../../src/utils/care/quietHours';

test.each([
  ['22:00', '07:00', '21:59', false],
  ['22:00', '07:00', '22:00', true],
  ['22:00', '07:00', '00:00', true],
  ['22:00', '07:00', '07:00', false],
  ['01:00', '06:00', '03:00', true],
  ['01:00', '06:00', '23:00', false],
  ['22:00', '22:00', '22:00', false],
])('quiet hours from %s to %s at %s: %s', (start, end, time, expected) => {
  expect(isWithinQuietHours({ start, end }, new Date(`2027-01-12T${time}`))).toBe(expected);
});

test('quiet hours use the wall-clock time of a date in another zone', () => {
  const date = new TZDate(Date.parse('2027-01-12T14:00Z'), 'Asia/Tokyo');

  expect(isWithinQuietHours({ start: '23:00', end: '23:01' }, date)).toBe(true);
});

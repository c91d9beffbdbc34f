import { TZDate } from '@date-fns/tz';
import { createLocale } from '../../src/i18n';

const NOW = new Date(2027, 0, 12, 10, 24);
const english = createLocale('en');
const french = createLocale('fr');

function buildTime(hours, minutes = 0) {
  return new Date(2027, 0, 12, hours, minutes);
}

test('February 1 in French is "lundi 1er février"', () => {
  expect(french.formatDate(new Date(2027, 1, 1), 'weekdayMonthDay')).toBe('lundi 1er février');
});

test.each([
  ['formatDate', [NOW], 'January 12, 2027', '12 janvier 2027'],
  ['formatTime', [buildTime(14, 30)], '2:30 p.m.', '14 h 30'],
  ['formatTime', [buildTime(0)], '12:00 a.m.', '0 h'],
  ['formatTime', [new TZDate('2027-01-12T15:24Z', 'America/Toronto')], '10:24 a.m.', '10 h 24'],
  ['formatTimeRange', [buildTime(14, 30), buildTime(16)], '2:30 to 4:00 p.m.', '14 h 30 à 16 h'],
  ['formatTimeRange', [buildTime(10), buildTime(13)], '10:00 a.m. to 1:00 p.m.', '10 h à 13 h'],
  ['formatDayPart', [buildTime(14)], 'Tuesday afternoon', 'Mardi après-midi'],
  ['formatDayPart', [buildTime(0, 5)], 'Tuesday, before dawn', 'Mardi, avant l’aube'],
  ['formatDayPart', [buildTime(23, 55)], 'Tuesday night', 'Mardi, la nuit'],
  ['formatRelativeDay', [new Date(2027, 0, 13), NOW], 'Tomorrow', 'Demain'],
  ['formatRelativeDay', [new Date(2027, 0, 15), NOW], 'Friday', 'Vendredi'],
  ['formatRelativeDay', [new Date(2027, 0, 19), NOW], 'Jan 19', '19 janv.'],
  ['formatDayHeading', [NOW, NOW], 'Today, January 12', 'Aujourd’hui, 12 janvier'],
  ['formatDayHeading', [new Date(2027, 0, 15), NOW], 'Friday, January 15', 'Vendredi 15 janvier'],
  ['formatRelativeTime', [buildTime(8), NOW], '2 hours ago', 'il y a 2 heures'],
  ['formatRelativeTime', [buildTime(11), NOW], 'just now', 'à l’instant'],
  ['formatDuration', [90], '1 minute 30 seconds', '1 minute 30 secondes'],
  ['formatTimer', [6400], '0:06', '0:06'],
  ['formatTimer', [3_723_000], '1:02:03', '1:02:03'],
  ['formatWeekday', [0], 'Sunday', 'dimanche'],
])('%s(%j) is "%s" and "%s"', (formatterName, values, ...expectedTexts) => {
  const texts = [english, french].map((locale) => locale[formatterName](...values));

  expect(texts.map((text) => text.replaceAll('\u00A0', ' '))).toEqual(expectedTexts);
});

test('the clock has a period in English only', () => {
  expect(english.formatClock(buildTime(14, 5))).toEqual({ time: '2:05', period: 'p.m.' });
  expect(french.formatClock(buildTime(14, 5))).toEqual({ time: '14\u00A0h\u00A005', period: null });
});

test.each([
  [1, /^1 modification n’a/],
  [2, /^2 modifications n’ont/],
])('count %d selects its plural form', (count, expectedPattern) => {
  expect(french.translate('account.signOut.message', { count })).toMatch(expectedPattern);
});

test('a value that looks like a placeholder stays text', () => {
  const text = english.translate('family.localTime', { time: '{{city}} $&', city: 'Paris' });

  expect(text).toBe('{{city}} $& in Paris');
});

test('an error message includes the details of the error', () => {
  const error = { code: 'media_in_use', details: { storyTitle: 'Picnic' } };

  expect(english.describeError(error)).toBe('This is used in the story “Picnic”.');
});

test('an unknown error gets a general message without its code', () => {
  expect(french.describeError({ code: 'E_NEW' })).toBe(french.translate('errors.unknown'));
});

test('a member is described with the relationship when there is one', () => {
  const member = { displayName: 'Claire', relationship: 'daughter' };

  expect(french.describeMember(member)).toBe('Claire, votre fille');
  expect(french.describeMember({ ...member, relationship: null })).toBe('Claire');
});

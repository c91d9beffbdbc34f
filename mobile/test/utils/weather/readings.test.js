import { createLocale } from '../../../src/i18n';
import { formatTemperature, getCondition, getFreshness } from '../../../src/utils/weather/readings';

test.each([
  [0, 'CA', '0\u00A0°C'],
  [-0.4, 'CA', '0\u00A0°C'],
  [-4.2, 'FR', '−4\u00A0°C'],
  [0, 'US', '32\u00A0°F'],
  [-17.9, 'PR', '0\u00A0°F'],
])('tempC %s in %s is %s', (tempC, country, expected) => {
  expect(formatTemperature(tempC, country)).toBe(expected);
});

test.each([
  [0, true, { name: 'sunny', icon: 'sunny' }],
  [0, false, { name: 'clear', icon: 'moon' }],
  [2, false, { name: 'cloudy', icon: 'cloudy-night' }],
  [66, true, { name: 'freezingRain', icon: 'rainy' }],
  [85, false, { name: 'snow', icon: 'snow' }],
])('code %s with isDay %s is %j', (code, isDay, expected) => {
  expect(getCondition({ code, isDay })).toEqual(expected);
});

test('every WMO code has a translated condition', () => {
  const names = Array.from({ length: 100 }, (_, code) => getCondition({ code, isDay: true }).name);

  const translatedNames = Object.keys(createLocale('en').translate('weather.conditions'));

  expect(translatedNames).toEqual(expect.arrayContaining(names));
});

test.each([
  ['11:00', 'fresh'],
  ['11:01', 'stale'],
  ['16:00', 'stale'],
  ['16:01', 'expired'],
])('a reading from 10:00 is, at %s, %s', (time, expected) => {
  const reading = { fetchedAt: '2027-01-12T10:00:00Z' };

  expect(getFreshness(reading, Date.parse(`2027-01-12T${time}:00Z`))).toBe(expected);
});

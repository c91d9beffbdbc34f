import { millisecondsInHour } from 'date-fns/constants';

const STALE_AGE_MS = millisecondsInHour;
const EXPIRED_AGE_MS = 6 * millisecondsInHour;

// The United States and its territories, then the other countries that forecast in Fahrenheit.
const FAHRENHEIT_COUNTRIES = 'US AS GU MP PR VI BS BZ FM KY LR MH PW'.split(' ');

// Each entry covers the WMO weather codes above the previous entry's maxCode.
const CONDITIONS = [
  { maxCode: 1, name: 'sunny', icon: 'sunny', atNight: { name: 'clear', icon: 'moon' } },
  { maxCode: 2, name: 'cloudy', icon: 'partly-sunny', atNight: { icon: 'cloudy-night' } },
  { maxCode: 3, name: 'overcast', icon: 'cloudy' },
  { maxCode: 48, name: 'fog', icon: 'reorder-four' },
  { maxCode: 55, name: 'drizzle', icon: 'rainy' },
  { maxCode: 57, name: 'freezingRain', icon: 'rainy' },
  { maxCode: 65, name: 'rain', icon: 'rainy' },
  { maxCode: 67, name: 'freezingRain', icon: 'rainy' },
  { maxCode: 77, name: 'snow', icon: 'snow' },
  { maxCode: 82, name: 'showers', icon: 'rainy' },
  { maxCode: 86, name: 'snow', icon: 'snow' },
  { maxCode: Infinity, name: 'thunderstorm', icon: 'thunderstorm' },
];

/** Returns the condition's `name`, which is a key of weather.conditions, and its `icon`. */
export function getCondition({ code, isDay }) {
  const { name, icon, atNight } = CONDITIONS.find(({ maxCode }) => code <= maxCode);
  return { name, icon, ...(!isDay && atNight) };
}

/** "−4 °C", or "25 °F" in a country that uses Fahrenheit. */
export function formatTemperature(tempC, country) {
  const isFahrenheit = FAHRENHEIT_COUNTRIES.includes(country);
  const degrees = Math.round(isFahrenheit ? tempC * 1.8 + 32 : tempC);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}\u00A0°${isFahrenheit ? 'F' : 'C'}`;
}

/** @returns {'fresh'|'stale'|'expired'} */
export function getFreshness({ fetchedAt }, nowMs) {
  const ageMs = nowMs - Date.parse(fetchedAt);
  if (ageMs > EXPIRED_AGE_MS) return 'expired';
  return ageMs > STALE_AGE_MS ? 'stale' : 'fresh';
}

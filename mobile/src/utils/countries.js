import countries from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import frenchNames from 'i18n-iso-countries/langs/fr.json';

countries.registerLocale(englishNames);
countries.registerLocale(frenchNames);

// The server accepts only regions that have a telephone numbering plan.
const UNSUPPORTED_CODES = ['AQ', 'BV', 'GS', 'HM', 'PN', 'TF', 'UM'];
// For these, the library's alias is the everyday name and its default is the formal one.
const ALIASED_CODES = ['CN', 'GM', 'IR', 'MK', 'PS', 'RU', 'TW', 'TZ', 'US'];

/** Every word follows a space, so that one key matches another only at the start of a word. */
function buildSearchKey(text) {
  return ` ${text}`
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.]/g, '')
    .replace(/[^a-z]+/g, ' ')
    .trimEnd();
}

export function getCountryName(code, language) {
  const select = ALIASED_CODES.includes(code) ? 'alias' : 'official';
  return countries.getName(code, language, { select }) ?? code;
}

/**
 * Lists `{code, name}` by name, with firstCode first. searchText matches any name of a country,
 * ignoring letter case, accents and punctuation.
 */
export function searchCountries({ language, searchText, firstCode }) {
  const searchKey = buildSearchKey(searchText);
  const { compare } = new Intl.Collator(language);
  return Object.entries(countries.getNames(language, { select: 'all' }))
    .filter(([code]) => !UNSUPPORTED_CODES.includes(code))
    .filter(([, names]) => names.some((name) => buildSearchKey(name).includes(searchKey)))
    .map(([code]) => ({ code, name: getCountryName(code, language) }))
    .sort(
      (first, second) =>
        Number(second.code === firstCode) - Number(first.code === firstCode) ||
        compare(first.name, second.name),
    );
}

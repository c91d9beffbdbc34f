import { getCountryName, searchCountries } from '../../src/utils/countries';

test.each([
  ['fr', ' etats unis', 'US'],
  ['fr', 'COTE D’IVOIRE', 'CI'],
  ['en', 'u.s.a.', 'US'],
])('in %s, “%s” finds %s', (language, searchText, expectedCode) => {
  expect(searchCountries({ language, searchText }).map(({ code }) => code)).toEqual([expectedCode]);
});

test('firstCode precedes the alphabetical order', () => {
  const [first, second] = searchCountries({ language: 'en', searchText: '', firstCode: 'CA' });

  expect([first.name, second.name]).toEqual(['Canada', 'Afghanistan']);
});

test('a region with no ISO name is shown as its code', () => {
  expect(getCountryName('AC', 'en')).toBe('AC');
});

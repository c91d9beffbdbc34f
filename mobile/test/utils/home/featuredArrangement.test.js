import { selectFeaturedArrangement } from '../../../src/utils/home/featuredArrangement';

const PHONE = { widthEm: 17.9, isTall: false, secondaryTitles: ['The beach', 'Theo is five'] };

test.each([
  ['a phone', {}, 'beside'],
  ['a split screen', { widthEm: 14.4 }, 'below'],
  ['a tall pane', { widthEm: 25, isTall: true }, 'below'],
  ['an 80-character title', { secondaryTitles: ['Our lake. '.repeat(8)] }, 'rows'],
  ['200% text', { widthEm: 9 }, 'stack'],
])('the arrangement for %s', (_description, overrides, expectedKind) => {
  expect(selectFeaturedArrangement({ ...PHONE, ...overrides }).kind).toBe(expectedKind);
});

test('a long word widens the secondary tiles', () => {
  const arrangement = selectFeaturedArrangement({ ...PHONE, secondaryTitles: ['Anniversaire'] });

  expect(arrangement.secondaryFraction).toBeGreaterThan(
    selectFeaturedArrangement(PHONE).secondaryFraction,
  );
});

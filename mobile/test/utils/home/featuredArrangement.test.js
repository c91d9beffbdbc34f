import { estimateTextWidth } from '../../../src/theme';
import { selectFeaturedArrangement } from '../../../src/utils/home/featuredArrangement';

const LONG_TITLE = 'Our lake. '.repeat(8);
const PHONE = {
  widthEm: 17.9,
  isTall: false,
  measureWord: estimateTextWidth,
  titles: ['A day in the hills', 'The beach', 'Theo is five'],
};

test.each([
  ['a phone', {}, 'beside'],
  ['130% text', { widthEm: 13.8 }, 'below'],
  ['a tall pane', { widthEm: 25, isTall: true }, 'below'],
  ['two stories in a tall pane', { isTall: true, titles: ['The lake', 'The beach'] }, 'rows'],
  ['an 80-character primary title', { titles: [LONG_TITLE, 'The beach'] }, 'below'],
  ['an 80-character secondary title', { titles: ['The beach', LONG_TITLE] }, 'rows'],
  [
    'a long word in the primary title',
    { titles: ['Wilhelminagrethe', 'Le déménagement'] },
    'below',
  ],
  ['200% text', { widthEm: 9 }, 'stack'],
])('the arrangement for %s', (_description, overrides, expectedKind) => {
  expect(selectFeaturedArrangement({ ...PHONE, ...overrides }).kind).toBe(expectedKind);
});

test('a long word widens the secondary tiles', () => {
  const arrangement = selectFeaturedArrangement({ ...PHONE, titles: ['Le lac', 'Anniversaire'] });

  expect(arrangement.secondaryFraction).toBeGreaterThan(
    selectFeaturedArrangement(PHONE).secondaryFraction,
  );
});

test('a secondary tile on a phone is wide enough for "déménagement"', () => {
  const titles = ['Le lac', 'Le déménagement'];

  const { secondaryFraction } = selectFeaturedArrangement({ ...PHONE, titles });

  // The pane is 358 wide, and the caption's padding and the tile's border take 26.
  expect(secondaryFraction * 358 - 26).toBeGreaterThan(estimateTextWidth('déménagement', 18));
});

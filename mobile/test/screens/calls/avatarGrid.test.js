import { computeAvatarGrid, GRID_GAP } from '../../../src/screens/calls/contacts/avatarGrid';
import { computeLayout } from '../../../src/theme/layout';

const WINDOWS = {
  tablet: { width: 1180, height: 820 },
  uprightTablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

function buildGrid(windowName, relativeCount, { fontScale = 100, name = 'Claire' } = {}) {
  const layout = computeLayout({ ...WINDOWS[windowName], fontScale, systemFontScale: 1 });
  const area = { width: layout.width - 2 * layout.screenPadding, height: layout.height - 150 };
  const texts = {
    names: Array(relativeCount).fill(name),
    relationships: Array(relativeCount).fill('Your granddaughter'),
  };
  return { area, ...computeAvatarGrid(area, texts, layout) };
}

test.each([
  ['tablet', 1, 440],
  ['tablet', 3, 260],
  ['tablet', 8, 136],
  ['uprightTablet', 8, 136],
  ['phone', 3, 140],
])(
  'a %s shows %i avatars on one page, each of %i pt or more',
  (windowName, count, minAvatarSize) => {
    const { pageSize, card } = buildGrid(windowName, count);

    expect(pageSize).toBe(count);
    expect(card.avatarSize).toBeGreaterThanOrEqual(minAvatarSize);
  },
);

test.each([100, 150, 200])('a page of 20 relatives at %i%% holds only whole cards', (fontScale) => {
  const { area, pageSize, card } = buildGrid('phone', 20, { fontScale });

  const countCards = (axis) => Math.floor((area[axis] + GRID_GAP) / (card[axis] + GRID_GAP));
  expect(countCards('width') * countCards('height')).toBeGreaterThanOrEqual(pageSize);
});

test('a long single word gets wider cards', () => {
  const { card } = buildGrid('tablet', 8, { name: 'Wolfeschlegelsteinhausen' });

  expect(card.textWidth).toBeGreaterThan(buildGrid('tablet', 8).card.textWidth);
});

import { findNextPageTop, findPageBottom } from '../../src/utils/pageBreaks';

const buildRows = (count, height) =>
  Array.from({ length: count }, (_value, index) => ({
    top: index * height,
    bottom: (index + 1) * height,
  }));

test('a page ends above the row that the viewport would cut', () => {
  const layout = { spans: buildRows(10, 90), contentHeight: 900, viewportHeight: 400 };

  expect(findPageBottom(layout, 0)).toBe(360);
});

test('a page fills the viewport when that cuts nothing', () => {
  const layout = { spans: buildRows(2, 90), contentHeight: 900, viewportHeight: 400 };

  expect(findPageBottom(layout, 0)).toBe(400);
});

test('a row that is taller than the viewport breaks between its lines', () => {
  const spans = [
    { top: 0, bottom: 900 },
    { top: 10, bottom: 890, lineHeight: 40 },
  ];

  expect(findPageBottom({ spans, contentHeight: 900, viewportHeight: 400 }, 0)).toBe(370);
});

test('a page cuts neither of two texts whose lines are side by side', () => {
  const spans = [
    { top: 0, bottom: 900, lineHeight: 30 },
    { top: 0, bottom: 900, lineHeight: 45 },
  ];

  expect(findPageBottom({ spans, contentHeight: 900, viewportHeight: 410 }, 0)).toBe(360);
});

test('the next page starts with the first hidden row', () => {
  const layout = { spans: buildRows(10, 90), contentHeight: 900, viewportHeight: 400 };

  expect(findNextPageTop(layout, 0)).toBe(360);
});

test('the last page starts at a whole row and reaches the end', () => {
  const layout = { spans: buildRows(10, 90), contentHeight: 900, viewportHeight: 400 };

  const pageTop = findNextPageTop(layout, 360);

  expect([pageTop, findPageBottom(layout, pageTop)]).toEqual([540, 900]);
});

import { array, assert, nat, property } from 'fast-check';
import { getNextOrder, planCardMove, sortCards } from '../../../src/utils/noticeboard/cardOrder';

function buildCards(orders) {
  return sortCards(orders.map((order, index) => ({ id: `card-${index}`, order })));
}

test.each([
  [0, 1],
  [1, 0],
  [1, 2],
  [2, 1],
])('moving an appended card from index %i to %i is one write', (fromIndex, toIndex) => {
  const cards = [];
  ['first', 'second', 'third'].forEach((id) => cards.push({ id, order: getNextOrder(cards) }));

  expect(planCardMove(cards, fromIndex, toIndex)).toHaveLength(1);
});

test('a move gives the requested sequence for any orders, equal ones included', () => {
  assert(
    property(array(nat(12), { minLength: 5 }), nat(4), nat(4), (orders, fromIndex, toIndex) => {
      const cards = buildCards(orders);
      const expectedIds = cards.map(({ id }) => id);
      expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));

      const changes = planCardMove(cards, fromIndex, toIndex);

      const movedCards = cards.map((card) => changes.find(({ id }) => id === card.id) ?? card);
      expect(sortCards(movedCards).map(({ id }) => id)).toEqual(expectedIds);
      expect(changes.every(({ order }) => Number.isInteger(order) && order >= 0)).toBe(true);
    }),
    { seed: 20270112 },
  );
});

test('cards with the same order are sorted by label', () => {
  const cards = [
    { id: 'a', order: 1024, label: 'Front desk' },
    { id: 'b', order: 1024, label: 'Dr. Roy' },
  ];

  expect(sortCards(cards).map(({ label }) => label)).toEqual(['Dr. Roy', 'Front desk']);
});

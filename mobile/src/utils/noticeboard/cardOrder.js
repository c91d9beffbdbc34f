// The gap between orders lets a move write only the moved card.
const ORDER_STEP = 1024;

// Not localeCompare: every device must sort alike, whatever its language.
const compareText = (first, second) => Number(first > second) - Number(first < second);

/** The label breaks a tie, which two devices create by each adding or moving a card offline. */
export function sortCards(cards) {
  return [...cards].sort(
    (first, second) =>
      first.order - second.order ||
      compareText(first.label, second.label) ||
      compareText(first.id, second.id),
  );
}

export function getNextOrder(sortedCards) {
  return (sortedCards.at(-1)?.order ?? 0) + ORDER_STEP;
}

/** Returns the `{id, order}` changes that move the card at fromIndex to toIndex. */
export function planCardMove(sortedCards, fromIndex, toIndex) {
  const cards = [...sortedCards];
  const [movedCard] = cards.splice(fromIndex, 1);
  const lowerOrder = cards[toIndex - 1]?.order ?? -1;
  const upperOrder = cards[toIndex]?.order ?? lowerOrder + 2 * ORDER_STEP;
  if (upperOrder - lowerOrder > 1) {
    return [{ id: movedCard.id, order: Math.floor((lowerOrder + upperOrder) / 2) }];
  }
  cards.splice(toIndex, 0, movedCard);
  return cards
    .map(({ id }, index) => ({ id, order: (index + 1) * ORDER_STEP }))
    .filter(({ order }, index) => order !== cards[index].order);
}

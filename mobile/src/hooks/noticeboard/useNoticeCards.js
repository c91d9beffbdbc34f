import { useMemo } from 'react';
import { NOTICE_CARDS } from '../../api/calendar/noticeCards';
import { getNextOrder, planCardMove, sortCards } from '../../utils/noticeboard/cardOrder';
import { useCollection } from '../sync/useCollection';

/** Returns the group's cards in display order, and their writes through the outbox. */
export function useNoticeCards() {
  const { rows, saveRow, deleteRow, ...loadState } = useCollection(NOTICE_CARDS);
  const cards = useMemo(() => sortCards(rows), [rows]);

  return {
    cards,
    ...loadState,
    /** Updates the card with changes.id, or appends a new card. */
    saveCard: (changes) =>
      saveRow(changes.id ? changes : { ...changes, order: getNextOrder(cards) }),
    moveCard: (fromIndex, toIndex) =>
      Promise.all(planCardMove(cards, fromIndex, toIndex).map(saveRow)),
    deleteCard: deleteRow,
  };
}

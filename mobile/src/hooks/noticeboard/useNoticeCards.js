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
    /** Updates baseCard, or appends a new card without one. */
    saveCard: (changes, baseCard) =>
      saveRow(
        baseCard ? { ...baseCard, ...changes } : { ...changes, order: getNextOrder(cards) },
        baseCard,
      ),
    moveCard: (fromIndex, toIndex) =>
      Promise.all(planCardMove(cards, fromIndex, toIndex).map((changes) => saveRow(changes))),
    deleteCard: deleteRow,
  };
}

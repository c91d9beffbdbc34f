/**
 * Returns the delivery state of a story or note. A note is its own receipt; a story may have none.
 * @returns {'failed' | 'sending' | 'sent' | 'delivered' | 'seen'}
 */
export function getDeliveryState({ isFailed, isPending }, receipt) {
  if (isFailed) return 'failed';
  if (isPending) return 'sending';
  if (receipt?.seenAt) return 'seen';
  return receipt?.deliveredAt ? 'delivered' : 'sent';
}

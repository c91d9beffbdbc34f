/**
 * Returns the delivery state of a story or note. A note is its own receipt; a story may have none.
 * @returns {'failed' | 'expired' | 'sending' | 'sent' | 'delivered' | 'seen'}
 */
export function getDeliveryState({ isFailed, isExpired, isPending }, receipt) {
  if (isFailed) return 'failed';
  if (isExpired) return 'expired';
  if (isPending) return 'sending';
  if (receipt?.seenAt) return 'seen';
  return receipt?.deliveredAt ? 'delivered' : 'sent';
}

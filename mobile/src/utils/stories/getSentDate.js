/** Returns when story could first be played. An unsent story has only updatedAt. */
export function getSentDate({ publishedAt, updatedAt }) {
  return new Date(publishedAt ?? updatedAt);
}

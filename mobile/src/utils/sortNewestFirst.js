/** Returns a copy of rows in descending order of updatedAt. */
export function sortNewestFirst(rows) {
  return [...rows].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

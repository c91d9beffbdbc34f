/** Returns a copy of rows in descending order of updatedAt. */
export function sortNewestFirst(rows) {
  return rows
    .map((row) => ({ row, updatedAtMs: Date.parse(row.updatedAt) }))
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
    .map(({ row }) => row);
}

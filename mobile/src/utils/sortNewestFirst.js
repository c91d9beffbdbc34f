const sortedRowsByRows = new WeakMap();

/**
 * Returns rows in descending order of updatedAt. Every reader of one cached list shares the result,
 * so neither array may be changed afterwards.
 */
export function sortNewestFirst(rows) {
  if (!sortedRowsByRows.has(rows)) {
    const sortedRows = rows
      .map((row) => ({ row, updatedAtMs: Date.parse(row.updatedAt) }))
      .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
      .map(({ row }) => row);
    sortedRowsByRows.set(rows, sortedRows);
  }
  return sortedRowsByRows.get(rows);
}

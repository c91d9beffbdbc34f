import { useState } from 'react';

/**
 * Returns the latest version of the row that an editor opened, or undefined for a new row. It
 * outlives a deletion, so that saving then becomes a conflict from which the text can be restored.
 */
export function useEditedRow(rows, rowId) {
  const row = rows.find(({ id }) => id === rowId);
  const [initialRow] = useState(row);
  return row ?? initialRow;
}

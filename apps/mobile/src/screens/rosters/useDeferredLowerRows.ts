import { useEffect, useState } from 'react';

import { runAfterPaint } from '@/hooks/runAfterPaint';

/** The rows that fit between the search field and the keyboard on a phone. */
const IMMEDIATE_ROW_COUNT = 6;

/**
 * Returns `rows`, except in the first frame after they change: there the lower rows keep their
 * previous values, so that rendering them does not delay the top of the list. A value can then
 * occur twice, so the list must be keyed by index.
 */
export function useDeferredLowerRows<T>(rows: readonly T[]): readonly T[] {
  const [paintedRows, setPaintedRows] = useState(rows);
  useEffect(() => runAfterPaint(() => setPaintedRows(rows)), [rows]);
  if (rows === paintedRows) return rows;
  return rows.map((row, index) =>
    index < IMMEDIATE_ROW_COUNT ? row : (paintedRows[index] ?? row),
  );
}

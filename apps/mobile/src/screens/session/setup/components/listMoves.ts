type Move = { name: 'first' | 'up' | 'down' | 'last'; toIndex: number };

/** The alternatives to dragging the row at `index`. */
export function listMoves(index: number, rowCount: number): Move[] {
  const moves: Move[] = [
    { name: 'first', toIndex: 0 },
    { name: 'up', toIndex: index - 1 },
    { name: 'down', toIndex: index + 1 },
    { name: 'last', toIndex: rowCount - 1 },
  ];
  return moves.filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < rowCount);
}

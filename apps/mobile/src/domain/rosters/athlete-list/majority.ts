export function hasMajority<T>(values: T[], predicate: (value: T) => boolean): boolean {
  return values.filter(predicate).length > values.length / 2;
}

/** Whether most rows have a form. A single row is no evidence of the form of a list. */
export function isListForm<T>(rows: T[], hasForm: (row: T) => boolean): boolean {
  return rows.length > 1 && hasMajority(rows, hasForm);
}

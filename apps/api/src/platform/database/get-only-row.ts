/** Returns the row of a statement that always yields exactly one, such as INSERT … RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1)
    throw new RangeError(`rows.length must be 1, got ${rows.length}`);
  return row;
}

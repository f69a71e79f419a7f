import type { SqlExecutor, SqlRow } from '../device/SqlDatabase';

/** `table` and the keys of `rows` are identifiers from the code; only the values are parameters. */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: SqlRow[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  await executor.execute(
    `INSERT INTO ${table} (${columns.join(', ')})
     VALUES ${rows.map(() => placeholders).join(', ')}`,
    rows.flatMap(row => columns.map(column => row[column])),
  );
}

export async function updateRow(
  executor: SqlExecutor,
  table: string,
  id: string,
  changes: SqlRow,
): Promise<void> {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  await executor.execute(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(changes), id],
  );
}

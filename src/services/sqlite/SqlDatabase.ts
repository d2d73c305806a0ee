export type SqlParameters = Record<string, string | number | null>;

/** The subset of expo-sqlite's `SQLiteDatabase` that the record store calls. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row | null>;
  /** Does not isolate `task`: any statement issued on the connection joins the transaction. */
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** Runs a query that always returns one row, such as an aggregate or a pragma. */
export async function selectSingleRow<Row>(
  database: SqlDatabase,
  sql: string,
  parameters: SqlParameters = {},
): Promise<Row> {
  const row = await database.getFirstAsync<Row>(sql, parameters);
  if (row === null) throw new Error(`sql="${sql}" returned no row`);
  return row;
}

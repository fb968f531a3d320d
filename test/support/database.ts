import pg from 'pg';

/** Every row of every table as text, keyed by table name. */
export async function dumpTables(pool: pg.Pool): Promise<Record<string, string[]>> {
  const {rows: tables} = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const dump: Record<string, string[]> = {};
  for (const {tablename} of tables) {
    const {rows} = await pool.query(
      `SELECT stored::text AS text FROM ${pg.escapeIdentifier(tablename)} AS stored ORDER BY 1`,
    );
    dump[tablename] = rows.map(row => row.text);
  }
  return dump;
}

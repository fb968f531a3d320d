import {hash} from 'node:crypto';
import pg from 'pg';
import type {Logger} from 'pino';

/** A pool, or a client inside a transaction. */
export type Queryable = Pick<pg.PoolClient, 'query'>;
/** A client on which BEGIN has run. */
export type Transaction = pg.PoolClient;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection is an uncaught exception, idle or checked out.
  const logError = (error: Error) => logger.warn({err: error}, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export async function runTransaction<Result>(
  pool: pg.Pool,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    // The planner overestimates statements over JSON arrays; compiling one takes longer than running it.
    await client.query('BEGIN; SET LOCAL jit = off');
    const result = await run(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** A statement that each connection parses and plans once. For those that every sync runs. */
export function prepareStatement(text: string): pg.QueryConfig {
  return {name: hash('sha1', text), text};
}

/** For statements that always return a row. */
export async function queryOne<Row extends pg.QueryResultRow>(
  database: Queryable,
  statement: string | pg.QueryConfig,
  parameters: unknown[],
): Promise<Row> {
  const {rows} = await database.query<Row>(statement, parameters);
  if (!rows[0]) throw new Error(`Query returned no row: ${JSON.stringify(statement)}`);
  return rows[0];
}

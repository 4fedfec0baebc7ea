import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../process.js';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
// A host that loses power or its network closes no socket. PostgreSQL would keep its row locks, such as a store's
// order counter, and block every other server until TCP times out.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** What a repository runs its queries on: the pool or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'database connection failed');
  // An 'error' event without a listener ends the process. The pool emits it for idle clients only.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Runs `operation` on one new connection. A failure to connect is reported without the password. */
export async function withConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to its address.',
    );
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

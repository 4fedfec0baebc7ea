import { sql, type SQL } from 'drizzle-orm';
import pg from 'pg';
import type { Executor } from './connection.js';

const UNIQUE_VIOLATION = '23505';

/** For statements that always return a row, such as INSERT ... RETURNING or an aggregate. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`expected 1 row, received ${rows.length}`);
  }
  return row;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION && cause.constraint === constraintName;
}

/** Builds a prepared query once per executor, which saves SQL generation and planning on hot paths. */
export function definePreparedQuery<Query>(buildQuery: (executor: Executor) => Query): (executor: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return (executor) => {
    const query = queries.get(executor) ?? buildQuery(executor);
    queries.set(executor, query);
    return query;
  };
}

/** A placeholder named after each column. The driver encodes the values, because Drizzle's encoders fail on null. */
export function createColumnPlaceholders<Name extends string>(columns: Record<Name, unknown>): Record<Name, SQL> {
  const entries = Object.keys(columns).map((name) => [name, sql`${sql.placeholder(name)}`]);
  return Object.fromEntries(entries);
}

/** Returns a LIKE pattern that matches `text` literally, anywhere in a value. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

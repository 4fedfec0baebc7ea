import { drizzle } from 'drizzle-orm/node-postgres';
import type { Database, Executor } from './connection.js';

export type Transaction = Executor & {
  /** Registers a callback that runs only if the transaction commits. */
  afterCommit(callback: () => void): void;
};

/**
 * Runs `operation` in a transaction. It must query through `transaction` alone:
 * a query on the pool would wait forever once every connection is held by a transaction.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const afterCommit = (callback: () => void): void => void callbacks.push(callback);
  // The client is checked out here so that it is released even when BEGIN fails on a broken connection.
  const client = await database.$client.connect();
  const result = await drizzle(client, { casing: 'snake_case' })
    .transaction((transaction) => operation(Object.assign(transaction, { afterCommit })))
    .finally(() => client.release());
  callbacks.forEach((callback) => callback());
  return result;
}

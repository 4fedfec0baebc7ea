import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import type { Database, Executor } from './connection.js';

export type Transaction = Executor & {
  /** Registers a callback that runs only if the transaction commits. */
  afterCommit(callback: () => void): void;
};

// Each connection keeps one executor, so that definePreparedQuery reuses its queries across transactions.
const executorsByClient = new WeakMap<PoolClient, Executor>();

function getClientExecutor(client: PoolClient): Executor {
  const executor = executorsByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
  executorsByClient.set(client, executor);
  return executor;
}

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
  const client = await database.$client.connect();
  let result: Result;
  try {
    await client.query('begin');
    result = await operation(Object.assign(getClientExecutor(client), { afterCommit }));
    await client.query('commit');
  } catch (error) {
    // A connection that cannot roll back is discarded, and the original error is the one reported.
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
  client.release();
  callbacks.forEach((callback) => callback());
  return result;
}

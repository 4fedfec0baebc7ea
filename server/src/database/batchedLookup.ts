import DataLoader from 'dataloader';
import type { Executor } from './connection.js';
import { definePreparedQuery } from './queryHelpers.js';

/** A prepared query that takes the placeholder `keys` and returns at most one row for each. */
interface LookupQuery<Row> {
  execute(placeholderValues: { keys: readonly string[] }): Promise<Row[]>;
}

/**
 * Answers all lookups of one event loop iteration with one query.
 * Nothing is cached: the query starts after each of its callers asked, so it sees every earlier commit.
 */
export function defineBatchedLookup<Row extends { key: string }>(
  buildQuery: (executor: Executor) => LookupQuery<Row>,
): (executor: Executor, key: string) => Promise<Row | undefined> {
  const getLoader = definePreparedQuery((executor) => {
    const query = buildQuery(executor);

    async function loadRows(keys: readonly string[]): Promise<(Row | undefined)[]> {
      const rows = await query.execute({ keys });
      return keys.map((key) => rows.find((row) => row.key === key));
    }

    return new DataLoader(loadRows, { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate });
  });
  return (executor, key) => getLoader(executor).load(key);
}

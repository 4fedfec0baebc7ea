import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runTransaction } from '../../src/database/transaction.js';
import { listMembersByPhone } from '../../src/modules/imports/imports.repository.js';
import { createStore } from '../support/factories.js';
import { database } from '../support/testServer.js';

// An import fills tables inside one transaction, so the planner's statistics do not include its rows.

const PHONES = Array.from({ length: 500 }, (_value, index) => `+1415${2_000_000 + index}`);

function insertMembers(executor, storeId, memberCount) {
  return executor.execute(sql`
    insert into members (store_id, phone, name, notifications_enabled, source, registered_at, registered_business_date)
    select ${storeId}, '+1415' || 2000000 + n, 'Mara', false, 'import', now(), current_date
    from generate_series(0, ${memberCount} - 1) n`);
}

function insertPointTransactions(executor, storeId) {
  return executor.execute(sql`
    insert into point_transactions (store_id, member_id, kind, amount, created_at)
    select store_id, id, 'opening', 1, now() from (select * from members where store_id = ${storeId} limit 1) member,
      generate_series(1, 500)`);
}

async function countReadRows(transaction, tableName) {
  const { rows } = await transaction.execute(sql`
    select (seq_tup_read + idx_tup_fetch)::int as count from pg_stat_xact_user_tables where relname = ${tableName}`);
  return rows[0].count;
}

async function countRowsReadByLookup(transaction, storeId, tableName) {
  const initialCount = await countReadRows(transaction, tableName);
  await listMembersByPhone(transaction, storeId, PHONES);
  return (await countReadRows(transaction, tableName)) - initialCount;
}

it('reads at most 4 members per phone in a store that the statistics lack', async () => {
  await insertMembers(database, (await createStore()).store.id, 400);
  await database.execute('analyze members');
  const { store } = await createStore();
  await insertMembers(database, store.id, 500);

  const rowCount = await runTransaction(database, (transaction) =>
    countRowsReadByLookup(transaction, store.id, 'members'),
  );

  expect(rowCount).toBeLessThanOrEqual(2000);
});

it('reads point_transactions at most once when the statistics know one member', async () => {
  const { store } = await createStore();
  await insertMembers(database, store.id, 500);
  await insertPointTransactions(database, store.id);
  await database.execute('analyze point_transactions');

  const rowCount = await runTransaction(database, (transaction) =>
    countRowsReadByLookup(transaction, store.id, 'point_transactions'),
  );

  expect(rowCount).toBeLessThanOrEqual(500);
});

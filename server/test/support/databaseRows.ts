import { eq, sql } from 'drizzle-orm';
import { auditEntries } from '../../src/database/schema/index.js';
import { database } from './testServer.js';

/** The rows of every table, as sorted JSON strings by table name. */
export async function readAllTables() {
  const { rows: tables } = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const entries = await Promise.all(
    tables.map(async ({ tablename }) => {
      const { rows } = await database.execute(sql`select * from ${sql.identifier(tablename)}`);
      return [tablename, rows.map((row) => JSON.stringify(row)).sort()];
    }),
  );
  return Object.fromEntries(entries);
}

/** Oldest first. */
export function listAuditEntries(targetId) {
  const { action, oldValues, newValues, reason } = auditEntries;
  return database
    .select({ action, oldValues, newValues, reason })
    .from(auditEntries)
    .where(eq(auditEntries.targetId, targetId))
    .orderBy(auditEntries.sequenceNumber);
}

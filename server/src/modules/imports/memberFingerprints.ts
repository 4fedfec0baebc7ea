import { createHash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import type { MemberRow } from '../../database/schema/index.js';
import { foldText } from './parsing/cells.js';

/** Each is imported at most once for a phone and name, even if that member is later deleted or changes phone. */
export type Fingerprints = Record<'member' | 'balance' | 'points', string>;

/** The name is part of the hash because the range of phones alone is small enough to enumerate. */
export function createFingerprints(storeId: string, { phone, name }: Pick<MemberRow, 'phone' | 'name'>): Fingerprints {
  const normalizedName = foldText(name).replace(/[^\p{Letter}\p{Number}]/gu, '');
  const hash = createHash('sha256').update(`${storeId}:${phone}:${normalizedName}`).digest('base64url');
  return { member: hash, balance: `${hash}:balance`, points: `${hash}:points` };
}

/** Returns those of `fingerprints` that the store has recorded. */
export async function findFingerprints(
  executor: Executor,
  storeId: string,
  fingerprints: string[],
): Promise<Set<string>> {
  // The limit forces one index lookup per value, whatever the statistics of a table that is growing in this transaction.
  const { rows } = await executor.execute<{ fingerprint: string }>(sql`
    select known.fingerprint
    from unnest(${sql.param(fingerprints)}::text[]) as requested (fingerprint),
    lateral (
      select fingerprint from member_fingerprints
      where store_id = ${storeId} and fingerprint = requested.fingerprint limit 1
    ) as known`);
  return new Set(rows.map(({ fingerprint }) => fingerprint));
}

export async function insertFingerprints(executor: Executor, storeId: string, fingerprints: string[]): Promise<void> {
  await executor.execute(sql`
    insert into member_fingerprints (store_id, fingerprint)
    select ${storeId}, unnest(${sql.param(fingerprints)}::text[])
    on conflict do nothing`);
}

/** Called when `member` gives up their phone, so that importing an earlier export restores neither them nor their amounts. */
export function excludeFromImports(executor: Executor, member: MemberRow): Promise<void> {
  return insertFingerprints(executor, member.storeId, Object.values(createFingerprints(member.storeId, member)));
}

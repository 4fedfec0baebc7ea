import { randomUUID } from 'node:crypto';
import { and, desc, eq, gt, inArray, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import { couponBatches, coupons, members, type CouponBatchRow, type CouponRow } from '../../database/schema/index.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { isStoreMember } from '../members/members.repository.js';

const MAX_LISTED_COUPON_COUNT = 100;
const REMINDER_LEAD_HOURS = 48;
const ID_COUNTER_DIGIT_COUNT = 8;

/** The columns that all coupons of one batch share. */
export type CouponValues = Pick<
  CouponRow,
  'storeId' | 'couponTemplateId' | 'title' | 'type' | 'value' | 'minSpend' | 'issuedAt' | 'expiresAt'
>;

/** Returns false if the member already has a coupon with this `occasionKey`. */
export async function insertCouponIfAbsent(executor: Executor, values: typeof coupons.$inferInsert): Promise<boolean> {
  const { rowCount } = await executor.insert(coupons).values(values).onConflictDoNothing();
  return rowCount === 1;
}

/** Ids that share a random prefix and end in the row number are adjacent in the primary key's index. */
function buildSequentialId(): SQL {
  const prefix = randomUUID().slice(0, -ID_COUNTER_DIGIT_COUNT);
  return sql`(${prefix} || lpad(to_hex(row_number() over ()), ${ID_COUNTER_DIGIT_COUNT}, '0'))::uuid`;
}

/**
 * Inserts one coupon for each of the store's members that `memberCondition` selects, and returns their ids.
 * `occasionKey` is an expression over the member's row; members who already have that key are skipped.
 */
export async function insertCouponsForMembers(
  executor: Executor,
  values: CouponValues,
  memberCondition: SQL | undefined,
  occasionKey?: SQL,
): Promise<string[]> {
  // Sorting by member id keeps writes to the member index sequential.
  const { rows } = await executor.execute<{ memberIds: string[] }>(sql`
    with recipients as (
      select id, (${occasionKey ?? null})::text as occasion_key
      from ${members} where ${and(isStoreMember(values.storeId), memberCondition)} order by id
    ), inserted as (
      insert into ${coupons}
        (id, member_id, occasion_key, store_id, coupon_template_id,
          title, type, value, min_spend, issued_at, expires_at)
      select ${buildSequentialId()}, id, occasion_key, ${values.storeId}, ${values.couponTemplateId},
        ${values.title}, ${values.type}, ${values.value}, ${values.minSpend}, ${values.issuedAt}, ${values.expiresAt}
      from recipients
      ${sql`on conflict do nothing`.if(occasionKey)}
      returning member_id
    )
    select coalesce(json_agg(member_id), '[]') as "memberIds" from inserted`);
  return getOnlyRow(rows).memberIds;
}

export async function getCouponById(executor: Executor, couponId: string): Promise<CouponRow> {
  return getOnlyRow(await executor.select().from(coupons).where(eq(coupons.id, couponId)));
}

/** Usable coupons come first, earliest expiry first; the others follow, newest first. */
export function listCoupons(executor: Executor, memberId: string, now: Date): Promise<CouponRow[]> {
  const isUsable = and(eq(coupons.status, 'issued'), gt(coupons.expiresAt, now));
  return executor
    .select()
    .from(coupons)
    .where(eq(coupons.memberId, memberId))
    .orderBy(sql`case when ${isUsable} then ${coupons.expiresAt} end nulls last`, desc(coupons.issuedAt), coupons.id)
    .limit(MAX_LISTED_COUPON_COUNT);
}

/** A job skips the rows that a request has locked, so the two cannot deadlock. Its next run handles those rows. */
function matchUnlockedCoupons(executor: Executor, condition: SQL | undefined): SQL {
  return inArray(
    coupons.id,
    executor.select({ id: coupons.id }).from(coupons).where(condition).for('no key update', { skipLocked: true }),
  );
}

export async function markCouponsExpired(executor: Executor, now: Date): Promise<void> {
  await executor
    .update(coupons)
    .set({ status: 'expired' })
    .where(matchUnlockedCoupons(executor, and(eq(coupons.status, 'issued'), lte(coupons.expiresAt, now))));
}

/** A coupon that was issued inside the lead time gets no reminder: its first notification is recent. */
function isReminderDue(now: Date): SQL | undefined {
  return and(
    eq(coupons.status, 'issued'),
    isNull(coupons.remindedAt),
    gt(coupons.expiresAt, now),
    lte(coupons.expiresAt, new Date(now.getTime() + REMINDER_LEAD_HOURS * HOUR_MS)),
    lt(coupons.issuedAt, sql`${coupons.expiresAt} - make_interval(hours => ${REMINDER_LEAD_HOURS})`),
  );
}

export async function listStoreIdsWithDueReminders(executor: Executor, now: Date): Promise<string[]> {
  const rows = await executor.selectDistinct({ storeId: coupons.storeId }).from(coupons).where(isReminderDue(now));
  return rows.map((row) => row.storeId);
}

/** Marks the store's due coupons as reminded, and returns their members grouped by notification content. */
export function claimDueReminders(
  executor: Executor,
  storeId: string,
  now: Date,
): Promise<{ title: string; expiresAt: Date; memberIds: string[] }[]> {
  const claimed = executor.$with('claimed').as(
    executor
      .update(coupons)
      .set({ remindedAt: now })
      .where(matchUnlockedCoupons(executor, and(eq(coupons.storeId, storeId), isReminderDue(now))))
      .returning({ title: coupons.title, expiresAt: coupons.expiresAt, memberId: coupons.memberId }),
  );
  return executor
    .with(claimed)
    .select({
      title: claimed.title,
      expiresAt: claimed.expiresAt,
      memberIds: sql<string[]>`json_agg(${claimed.memberId})`,
    })
    .from(claimed)
    .groupBy(claimed.title, claimed.expiresAt);
}

export async function insertCouponBatch(executor: Executor, values: typeof couponBatches.$inferInsert): Promise<void> {
  await executor.insert(couponBatches).values(values);
}

export async function updateBatchPushCount(executor: Executor, batchId: string, pushCount: number): Promise<void> {
  await executor.update(couponBatches).set({ pushCount }).where(eq(couponBatches.id, batchId));
}

export async function getCouponBatch(executor: Executor, batchId: string): Promise<CouponBatchRow> {
  return getOnlyRow(await executor.select().from(couponBatches).where(eq(couponBatches.id, batchId)));
}

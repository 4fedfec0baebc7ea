import { and, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import {
  automations,
  couponBatches,
  coupons,
  couponTemplates,
  orders,
  type CouponTemplateRow,
} from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';
import type { CouponTemplate, Reward } from './coupons.schemas.js';

const { id, title, type, value, minSpend, validDays, pointsCost } = couponTemplates;
const templateColumns = { id, title, type, value, minSpend, validDays, pointsCost };

/** Selects the store's templates that are not archived. */
export function isActiveTemplate(storeId: string): SQL | undefined {
  return and(eq(couponTemplates.storeId, storeId), isNull(couponTemplates.archivedAt));
}

export function listTemplatesWithUsage(executor: Executor, condition: SQL | undefined): Promise<CouponTemplate[]> {
  const isIssuedCoupon = eq(coupons.couponTemplateId, couponTemplates.id);
  const isUsedCoupon = and(isIssuedCoupon, eq(coupons.status, 'used'));
  const salesTotal = executor
    .select({ total: sql`coalesce(sum(${orders.total} - ${orders.refundedTotal}), 0)` })
    .from(coupons)
    .innerJoin(orders, eq(orders.id, coupons.orderId))
    .where(and(isUsedCoupon, eq(orders.status, 'completed'), isNotNull(orders.settledBusinessDate)));
  const lastSegment = executor
    .select({ segment: couponBatches.segment })
    .from(couponBatches)
    .where(eq(couponBatches.couponTemplateId, couponTemplates.id))
    .orderBy(desc(couponBatches.createdAt))
    .limit(1);
  const automationTriggers = executor
    .select({ trigger: automations.trigger })
    .from(automations)
    .where(
      and(
        eq(automations.storeId, couponTemplates.storeId),
        eq(automations.couponTemplateId, couponTemplates.id),
        automations.enabled,
      ),
    )
    .orderBy(automations.trigger);
  return executor
    .select({
      ...templateColumns,
      issuedCount: executor.$count(coupons, isIssuedCoupon),
      usedCount: executor.$count(coupons, isUsedCoupon),
      salesTotal: sql`${salesTotal}`.mapWith(Number),
      lastSegment: sql<CouponTemplate['lastSegment']>`${lastSegment}`,
      automationTriggers: sql<CouponTemplate['automationTriggers']>`array${automationTriggers}`,
    })
    .from(couponTemplates)
    .where(condition)
    .orderBy(desc(couponTemplates.createdAt), couponTemplates.id);
}

export function listRewards(executor: Executor, storeId: string): Promise<Reward[]> {
  return executor
    .select({ ...templateColumns, pointsCost: sql`${couponTemplates.pointsCost}`.mapWith(Number) })
    .from(couponTemplates)
    .where(and(isActiveTemplate(storeId), isNotNull(couponTemplates.pointsCost)))
    .orderBy(couponTemplates.pointsCost, couponTemplates.id);
}

export async function getTemplate(
  executor: Executor,
  storeId: string,
  couponTemplateId: string,
): Promise<CouponTemplateRow> {
  const [template] = await executor
    .select()
    .from(couponTemplates)
    .where(and(isActiveTemplate(storeId), eq(couponTemplates.id, couponTemplateId)));
  return requireFound(template, 'couponTemplate', couponTemplateId);
}

export async function insertTemplate(executor: Executor, values: typeof couponTemplates.$inferInsert): Promise<void> {
  await executor.insert(couponTemplates).values(values);
}

export async function updateTemplate(
  executor: Executor,
  storeId: string,
  couponTemplateId: string,
  values: Partial<CouponTemplateRow>,
): Promise<CouponTemplateRow> {
  const [template] = await executor
    .update(couponTemplates)
    .set(values)
    .where(and(isActiveTemplate(storeId), eq(couponTemplates.id, couponTemplateId)))
    .returning();
  return requireFound(template, 'couponTemplate', couponTemplateId);
}

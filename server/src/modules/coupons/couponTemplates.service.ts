import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import { couponTemplates } from '../../database/schema/index.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import type { CouponTemplate, CouponTemplateInput } from './coupons.schemas.js';
import {
  insertTemplate,
  isActiveTemplate,
  listTemplatesWithUsage,
  updateTemplate,
} from './couponTemplates.repository.js';

async function getTemplateWithUsage(context: AppContext, couponTemplateId: string): Promise<CouponTemplate> {
  return getOnlyRow(await listTemplatesWithUsage(context.database, eq(couponTemplates.id, couponTemplateId)));
}

export function listCouponTemplates(context: AppContext, { store }: StaffCaller): Promise<CouponTemplate[]> {
  return listTemplatesWithUsage(context.database, isActiveTemplate(store.id));
}

export async function createCouponTemplate(
  context: AppContext,
  { store }: StaffCaller,
  input: CouponTemplateInput,
  idempotencyScope: IdempotencyScope,
): Promise<CouponTemplate> {
  const couponTemplateId = await runIdempotent(context, idempotencyScope, (transaction, id) =>
    insertTemplate(transaction, { ...input, id, storeId: store.id, createdAt: context.clock.now() }),
  );
  return getTemplateWithUsage(context, couponTemplateId);
}

export async function updateCouponTemplate(
  context: AppContext,
  { store }: StaffCaller,
  couponTemplateId: string,
  input: CouponTemplateInput,
): Promise<CouponTemplate> {
  await updateTemplate(context.database, store.id, couponTemplateId, input);
  return getTemplateWithUsage(context, couponTemplateId);
}

/** Issued coupons stay valid. Automations and rewards ignore an archived template. */
export async function archiveCouponTemplate(
  context: AppContext,
  { store }: StaffCaller,
  couponTemplateId: string,
): Promise<void> {
  await updateTemplate(context.database, store.id, couponTemplateId, { archivedAt: context.clock.now() });
}

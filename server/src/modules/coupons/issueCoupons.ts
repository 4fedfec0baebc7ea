import type { SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import type { CouponTemplateRow, StoreRow } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { countRecipients, createBroadcast, pushAndSaveCount, type Broadcast } from '../notifications/notifyMembers.js';
import { toCouponValues, toIssuedContent } from './coupons.mappers.js';
import {
  getCouponBatch,
  insertCouponBatch,
  insertCouponsForMembers,
  updateBatchPushCount,
} from './coupons.repository.js';
import type { Audience, CouponBatch } from './coupons.schemas.js';
import { getTemplate } from './couponTemplates.repository.js';
import { buildSegmentCondition, countStoreMembers, hasMemberId } from './segments.repository.js';

export interface CouponRecipients {
  memberCondition: SQL | undefined;
  occasionKey?: SQL;
}

async function resolveAudience(
  executor: Executor,
  store: StoreRow,
  audience: Audience,
  now: Date,
): Promise<CouponRecipients> {
  if (audience.segment !== 'selected') {
    return { memberCondition: buildSegmentCondition(executor, store, audience.segment, now) };
  }
  const memberCondition = hasMemberId(audience.memberIds);
  const missingCount =
    new Set(audience.memberIds).size - (await countStoreMembers(executor, store.id, memberCondition));
  if (missingCount > 0) {
    throw new DomainError('NOT_FOUND', `${missingCount} of memberIds were not found`);
  }
  return { memberCondition };
}

/** Writes the coupons and their inbox notifications in two statements, whatever the number of recipients. */
export async function deliverCoupons(
  context: AppContext,
  transaction: Transaction,
  store: StoreRow,
  template: CouponTemplateRow,
  { memberCondition, occasionKey }: CouponRecipients,
): Promise<Broadcast> {
  const values = toCouponValues(template, store, context.clock.now());
  const memberIds = await insertCouponsForMembers(transaction, values, memberCondition, occasionKey);
  return createBroadcast(context, transaction, store, hasMemberId(memberIds), toIssuedContent(values));
}

export async function issueCoupons(
  context: AppContext,
  { store }: StaffCaller,
  couponTemplateId: string,
  audience: Audience,
  idempotencyScope: IdempotencyScope,
): Promise<CouponBatch> {
  const now = context.clock.now();
  // Stays undefined for a repeated request, which must not push again.
  let broadcast: Broadcast | undefined;
  const batchId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    const template = await getTemplate(transaction, store.id, couponTemplateId);
    const recipients = await resolveAudience(transaction, store, audience, now);
    broadcast = await deliverCoupons(context, transaction, store, template, recipients);
    const recipientCount = countRecipients(broadcast);
    if (recipientCount === 0) {
      throw new DomainError('SEGMENT_EMPTY', `segment ${audience.segment} has no members`);
    }
    await insertCouponBatch(transaction, {
      id,
      couponTemplateId,
      segment: audience.segment,
      recipientCount,
      createdAt: now,
    });
  });
  if (broadcast) {
    await pushAndSaveCount(context, broadcast, (count) => updateBatchPushCount(context.database, batchId, count));
  }
  const { id, segment, recipientCount, pushCount } = await getCouponBatch(context.database, batchId);
  return { id, segment, recipientCount, pushCount };
}

import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/connection.js';
import {
  balanceTransactions,
  pointTransactions,
  staff,
  type BalanceTransactionRow,
} from '../../database/schema/index.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import type { BalanceTransaction, PointTransaction } from './memberTransactions.schemas.js';

const bonuses = alias(balanceTransactions, 'bonuses');
const voids = alias(balanceTransactions, 'voids');

function getHistoryColumns({
  id,
  amount,
  reason,
  orderId,
  createdAt,
}: typeof pointTransactions | typeof balanceTransactions) {
  return { id, amount, reason, orderId, createdAt, staffName: staff.displayName };
}

/** Oldest first. */
export function listAllBalanceTransactions(executor: Executor, memberId: string): Promise<BalanceTransactionRow[]> {
  return executor
    .select()
    .from(balanceTransactions)
    .where(eq(balanceTransactions.memberId, memberId))
    .orderBy(balanceTransactions.sequenceNumber);
}

export function listPointTransactionPage(
  executor: Executor,
  memberId: string,
  offset: number,
): Promise<PointTransaction[]> {
  return executor
    .select({ ...getHistoryColumns(pointTransactions), kind: pointTransactions.kind })
    .from(pointTransactions)
    .leftJoin(staff, eq(staff.id, pointTransactions.staffId))
    .where(eq(pointTransactions.memberId, memberId))
    .orderBy(desc(pointTransactions.sequenceNumber))
    .limit(PAGE_SIZE + 1)
    .offset(offset);
}

export function listBalanceTransactionPage(
  executor: Executor,
  memberId: string,
  offset: number,
): Promise<BalanceTransaction[]> {
  return executor
    .select({
      ...getHistoryColumns(balanceTransactions),
      kind: balanceTransactions.kind,
      paymentMethod: balanceTransactions.paymentMethod,
      bonus: sql`coalesce(${bonuses.amount}, 0)`.mapWith(Number),
      isVoided: isNotNull(voids.id).mapWith(Boolean),
    })
    .from(balanceTransactions)
    .leftJoin(staff, eq(staff.id, balanceTransactions.staffId))
    .leftJoin(
      bonuses,
      and(eq(bonuses.memberId, memberId), eq(bonuses.topUpId, balanceTransactions.id), eq(bonuses.kind, 'bonus')),
    )
    .leftJoin(
      voids,
      and(eq(voids.memberId, memberId), eq(voids.topUpId, balanceTransactions.id), eq(voids.kind, 'top_up_void')),
    )
    .where(eq(balanceTransactions.memberId, memberId))
    .orderBy(desc(balanceTransactions.sequenceNumber))
    .limit(PAGE_SIZE + 1)
    .offset(offset);
}

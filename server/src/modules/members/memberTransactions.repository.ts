import { and, eq, gte, sql } from 'drizzle-orm';
import { balanceTransactions, members, pointTransactions } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import { DomainError } from '../../domain/errors/DomainError.js';

/** The only way in which a member's points change. */
export async function appendPointTransaction(
  transaction: Transaction,
  values: typeof pointTransactions.$inferInsert,
): Promise<void> {
  const { memberId, amount } = values;
  const { rowCount } = await transaction
    .update(members)
    .set({ points: sql`${members.points} + ${amount}` })
    .where(and(eq(members.id, memberId), gte(members.points, -amount)));
  if (rowCount === 0) {
    throw new DomainError('POINTS_INSUFFICIENT', `member ${memberId} has fewer than ${-amount} points`);
  }
  await transaction.insert(pointTransactions).values(values);
}

/** The only way in which a member's balance changes. */
export async function appendBalanceTransaction(
  transaction: Transaction,
  values: typeof balanceTransactions.$inferInsert,
): Promise<void> {
  const { memberId, amount } = values;
  const { rowCount } = await transaction
    .update(members)
    .set({ balance: sql`${members.balance} + ${amount}` })
    .where(and(eq(members.id, memberId), gte(members.balance, -amount)));
  if (rowCount === 0) {
    throw new DomainError('BALANCE_INSUFFICIENT', `balance of member ${memberId} is below ${-amount}`);
  }
  await transaction.insert(balanceTransactions).values(values);
}

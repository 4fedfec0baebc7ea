import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.js';
import { getBusinessDate } from '../../domain/calendar.js';
import { DomainError, requireFound } from '../../domain/errors/DomainError.js';
import { calculateBonusBalance, calculateNetDeposit, hasTopUp } from '../../domain/memberBalance.js';
import type { ExternalPaymentMethod } from '../../domain/money.js';
import type { StaffCaller } from '../../http/callers.js';
import type { IdempotencyScope } from '../../http/idempotency.js';
import { insertLedgerEntry, insertPayment } from '../ledger/ledger.repository.js';
import { signOutAllDevices } from '../memberAccount/memberDevices.repository.js';
import { auditMemberAction, getTransactionColumns, runMemberAction, type MemberAction } from './memberAction.js';
import { listAllBalanceTransactions } from './memberHistory.repository.js';
import type { MemberDetail } from './members.schemas.js';
import { appendBalanceTransaction } from './memberTransactions.repository.js';
import type { PayoutInput, TopUpInput, TopUpParams, TopUpVoidInput } from './memberTransactions.schemas.js';
import { applyDeviceVerification } from './verifyMemberDevice.js';

interface PaymentChange {
  kind: 'top_up' | 'top_up_void' | 'payout';
  amount: number;
  paymentMethod: ExternalPaymentMethod;
  reason?: string;
  topUpId?: string;
}

interface BonusChange {
  kind: 'bonus' | 'bonus_void' | 'bonus_forfeit';
  amount: number;
  topUpId?: string;
}

function getLedgerColumns({ caller: { store, staff }, now }: MemberAction) {
  return { storeId: store.id, staffId: staff.id, businessDate: getBusinessDate(now, store), occurredAt: now };
}

/** A top-up, void or payout moves money that is held for the member: it counts in the day's paymentTotals, and is not income. */
async function applyPaymentChange(action: MemberAction, change: PaymentChange): Promise<void> {
  const { kind, amount, paymentMethod } = change;
  await appendBalanceTransaction(action.transaction, {
    ...getTransactionColumns(action),
    ...change,
    id: action.resourceId,
  });
  await insertPayment(action.transaction, { ...getLedgerColumns(action), kind, amount, paymentMethod });
}

/** A bonus is an expense without a paymentMethod. Its ledgerEntry has the id of its balance transaction. */
async function applyBonusChange(action: MemberAction, change: BonusChange): Promise<void> {
  if (change.amount === 0) {
    return;
  }
  const id = randomUUID();
  await appendBalanceTransaction(action.transaction, { ...getTransactionColumns(action), ...change, id });
  await insertLedgerEntry(action.transaction, {
    ...getLedgerColumns(action),
    id,
    kind: 'expense',
    source: 'top_up_bonus',
    category: 'marketing',
    amount: change.amount,
  });
}

export function createTopUp(
  context: AppContext,
  caller: StaffCaller,
  memberId: string,
  { amount, bonus, paymentMethod, memberCode }: TopUpInput,
  idempotencyScope: IdempotencyScope,
): Promise<MemberDetail> {
  return runMemberAction(context, caller, memberId, idempotencyScope, async (action) => {
    const history = await listAllBalanceTransactions(action.transaction, memberId);
    if (memberCode !== undefined) {
      await applyDeviceVerification(action, memberCode);
    } else if (!hasTopUp(history)) {
      // Someone else may have registered the phone first, and would otherwise be able to spend this money.
      await signOutAllDevices(action.transaction, [memberId]);
    }
    await applyPaymentChange(action, { kind: 'top_up', amount, paymentMethod });
    await applyBonusChange(action, { kind: 'bonus', amount: bonus, topUpId: action.resourceId });
    await auditMemberAction(action, { action: 'member.toppedUp', newValues: { amount, bonus, paymentMethod } });
  });
}

export function voidTopUp(
  context: AppContext,
  caller: StaffCaller,
  { memberId, topUpId }: TopUpParams,
  { paymentMethod, reason }: TopUpVoidInput,
  idempotencyScope: IdempotencyScope,
): Promise<MemberDetail> {
  return runMemberAction(context, caller, memberId, idempotencyScope, async (action) => {
    const history = await listAllBalanceTransactions(action.transaction, memberId);
    const topUp = requireFound(
      history.find(({ id, kind }) => id === topUpId && kind === 'top_up'),
      'top-up',
      topUpId,
    );
    const laterEntries = history.slice(history.indexOf(topUp) + 1);
    // A forfeit means that a payout has returned every earlier top-up and reversed its bonus.
    const isReturned = laterEntries.some(
      (entry) => entry.kind === 'bonus_forfeit' || (entry.kind === 'top_up_void' && entry.topUpId === topUpId),
    );
    // After a payout, a later bonus can cover the top-up, and the void would return that bonus as money.
    if (isReturned || topUp.amount > calculateNetDeposit(history)) {
      throw new DomainError('TOP_UP_ALREADY_RETURNED', `top-up ${topUpId} is already voided or paid out`);
    }
    const { amount } = topUp;
    const bonus = laterEntries.find((entry) => entry.kind === 'bonus' && entry.topUpId === topUpId)?.amount ?? 0;
    await applyBonusChange(action, { kind: 'bonus_void', amount: -bonus, topUpId });
    await applyPaymentChange(action, { kind: 'top_up_void', amount: -amount, paymentMethod, reason, topUpId });
    await auditMemberAction(action, {
      action: 'member.topUpVoided',
      newValues: { amount, bonus, paymentMethod },
      reason,
    });
  });
}

/** Returns paid-in money. A payout of all of it also forfeits the unspent bonus, which leaves a balance of 0. */
export function createPayout(
  context: AppContext,
  caller: StaffCaller,
  memberId: string,
  { amount, paymentMethod, reason }: PayoutInput,
  idempotencyScope: IdempotencyScope,
): Promise<MemberDetail> {
  return runMemberAction(context, caller, memberId, idempotencyScope, async (action) => {
    const bonusBalance = calculateBonusBalance(await listAllBalanceTransactions(action.transaction, memberId));
    const maxAmount = action.member.balance - bonusBalance;
    if (amount > maxAmount) {
      throw new DomainError(
        'PAYOUT_TOO_LARGE',
        `amount ${amount} exceeds ${maxAmount}, the balance without its bonus`,
        { maxAmount },
      );
    }
    const bonus = amount === maxAmount ? bonusBalance : 0;
    await applyPaymentChange(action, { kind: 'payout', amount: -amount, paymentMethod, reason });
    await applyBonusChange(action, { kind: 'bonus_forfeit', amount: -bonus });
    await auditMemberAction(action, {
      action: 'member.balancePaidOut',
      newValues: { amount, bonus, paymentMethod },
      reason,
    });
  });
}

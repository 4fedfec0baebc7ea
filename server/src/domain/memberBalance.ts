import { sumBy } from './sumBy.js';

export const BALANCE_TRANSACTION_KINDS = [
  'top_up',
  'bonus',
  'top_up_void',
  'bonus_void',
  'payout',
  'bonus_forfeit',
  'payment',
  'refund',
  'adjustment',
  'opening',
] as const;

interface BalanceChange {
  kind: (typeof BALANCE_TRANSACTION_KINDS)[number];
  /** Signed. */
  amount: number;
  orderId?: string | null;
}

const BONUS_KINDS: BalanceChange['kind'][] = ['bonus', 'bonus_void', 'bonus_forfeit'];
const DEPOSIT_KINDS: BalanceChange['kind'][] = ['top_up', 'top_up_void', 'payout', 'opening'];

/** A negative adjustment counts as spending, because it can also remove a bonus. */
function isDepositChange({ kind, amount }: BalanceChange): boolean {
  return DEPOSIT_KINDS.includes(kind) || (kind === 'adjustment' && amount > 0);
}

/**
 * Returns the part of a balance that is unspent bonus, given all of its `changes`, oldest first.
 * Paid-in money is spent before any bonus, and a refund first restores the bonus that its order spent,
 * so no sequence of payments, refunds and voids converts a bonus to money that can be paid out.
 */
export function calculateBonusBalance(changes: BalanceChange[]): number {
  const spentBonusByOrderId = new Map<BalanceChange['orderId'], number>();
  let balance = 0;
  let bonusBalance = 0;
  let netDeposit = 0;
  let netBonus = 0;
  for (const change of changes) {
    const { kind, amount, orderId } = change;
    balance += amount;
    if (isDepositChange(change)) {
      netDeposit += amount;
    } else if (BONUS_KINDS.includes(kind)) {
      netBonus += amount;
      bonusBalance = Math.max(0, bonusBalance + amount);
    } else if (kind === 'payment') {
      spentBonusByOrderId.set(orderId, Math.max(0, bonusBalance - balance));
    } else if (kind === 'refund') {
      const spentBonus = spentBonusByOrderId.get(orderId) ?? 0;
      const restoredBonus = Math.min(spentBonus, amount);
      spentBonusByOrderId.set(orderId, spentBonus - restoredBonus);
      bonusBalance += restoredBonus;
    }
    // A void can remove money or a bonus that an order spent. That order's refund must restore neither.
    bonusBalance = Math.min(Math.max(bonusBalance, balance - netDeposit), netBonus, balance);
  }
  return bonusBalance;
}

/** The money that `changes` paid in, less what they returned. Bonuses and order payments do not count. */
export function calculateNetDeposit(changes: BalanceChange[]): number {
  return sumBy(changes.filter(isDepositChange), 'amount');
}

export function hasTopUp(changes: BalanceChange[]): boolean {
  return changes.some(({ kind }) => kind === 'top_up');
}

import type { PaymentMethod } from './money.js';

/** `refunds` is positive and includes voided top-ups and payouts. `net` is payments + topUps − refunds. */
export interface PaymentTotals {
  payments: number;
  topUps: number;
  refunds: number;
  net: number;
}

interface CashTotals {
  payments: number;
  topUps: number;
  refunds: number;
  expenses: number;
  /** What the day added to the opening cash. */
  net: number;
}

export interface DayTotals {
  cash: CashTotals;
  paymentTotalsByMethod: (PaymentTotals & { paymentMethod: PaymentMethod })[];
  paymentTotalsByStaff: (PaymentTotals & { staffId: string; staffName: string; cashNet: number })[];
  openOrderCount: number;
  unpaidOrderCount: number;
  unpaidTotal: number;
}

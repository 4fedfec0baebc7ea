import type { Executor } from '../../database/connection.js';
import type { DayTotals, PaymentTotals } from '../../domain/dayTotals.js';
import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/money.js';
import { sumBy } from '../../domain/sumBy.js';
import {
  countUnsettledOrders,
  listPaymentGroups,
  sumCashExpenses,
  type PaymentGroup,
} from './dayClosings.repository.js';

function sumPayments(groups: PaymentGroup[]): PaymentTotals {
  const payments = sumBy(
    groups.filter(({ kind }) => kind === 'order'),
    'amount',
  );
  const topUps = sumBy(
    groups.filter(({ kind }) => kind === 'top_up'),
    'amount',
  );
  const net = sumBy(groups, 'amount');
  return { payments, topUps, refunds: payments + topUps - net, net };
}

function sumMethodPayments(groups: PaymentGroup[], paymentMethod: PaymentMethod): PaymentTotals {
  return sumPayments(groups.filter((group) => group.paymentMethod === paymentMethod));
}

export async function getDayTotals(executor: Executor, storeId: string, businessDate: string): Promise<DayTotals> {
  const groups = await listPaymentGroups(executor, storeId, businessDate);
  const cashExpenses = await sumCashExpenses(executor, storeId, businessDate);
  const cashPayments = sumMethodPayments(groups, 'cash');
  const staffNames = new Map(groups.map(({ staffId, staffName }) => [staffId, staffName]));
  return {
    cash: { ...cashPayments, expenses: cashExpenses, net: cashPayments.net - cashExpenses },
    paymentTotalsByMethod: PAYMENT_METHODS.map((paymentMethod) => ({
      paymentMethod,
      ...sumMethodPayments(groups, paymentMethod),
    })),
    paymentTotalsByStaff: [...staffNames].map(([staffId, staffName]) => {
      const staffGroups = groups.filter((group) => group.staffId === staffId);
      return { staffId, staffName, ...sumPayments(staffGroups), cashNet: sumMethodPayments(staffGroups, 'cash').net };
    }),
    ...(await countUnsettledOrders(executor, storeId, businessDate)),
  };
}

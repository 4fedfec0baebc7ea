import { createExpense, createTopUp, refundOrder } from '../support/ledgerFactories.js';
import { advanceOrder, payOrder } from '../support/orderFactories.js';
import { sumValues } from './AccountingModel.js';

const REASON = 'Generated';

function isPayable(order) {
  return order.paymentMethod === null && ['accepted', 'completed'].includes(order.status);
}

/** Each command lists the targets that the model allows, and applies one change to both the API and the model. */
export const COMMANDS = {
  createOrder: {
    weight: 6,
    listTargets: (model) => [...model.members, null],
    async run({ client, model, items }, member, { quantities }) {
      const lines = quantities.map((quantity, index) => ({ itemId: items[index].id, quantity }));
      const total = sumValues(quantities.map((quantity, index) => quantity * items[index].price));
      const cost = sumValues(quantities.map((quantity, index) => quantity * (items[index].cost ?? 0)));
      const { id } = await client.callOperation('createManualOrder', {
        body: { mode: 'pickup', lines, expectedTotal: total, memberId: member?.id },
      });
      model.orders.push({
        id,
        member,
        total,
        cost,
        status: 'accepted',
        paymentMethod: null,
        refundedTotal: 0,
        isSettled: false,
      });
    },
  },
  payOrder: {
    weight: 3,
    listTargets: (model) => model.orders.filter(isPayable),
    async run({ client, model }, order, { paymentMethod }) {
      await payOrder(client, order, paymentMethod);
      order.paymentMethod = paymentMethod;
      model.addOrderPayment(order, order.total);
      model.settleOrderIfDue(order);
    },
  },
  payOrderByBalance: {
    weight: 2,
    listTargets: (model) => model.orders.filter((order) => isPayable(order) && order.member?.balance >= order.total),
    async run({ client, model }, order) {
      await client.callOperation('payOrderByBalance', {
        params: { orderId: order.id },
        body: { isIdentityConfirmed: true },
      });
      order.paymentMethod = 'balance';
      model.addOrderPayment(order, order.total);
      model.settleOrderIfDue(order);
    },
  },
  completeOrder: {
    weight: 4,
    listTargets: (model) => model.orders.filter(({ status }) => status === 'accepted'),
    async run({ client, model }, order) {
      await advanceOrder(client, order, 'ready', 'completed');
      order.status = 'completed';
      model.settleOrderIfDue(order);
    },
  },
  cancelOrder: {
    weight: 1,
    listTargets: (model) => model.orders.filter(({ status }) => status === 'accepted'),
    async run({ client, model }, order) {
      await client.callOperation('updateOrderStatus', {
        params: { orderId: order.id },
        body: { status: 'cancelled', expectedStatus: 'accepted', reason: REASON },
      });
      order.status = 'cancelled';
      if (order.paymentMethod !== null) {
        model.addOrderPayment(order, -order.total);
      }
    },
  },
  refundOrder: {
    weight: 2,
    listTargets: (model) => model.orders.filter((order) => order.isSettled && order.refundedTotal < order.total),
    async run({ client, model }, order, input) {
      const amount = Math.min(input.amount, order.total - order.refundedTotal);
      await refundOrder(client, order, amount);
      order.refundedTotal += amount;
      model.addOrderPayment(order, -amount);
      model.currentDay.revenue -= amount;
    },
  },
  writeOffOrder: {
    weight: 1,
    listTargets: (model) => model.orders.filter((order) => order.status === 'completed' && !order.isSettled),
    async run({ client, model }, order) {
      await client.callOperation('writeOffOrder', {
        params: { orderId: order.id },
        body: { expectedStatus: 'completed', reason: REASON },
      });
      order.status = 'written_off';
      model.currentDay.itemCosts += order.cost;
    },
  },
  createTopUp: {
    weight: 2,
    listTargets: (model) => model.members,
    async run({ client, model }, member, { amount, bonus, paymentMethod }) {
      await createTopUp(client, member, { amount, bonus, paymentMethod });
      const { entries } = await client.callOperation('listBalanceTransactions', { params: { memberId: member.id } });
      const topUp = {
        id: entries.find(({ kind }) => kind === 'top_up').id,
        member,
        amount,
        bonus,
        paymentMethod,
        isVoided: false,
      };
      model.topUps.push(topUp);
      model.addTopUp(topUp);
    },
  },
  voidTopUp: {
    weight: 1,
    listTargets: (model) =>
      model.topUps.filter(({ isVoided, member, amount, bonus }) => !isVoided && member.balance >= amount + bonus),
    async run({ client, model }, topUp, { paymentMethod }) {
      const { id, member, amount, bonus } = topUp;
      await client.callOperation('voidTopUp', {
        params: { memberId: member.id, topUpId: id },
        body: { paymentMethod, reason: REASON },
      });
      topUp.isVoided = true;
      model.addTopUp({ member, amount: -amount, bonus: -bonus, paymentMethod });
    },
  },
  createExpense: {
    weight: 2,
    listTargets: (model) => model.days,
    async run({ client, model }, day, { amount, paymentMethod }) {
      const { id } = await createExpense(client, { amount, paymentMethod, businessDate: day.date });
      const expense = { id, day, paymentMethod, amount: 0 };
      model.expenses.push(expense);
      model.setExpenseAmount(expense, amount);
    },
  },
  updateExpense: {
    weight: 1,
    listTargets: (model) => model.expenses.filter(({ amount }) => amount > 0),
    async run({ client, model }, expense, { amount }) {
      await client.callOperation('updateLedgerEntry', { params: { ledgerEntryId: expense.id }, body: { amount } });
      model.setExpenseAmount(expense, amount);
    },
  },
  deleteExpense: {
    weight: 1,
    listTargets: (model) => model.expenses.filter(({ amount }) => amount > 0),
    async run({ client, model }, expense) {
      await client.callOperation('deleteLedgerEntry', { params: { ledgerEntryId: expense.id } });
      model.setExpenseAmount(expense, 0);
    },
  },
};

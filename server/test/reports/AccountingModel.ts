export const DATES = ['2027-02-01', '2027-02-02', '2027-02-03'];

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The expected figures, kept in memory. It shares no code with the server. */
export class AccountingModel {
  readonly orders = [];
  readonly topUps = [];
  readonly expenses = [];
  readonly days = [];
  readonly members;

  constructor(memberIds) {
    this.members = memberIds.map((id) => ({ id, balance: 0 }));
  }

  get currentDay() {
    return this.days.at(-1);
  }

  startDay(date) {
    this.days.push({
      date,
      revenue: 0,
      itemCosts: 0,
      expenses: 0,
      orderCount: 0,
      netByMethod: { cash: 0, card: 0, transfer: 0, balance: 0 },
      cashExpenses: 0,
    });
  }

  /** `amount` is negative for money that is returned. */
  addOrderPayment(order, amount) {
    this.currentDay.netByMethod[order.paymentMethod] += amount;
    if (order.paymentMethod === 'balance') {
      order.member.balance -= amount;
    }
  }

  settleOrderIfDue(order) {
    if (order.status === 'completed' && order.paymentMethod !== null) {
      order.isSettled = true;
      this.currentDay.revenue += order.total;
      this.currentDay.itemCosts += order.cost;
      this.currentDay.orderCount += 1;
    }
  }

  /** `amount` and `bonus` are negative for a void. */
  addTopUp({ member, amount, bonus, paymentMethod }) {
    member.balance += amount + bonus;
    this.currentDay.netByMethod[paymentMethod] += amount;
    this.currentDay.expenses += bonus;
  }

  setExpenseAmount(expense, amount) {
    const change = amount - expense.amount;
    expense.amount = amount;
    expense.day.expenses += change;
    expense.day.cashExpenses += expense.paymentMethod === 'cash' ? change : 0;
  }

  getPoints(member) {
    const settledOrders = this.orders.filter((order) => order.member === member && order.isSettled);
    return sumValues(settledOrders.map((order) => Math.floor((order.total - order.refundedTotal) / 100)));
  }
}

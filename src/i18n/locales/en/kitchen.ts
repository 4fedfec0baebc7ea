export const kitchen = {
  title: 'Kitchen',
  ticketCount_one: '{{count}} order to prepare',
  ticketCount_other: '{{count}} orders to prepare',
  itemTotals: 'Item totals',
  late: 'Late',
  due: 'Due',
  dueSoon: 'Due soon',
  pendingOrders_one: '{{count}} new order to accept',
  pendingOrders_other: '{{count}} new orders to accept',
  openBoard: 'Go to Orders',
  emptyTitle: 'Nothing to prepare',
  emptyMessage: 'Accepted orders appear here, oldest first.',
};

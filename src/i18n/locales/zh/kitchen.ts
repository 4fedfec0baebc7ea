import type * as en from '../en/kitchen';

export const kitchen: typeof en.kitchen = {
  title: '后厨',
  ticketCount_one: '{{count}} 单待制作',
  ticketCount_other: '{{count}} 单待制作',
  itemTotals: '菜品合计',
  late: '已超时',
  due: '预约',
  dueSoon: '即将超时',
  pendingOrders_one: '{{count}} 个新订单待接单',
  pendingOrders_other: '{{count}} 个新订单待接单',
  openBoard: '查看订单',
  emptyTitle: '暂无待制作的订单',
  emptyMessage: '已接的订单会按先后顺序显示在这里。',
};

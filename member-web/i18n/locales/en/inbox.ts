export const inbox = {
  title: 'Inbox',
  unreadLabel_one: 'Inbox, {{count}} unread',
  unreadLabel_other: 'Inbox, {{count}} unread',
  unread: 'New',
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Coupons, news and updates on your orders and bookings will appear here.',
  announcement: 'News',
  coupon_issued: 'You have a new coupon',
  coupon_expiring: 'Your coupon expires soon',
  couponDetail: '{{title}} · until {{date}}',
  order: 'Order {{number}}',
  reservationReminder: 'Your booking is coming up',
  orderStatuses: {
    pending: 'Your order is placed',
    accepted: 'Your order is being prepared',
    ready: 'Your order is ready',
    out_for_delivery: 'Your order is on its way',
    completed: 'Your order is complete',
    cancelled: 'Your order was cancelled',
    rejected: "Your order wasn't accepted",
    written_off: 'Your order was closed',
  },
  reservationStatuses: {
    pending: 'Your booking is requested',
    confirmed: 'Your booking is confirmed',
    declined: 'Your booking was declined',
    seated: 'Your party is seated',
    no_show: 'You missed your booking',
    cancelled: 'Your booking was cancelled',
  },
};

export const inboxErrors = {};

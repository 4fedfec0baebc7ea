export const inbox = {
  title: '消息',
  unreadLabel_one: '消息，{{count}} 条未读',
  unreadLabel_other: '消息，{{count}} 条未读',
  unread: '新',
  emptyTitle: '暂无消息',
  emptyMessage: '优惠券、门店公告以及订单和订座动态会显示在这里。',
  announcement: '门店公告',
  coupon_issued: '您收到一张新优惠券',
  coupon_expiring: '您的优惠券即将过期',
  couponDetail: '{{title}} · 有效期至{{date}}',
  order: '订单 {{number}}',
  reservationReminder: '您的订座时间快到了',
  orderStatuses: {
    pending: '您的订单已提交',
    accepted: '您的订单正在制作',
    ready: '您的订单已备好',
    out_for_delivery: '您的订单正在配送',
    completed: '您的订单已完成',
    cancelled: '您的订单已取消',
    rejected: '您的订单未被接单',
    written_off: '您的订单已关闭',
  },
  reservationStatuses: {
    pending: '您的订座已提交',
    confirmed: '您的订座已确认',
    declined: '您的订座已被婉拒',
    seated: '您已入座',
    no_show: '您错过了订座',
    cancelled: '您的订座已取消',
  },
};

export const inboxErrors = {};

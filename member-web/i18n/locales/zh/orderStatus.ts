import type * as en from '../en/orderStatus';

export const orderStatus: typeof en.orderStatus = {
  yourNumber: '您的取餐号',
  progress: '订单进度',
  confirmed: '已确认',
  statuses: {
    pending: '已下单',
    accepted: '制作中',
    ready: '已备好',
    out_for_delivery: '配送中',
    cancelled: '已取消',
    rejected: '未接单',
    written_off: '已关闭',
  },
  completed: {
    pickup: '已取餐',
    delivery: '已送达',
    dine_in: '已上菜',
  },
  hints: {
    pending: '等待门店接单',
    pendingScheduled: '预约时间 {{time}}，等待门店确认。',
    scheduled: '预约时间 {{time}}',
    overdue: '比预计稍久，请稍候',
    ready: {
      pickup: '请到柜台出示此号码',
      delivery: '已打包，等待骑手取餐',
      dine_in: '即将送到您的餐桌',
    },
    out_for_delivery: '骑手已从门店出发',
    completed: '谢谢惠顾，祝您用餐愉快',
    cancelled: '该订单不会再制作',
    rejected: '抱歉，门店无法接受该订单',
    written_off: '门店已关闭该订单，如有疑问请致电门店。',
  },
  reason: '门店留言',
  payAtCounter: '请到柜台支付 {{amount}}',
  payOnDelivery: '送达时请支付 {{amount}}',
  paid: '已付款',
  pointsEarned_one: '已付款 · 获得 {{count, number}} 积分',
  pointsEarned_other: '已付款 · 获得 {{count, number}} 积分',
  refunded: '已退款 {{amount}}',
  orderMore: '继续点餐',
  notFoundTitle: '无法显示该订单',
  notFoundMessage: '请在下单的手机上打开，或登录您的账户。',
  openAccount: '打开我的账户',
  cancellation: {
    action: '取消订单',
    title: '取消订单 {{number}}？',
    message: '门店将不再制作，已使用的优惠券会退回。',
    dismiss: '保留订单',
  },
};

export const orderStatusErrors: typeof en.orderStatusErrors = {
  ORDER_TRANSITION_INVALID: '门店已处理该订单，如需更改请致电门店。',
  ORDER_ALREADY_PAID: '该订单已付款，请联系店员取消并退款。',
};

import type { Language } from '../../domain/languages.js';
import type { NotificationContent } from '../../domain/notificationContent.js';

const en = {
  order: 'Order',
  newOrder: 'New order',
  reservation: 'Your booking',
  separator: ': ',
  coupon_issued: 'You have a new coupon',
  coupon_expiring: 'Your coupon expires soon',
  reservation_reminder: 'Your booking is coming up. See you soon!',
  orderStatuses: {
    pending: 'placed',
    accepted: 'being prepared',
    ready: 'ready',
    out_for_delivery: 'on its way',
    completed: 'completed',
    cancelled: 'cancelled',
    rejected: 'not accepted',
    written_off: 'closed',
  },
  reservationStatuses: {
    pending: 'requested',
    confirmed: 'confirmed',
    declined: 'declined',
    seated: 'seated',
    no_show: 'missed',
    cancelled: 'cancelled',
  },
};

const pushTexts: Record<Language, typeof en> = {
  en,
  es: {
    order: 'Pedido',
    newOrder: 'Nuevo pedido',
    reservation: 'Tu reserva',
    separator: ': ',
    coupon_issued: 'Tienes un cupón nuevo',
    coupon_expiring: 'Tu cupón caduca pronto',
    reservation_reminder: 'Se acerca tu reserva. ¡Hasta pronto!',
    orderStatuses: {
      pending: 'enviado',
      accepted: 'en preparación',
      ready: 'listo',
      out_for_delivery: 'en camino',
      completed: 'completado',
      cancelled: 'cancelado',
      rejected: 'no aceptado',
      written_off: 'cerrado',
    },
    reservationStatuses: {
      pending: 'solicitada',
      confirmed: 'confirmada',
      declined: 'rechazada',
      seated: 'en mesa',
      no_show: 'sin asistencia',
      cancelled: 'cancelada',
    },
  },
  zh: {
    order: '订单',
    newOrder: '新订单',
    reservation: '您的预订',
    separator: '：',
    coupon_issued: '您收到一张新优惠券',
    coupon_expiring: '您的优惠券即将过期',
    reservation_reminder: '您的预订时间快到了，期待光临！',
    orderStatuses: {
      pending: '已下单',
      accepted: '制作中',
      ready: '已备好',
      out_for_delivery: '配送中',
      completed: '已完成',
      cancelled: '已取消',
      rejected: '未被接单',
      written_off: '已关闭',
    },
    reservationStatuses: {
      pending: '待确认',
      confirmed: '已确认',
      declined: '已婉拒',
      seated: '已入座',
      no_show: '未到店',
      cancelled: '已取消',
    },
  },
};

function formatOrderNumber(orderNumber: number): string {
  return String(orderNumber).padStart(3, '0');
}

export function getNewOrderPushBody(orderNumber: number, language: Language): string {
  return `${pushTexts[language].newOrder} ${formatOrderNumber(orderNumber)}`;
}

export function getPushBody(content: NotificationContent, language: Language): string {
  const text = pushTexts[language];
  switch (content.type) {
    case 'announcement':
      return content.text;
    case 'coupon_issued':
    case 'coupon_expiring':
      return `${text[content.type]}${text.separator}${content.title}`;
    case 'order_status':
      return `${text.order} ${formatOrderNumber(content.number)}${text.separator}${text.orderStatuses[content.status]}`;
    case 'reservation_status':
      return `${text.reservation}${text.separator}${text.reservationStatuses[content.status]}`;
    case 'reservation_reminder':
      return text.reservation_reminder;
  }
}

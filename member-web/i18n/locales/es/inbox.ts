export const inbox = {
  title: 'Avisos',
  unreadLabel_one: 'Avisos, {{count}} sin leer',
  unreadLabel_other: 'Avisos, {{count}} sin leer',
  unread: 'Nuevo',
  emptyTitle: 'Aún no hay nada',
  emptyMessage: 'Aquí verás cupones, novedades y avisos de tus pedidos y reservas.',
  announcement: 'Novedades',
  coupon_issued: 'Tienes un cupón nuevo',
  coupon_expiring: 'Tu cupón caduca pronto',
  couponDetail: '{{title}} · hasta el {{date}}',
  order: 'Pedido {{number}}',
  reservationReminder: 'Se acerca tu reserva',
  orderStatuses: {
    pending: 'Tu pedido se ha enviado',
    accepted: 'Tu pedido está en preparación',
    ready: 'Tu pedido está listo',
    out_for_delivery: 'Tu pedido está en camino',
    completed: 'Tu pedido se ha completado',
    cancelled: 'Tu pedido se ha cancelado',
    rejected: 'Tu pedido no fue aceptado',
    written_off: 'Tu pedido se ha cerrado',
  },
  reservationStatuses: {
    pending: 'Tu reserva está solicitada',
    confirmed: 'Tu reserva está confirmada',
    declined: 'Tu reserva fue rechazada',
    seated: 'Tu grupo ya está en la mesa',
    no_show: 'No acudiste a tu reserva',
    cancelled: 'Tu reserva se ha cancelado',
  },
};

export const inboxErrors = {};

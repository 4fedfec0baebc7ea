import type * as en from '../en/orderStatus';

export const orderStatus: typeof en.orderStatus = {
  yourNumber: 'Tu número',
  progress: 'Progreso del pedido',
  confirmed: 'Confirmado',
  statuses: {
    pending: 'Enviado',
    accepted: 'En cocina',
    ready: 'Listo',
    out_for_delivery: 'En camino',
    cancelled: 'Cancelado',
    rejected: 'No aceptado',
    written_off: 'Cerrado',
  },
  completed: {
    pickup: 'Recogido',
    delivery: 'Entregado',
    dine_in: 'Servido',
  },
  hints: {
    pending: 'Esperando a que el local lo acepte',
    pendingScheduled: 'Programado: {{time}}. El local lo confirmará.',
    scheduled: 'Programado: {{time}}',
    overdue: 'Está tardando un poco más de lo previsto',
    ready: {
      pickup: 'Muestra este número en el mostrador',
      delivery: 'Empaquetado y esperando al repartidor',
      dine_in: 'Va de camino a tu mesa',
    },
    out_for_delivery: 'El repartidor ha salido del local',
    completed: 'Gracias y buen provecho',
    cancelled: 'Este pedido no se preparará',
    rejected: 'Lo sentimos, el local no pudo aceptar este pedido',
    written_off: 'El local cerró este pedido. Llama si tienes alguna duda.',
  },
  reason: 'Mensaje del local',
  payAtCounter: 'Paga {{amount}} en el mostrador',
  payOnDelivery: 'Paga {{amount}} al recibirlo',
  paid: 'Pagado',
  pointsEarned_one: 'Pagado · ganaste {{count, number}} punto',
  pointsEarned_other: 'Pagado · ganaste {{count, number}} puntos',
  refunded: '{{amount}} reembolsados',
  orderMore: 'Pedir más',
  notFoundTitle: 'No podemos mostrar este pedido',
  notFoundMessage: 'Ábrelo en el teléfono con el que lo hiciste o entra en tu cuenta.',
  openAccount: 'Abrir Mi cuenta',
  cancellation: {
    action: 'Cancelar pedido',
    title: '¿Cancelar el pedido {{number}}?',
    message: 'El local no lo preparará. Si usaste un cupón, lo recuperas.',
    dismiss: 'Mantener',
  },
};

export const orderStatusErrors: typeof en.orderStatusErrors = {
  ORDER_TRANSITION_INVALID: 'El local ya respondió a este pedido. Llama para cambiarlo.',
  ORDER_ALREADY_PAID: 'Este pedido está pagado. Pide al personal que lo cancele y lo reembolse.',
};

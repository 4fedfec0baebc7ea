import type * as en from '../en/kitchen';

export const kitchen: typeof en.kitchen = {
  title: 'Cocina',
  ticketCount_one: '{{count}} pedido por preparar',
  ticketCount_other: '{{count}} pedidos por preparar',
  itemTotals: 'Totales por plato',
  late: 'Con retraso',
  due: 'Para las',
  dueSoon: 'Queda poco',
  pendingOrders_one: '{{count}} pedido nuevo por aceptar',
  pendingOrders_other: '{{count}} pedidos nuevos por aceptar',
  openBoard: 'Ver pedidos',
  emptyTitle: 'Nada por preparar',
  emptyMessage: 'Los pedidos aceptados aparecen aquí, del más antiguo al más nuevo.',
};

import type * as en from '../en/dayClosing';

export const dayClosing: typeof en.dayClosing = {
  title: 'Cerrar caja',
  history: 'Historial',
  close: { today: 'Cerrar la caja de hoy', yesterday: 'Cerrar la caja de ayer' },
  cashDrawer: 'Efectivo en caja',
  openingCash: 'Fondo inicial',
  expectedCash: 'Efectivo esperado',
  countedCash: 'Efectivo contado',
  previousCount: 'El último recuento fue de {{amount}}, el {{date}}.',
  cash: {
    payments: 'Cobros en efectivo',
    topUps: 'Recargas en efectivo',
    refunds: 'Reembolsos en efectivo',
    expenses: 'Gastos en efectivo',
  },
  difference: 'Diferencia',
  balanced: 'Cuadra',
  over: 'Sobran {{amount}}',
  short: 'Faltan {{amount}}',
  byMethod: 'Cobros por forma de pago',
  byStaff: 'Cobros por empleado',
  breakdown: {
    payments: '{{amount}} en pedidos',
    topUps: '{{amount}} en recargas',
    refunds: '{{amount}} en reembolsos',
  },
  inCash: '{{amount}} en efectivo',
  noPayments: 'Nadie ha cobrado nada este día.',
  openOrders_one: 'Queda {{count}} pedido abierto.',
  openOrders_other: 'Quedan {{count}} pedidos abiertos.',
  unpaidOrders_one: 'Falta cobrar {{amount}} de {{count}} pedido.',
  unpaidOrders_other: 'Falta cobrar {{amount}} de {{count}} pedidos.',
  yesterdayOpen: 'La caja de ayer sigue abierta.',
  showYesterday: 'Cerrarla',
  changedSinceClosing: 'El efectivo de este día ha variado {{amount}} desde el cierre. El recuento guardado no cambia.',
  confirmTitle: '¿Cerrar la caja del {{date}}?',
  confirmMessage: 'Has contado {{counted}} y se esperaban {{expected}}. Un recuento guardado no se puede cambiar.',
  closed: 'Caja cerrada',
  savedCount: 'Recuento guardado',
  closedBy: 'Cerrada por {{name}} · {{time}}',
  emptyTitle: 'Aún no hay cierres',
  emptyMessage: 'Cuenta la caja al final del día y cada recuento se guardará aquí.',
  countToday: 'Contar la caja de hoy',
};

export const dayClosingErrors: typeof en.dayClosingErrors = {
  DAY_ALREADY_CLOSED: 'Alguien ya ha cerrado la caja de este día.',
  EXPECTED_CASH_CHANGED:
    'Ha entrado o salido efectivo mientras contabas. Revisa el nuevo efectivo esperado y vuelve a cerrar.',
};

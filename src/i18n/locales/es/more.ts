import type * as en from '../en/more';

export const more: typeof en.more = {
  destinations: {
    menu: { title: 'Carta', description: 'Platos y precios' },
    reservations: { title: 'Reservas', description: 'Reservas por día' },
    accounts: { title: 'Cuentas', description: 'Ingresos y gastos' },
    storeQr: { title: 'QR del local', description: 'Comparte tu página de pedidos' },
    kitchen: { title: 'Cocina', description: 'Qué cocinar ahora' },
    tableBills: { title: 'Cuentas de mesa', description: 'Rondas sin pagar' },
    closeDay: { title: 'Cerrar caja', description: 'Cuenta el efectivo' },
    staff: { title: 'Personal y roles', description: 'Quién puede hacer qué' },
    auditLog: { title: 'Registro de cambios', description: 'Quién cambió qué' },
    settings: { title: 'Ajustes', description: 'Idioma y sonido' },
  },
  storeSettings: 'Horario, reparto, voz',
  soldOutCount_one: '{{count}} agotado',
  soldOutCount_other: '{{count}} agotados',
  pendingCount_one: '{{count}} por confirmar',
  pendingCount_other: '{{count}} por confirmar',
  preparingCount_one: '{{count}} en preparación',
  preparingCount_other: '{{count}} en preparación',
  diningTableCount_one: '{{count}} mesa',
  diningTableCount_other: '{{count}} mesas',
  incomeToday: '{{amount}} ingresados hoy',
  lastClosed: 'Último cierre: {{date}}',
};

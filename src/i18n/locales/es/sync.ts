import type * as en from '../en/sync';

export const sync: typeof en.sync = {
  offline: 'Sin conexión · se muestran datos guardados',
  offlineWithChanges_one: 'Sin conexión · {{count}} cambio se sincronizará al reconectar',
  offlineWithChanges_other: 'Sin conexión · {{count}} cambios se sincronizarán al reconectar',
  syncing_one: 'Sincronizando {{count}} cambio',
  syncing_other: 'Sincronizando {{count}} cambios',
  notSaved_one: 'No se pudo guardar {{count}} cambio',
  notSaved_other: 'No se pudieron guardar {{count}} cambios',
  view: 'Ver',
  sheetTitle: 'Cambios por sincronizar',
  waitingMessage: 'Están a salvo en este dispositivo. Se sincronizan solos, en este orden.',
  refusedMessage: 'No constan en tus cuentas. Devuelve o vuelve a registrar el dinero y luego quita cada uno.',
  waiting: 'En espera',
  refused: 'No guardado',
  expense: 'Gasto de {{amount}}',
  syncNow: 'Sincronizar',
  emptyTitle: 'Nada por sincronizar',
  emptyMessage: 'No hay cambios en espera en este dispositivo.',
  dismissTitle: '¿Quitar de esta lista?',
  dismissMessage: '«{{title}}» no se guardó. No quedará ningún registro.',
  signOutWarning_one:
    'Hay {{count}} cambio sin sincronizar. Se queda en este dispositivo hasta que vuelvas a iniciar sesión aquí.',
  signOutWarning_other:
    'Hay {{count}} cambios sin sincronizar. Se quedan en este dispositivo hasta que vuelvas a iniciar sesión aquí.',
  refusals: {
    conflict: 'El pedido {{number}} pasó a «{{status}}» en otro dispositivo, así que tu cambio no se aplicó.',
    statusChange: 'El pedido {{number}} no se modificó. {{reason}}',
    payment: 'El pago del pedido {{number}} no se guardó. {{reason}}',
    ledgerEntry: 'Un gasto no se guardó. {{reason}}',
    more_one: '{{count}} cambio más no se aplicó.',
    more_other: '{{count}} cambios más no se aplicaron.',
  },
};

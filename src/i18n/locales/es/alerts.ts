import type * as en from '../en/alerts';

export const alerts: typeof en.alerts = {
  ordersArrived_one: 'Acaba de llegar el pedido {{numbers}}',
  ordersArrived_other: 'Acaban de llegar {{count}} pedidos',
  ordersCancelled_one: 'Se canceló el pedido {{numbers}}',
  ordersCancelled_other: 'Se cancelaron los pedidos {{numbers}}',
  reservationsArrived_one: 'Nueva reserva para {{partySize}}: {{time}}',
  reservationsArrived_other: '{{count}} reservas nuevas',
  onlyWhileOpen: 'Los pedidos nuevos solo aparecen con la app abierta.',
  notificationsOff: 'Sin notificaciones, los pedidos nuevos solo aparecen con la app abierta.',
  soundPrompt: 'Oye los pedidos al llegar',
  turnOnSound: 'Activar sonido',
  soundTest: 'Probar el sonido',
  soundTestHint: 'Suenan el timbre y una llamada de voz. ¿No los oyes? Sube el volumen multimedia.',
};

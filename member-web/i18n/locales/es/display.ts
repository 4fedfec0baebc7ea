import type * as en from '../en/display';

export const display: typeof en.display = {
  preparing: 'En preparación',
  ready: 'Listos',
  nonePreparing: 'No hay pedidos en cocina',
  noneReady: 'Tu número aparecerá aquí cuando esté listo',
  fullScreen: 'Pantalla completa',
  reconnecting: 'Reconectando. Los números pueden no estar al día.',
  invalidLinkTitle: 'Este enlace de pantalla ya no funciona',
  invalidLinkMessage: 'Abre el QR del local en la app Dishbell para obtener el enlace actual.',
};

import type * as en from '../en/errorPage';

export const errorPage: typeof en.errorPage = {
  title: 'La página no se cargó',
  message: 'Revisa tu conexión y recarga. Tu carrito está guardado.',
  reload: 'Recargar',
};

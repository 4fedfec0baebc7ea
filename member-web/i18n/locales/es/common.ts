import type * as en from '../en/common';

export const common: typeof en.common = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  loading: 'Cargando',
  save: 'Guardar',
  showMore: 'Ver más',
  today: 'Hoy',
  tryAgain: 'Reintentar',
  language: 'Idioma',
  increase: 'Aumentar {{name}}',
  decrease: 'Reducir {{name}}',
  loadFailed: 'No se pudo cargar',
  unknownError: 'Algo salió mal. Inténtalo de nuevo.',
  storeNotFoundTitle: 'No encontramos este local',
  storeNotFoundMessage: 'Revisa el enlace o vuelve a escanear el código QR.',
  browseMenu: 'Ver la carta',
  callStore: 'Llamar al local',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito aquí no se guardará.',
    action: 'Descartar',
    keepEditing: 'Seguir editando',
  },
  tabs: { menu: 'Carta', book: 'Reservar', account: 'Mi cuenta' },
  registration: {
    title: 'Únete a {{storeName}}',
    message: '¿Ya eres socio? Entra con el mismo número de teléfono.',
    phone: 'Teléfono',
    name: 'Nombre',
    consent:
      'Acepto que {{storeName}} guarde mi nombre y teléfono y me envíe avisos de pedidos y ofertas. Puedo desactivar los avisos.',
    submit: 'Continuar',
    nameRequired: 'Escribe tu nombre',
    consentRequired: 'Marca la casilla para continuar',
  },
};

export const commonErrors: typeof en.commonErrors = {
  UNREACHABLE: 'No se puede conectar con el local, inténtalo de nuevo',
  INTERNAL_ERROR: 'No se puede conectar con el local, inténtalo de nuevo',
  UNAUTHENTICATED: 'Vuelve a iniciar sesión.',
  NOT_FOUND: 'Esto no está disponible.',
  VALIDATION_FAILED: 'Algún dato no es válido. Revísalo e inténtalo de nuevo.',
  PHONE_INVALID: 'Escribe un número de teléfono completo',
  RATE_LIMITED: 'Demasiados intentos. Espera un poco y vuelve a intentarlo.',
  IDEMPOTENCY_KEY_REUSED: 'Tu intento anterior se completó. Revísalo antes de intentarlo de nuevo.',
  REQUEST_ALREADY_APPLIED: 'Tu intento anterior se completó. Revísalo antes de intentarlo de nuevo.',
};

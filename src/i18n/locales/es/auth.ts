import type * as en from '../en/auth';

export const auth: typeof en.auth = {
  tagline: 'Pedidos, socios y cuentas en un solo lugar',
  signIn: 'Iniciar sesión',
  email: 'Correo',
  emailMessage: 'Te enviaremos un código de 6 dígitos.',
  emailPlaceholder: 'tu@example.com',
  emailInvalid: 'Escribe tu correo, como tu@example.com',
  sendCode: 'Enviar código',
  code: 'Código de 6 dígitos',
  codeTitle: 'Revisa tu correo',
  codeMessage: 'Enviamos un código a {{email}}.',
  codeIncomplete: 'Escribe los 6 dígitos',
  codeResent: 'Te enviamos un código nuevo',
  resendCode: 'Reenviar',
  changeEmail: 'Cambiar correo',
  sessionFailed: 'No se pudo abrir tu local',
  welcomeTitle: 'Te damos la bienvenida',
  welcomeMessage: 'Has entrado como {{email}}. Crea tu local o únete a aquel en el que trabajas.',
  createStore: 'Crear un local',
  joinStore: 'Unirme con invitación',
  signOutTitle: '¿Cerrar sesión en Dishbell?',
  signOutMessage: 'Este dispositivo dejará de mostrar pedidos nuevos. Los datos de tu local se conservan.',
  signOutWithoutStoreMessage: 'Puedes volver a entrar con tu correo.',
};

export const authErrors: typeof en.authErrors = {
  SIGN_IN_CODE_INVALID: 'El código no es correcto. Revisa el último correo.',
  SIGN_IN_CODE_EXPIRED: 'Ese código ya no sirve. Toca Reenviar para recibir otro.',
  EMAIL_UNAVAILABLE: 'No pudimos enviar el correo. Inténtalo de nuevo en un momento.',
};

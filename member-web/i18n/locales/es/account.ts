import type * as en from '../en/account';

export const account: typeof en.account = {
  benefits: 'Suma puntos, recibe cupones y repite tus platos favoritos.',
  memberCard: 'Tarjeta de socio',
  memberSince: 'Socio desde {{date}}',
  signedIn: 'Sesión iniciada · teléfono acabado en {{digits}}',
  points: 'Puntos',
  balance: 'Saldo',
  code: {
    show: 'Mostrar mi código',
    title: 'Tu código de socio',
    message: 'Muéstralo en el mostrador. Pueden escanearlo o escribirlo.',
    imageLabel: 'QR de tu código de socio',
    renewal: 'Cambia cada pocos minutos.',
  },
  unverified: {
    title: 'Consulta todo en este dispositivo',
    messageWithPin:
      'Ya puedes pedir y reservar. Introduce tu PIN para ver tus puntos, cupones, saldo y pedidos anteriores.',
    messageWithoutPin:
      'Ya puedes pedir y reservar. Para ver tu saldo y tus pedidos anteriores, muestra tu código en el mostrador o crea un PIN en el dispositivo con el que te uniste.',
    enterPin: 'Introducir PIN',
    forgotPin: '¿Lo olvidaste? Muestra tu código en el mostrador',
  },
  memberPin: {
    label: 'PIN de 6 dígitos',
    repeatLabel: 'Repite el PIN',
    incomplete: 'Escribe 6 dígitos',
    mismatch: 'Los dos PIN no coinciden',
    set: 'Crear un PIN',
    change: 'Cambiar el PIN',
    purpose: 'Protege tus puntos y abre tu cuenta en otro dispositivo',
    setMessage:
      'Siempre puedes pedir solo con tu teléfono. En otro dispositivo, el PIN muestra tus puntos, cupones y saldo.',
    offerTitle: 'Protege tus puntos',
    offerMessage: 'Con un PIN, solo tú puedes usar tus puntos y cupones en otro dispositivo.',
    notNow: 'Ahora no',
    saved: 'Tu PIN está guardado.',
    submit: 'Continuar',
  },
  history: {
    points: 'Historial de puntos',
    balance: 'Historial de saldo',
    emptyTitle: 'Aún no hay nada',
    pointsEmpty: 'Cada pedido pagado da puntos.',
    balanceEmpty: 'Recarga en el mostrador y paga con tu saldo.',
  },
  transactionKinds: {
    order: 'Pedido',
    reward: 'Recompensa',
    top_up: 'Recarga',
    bonus: 'Regalo',
    top_up_void: 'Recarga anulada',
    bonus_void: 'Regalo anulado',
    payout: 'Saldo devuelto',
    bonus_forfeit: 'Regalo retirado',
    payment: 'Pago de pedido',
    refund: 'Reembolso',
    adjustment: 'Ajuste del local',
    opening: 'Traspasado',
  },
  orders: {
    title: 'Pedidos',
    summary_one: '{{name}} y {{count}} más',
    summary_other: '{{name}} y {{count}} más',
    orderAgain: 'Repetir',
    inProgress: 'En curso',
    cancelled: 'Cancelado',
    emptyTitle: 'Aún no hay pedidos',
    emptyOnDeviceTitle: 'Aún no hay pedidos en este dispositivo',
  },
  settings: 'Ajustes',
  notifications: 'Avisos',
  notificationsHint: 'Cupones y novedades de este local',
  profile: {
    title: 'Nombre y cumpleaños',
    addBirthday: 'Añade tu cumpleaños',
    birthday: 'Cumpleaños (opcional)',
    month: 'Mes',
    day: 'Día',
    birthdayInvalid: 'Elige un mes y uno de sus días',
    phoneHint: 'Tu teléfono termina en {{digits}}. Para cambiarlo, pregunta en el mostrador.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión en este dispositivo?',
    message: 'Puedes volver a entrar con tu teléfono cuando quieras.',
    messageWithoutPin:
      'Aún no tienes PIN. Al volver podrás pedir, pero tendrás que preguntar en el mostrador para ver tu saldo y tus pedidos anteriores.',
  },
  deletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      '{{storeName}} borra tu nombre, teléfono, cumpleaños, direcciones y notas. Pierdes tus puntos y cupones, y se cancelan tus reservas. No se puede deshacer.',
    done: 'Tu cuenta se ha eliminado.',
  },
};

export const accountErrors: typeof en.accountErrors = {
  DEVICE_NOT_VERIFIED: 'Para hacerlo aquí, introduce tu PIN en Mi cuenta o pregunta en el mostrador.',
  MEMBER_PIN_INVALID: 'Ese PIN no es correcto',
  MEMBER_HAS_BALANCE: 'Aún tienes saldo. Gástalo o pide en el mostrador que te lo devuelvan.',
  MEMBER_HAS_OPEN_ORDERS: 'Tienes un pedido abierto o sin pagar. Podrás eliminar tu cuenta cuando termine.',
};

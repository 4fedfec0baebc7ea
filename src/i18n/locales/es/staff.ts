import type * as en from '../en/staff';

export const staff: typeof en.staff = {
  title: 'Personal y roles',
  owner: 'Propietario',
  name: 'Nombre',
  you: '{{name}} (tú)',
  sections: { people: 'Personas', roles: 'Roles' },
  staffCount_one: '{{count}} persona',
  staffCount_other: '{{count}} personas',
  deactivated: 'Desactivados',
  deactivate: 'Desactivar',
  reactivate: 'Reactivar',
  deactivateTitle: '¿Desactivar a {{name}}?',
  deactivateMessage: 'Perderá el acceso al local de inmediato. Su trabajo anterior seguirá en los informes.',
  join: {
    message: 'Escribe el código de 8 caracteres que te dio tu responsable.',
    yourName: 'Tu nombre',
    submit: 'Unirme al local',
  },
  invite: {
    title: 'Invitar a alguien',
    message: 'Elige su rol o crea uno nuevo. Recibirás un código para darle.',
    create: 'Crear invitación',
    code: 'Código de invitación',
    instructions:
      'Debe iniciar sesión en Dishbell, tocar Unirme con invitación y escanear o escribir este código. Sirve una vez, hasta el {{time}}, y no se vuelve a mostrar.',
    shareText:
      'Únete a {{storeName}} en Dishbell: inicia sesión, toca Unirme con invitación y escribe {{code}}. El código sirve durante 48 horas.',
    copied: 'Invitación copiada. Pégala en un mensaje.',
    listTitle: 'Invitaciones abiertas',
    validUntil: 'Hasta el {{time}}',
    revoke: 'Anular',
    revokeTitle: '¿Anular esta invitación de {{roleName}}?',
    revokeMessage: 'El código que creó {{name}} dejará de servir.',
    revoked: 'Invitación revocada',
  },
  role: {
    label: 'Rol',
    new: 'Nuevo rol',
    name: 'Nombre del rol',
    startFrom: 'Partir de',
    allPermissions: 'Puede hacerlo todo',
    noPermissions: 'Solo puede mostrar el QR del local',
    notGrantable: 'No puedes concederlo porque tu rol no lo tiene.',
    ownerWarning: 'Un propietario puede hacerlo todo, incluso desactivar a otros propietarios.',
    deleteTitle: '¿Eliminar el rol {{name}}?',
    deleteMessage: 'Las invitaciones abiertas de este rol dejarán de servir.',
    deleted: 'Rol eliminado',
  },
  presets: { cashier: 'Caja', kitchen: 'Cocina', runner: 'Sala', rider: 'Reparto' },
  permissions: {
    ordersManage: {
      name: 'Pedidos',
      description: 'Tomar pedidos y cobros, gestionar reservas, pausar pedidos y marcar platos agotados.',
    },
    menuEdit: { name: 'Carta', description: 'Cambiar e importar platos, precios y costes.' },
    membersView: { name: 'Ver socios', description: 'Abrir la lista de socios y ver los teléfonos completos.' },
    membersAdjust: {
      name: 'Cambiar socios',
      description:
        'Añadir, editar, eliminar, importar y exportar socios; cambiar puntos y saldos; verificar dispositivos.',
    },
    marketingSend: { name: 'Marketing', description: 'Enviar cupones y anuncios.' },
    accountsEdit: {
      name: 'Cuentas',
      description: 'Llevar las cuentas, reembolsar pedidos, darlos por incobrables y cerrar la caja.',
    },
    reportsView: { name: 'Informes', description: 'Ver y exportar ventas y beneficios.' },
    staffManage: {
      name: 'Personal y ajustes',
      description: 'Gestionar personas, roles, mesas y ajustes del local, y leer el registro de cambios.',
    },
  },
};

export const staffErrors: typeof en.staffErrors = {
  ALREADY_IN_STORE: 'Esta cuenta ya trabaja en un local.',
  ROLE_EXCEEDS_CALLER: 'Eso implica un permiso que tu rol no tiene.',
  LAST_OWNER: 'El local necesita un propietario. Nombra antes a otro.',
  ROLE_IN_USE: 'Alguien aún tiene este rol. Asígnale antes otro, aunque esté desactivado.',
  ROLE_NAME_TAKEN: 'Otro rol tiene este nombre',
  INVITE_INVALID: 'Este código no sirve. Revísalo o pide uno nuevo.',
  INVITE_ALREADY_USED: 'Alguien ya se unió con esta invitación. Puedes desactivarlo.',
};

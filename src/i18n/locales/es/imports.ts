import type * as en from '../en/imports';

export const imports: typeof en.imports = {
  fromSpreadsheet: 'Importar de una hoja de cálculo',
  members: {
    title: 'Importar socios',
    hints: {
      source: 'Exporta allí tus clientes y elige ese archivo tal cual.',
      repeat: 'Nadie se añade dos veces y ningún saldo se duplica.',
    },
    addedCount: 'Socios nuevos',
    confirm_one: 'Importar {{count, number}} socio',
    confirm_other: 'Importar {{count, number}} socios',
    resultMessage:
      'Los socios entran con su teléfono al escanear tu QR. Sus avisos quedan desactivados hasta que los acepten.',
    showList: 'Ver socios',
  },
  menu: {
    title: 'Importar carta',
    hints: {
      source:
        'Exporta allí tus artículos y elige ese archivo tal cual. Los tamaños y otras variantes pasan a ser opciones.',
      repeat: 'Los platos que ya están en tu carta no cambian.',
    },
    addedCount: 'Platos nuevos',
    confirm_one: 'Importar {{count, number}} plato',
    confirm_other: 'Importar {{count, number}} platos',
    resultMessage: 'Tus clientes ya pueden pedir estos platos. Puedes añadir fotos en la carta.',
    showList: 'Ver la carta',
  },
  steps: { file: 'Elige una hoja de cálculo', columns: 'Revisa las columnas', preview: 'Revisa y confirma' },
  fileFormats: 'CSV o Excel (.xlsx), hasta 10 MB y 100.000 filas.',
  fileTooLarge: 'El archivo supera los 10 MB. Divídelo en archivos más pequeños e importa cada uno.',
  chooseFile: 'Elegir archivo',
  chooseOtherFile: 'Elegir otro archivo',
  fieldsTitle: 'Qué puede incluir el archivo',
  fieldsMessage: 'Las columnas pueden ir en cualquier orden. Las revisarás en el paso siguiente.',
  requiredField: '{{field}} (obligatorio)',
  hintTitles: { source: '¿Vienes de Square o Loyverse?', repeat: 'Puedes repetirlo sin riesgo' },
  progress: {
    uploading: 'Enviando el archivo… {{percent}} %',
    parsing: 'Revisando cada fila…',
    committing: 'Importando… Un archivo grande puede tardar un minuto.',
  },
  sheet: 'Hoja',
  sheetHint: 'Se importa una hoja cada vez.',
  noColumn: 'No está en el archivo',
  columnNumber: 'Columna {{number}}',
  columnRequired: 'Elige la columna que lo contiene',
  unmappedColumns: 'Columnas que no se importarán',
  moreFields: 'Mostrar más campos',
  rowCount_one: '{{count, number}} fila',
  rowCount_other: '{{count, number}} filas',
  unlistedRows_one: 'Y {{count, number}} fila más',
  unlistedRows_other: 'Y {{count, number}} filas más',
  rowNumber: 'Fila {{number}}',
  emptyCell: '(vacía)',
  previewMessage: 'No se guarda nada hasta que confirmes.',
  noChanges: 'No se puede añadir nada de este archivo. Abajo están los motivos.',
  samplesTitle: 'Así quedarán los primeros',
  issuesTitle: 'No se importa',
  resultTitle: 'Importación terminada',
  totals: {
    updatedCount: 'Socios actuales con abono',
    balance: 'Total de saldos',
    points: 'Puntos, sin decimales',
    addedCategoryCount: 'Categorías nuevas',
    skippedRowCount: 'Filas omitidas',
    signOutNote: 'Si un socio actual recibe saldo, se cierran sus sesiones y se borra su PIN para proteger el dinero.',
  },
  dateOrder: {
    question: '¿Qué significa 01/02 en este archivo?',
    day_first: 'Día primero: 1 de febrero',
    month_first: 'Mes primero: 2 de enero',
  },
  decimalMark: {
    question: '¿Cómo escribe los decimales este archivo?',
    point: 'Con punto: 1,234.50',
    comma: 'Con coma: 1.234,50',
  },
  fields: {
    name: 'Nombre',
    lastName: 'Apellidos',
    phone: 'Teléfono',
    points: 'Puntos',
    balance: 'Saldo',
    birthday: 'Cumpleaños',
    category: 'Categoría',
    price: 'Precio',
    cost: 'Coste',
    description: 'Descripción',
    allergens: 'Alérgenos',
    handle: 'Código común de las variantes',
    optionValue1: 'Tamaño o variante',
    optionName1: 'Título de la variante',
    optionValue2: 'Segunda variante',
    optionName2: 'Título de la segunda variante',
    optionValue3: 'Tercera variante',
    optionName3: 'Título de la tercera variante',
    optionGroups: 'Grupos de opciones exportados de Dishbell',
    soldOut: 'Agotado',
    available: 'Disponible para la venta',
    archived: 'Archivado',
  },
  issues: {
    extra_cells: {
      title: 'Más celdas que columnas',
      remedy:
        'Una coma o un punto y coma puede haber partido un valor. Corrige la fila en tu hoja y guárdala de nuevo.',
    },
    value_missing: { title: '{{field}}: falta', remedy: 'Rellénalo e importa el archivo de nuevo.' },
    text_damaged: {
      title: '{{field}}: texto dañado',
      remedy: 'La celda tiene un error de fórmula o ha perdido caracteres. Escríbela de nuevo.',
    },
    text_too_long: {
      title: '{{field}}: demasiado largo',
      remedy: 'Acorta los nombres a 80 caracteres, los alérgenos a 200 y las descripciones a 500.',
    },
    phone_scientific: {
      title: 'Teléfono: faltan cifras',
      remedy:
        'Tu hoja abrevió estos números. Da formato Texto a la columna y escríbelos de nuevo, o importa el archivo original sin guardarlo antes.',
    },
    phone_invalid: {
      title: 'Teléfono: número incompleto',
      remedy: 'Escribe un solo número completo. Si es extranjero, empieza por + y el prefijo del país.',
    },
    number_ambiguous: {
      title: '{{field}}: ¿miles o decimales?',
      remedy: 'Elige arriba cómo escribe los decimales el archivo para incluir estas filas.',
    },
    number_invalid: { title: '{{field}}: no es un número', remedy: 'Escribe un solo número, como 12 o 12,50.' },
    number_out_of_range: {
      title: '{{field}}: negativo o demasiado alto',
      remedy: 'Corrige el número o vuelve atrás y comprueba la columna elegida.',
    },
    too_many_decimals: {
      title: '{{field}}: demasiados decimales',
      remedy: 'Redondéalo a un importe que se pueda pagar en tu moneda.',
    },
    currency_mismatch: {
      title: '{{field}}: en otra moneda',
      remedy: 'Conviértelo a la moneda de tu local o cambia la moneda en Ajustes.',
    },
    price_variable: {
      title: 'Sin precio fijo',
      remedy: 'Los clientes necesitan un precio para pedir. Escribe uno e importa el archivo de nuevo.',
    },
    date_ambiguous: {
      title: 'Cumpleaños: ¿día o mes primero?',
      remedy: 'Elige arriba qué significa 01/02 para incluir estas filas.',
    },
    date_invalid: {
      title: 'Cumpleaños: no es una fecha',
      remedy: 'Escríbelo como 1990-02-14 o 14 feb, o déjalo vacío.',
    },
    boolean_invalid: { title: '{{field}}: no es sí ni no', remedy: 'Escribe Sí o No, o déjalo vacío.' },
    options_invalid: {
      title: 'No se pueden leer las opciones',
      remedy:
        'Da un nombre corto a cada variante, con 50 como máximo por plato. No cambies la celda exportada «Grupos de opciones», o vacíala.',
    },
    variant_invalid: {
      title: 'Otra fila de este plato tiene un problema',
      remedy: 'Un plato se importa con todas sus variantes. Corrige esa fila e importa el archivo de nuevo.',
    },
    duplicate: {
      title: '{{field}}: repetido en el archivo',
      remedy: 'Solo se usa la primera fila. Si son distintas, únelas antes de importar.',
    },
    archived: { title: 'Archivado', remedy: 'Para importar alguno, vacía su celda Archivado.' },
    history_exists: {
      title: '{{field}}: no se suma otra vez',
      remedy: 'Estos socios conservan lo que tienen en Dishbell. Puedes ajustarlo en su ficha.',
    },
    former_member: {
      title: 'Eliminado o con otro número',
      remedy: 'Una importación nunca recupera a estos socios. Si alguno ha vuelto, añádelo en Socios.',
    },
    description_truncated: {
      title: 'Final de una descripción larga',
      remedy: 'El plato se importa con los primeros 500 caracteres.',
    },
    member_exists: { title: 'Ya es socio', remedy: 'Sus datos no cambian.' },
    item_exists: { title: 'Ya está en tu carta', remedy: 'Estos platos y sus precios no cambian.' },
  },
};

export const importsErrors: typeof en.importsErrors = {
  IMPORT_CONTENT_TOO_LARGE:
    'El archivo tiene demasiados datos. Borra las hojas y columnas que no necesites o guárdalo en archivos CSV más pequeños.',
  IMPORT_TOO_MANY_ROWS:
    'El archivo tiene más de {{maxCount, number}} filas. Divídelo en archivos más pequeños e importa cada uno.',
  IMPORT_FILE_EMPTY: 'Esta hoja no tiene filas que importar. Elige otra.',
  IMPORT_NOT_UTF8:
    'El archivo no es un CSV UTF-8 ni un libro .xlsx. Ábrelo en tu hoja de cálculo y guárdalo como «CSV UTF-8» o .xlsx, sin contraseña.',
  IMPORT_QUOTES_INVALID: 'La fila {{rowNumber}} tiene unas comillas (") sueltas. Quítalas y elige el archivo de nuevo.',
  IMPORT_WORKBOOK_INVALID:
    'El libro está dañado o no es un .xlsx. Ábrelo en tu hoja de cálculo y guárdalo como .xlsx o «CSV UTF-8».',
  IMPORT_QUEUE_FULL: 'Hay otras importaciones en curso. Inténtalo de nuevo en un minuto.',
};

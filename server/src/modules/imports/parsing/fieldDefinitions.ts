import type { FieldDefinition } from './columnMapping.js';

export const MEMBER_FIELDS: FieldDefinition[] = [
  {
    field: 'phone',
    isRequired: true,
    headers: [
      ...['mobile', 'mobile phone', 'mobile number', 'mobile no', 'cell', 'cell phone'],
      ...['phone', 'phone number', 'phone no', 'telephone', 'tel', 'contact number'],
      ...['móvil', 'celular', 'teléfono', 'número de teléfono'],
      ...['手机号', '手机号码', '手机', '电话', '电话号码', '联系电话'],
    ],
  },
  {
    field: 'name',
    headers: [
      ...['first name', 'given name', 'customer name', 'member name', 'full name', 'name', 'customer', 'member'],
      ...['nombre del cliente', 'nombre completo', 'nombre', 'cliente', 'socio'],
      ...['姓名', '会员姓名', '会员名称', '客户姓名', '客户名称', '名字', '名称'],
    ],
  },
  { field: 'lastName', headers: ['last name', 'surname', 'family name', 'apellidos', 'apellido'] },
  {
    field: 'points',
    headers: [
      ...['points balance', 'balance (points)', 'points', 'loyalty points'],
      ...['saldo de puntos', 'saldo (puntos)', 'puntos'],
      ...['积分余额', '余额（积分）', '积分'],
    ],
  },
  {
    field: 'balance',
    headers: ['balance', 'account balance', 'store credit', 'credit', 'saldo', '余额', '储值余额', '账户余额'],
  },
  {
    field: 'birthday',
    headers: [
      'birthday',
      'date of birth',
      'birth date',
      'dob',
      'cumpleaños',
      'fecha de nacimiento',
      '生日',
      '出生日期',
    ],
  },
];

function defineOptionFields(number: 1 | 2 | 3, otherValueHeaders: string[] = []): FieldDefinition[] {
  return [
    {
      field: `optionValue${number}`,
      headers: [
        `option ${number} value`,
        `opción ${number} valor`,
        `valor de la opción ${number}`,
        ...otherValueHeaders,
      ],
    },
    {
      field: `optionName${number}`,
      headers: [`option ${number} name`, `opción ${number} nombre`, `nombre de la opción ${number}`],
    },
  ];
}

export const MENU_FIELDS: FieldDefinition[] = [
  {
    field: 'name',
    isRequired: true,
    headers: [
      ...['item name', 'name', 'item', 'menu item', 'dish', 'dish name', 'product', 'product name'],
      ...['nombre del artículo', 'nombre', 'plato', 'artículo', 'producto'],
      ...['菜品名称', '商品名称', '名称', '菜品', '菜名', '品名'],
    ],
  },
  {
    field: 'price',
    isRequired: true,
    headers: [
      ...['price', 'default price', 'unit price', 'selling price'],
      ...['precio', 'precio de venta', 'precio por defecto', 'pvp'],
      ...['价格', '售价', '单价'],
    ],
  },
  {
    field: 'category',
    headers: ['category', 'categories', 'category name', 'section', 'categoría', 'categorías', '分类', '类别'],
  },
  {
    field: 'cost',
    headers: ['cost', 'default unit cost', 'unit cost', 'cost price', 'coste', 'costo', '成本', '成本价'],
  },
  { field: 'description', headers: ['description', 'descripción', '描述', '简介', '说明'] },
  { field: 'allergens', headers: ['allergens', 'alérgenos', '过敏原'] },
  ...defineOptionFields(1, [
    'variation name',
    'variation',
    'variant',
    'size',
    'nombre de la variante',
    'variante',
    'tamaño',
    '规格',
  ]),
  ...defineOptionFields(2),
  ...defineOptionFields(3),
  { field: 'optionGroups', headers: ['option groups', 'grupos de opciones', '选项组'] },
  { field: 'handle', headers: ['handle'] },
  { field: 'soldOut', headers: ['sold out', 'agotado', '售罄'] },
  {
    field: 'available',
    headers: ['available for sale', 'available', 'disponible para la venta', 'disponible', '可售'],
  },
  { field: 'archived', headers: ['archived', 'archivado', '已归档'] },
];

/** Monday 2027-02-01, 12:00 in America/New_York. */
export const CURRENT_TIME = '2027-02-01T17:00:00.000Z';

const ALL_PERMISSIONS = [
  'orders.manage',
  'menu.edit',
  'members.view',
  'members.adjust',
  'marketing.send',
  'accounts.edit',
  'reports.view',
  'staff.manage',
];

export function buildStore(overrides = {}) {
  return {
    id: 'store-1',
    slug: 'harborne',
    name: 'Harborne Noodle Bar',
    address: '48 Harborne Street',
    phone: '+12025550100',
    memberPageUrl: 'https://dishbell.example/s/harborne',
    coordinates: { latitude: 40, longitude: -75 },
    timeZone: 'America/New_York',
    countryCode: 'US',
    currencyCode: 'USD',
    currencyDigits: 2,
    businessDate: '2027-02-01',
    businessDayStartTime: '00:00',
    openingHours: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, startTime: '11:00', endTime: '22:00' })),
    closedDates: [],
    modes: ['pickup', 'delivery', 'dine_in'],
    radiusKm: 3,
    deliveryFee: 300,
    minOrderSubtotal: 0,
    preparationMinutes: 15,
    seatCapacity: null,
    autoAccept: false,
    voiceEnabled: true,
    voiceRepeatCount: 2,
    availability: {
      state: 'open',
      closesAt: '2027-02-02T03:00:00.000Z',
      nextOpensAt: '2027-02-02T16:00:00.000Z',
      pausedUntil: null,
    },
    ...overrides,
  };
}

export function buildSession({ permissions = ALL_PERMISSIONS, store = {}, ...overrides } = {}) {
  const isOwner = permissions === ALL_PERMISSIONS;
  return {
    email: 'sam@example.com',
    pushAvailable: true,
    membership: {
      staff: { id: 'staff-1', displayName: 'Sam Okoro' },
      role: { id: 'role-1', name: isOwner ? 'Owner' : 'Cashier', isOwner, permissions },
      store: buildStore(store),
    },
    ...overrides,
  };
}

export function buildOrder(overrides = {}) {
  return {
    id: 'order-1',
    number: 20,
    businessDate: '2027-02-01',
    mode: 'pickup',
    status: 'pending',
    statusSequence: ['pending', 'accepted', 'ready', 'completed'],
    statusReason: null,
    diningTableId: null,
    diningTableLabel: null,
    delivery: null,
    memberName: 'Mara Quill',
    isManual: false,
    note: '',
    lines: [{ itemId: 'item-1', name: 'Pork dumplings', options: [], unitPrice: 850, quantity: 1, note: '' }],
    subtotal: 850,
    discount: 0,
    deliveryFee: 0,
    total: 850,
    couponTitle: null,
    paid: false,
    paymentMethod: null,
    refundedTotal: 0,
    scheduledFor: null,
    dueAt: '2027-02-01T17:15:00.000Z',
    createdAt: CURRENT_TIME,
    member: null,
    events: [],
    ...overrides,
  };
}

export function buildBoard(orders = []) {
  return { businessDate: '2027-02-01', orders };
}

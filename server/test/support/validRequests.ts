import { randomUUID } from 'node:crypto';
import { generateEmail, STORE_INPUT } from './factories.js';
import { TEMPLATE_INPUT } from './marketingFactories.js';
import { MEMBER_PHONE, MEMBER_PIN } from './memberFactories.js';
import { PHOTO_FILE } from './populatedStore.js';
import { DINNER_TIME } from './reservationFactories.js';
import { DEFAULT_TIME } from './testServer.js';

const businessDate = '2027-02-01';
const occurredAt = DEFAULT_TIME;
const reason = 'Entered by mistake';
const note = 'No peanuts';
const paymentMethod = 'cash';
const period = { periodType: 'custom', startDate: businessDate, endDate: businessDate };
const memberFile = Buffer.from('Phone,Name\n202 555 0177,Teo Varn');
const menuFile = Buffer.from('Name,Price\nMilk tea,5.50');
const files = {
  importMembers: memberFile,
  importMenu: menuFile,
  previewMemberImport: memberFile,
  previewMenuImport: menuFile,
  setItemPhoto: PHOTO_FILE,
};

function buildOrderBodies({ ids, memberCode }) {
  const { itemId, couponId, memberId, diningTableId, orderId } = ids;
  const lines = [{ itemId, quantity: 1, choiceIds: [], note }];
  const { coordinates } = STORE_INPUT;
  const quote = { mode: 'delivery', lines, deliveryCoordinates: coordinates };
  const delivery = { address: '1 Elm Road', coordinates, instructions: note, phone: '+12025550199' };
  return {
    quoteGuestOrder: quote,
    quoteMemberOrder: { ...quote, couponId },
    quoteManualOrder: { ...quote, couponId, memberId },
    createOrder: { mode: 'delivery', lines, expectedTotal: 350, couponId, note, scheduledFor: DINNER_TIME, delivery },
    createManualOrder: {
      mode: 'dine_in',
      lines,
      expectedTotal: 850,
      note,
      scheduledFor: DINNER_TIME,
      memberId,
      diningTableId,
    },
    updateOrderStatus: { status: 'rejected', expectedStatus: 'pending', reason, occurredAt },
    recordPayment: { paymentMethod, occurredAt },
    payOrderByBalance: { memberCode },
    refundOrder: { amount: 100, reason },
    writeOffOrder: { expectedStatus: 'ready', reason },
    payTableBill: { orderIds: [orderId], paymentMethod },
    createReservation: { startsAt: DINNER_TIME, partySize: 2, note },
    createManualReservation: { startsAt: DINNER_TIME, partySize: 2, note, contact: { memberId } },
    updateReservationStatus: { status: 'confirmed', expectedStatus: 'pending' },
  };
}

function buildMenuBodies({ ids: { categoryId } }) {
  const choices = [{ id: randomUUID(), name: 'Large', priceDelta: 200, soldOut: false }];
  const optionGroups = [{ id: randomUUID(), name: 'Size', minSelections: 0, maxSelections: 1, choices }];
  const item = {
    categoryId,
    name: 'Milk tea',
    price: 550,
    cost: 110,
    description: note,
    allergens: 'milk',
    optionGroups,
    soldOut: false,
  };
  return {
    createCategory: { name: 'Rice' },
    renameCategory: { name: 'Rice' },
    moveCategory: { index: 0 },
    createItem: item,
    updateItem: item,
    moveItem: { index: 0 },
    setItemSoldOut: { soldOut: true },
  };
}

function buildMemberBodies({ ids: { memberId, couponTemplateId }, memberCode }) {
  const profile = { name: 'Teo Varn', birthday: '02-29', notificationsEnabled: true };
  return {
    registerMember: { phone: '+12025550177', name: 'Teo Varn', consent: true },
    updateMemberAccount: { ...profile, language: 'es' },
    setMemberPin: { memberPin: MEMBER_PIN },
    verifyDeviceByPin: { memberPin: MEMBER_PIN },
    markNotificationsRead: { maxNotificationId: 1 },
    createMember: { ...profile, phone: '+12025550177' },
    updateMember: { ...profile, phone: '+12025550177' },
    lookUpMember: { phone: MEMBER_PHONE },
    verifyMemberDevice: { memberCode },
    adjustMemberPoints: { amount: 5, reason },
    adjustMemberBalance: { amount: 500, reason },
    createTopUp: { amount: 1000, bonus: 100, paymentMethod },
    voidTopUp: { paymentMethod, reason },
    createPayout: { amount: 100, paymentMethod, reason },
    createCouponTemplate: { ...TEMPLATE_INPUT, pointsCost: 10 },
    updateCouponTemplate: TEMPLATE_INPUT,
    issueCoupons: { segment: 'selected', memberIds: [memberId] },
    redeemReward: { expectedPointsCost: 10 },
    setAutomation: { enabled: true, couponTemplateId },
    createAnnouncement: { text: note, pinned: true, send: true },
    setAnnouncementPinned: { pinned: true },
    updateAnnouncementText: { text: note },
  };
}

function buildStoreBodies({ ids: { roleId }, inviteCode }) {
  const { ownerName, ...storeSetup } = STORE_INPUT;
  const ledgerEntry = { amount: 100, category: 'wages', paymentMethod, note, businessDate };
  return {
    sendSignInCode: { email: generateEmail() },
    signIn: { email: generateEmail(), code: '123456' },
    createStore: STORE_INPUT,
    updateStore: {
      ...storeSetup,
      closedDates: ['2027-12-25'],
      modes: ['pickup'],
      deliveryFee: 300,
      minOrderSubtotal: 100,
      preparationMinutes: 20,
      seatCapacity: 40,
      autoAccept: true,
      voiceEnabled: true,
      voiceRepeatCount: 3,
    },
    setStorePause: { duration: '15_minutes' },
    createDiningTable: { label: 'Patio' },
    createDiningTableRange: { firstNumber: 1, lastNumber: 3 },
    renameDiningTable: { label: 'Patio' },
    createLedgerEntry: { ...ledgerEntry, occurredAt },
    updateLedgerEntry: { ...ledgerEntry, reason },
    createDayClosing: { businessDate, openingCash: 0, countedCash: 5850, expectedCash: 5850, note },
    createRole: { name: 'Cashier', permissions: ['orders.manage'] },
    updateRole: { name: 'Cashier', permissions: ['orders.manage'] },
    updateStaff: { displayName: 'Jun Sato', roleId, active: true },
    createInvite: { roleId },
    redeemInvite: { code: inviteCode, displayName: 'Jun Sato' },
  };
}

/** A request for `route` that passes validation and refers to the records of a populated store. */
export function buildValidRequest(route, fixture) {
  const { ids, publicParams } = fixture;
  const orderIds = { refundOrder: ids.settledOrderId, writeOffOrder: ids.readyOrderId };
  const paramValues = {
    ...ids,
    ...publicParams,
    orderId: orderIds[route.operationId] ?? ids.orderId,
    idempotencyKey: 'key-1',
    size: 'large',
    trigger: 'birthday',
  };
  const queries = {
    deleteLedgerEntry: { reason },
    exportLedger: { ...period, kind: 'income', category: 'sales', paymentMethod },
    exportOrders: period,
    exportReport: period,
    getDaySummary: { businessDate },
    getManualReservationAvailability: { businessDate },
    getReport: period,
    getReservationAvailability: { businessDate },
    importMembers: { phone: 0 },
    importMenu: { decimalMark: '.' },
    listAuditEntries: { offset: 0, topic: 'members' },
    listLedgerEntries: { ...period, offset: 0, kind: 'income', category: 'sales', paymentMethod },
    listReservations: { businessDate },
    previewMemberImport: { dateOrder: 'day_first' },
    previewMenuImport: { sheetIndex: 0 },
    searchMembers: { offset: 0, text: 'Mara' },
    searchOrders: { offset: 0, text: 'Mara', memberId: ids.memberId },
  };
  const bodies = {
    ...buildOrderBodies(fixture),
    ...buildMenuBodies(fixture),
    ...buildMemberBodies(fixture),
    ...buildStoreBodies(fixture),
  };
  const request = {
    params: Object.fromEntries([...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, paramValues[name]])),
    query: route.querySchema && (queries[route.operationId] ?? { offset: 0 }),
    body: bodies[route.operationId],
    file: files[route.operationId],
  };
  // Parsing throws for a new route that has no entry above.
  route.paramsSchema?.parse(request.params);
  route.querySchema?.parse(request.query);
  route.bodySchema?.parse(request.body);
  return request;
}

/** Every value inside a request's params, query and body, with its path of keys. */
export function listRequestFields({ params, query, body }) {
  const listFields = (container, parentPath) =>
    Object.entries(container ?? {}).flatMap(([key, value]) => {
      const path = [...parentPath, key];
      return [{ path, value }, ...(typeof value === 'object' ? listFields(value, path) : [])];
    });
  return [...listFields(params, ['params']), ...listFields(query, ['query']), ...listFields(body, ['body'])];
}

export function replaceField(container, [key, ...remainingPath], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingPath.length === 0 ? value : replaceField(container[key], remainingPath, value);
  return copy;
}

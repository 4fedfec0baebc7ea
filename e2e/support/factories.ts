import { randomUUID } from 'node:crypto';
import { ApiClient } from './apiClient';

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@dishbell.test`;
}

export async function readSignInCode(request, email) {
  const response = await request.get(`/dev/sign-in-codes/${email}`, { maxRetries: 1 });
  return (await response.json()).code;
}

export async function signIn(request, email = generateEmail()) {
  const guestClient = new ApiClient(request);
  await guestClient.callOperation('sendSignInCode', { body: { email } });
  const { token } = await guestClient.callOperation('signIn', {
    body: { email, code: await readSignInCode(request, email) },
  });
  return new ApiClient(request, token);
}

/** A time zone in which it is now between 12:00 and 13:00, so that no test crosses its store's midnight. */
export function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Creates an empty store that is always open. */
export async function createStore(request, overrides = {}) {
  const ownerEmail = generateEmail();
  const ownerClient = await signIn(request, ownerEmail);
  const store = await ownerClient.callOperation('createStore', {
    body: {
      ownerName: 'Sam Okoro',
      name: 'Harborne Noodle Bar',
      address: '48 Harborne Street',
      phone: '202 555 0100',
      timeZone: getMiddayTimeZone(),
      countryCode: 'US',
      currencyCode: 'USD',
      openingHours: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, startTime: '00:00', endTime: '00:00' })),
      businessDayStartTime: '00:00',
      coordinates: { latitude: -31.92, longitude: 115.8055 },
      radiusKm: 3,
      ...overrides,
    },
  });
  return { ownerClient, ownerEmail, store };
}

export async function createItem(ownerClient, overrides = {}) {
  const { categories } = await ownerClient.callOperation('getEditableMenu');
  const category = categories[0] ?? (await ownerClient.callOperation('createCategory', { body: { name: 'Popular' } }));
  return ownerClient.callOperation('createItem', {
    body: { categoryId: category.id, name: 'Pork dumplings', price: 850, ...overrides },
  });
}

export async function registerMember(request, store, { phone = '202 555 0143', name = 'Mara Quill' } = {}) {
  const { token } = await new ApiClient(request).callOperation('registerMember', {
    params: { storeSlug: store.slug },
    body: { phone, name, consent: true },
  });
  return new ApiClient(request, token);
}

export function createOrder(memberClient, item, overrides = {}) {
  return memberClient.callOperation('createOrder', {
    body: { mode: 'pickup', lines: [{ itemId: item.id, quantity: 1 }], expectedTotal: item.price, ...overrides },
  });
}

export async function advanceOrder(staffClient, order, ...statuses) {
  let currentOrder = order;
  for (const status of statuses) {
    currentOrder = await staffClient.callOperation('updateOrderStatus', {
      params: { orderId: order.id },
      body: { status, expectedStatus: currentOrder.status },
    });
  }
  return currentOrder;
}

/** Creates a store with one item, one member and that member's pending order. */
export async function createPendingOrder(request, { total = 850 } = {}) {
  const fixture = await createOrderingFixture(request, { price: total });
  return { ...fixture, order: await createOrder(fixture.memberClient, fixture.item) };
}

/** Creates an open store with one item, "Pork dumplings", and one member. */
export async function createOrderingFixture(request, itemOverrides = {}, storeOverrides = {}) {
  const fixture = await createStore(request, storeOverrides);
  const item = await createItem(fixture.ownerClient, itemOverrides);
  return { ...fixture, item, memberClient: await registerMember(request, fixture.store) };
}

export function buildOptionGroup(name, minSelections, maxSelections, priceDeltasByName) {
  const choices = Object.entries(priceDeltasByName).map(([choiceName, priceDelta]) => ({
    id: randomUUID(),
    name: choiceName,
    priceDelta,
    soldOut: false,
  }));
  return { id: randomUUID(), name, minSelections, maxSelections, choices };
}

export async function createDiningTable(ownerClient, label = '6') {
  const diningTable = await ownerClient.callOperation('createDiningTable', { body: { label } });
  return { ...diningTable, queryString: new URL(diningTable.url).search };
}

/** It is midday in a store from createStore, so these hours close it until 08:00 on the next date. */
export function closeStore(ownerClient) {
  const openingHours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, startTime: '08:00', endTime: '11:00' }));
  return ownerClient.callOperation('updateStore', { body: { openingHours } });
}

export async function listStoreOrders(ownerClient) {
  return (await ownerClient.callOperation('searchOrders')).entries;
}

export function recordCashPayment(staffClient, order) {
  return staffClient.callOperation('recordPayment', { params: { orderId: order.id }, body: { paymentMethod: 'cash' } });
}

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
  const fixture = await createStore(request);
  const item = await createItem(fixture.ownerClient, { price: total });
  const memberClient = await registerMember(request, fixture.store);
  return { ...fixture, item, memberClient, order: await createOrder(memberClient, item) };
}

import { randomUUID } from 'node:crypto';
import { upsertUser } from '../../src/modules/auth/auth.repository.js';
import { lockMemberByPhone } from '../../src/modules/members/members.repository.js';
import { normalizePhone } from '../../src/domain/phone.js';
import { insertRole } from '../../src/modules/roles/roles.repository.js';
import { insertStaff } from '../../src/modules/staff/staff.repository.js';
import { updateStore } from '../../src/modules/stores/stores.repository.js';
import { ApiClient } from './apiClient.js';
import { clock, database, emailSender, serverUrl } from './testServer.js';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const STORE_INPUT = {
  ownerName: 'Sam Okoro',
  name: 'Harborne Noodle Bar',
  address: '48 Harborne Street',
  phone: '+12025550100',
  timeZone: 'America/New_York',
  countryCode: 'US',
  currencyCode: 'USD',
  openingHours: ALL_WEEKDAYS.map((weekday) => ({ weekday, startTime: '00:00', endTime: '00:00' })),
  businessDayStartTime: '00:00',
  coordinates: { latitude: 40, longitude: -75 },
  radiusKm: 3,
};

let phoneCount = 0;

export function createClient(token?) {
  return new ApiClient(serverUrl, token);
}

export function generateEmail() {
  return `${randomUUID()}@dishbell.test`;
}

export function generatePhone() {
  phoneCount += 1;
  return `+1303555${String(phoneCount).padStart(4, '0')}`;
}

export async function signIn(email = generateEmail()) {
  await createClient().callOperation('sendSignInCode', { body: { email } });
  const { token } = await createClient().callOperation('signIn', {
    body: { email, code: emailSender.findSignInCode(email) },
  });
  return createClient(token);
}

/** Creates a store that is always open. `overrides` are columns of the stores table. */
export async function createStore(overrides = {}) {
  const ownerClient = await signIn();
  const { id } = await ownerClient.callOperation('createStore', { body: { ...STORE_INPUT, ...overrides } });
  await updateStore(database, id, { id, ...overrides });
  const { membership } = await ownerClient.callOperation('getSession');
  return { ownerClient, store: membership.store, owner: membership.staff };
}

export async function createStaff(store, permissions, displayName = 'Kit Marsh') {
  const user = await upsertUser(database, generateEmail(), clock.now());
  const role = await insertRole(database, { storeId: store.id, name: `Role ${randomUUID()}`, permissions });
  const staff = await insertStaff(database, {
    storeId: store.id,
    userId: user.id,
    roleId: role.id,
    displayName,
    createdAt: clock.now(),
  });
  return { staffClient: await signIn(user.email), staff, role };
}

export async function createItem(ownerClient, overrides = {}) {
  const categoryId =
    overrides.categoryId ??
    (await ownerClient.callOperation('createCategory', { body: { name: `Category ${randomUUID()}` } })).id;
  return ownerClient.callOperation('createItem', {
    body: { categoryId, name: 'Pork dumplings', price: 850, ...overrides },
  });
}

/** A new phone gives a verified device; a known phone gives an unverified one. */
export async function registerMember(store, { phone = generatePhone(), name = 'Mara Quill' } = {}) {
  const { token } = await createClient().callOperation('registerMember', {
    params: { storeSlug: store.slug },
    body: { phone, name, consent: true },
  });
  const member = await lockMemberByPhone(database, store.id, normalizePhone(phone, store.countryCode));
  return { memberClient: createClient(token), member };
}

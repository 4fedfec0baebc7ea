import { eq } from 'drizzle-orm';
import { members } from '../../src/database/schema/index.js';
import { createStore, registerMember } from './factories.js';
import { database } from './testServer.js';

export const TEMPLATE_INPUT = {
  title: '$5 off lunch',
  type: 'amount',
  value: 500,
  minSpend: 0,
  validDays: 7,
  pointsCost: null,
};

export function createCouponTemplate(staffClient, overrides = {}) {
  return staffClient.callOperation('createCouponTemplate', { body: { ...TEMPLATE_INPUT, ...overrides } });
}

/** Creates a store with one member and one coupon template. */
export async function createMarketingStore(templateOverrides = {}) {
  const { ownerClient, store } = await createStore();
  const template = await createCouponTemplate(ownerClient, templateOverrides);
  return { ownerClient, store, template, ...(await registerMember(store)) };
}

export function issueCoupons(staffClient, template, audience = { segment: 'all' }, options = {}) {
  return staffClient.sendRequest('issueCoupons', {
    params: { couponTemplateId: template.id },
    body: audience,
    ...options,
  });
}

export function createAnnouncement(staffClient, overrides = {}, options = {}) {
  return staffClient.callOperation('createAnnouncement', {
    body: { text: 'Noodles are back', pinned: false, send: true, ...overrides },
    ...options,
  });
}

/** `values` are columns of the members table. */
export async function setMemberColumns(member, values) {
  await database.update(members).set(values).where(eq(members.id, member.id));
}

export async function listInboxContents(memberClient) {
  const { entries } = await memberClient.callOperation('listNotifications');
  return entries.map((notification) => notification.content);
}

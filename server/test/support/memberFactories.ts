import { createItem, createStore, registerMember } from './factories.js';
import { advanceOrder, buildOrderInput } from './orderFactories.js';

export const MEMBER_PHONE = '+12025550143';
export const MEMBER_PIN = '481526';

/** Creates a store and Mara Quill, whose `memberClient` is a verified device. `params` holds her memberId. */
export async function createMemberStore(storeOverrides = {}) {
  const { ownerClient, store } = await createStore(storeOverrides);
  const { member, memberClient } = await registerMember(store, { phone: MEMBER_PHONE });
  return { ownerClient, store, member, memberClient, params: { memberId: member.id } };
}

/** Signs in with Mara Quill's phone and another name, which gives an unverified device. */
export async function signInSecondDevice(store) {
  return (await registerMember(store, { phone: MEMBER_PHONE, name: 'Typed Name' })).memberClient;
}

export async function createMemberCode(memberClient) {
  return (await memberClient.callOperation('createMemberCode')).code;
}

export function setMemberPin(memberClient, memberPin = MEMBER_PIN) {
  return memberClient.callOperation('setMemberPin', { body: { memberPin } });
}

/** Tops up 100.00 in cash with a 10.00 bonus, unless overridden. */
export function topUpBalance({ ownerClient, params }, overrides = {}, options = {}) {
  return ownerClient.sendRequest('createTopUp', {
    params,
    body: { amount: 10_000, bonus: 1000, paymentMethod: 'cash', ...overrides },
    ...options,
  });
}

/** Completes a manual order of `total` that the member pays from the balance. */
export async function spendBalance({ ownerClient, member }, total) {
  const item = await createItem(ownerClient, { price: total });
  const order = await ownerClient.callOperation('createManualOrder', {
    body: buildOrderInput(item, { memberId: member.id }),
  });
  await ownerClient.callOperation('payOrderByBalance', {
    params: { orderId: order.id },
    body: { isIdentityConfirmed: true },
  });
  return advanceOrder(ownerClient, order, 'ready', 'completed');
}

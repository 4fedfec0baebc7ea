import sharp from 'sharp';
import { hashMemberPin } from '../../src/domain/memberPin.js';
import { updateMember } from '../../src/modules/members/members.repository.js';
import { createClient, createItem, createStaff, createStore, registerMember, signIn } from './factories.js';
import { createAnnouncement, createCouponTemplate, issueCoupons } from './marketingFactories.js';
import { MEMBER_PHONE, MEMBER_PIN } from './memberFactories.js';
import { advanceOrder, buildOrderInput, payOrder } from './orderFactories.js';
import { requestReservation } from './reservationFactories.js';
import { database } from './testServer.js';

export const PHOTO_FILE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

// scrypt is slow by design, so every populated store shares one hash.
const MEMBER_PIN_HASH = await hashMemberPin(MEMBER_PIN);

async function createOrders({ ownerClient, memberClient, item, diningTableToken }) {
  const createOrder = () =>
    memberClient.callOperation('createOrder', { body: buildOrderInput(item, { mode: 'dine_in', diningTableToken }) });
  const readyOrder = await advanceOrder(ownerClient, await createOrder(), 'accepted', 'ready');
  const settledOrder = await advanceOrder(
    ownerClient,
    await payOrder(ownerClient, await createOrder()),
    'accepted',
    'ready',
    'completed',
  );
  return { orderId: (await createOrder()).id, readyOrderId: readyOrder.id, settledOrderId: settledOrder.id };
}

async function addPointsAndBalance(ownerClient, memberId) {
  const params = { memberId };
  await ownerClient.callOperation('adjustMemberPoints', { params, body: { amount: 100, reason: 'Goodwill' } });
  await ownerClient.callOperation('createTopUp', { params, body: { amount: 5000, paymentMethod: 'cash' } });
  const { entries } = await ownerClient.callOperation('listBalanceTransactions', { params });
  return entries[0].id;
}

/** A member with points, a balance, a memberPin and a verified device. */
async function createMemberWithBalance(ownerClient, store) {
  const member = await ownerClient.callOperation('createMember', {
    body: { name: 'Mara Quill', phone: MEMBER_PHONE, notificationsEnabled: true },
  });
  const topUpId = await addPointsAndBalance(ownerClient, member.id);
  const { memberClient } = await registerMember(store, { phone: MEMBER_PHONE });
  const { code } = await memberClient.callOperation('createMemberCode');
  await ownerClient.callOperation('verifyMemberDevice', {
    params: { memberId: member.id },
    body: { memberCode: code },
  });
  await updateMember(database, store.id, member.id, { memberPinHash: MEMBER_PIN_HASH });
  return { memberClient, memberId: member.id, topUpId };
}

/** Creates a store that holds one of every kind of record. `ids` are named as the path parameters are. */
export async function createPopulatedStore() {
  const { ownerClient, store } = await createStore();
  const { memberClient, memberId, topUpId } = await createMemberWithBalance(ownerClient, store);
  const item = await createItem(ownerClient);
  await ownerClient.callOperation('setItemPhoto', { params: { itemId: item.id }, file: PHOTO_FILE });
  const [{ photo }] = (await ownerClient.callOperation('getEditableMenu')).items;
  const diningTable = await ownerClient.callOperation('createDiningTable', { body: { label: '6' } });
  const diningTableToken = new URL(diningTable.url).searchParams.get('table');
  const template = await createCouponTemplate(ownerClient, { pointsCost: 10 });
  await issueCoupons(ownerClient, template);
  const role = await ownerClient.callOperation('createRole', { body: { name: 'Runner', permissions: [] } });
  const invite = await ownerClient.callOperation('createInvite', { body: { roleId: role.id } });
  const ids = {
    ...(await createOrders({ ownerClient, memberClient, item, diningTableToken })),
    announcementId: (await createAnnouncement(ownerClient, { send: false })).id,
    categoryId: (await ownerClient.callOperation('createCategory', { body: { name: 'Drinks' } })).id,
    couponId: (await memberClient.callOperation('listMemberCoupons'))[0].id,
    couponTemplateId: template.id,
    diningTableId: diningTable.id,
    inviteId: invite.id,
    itemId: item.id,
    ledgerEntryId: (
      await ownerClient.callOperation('createLedgerEntry', {
        body: { amount: 4500, category: 'rent', paymentMethod: 'card' },
      })
    ).id,
    memberId,
    reservationId: (await requestReservation(memberClient)).body.id,
    roleId: role.id,
    staffId: (await createStaff(store, [])).staff.id,
    topUpId,
  };
  const publicParams = {
    storeSlug: store.slug,
    diningTableToken,
    displayToken: (await ownerClient.callOperation('getDisplayLink')).url.split('/').at(-1),
    photoId: photo.thumbnailPath.split('/').at(-2),
  };
  const { code: memberCode } = await memberClient.callOperation('createMemberCode');
  return { ownerClient, memberClient, store, ids, publicParams, memberCode, inviteCode: invite.code };
}

/** A client that the route's access rule admits. */
export async function getAdmittedClient({ accessRule }, { ownerClient, memberClient }) {
  const clientFactories = { public: createClient, user: signIn, member: () => memberClient };
  return clientFactories[accessRule]?.() ?? ownerClient;
}

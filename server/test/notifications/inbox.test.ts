import { describe, expect, it } from 'vitest';
import { registerMember } from '../support/factories.js';
import {
  createAnnouncement,
  createMarketingStore,
  issueCoupons,
  listInboxContents,
  setMemberColumns,
} from '../support/marketingFactories.js';
import { advanceOrder, buildOrderInput, createPendingOrder } from '../support/orderFactories.js';

it('lists the newest notification first', async () => {
  const { ownerClient, memberClient } = await createMarketingStore();
  await createAnnouncement(ownerClient, { text: 'First' });
  await createAnnouncement(ownerClient, { text: 'Second' });

  expect(await listInboxContents(memberClient)).toMatchObject([{ text: 'Second' }, { text: 'First' }]);
});

it('leaves notifications after maxNotificationId unread', async () => {
  const { ownerClient, memberClient } = await createMarketingStore();
  await createAnnouncement(ownerClient);
  const { entries } = await memberClient.callOperation('listNotifications');
  await createAnnouncement(ownerClient);

  await memberClient.callOperation('markNotificationsRead', { body: { maxNotificationId: entries[0].id } });

  expect(await memberClient.callOperation('getInboxSummary')).toEqual({ unreadCount: 1 });
});

describe('an unverified device', () => {
  it("does not see notifications of another device's order", async () => {
    const { ownerClient, store, member, order } = await createPendingOrder();
    await advanceOrder(ownerClient, order, 'accepted');

    const { memberClient } = await registerMember(store, { phone: member.phone });

    expect(await listInboxContents(memberClient)).toEqual([]);
  });

  it('sees notifications of its own order', async () => {
    const { ownerClient, store, member, item } = await createPendingOrder();
    const { memberClient } = await registerMember(store, { phone: member.phone });
    const order = await memberClient.callOperation('createOrder', { body: buildOrderInput(item) });

    await advanceOrder(ownerClient, order, 'accepted');

    expect(await listInboxContents(memberClient)).toMatchObject([
      { type: 'order_status', number: 2, status: 'accepted' },
    ]);
  });

  it.each([
    [null, ['announcement', 'coupon_issued']],
    ['hash', ['announcement']],
  ])('with memberPinHash %s sees %j', async (memberPinHash, expectedTypes) => {
    const { ownerClient, store, template, member } = await createMarketingStore();
    await setMemberColumns(member, { memberPinHash });
    await issueCoupons(ownerClient, template);
    await createAnnouncement(ownerClient);

    const { memberClient } = await registerMember(store, { phone: member.phone });

    expect((await listInboxContents(memberClient)).map((content) => content.type)).toEqual(expectedTypes);
  });

  it('cannot mark a hidden notification as read', async () => {
    const { ownerClient, store, member, memberClient, order } = await createPendingOrder();
    await advanceOrder(ownerClient, order, 'accepted');
    const { memberClient: unverifiedClient } = await registerMember(store, { phone: member.phone });

    await unverifiedClient.callOperation('markNotificationsRead', {
      body: { maxNotificationId: Number.MAX_SAFE_INTEGER },
    });

    expect(await memberClient.callOperation('getInboxSummary')).toEqual({ unreadCount: 1 });
  });
});

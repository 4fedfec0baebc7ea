import { describe, expect, it, vi } from 'vitest';
import { createStaff, registerMember } from '../support/factories.js';
import {
  createMarketingStore,
  issueCoupons,
  listInboxContents,
  setMemberColumns,
} from '../support/marketingFactories.js';
import { advanceOrder, buildOrderInput, createOrderingStore } from '../support/orderFactories.js';
import { clock, context, pushSender } from '../support/testServer.js';

async function createStoreWithCompletedOrders(orderCount) {
  const fixture = await createOrderingStore();
  for (let index = 0; index < orderCount; index += 1) {
    const order = await fixture.memberClient.callOperation('createOrder', { body: buildOrderInput(fixture.item) });
    await advanceOrder(fixture.ownerClient, order, 'accepted', 'ready', 'completed');
  }
  return fixture;
}

async function getSegmentCountsAt(time, store) {
  clock.setTime(time);
  const { staffClient } = await createStaff(store, ['marketing.send']);
  return staffClient.callOperation('getSegmentCounts');
}

describe('3 members of whom one has notifications disabled', () => {
  async function issueToThreeMembers() {
    const { ownerClient, store, template, member } = await createMarketingStore();
    await Promise.all([registerMember(store), registerMember(store)]);
    await setMemberColumns(member, { notificationsEnabled: false });
    return issueCoupons(ownerClient, template);
  }

  it('are reported as 3 recipients and 2 pushes', async () => {
    expect((await issueToThreeMembers()).body).toMatchObject({ recipientCount: 3, pushCount: 2 });
  });

  it('receive 2 pushes', async () => {
    await issueToThreeMembers();

    expect(pushSender.pushes).toHaveLength(2);
  });
});

it('writes to the inbox of a member whose notifications are disabled', async () => {
  const { ownerClient, template, member, memberClient } = await createMarketingStore();
  await setMemberColumns(member, { notificationsEnabled: false });

  await issueCoupons(ownerClient, template);

  expect(await listInboxContents(memberClient)).toEqual([
    { type: 'coupon_issued', title: '$5 off lunch', expiresAt: '2027-02-09T05:00:00.000Z' },
  ]);
});

describe('concurrent requests with the same Idempotency-Key', () => {
  async function issueConcurrently() {
    const fixture = await createMarketingStore();
    const sendRequest = () =>
      issueCoupons(fixture.ownerClient, fixture.template, { segment: 'all' }, { idempotencyKey: 'key-1' });
    await Promise.all([sendRequest(), sendRequest()]);
    return fixture;
  }

  it('create one coupon', async () => {
    const { memberClient } = await issueConcurrently();

    expect(await memberClient.callOperation('listMemberCoupons')).toHaveLength(1);
  });

  it('send one push', async () => {
    await issueConcurrently();

    expect(pushSender.pushes).toHaveLength(1);
  });
});

it('issues the coupon when the PushSender throws', async () => {
  const { ownerClient, template } = await createMarketingStore();
  vi.spyOn(pushSender, 'send').mockRejectedValue(new Error('connection refused'));

  const response = await issueCoupons(ownerClient, template);

  expect(response.body).toMatchObject({ recipientCount: 1, pushCount: 0 });
});

it('responds while the PushSender call is pending', async () => {
  const { ownerClient, template } = await createMarketingStore();
  let resolvePush;
  vi.spyOn(pushSender, 'send').mockReturnValue(new Promise((resolve) => (resolvePush = resolve)));

  const response = await issueCoupons(ownerClient, template);
  resolvePush([]);

  expect(response.body).toMatchObject({ recipientCount: 1, pushCount: 0 });
});

it('reports no pushes without a PushSender', async () => {
  const { ownerClient, template } = await createMarketingStore();
  vi.spyOn(context, 'pushSender', 'get').mockReturnValue(null);

  expect((await issueCoupons(ownerClient, template)).body).toMatchObject({ recipientCount: 1, pushCount: 0 });
});

it("responds 404 for another store's template", async () => {
  const { template } = await createMarketingStore();
  const { ownerClient } = await createMarketingStore();

  expect((await issueCoupons(ownerClient, template)).status).toBe(404);
});

describe('segments', () => {
  it('issues nothing to a member who is not selected', async () => {
    const { ownerClient, store, template, memberClient } = await createMarketingStore();
    const { member } = await registerMember(store);

    await issueCoupons(ownerClient, template, { segment: 'selected', memberIds: [member.id] });

    expect(await memberClient.callOperation('listMemberCoupons')).toEqual([]);
  });

  it('issues one coupon to a member who is selected twice', async () => {
    const { ownerClient, template, member, memberClient } = await createMarketingStore();

    await issueCoupons(ownerClient, template, { segment: 'selected', memberIds: [member.id, member.id] });

    expect(await memberClient.callOperation('listMemberCoupons')).toHaveLength(1);
  });

  it("responds 404 when another store's member is selected", async () => {
    const { member } = await createMarketingStore();
    const { ownerClient, template } = await createMarketingStore();

    expect((await issueCoupons(ownerClient, template, { segment: 'selected', memberIds: [member.id] })).status).toBe(
      404,
    );
  });

  it('refuses a segment without members', async () => {
    const { ownerClient, template } = await createMarketingStore();

    expect((await issueCoupons(ownerClient, template, { segment: 'inactive' })).body.code).toBe('SEGMENT_EMPTY');
  });

  it('excludes deleted members', async () => {
    const { ownerClient, member } = await createMarketingStore();
    await setMemberColumns(member, { deletedAt: clock.now() });

    expect((await ownerClient.callOperation('getSegmentCounts')).all).toBe(0);
  });

  it('does not count an imported member as new', async () => {
    const { ownerClient, member } = await createMarketingStore();
    await setMemberColumns(member, { source: 'import' });

    expect((await ownerClient.callOperation('getSegmentCounts')).new).toBe(0);
  });

  it.each([
    ['2027-03-03T17:00:00Z', 1],
    ['2027-03-04T17:00:00Z', 0],
  ])('counts a member who joined on 2027-02-01 at %s as %i new', async (time, expectedCount) => {
    const { store } = await createMarketingStore();

    expect((await getSegmentCountsAt(time, store)).new).toBe(expectedCount);
  });

  it.each([
    ['2027-03-02T17:00:00Z', 0],
    ['2027-03-03T17:00:00Z', 1],
  ])('counts a member who last ordered on 2027-02-01 at %s as %i inactive', async (time, expectedCount) => {
    const { store } = await createStoreWithCompletedOrders(1);

    expect((await getSegmentCountsAt(time, store)).inactive).toBe(expectedCount);
  });

  it.each([
    [2, '2027-02-01T17:00:00Z', 0],
    [3, '2027-05-02T17:00:00Z', 1],
    [3, '2027-05-03T17:00:00Z', 0],
  ])('counts a member with %i orders on 2027-02-01 at %s as %i frequent', async (orderCount, time, expectedCount) => {
    const { store } = await createStoreWithCompletedOrders(orderCount);

    expect((await getSegmentCountsAt(time, store)).frequent).toBe(expectedCount);
  });
});

import { describe, expect, it } from 'vitest';
import { registerMember } from '../support/factories.js';
import {
  createCouponTemplate,
  createMarketingStore,
  issueCoupons,
  setMemberColumns,
} from '../support/marketingFactories.js';

async function createRewardStore(memberValues = {}) {
  const fixture = await createMarketingStore({ pointsCost: 100 });
  await setMemberColumns(fixture.member, { points: 150, memberPinHash: 'hash', ...memberValues });
  return fixture;
}

function redeemReward(memberClient, template, { expectedPointsCost = 100, ...options } = {}) {
  return memberClient.sendRequest('redeemReward', {
    params: { couponTemplateId: template.id },
    body: { expectedPointsCost },
    ...options,
  });
}

it('lists only templates with a pointsCost, lowest first', async () => {
  const { ownerClient, memberClient } = await createRewardStore();
  await createCouponTemplate(ownerClient);
  await createCouponTemplate(ownerClient, { pointsCost: 50 });

  expect((await memberClient.callOperation('getRewardCatalog')).rewards).toMatchObject([
    { pointsCost: 50 },
    { pointsCost: 100 },
  ]);
});

it('returns the coupon of a redeemed reward', async () => {
  const { template, memberClient } = await createRewardStore();

  const response = await redeemReward(memberClient, template);

  expect(response.body).toMatchObject({ title: '$5 off lunch', status: 'issued' });
});

it('leaves 50 of 150 points after a redemption of 100', async () => {
  const { template, memberClient } = await createRewardStore();

  await redeemReward(memberClient, template);

  expect((await memberClient.callOperation('getRewardCatalog')).points).toBe(50);
});

it('accepts one of two concurrent redemptions of 100 from 150 points', async () => {
  const { template, memberClient } = await createRewardStore();

  const responses = await Promise.all([redeemReward(memberClient, template), redeemReward(memberClient, template)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it('deducts the points once when a redemption is repeated with its Idempotency-Key', async () => {
  const { template, memberClient } = await createRewardStore({ points: 300 });
  await redeemReward(memberClient, template, { idempotencyKey: 'key-1' });

  await redeemReward(memberClient, template, { idempotencyKey: 'key-1' });

  expect((await memberClient.callOperation('getRewardCatalog')).points).toBe(200);
});

it('refuses a redemption whose expectedPointsCost is outdated', async () => {
  const { template, memberClient } = await createRewardStore();

  expect((await redeemReward(memberClient, template, { expectedPointsCost: 80 })).body.code).toBe(
    'REWARD_COST_CHANGED',
  );
});

it('responds 404 for a template without a pointsCost', async () => {
  const { ownerClient, memberClient } = await createRewardStore();

  expect((await redeemReward(memberClient, await createCouponTemplate(ownerClient))).status).toBe(404);
});

it('refuses a redemption until the member sets a memberPin', async () => {
  const { template, memberClient } = await createRewardStore({ memberPinHash: null });

  expect((await redeemReward(memberClient, template)).body.code).toBe('REWARD_REQUIRES_MEMBER_PIN');
});

describe('an unverified device', () => {
  it('cannot redeem points', async () => {
    const { store, template, member } = await createRewardStore();
    const { memberClient } = await registerMember(store, { phone: member.phone });

    expect((await redeemReward(memberClient, template)).body.code).toBe('DEVICE_NOT_VERIFIED');
  });

  it.each([
    [150, null],
    [null, 'hash'],
  ])('sees points %s when memberPinHash is %s', async (expectedPoints, memberPinHash) => {
    const { store, member } = await createRewardStore({ memberPinHash });
    const { memberClient } = await registerMember(store, { phone: member.phone });

    expect((await memberClient.callOperation('getRewardCatalog')).points).toBe(expectedPoints);
  });

  it.each([
    [1, null],
    [0, 'hash'],
  ])('sees %i coupons when memberPinHash is %s', async (expectedCount, memberPinHash) => {
    const { ownerClient, store, template, member } = await createRewardStore({ memberPinHash });
    await issueCoupons(ownerClient, template);
    const { memberClient } = await registerMember(store, { phone: member.phone });

    expect(await memberClient.callOperation('listMemberCoupons')).toHaveLength(expectedCount);
  });
});

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { coupons } from '../../src/database/schema/index.js';
import { expireCoupons, sendCouponReminders } from '../../src/modules/coupons/coupons.jobs.js';
import { createMarketingStore, issueCoupons, listInboxContents } from '../support/marketingFactories.js';
import { clock, context, database } from '../support/testServer.js';

async function createIssuedCoupon(validDays = 7) {
  const fixture = await createMarketingStore({ validDays });
  await issueCoupons(fixture.ownerClient, fixture.template);
  return fixture;
}

async function listRemindersAfterJob(time, memberClient) {
  clock.setTime(time);
  await sendCouponReminders(context);
  return (await listInboxContents(memberClient)).filter((content) => content.type === 'coupon_expiring');
}

describe('a coupon issued on 2027-02-01 with validDays 7', () => {
  it.each([
    ['issued', '2027-02-08T23:59:00-05:00'],
    ['expired', '2027-02-09T00:00:00-05:00'],
  ])('is listed as %s at %s without the expiry job', async (status, time) => {
    const { memberClient } = await createIssuedCoupon();

    clock.setTime(time);

    expect(await memberClient.callOperation('listMemberCoupons')).toMatchObject([
      { status, lastValidDate: '2027-02-08' },
    ]);
  });

  it.each([
    ['issued', '2027-02-08T23:59:00-05:00'],
    ['expired', '2027-02-09T00:00:00-05:00'],
  ])('is stored as %s after the expiry job runs at %s', async (status, time) => {
    const { member } = await createIssuedCoupon();
    clock.setTime(time);

    await expireCoupons(context);

    expect(await database.select().from(coupons).where(eq(coupons.memberId, member.id))).toMatchObject([{ status }]);
  });

  it.each([
    [0, '2027-02-06T23:00:00-05:00'],
    [0, '2027-02-07T08:00:00-05:00'],
    [1, '2027-02-07T09:00:00-05:00'],
    [0, '2027-02-09T09:00:00-05:00'],
  ])('gets %i reminders from a job run at %s', async (expectedCount, time) => {
    const { memberClient } = await createIssuedCoupon();

    expect(await listRemindersAfterJob(time, memberClient)).toHaveLength(expectedCount);
  });

  it('gets one reminder from two job runs', async () => {
    const { memberClient } = await createIssuedCoupon();
    await listRemindersAfterJob('2027-02-07T09:00:00-05:00', memberClient);

    expect(await listRemindersAfterJob('2027-02-07T10:00:00-05:00', memberClient)).toEqual([
      { type: 'coupon_expiring', title: '$5 off lunch', expiresAt: '2027-02-09T05:00:00.000Z' },
    ]);
  });

  it('gets no reminder once used', async () => {
    const { member, memberClient } = await createIssuedCoupon();
    await database.update(coupons).set({ status: 'used' }).where(eq(coupons.memberId, member.id));

    expect(await listRemindersAfterJob('2027-02-07T09:00:00-05:00', memberClient)).toEqual([]);
  });
});

it('sends no reminder for a coupon that is issued less than 2 days before it expires', async () => {
  const { memberClient } = await createIssuedCoupon(1);

  expect(await listRemindersAfterJob('2027-02-01T13:00:00-05:00', memberClient)).toEqual([]);
});

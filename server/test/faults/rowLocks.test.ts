import { expect, it } from 'vitest';
import { runTransaction } from '../../src/database/transaction.js';
import { expireCoupons, sendCouponReminders } from '../../src/modules/coupons/coupons.jobs.js';
import { lockMemberRecords } from '../../src/modules/members/memberAnonymization.repository.js';
import { createMarketingStore, issueCoupons } from '../support/marketingFactories.js';
import { clock, context, database } from '../support/testServer.js';

it.each([
  ['sendCouponReminders', sendCouponReminders, '2027-02-07T09:00:00-05:00'],
  ['expireCoupons', expireCoupons, '2027-02-09T00:00:00-05:00'],
])("finishes %s while a member's deletion holds the lock on a due coupon", async (_jobName, runJob, time) => {
  const { ownerClient, store, template, member } = await createMarketingStore({ validDays: 7 });
  await issueCoupons(ownerClient, template);
  clock.setTime(time);

  const completion = runTransaction(database, async (transaction) => {
    await lockMemberRecords(transaction, store.id, member.id);
    await runJob(context);
  });

  await expect(completion).resolves.toBeUndefined();
});

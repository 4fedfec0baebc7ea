import { describe, expect, it } from 'vitest';
import { runAutomations } from '../../src/modules/automations/automations.jobs.js';
import { registerMember } from '../support/factories.js';
import { createMarketingStore, listInboxContents, setMemberColumns } from '../support/marketingFactories.js';
import { clock, context } from '../support/testServer.js';

function setAutomation(staffClient, trigger, template, enabled = true) {
  return staffClient.sendRequest('setAutomation', {
    params: { trigger },
    body: { enabled, couponTemplateId: template.id },
  });
}

async function createAutomation(trigger, { enabled = true, birthday = null } = {}) {
  const fixture = await createMarketingStore();
  await setAutomation(fixture.ownerClient, trigger, fixture.template, enabled);
  await setMemberColumns(fixture.member, { birthday });
  return fixture;
}

async function runAutomationsAt(time) {
  clock.setTime(time);
  await runAutomations(context);
}

it("responds 404 for another store's template", async () => {
  const { template } = await createMarketingStore();
  const { ownerClient } = await createMarketingStore();

  expect((await setAutomation(ownerClient, 'joined', template)).status).toBe(404);
});

it('lists the trigger with its template', async () => {
  const { ownerClient } = await createAutomation('birthday');

  expect(await ownerClient.callOperation('listCouponTemplates')).toMatchObject([{ automationTriggers: ['birthday'] }]);
});

it('reports an automation as disabled once its template is archived', async () => {
  const { ownerClient, template } = await createAutomation('joined');

  await ownerClient.callOperation('archiveCouponTemplate', { params: { couponTemplateId: template.id } });

  expect(await ownerClient.callOperation('listAutomations')).toContainEqual({
    trigger: 'joined',
    enabled: false,
    couponTemplateId: null,
  });
});

describe('joined', () => {
  it.each([
    [1, true],
    [0, false],
  ])('issues %i coupons to a new member when enabled is %s', async (expectedCount, enabled) => {
    const { store } = await createAutomation('joined', { enabled });

    const { memberClient } = await registerMember(store);

    expect(await memberClient.callOperation('listMemberCoupons')).toHaveLength(expectedCount);
  });

  it('issues no second coupon when the phone registers again', async () => {
    const { store } = await createAutomation('joined');
    const { member } = await registerMember(store);

    const { memberClient } = await registerMember(store, { phone: member.phone });

    expect(await memberClient.callOperation('listMemberCoupons')).toHaveLength(1);
  });
});

describe('birthday', () => {
  it.each([
    [0, '03-10', '2027-03-09T23:00:00-05:00'],
    [0, '03-10', '2027-03-10T08:00:00-05:00'],
    [1, '03-10', '2027-03-10T09:00:00-05:00'],
    [1, '02-29', '2027-02-28T09:00:00-05:00'],
    [0, '02-29', '2028-02-28T09:00:00-05:00'],
    [1, '02-29', '2028-02-29T09:00:00-05:00'],
  ])('issues %i coupons for birthday %s at %s', async (expectedCount, birthday, time) => {
    const { memberClient } = await createAutomation('birthday', { birthday });

    await runAutomationsAt(time);

    expect(await memberClient.callOperation('listMemberCoupons')).toHaveLength(expectedCount);
  });

  it('notifies once when two jobs run concurrently', async () => {
    const { memberClient } = await createAutomation('birthday', { birthday: '02-01' });

    await Promise.all([runAutomations(context), runAutomations(context)]);

    expect(await listInboxContents(memberClient)).toHaveLength(1);
  });

  it('issues no second coupon in a year after the birthday is changed', async () => {
    const { member, memberClient } = await createAutomation('birthday', { birthday: '03-10' });
    await runAutomationsAt('2027-03-10T17:00:00Z');
    await setMemberColumns(member, { birthday: '03-11' });

    await runAutomationsAt('2027-03-11T17:00:00Z');

    expect(await memberClient.callOperation('listMemberCoupons')).toHaveLength(1);
  });

  it('issues another coupon in the next year', async () => {
    const { memberClient } = await createAutomation('birthday', { birthday: '03-10' });
    await runAutomationsAt('2027-03-10T17:00:00Z');

    await runAutomationsAt('2028-03-10T17:00:00Z');

    expect(await memberClient.callOperation('listMemberCoupons')).toHaveLength(2);
  });
});

describe('inactive', () => {
  it('issues no coupon after 29 days', async () => {
    const { memberClient } = await createAutomation('inactive');

    await runAutomationsAt('2027-03-02T17:00:00Z');

    expect(await memberClient.callOperation('listMemberCoupons')).toHaveLength(0);
  });

  it('issues one coupon for one period of inactivity, however long', async () => {
    const { memberClient } = await createAutomation('inactive');
    await runAutomationsAt('2027-03-03T17:00:00Z');

    await runAutomationsAt('2027-06-01T17:00:00Z');

    expect(await memberClient.callOperation('listMemberCoupons')).toMatchObject([{ lastValidDate: '2027-03-10' }]);
  });

  it('issues another coupon 30 days after a later visit', async () => {
    const { member, memberClient } = await createAutomation('inactive');
    await runAutomationsAt('2027-03-03T17:00:00Z');
    await setMemberColumns(member, { lastVisitAt: new Date('2027-03-05T17:00:00Z') });

    await runAutomationsAt('2027-04-04T17:00:00Z');

    expect(await memberClient.callOperation('listMemberCoupons')).toHaveLength(2);
  });
});

import { expect, it } from 'vitest';
import { createItem, registerMember } from '../support/factories.js';
import {
  createCouponTemplate,
  createMarketingStore,
  issueCoupons,
  TEMPLATE_INPUT,
} from '../support/marketingFactories.js';
import { advanceOrder, buildOrderInput, payOrder } from '../support/orderFactories.js';

it('refuses a percentage above 100', async () => {
  const { ownerClient } = await createMarketingStore();

  const response = await ownerClient.sendRequest('createCouponTemplate', {
    body: { ...TEMPLATE_INPUT, type: 'percent', value: 101 },
  });

  expect(response.body.code).toBe('VALIDATION_FAILED');
});

it('keeps the terms of an issued coupon when its template is edited', async () => {
  const { ownerClient, template, memberClient } = await createMarketingStore();
  await issueCoupons(ownerClient, template);

  await ownerClient.callOperation('updateCouponTemplate', {
    params: { couponTemplateId: template.id },
    body: { ...TEMPLATE_INPUT, title: '$1 off', value: 100, minSpend: 9000 },
  });

  expect(await memberClient.callOperation('listMemberCoupons')).toMatchObject([
    { title: '$5 off lunch', value: 500, minSpend: 0 },
  ]);
});

it('keeps an issued coupon usable when its template is archived', async () => {
  const { ownerClient, template, memberClient } = await createMarketingStore();
  await issueCoupons(ownerClient, template);

  await ownerClient.callOperation('archiveCouponTemplate', { params: { couponTemplateId: template.id } });

  expect(await memberClient.callOperation('listMemberCoupons')).toMatchObject([{ status: 'issued' }]);
});

it('omits an archived template from the list', async () => {
  const { ownerClient, template } = await createMarketingStore();

  await ownerClient.callOperation('archiveCouponTemplate', { params: { couponTemplateId: template.id } });

  expect(await ownerClient.callOperation('listCouponTemplates')).toEqual([]);
});

it("responds 404 to an edit of another store's template", async () => {
  const { template } = await createMarketingStore();
  const { ownerClient } = await createMarketingStore();

  const response = await ownerClient.sendRequest('updateCouponTemplate', {
    params: { couponTemplateId: template.id },
    body: TEMPLATE_INPUT,
  });

  expect(response.status).toBe(404);
});

it('reports 2 issued, 1 used and sales of 2500 after one settled order', async () => {
  const { ownerClient, store, template, memberClient } = await createMarketingStore();
  await registerMember(store);
  await issueCoupons(ownerClient, template);
  const [coupon] = await memberClient.callOperation('listMemberCoupons');
  const item = await createItem(ownerClient, { price: 3000 });
  const order = await memberClient.callOperation('createOrder', {
    body: buildOrderInput(item, { couponId: coupon.id, expectedTotal: 2500 }),
  });
  await payOrder(ownerClient, order);

  await advanceOrder(ownerClient, order, 'accepted', 'ready', 'completed');

  expect(await ownerClient.callOperation('listCouponTemplates')).toMatchObject([
    { issuedCount: 2, usedCount: 1, salesTotal: 2500, lastSegment: 'all' },
  ]);
});

it("does not count another template's coupons", async () => {
  const { ownerClient, template } = await createMarketingStore();
  await issueCoupons(ownerClient, template);

  expect(await createCouponTemplate(ownerClient)).toMatchObject({ issuedCount: 0, lastSegment: null });
});

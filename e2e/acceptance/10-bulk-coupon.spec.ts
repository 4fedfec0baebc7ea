import { randomUUID } from 'node:crypto';
import { createStore, registerMember } from '../support/factories';
import { expect, test } from '../support/fixtures';

test('issuing a coupon to 3 members, one with notifications disabled, creates 3 coupons and sends 2 pushes', async ({
  request,
  openStaffApp,
}) => {
  const { ownerClient, store } = await createStore(request, { name: `Store ${randomUUID()}` });
  await registerMember(request, store, { phone: '202 555 0101' });
  await registerMember(request, store, { phone: '202 555 0102' });
  await ownerClient.callOperation('createMember', {
    body: { name: 'Teo Varn', phone: '202 555 0103', birthday: null, notificationsEnabled: false },
  });
  const page = await openStaffApp(ownerClient, '/marketing');
  await page.getByRole('button', { name: 'New coupon' }).first().click();
  await page.getByLabel('Coupon name').fill('$5 off lunch');
  await page.getByLabel('Discount').fill('5');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByRole('button', { name: 'Issue', exact: true }).click();
  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: / 3 coupons$/ }).click();

  await expect(page.getByText('Delivered to 3 inboxes · 2 push notices sent')).toBeVisible();
  expect(await ownerClient.callOperation('listCouponTemplates')).toMatchObject([{ issuedCount: 3 }]);
  const pushes = await (await request.get('/dev/pushes', { maxRetries: 1 })).json();
  expect(pushes.filter((push) => push.title === store.name)).toHaveLength(2);
});

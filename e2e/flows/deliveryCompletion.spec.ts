import { expect, test } from '../support/fixtures';
import { createDeliveryOrder } from '../support/orderFactories';

test('staff take a delivery from Accept to payment and completion', async ({
  request,
  openStaffApp,
  openMemberPage,
}) => {
  const { ownerClient, store, memberClient, order } = await createDeliveryOrder(request);
  const memberPage = await openMemberPage(store, memberClient, `/orders/${order.id}`);
  const page = await openStaffApp(ownerClient);

  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Ready', exact: true }).click();
  await page.getByRole('button', { name: 'Out for delivery' }).click();
  await memberPage.getByRole('heading', { name: 'On its way' }).waitFor();
  await page.getByRole('button', { name: 'Complete', exact: true }).click();
  await page.getByRole('button', { name: 'Record payment' }).click();
  await page.getByRole('button', { name: 'Confirm $8.50' }).click();

  await expect(page.getByRole('button', { name: '1 completed today' })).toContainText('$8.50');
  await expect(memberPage.getByRole('heading', { name: 'Delivered' })).toBeVisible();
});

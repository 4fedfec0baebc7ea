import { chooseMenuAction } from '../support/actionMenu';
import { advanceOrder, createPendingOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { addMemberBalance, createPaidOrder, createTableWithOrders } from '../support/orderFactories';

test('refunding 10.50 of 48.00 leaves the member 37 points', async ({ request, openStaffApp }) => {
  const { ownerClient, order } = await createPaidOrder(request, 'accepted', 'ready', 'completed');
  const page = await openStaffApp(ownerClient, `/orders/${order.id}`);

  await page.getByRole('button', { name: 'Refund' }).click();
  await page.getByLabel('Amount to refund').fill('10.50');
  await page.getByRole('radio', { name: 'Wrong item' }).click();
  await page.getByRole('button', { name: 'Refund $10.50' }).click();

  await expect(page.getByText('37 points')).toBeVisible();
  await expect(page.getByText('Part refunded')).toBeVisible();
});

test('an order from a verified device is paid by balance without a code', async ({ request, openStaffApp }) => {
  const fixture = await createPendingOrder(request);
  await addMemberBalance(fixture, 5000);
  const page = await openStaffApp(fixture.ownerClient, `/orders/${fixture.order.id}`);

  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Record payment' }).click();
  await page.getByRole('radio', { name: 'Balance' }).click();
  await page.getByRole('button', { name: 'Confirm $8.50' }).click();

  await expect(page.getByText('$8.50 · Balance')).toBeVisible();
});

test('an uncollected order is written off with a reason', async ({ request, openStaffApp }) => {
  const { ownerClient, order } = await createPendingOrder(request);
  await advanceOrder(ownerClient, order, 'accepted', 'ready');
  const page = await openStaffApp(ownerClient, `/orders/${order.id}`);

  await page.getByRole('button', { name: 'More actions' }).click();
  await chooseMenuAction(page, 'Write off');
  await page.getByRole('radio', { name: 'Never collected' }).click();
  await page.getByRole('button', { name: 'Write off $8.50' }).click();

  await expect(page.getByText('Written off · Sam Okoro')).toBeVisible();
});

test('a table bill pays three orders as one payment of 40.90', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createTableWithOrders(request);
  const page = await openStaffApp(ownerClient, '/table-bills');

  await page.getByRole('button', { name: 'Pay $40.90' }).click();
  await page.getByRole('button', { name: 'Confirm $40.90' }).click();

  await expect(page.getByText('No open table bills')).toBeVisible();
});

test('a deselected order stays on the table bill', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createTableWithOrders(request);
  const page = await openStaffApp(ownerClient, '/table-bills');

  await page.getByRole('checkbox', { name: '003' }).click();
  await page.getByRole('button', { name: 'Pay $31.00' }).click();
  await page.getByRole('button', { name: 'Confirm $31.00' }).click();

  await expect(page.getByText('1 table · $9.90 unpaid')).toBeVisible();
});

import { expect, test } from '../support/fixtures';
import { createPaidOrder } from '../support/orderFactories';

async function completeOrderOnBoard(page) {
  await page.getByRole('button', { name: 'Ready', exact: true }).click();
  await page.getByRole('button', { name: 'Complete', exact: true }).click();
  await page.getByText('1 completed today').waitFor();
}

test('completing a paid order of 48.00 writes an income entry of 48.00', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createPaidOrder(request, 'accepted');
  const page = await openStaffApp(ownerClient);

  await completeOrderOnBoard(page);

  const accountsPage = await openStaffApp(ownerClient, '/accounts');
  await expect(accountsPage.getByRole('button', { name: /Order 001/ })).toContainText('$48.00');
});

test('completing a paid order of 48.00 gives the member 48 points', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createPaidOrder(request, 'accepted');
  const page = await openStaffApp(ownerClient);

  await completeOrderOnBoard(page);

  await page.getByText('1 completed today').click();
  await page.getByText('001 · Mara Quill').click();
  await expect(page.getByText('48 points')).toBeVisible();
});

test('completing a paid order of 48.00 updates the reports', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createPaidOrder(request, 'accepted');
  const page = await openStaffApp(ownerClient, '/reports');
  const revenueTile = page.getByText('Revenue', { exact: true }).first().locator('..');
  await expect(revenueTile).toContainText('$0');
  await page.getByRole('tab', { name: 'Orders' }).click();

  await completeOrderOnBoard(page);

  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(revenueTile).toContainText('$48');
});

import { createExpense, createStoreWithIncome } from '../support/ledgerFactories';
import { expect, test } from '../support/fixtures';

test('an added expense lowers the net total', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStoreWithIncome(request);
  const page = await openStaffApp(ownerClient, '/accounts');

  await page.getByRole('button', { name: 'Add expense' }).click();
  await page.getByLabel('Amount').fill('12,50');
  await page.getByRole('radio', { name: 'Supplies' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('$35.50')).toBeVisible();
});

test('an edited expense shows its new amount', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStoreWithIncome(request);
  await createExpense(ownerClient);
  const page = await openStaffApp(ownerClient, '/accounts');

  await page.getByRole('button', { name: /Napkins/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Amount').fill('20');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Napkins/ })).toContainText('−$20.00');
});

test('a deleted expense leaves the list', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStoreWithIncome(request);
  await createExpense(ownerClient);
  const page = await openStaffApp(ownerClient, '/accounts');

  await page.getByRole('button', { name: /Napkins/ }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Napkins')).toHaveCount(0);
});

test('a closed day appears in the history with its difference', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStoreWithIncome(request);
  await createExpense(ownerClient, { amount: 1250 });
  const page = await openStaffApp(ownerClient, '/close-day');

  await page.getByLabel('Opening cash').fill('200');
  await page.getByLabel('Counted cash').fill('233');
  await page.getByRole('button', { name: 'Close today' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Close day' }).click();
  await page.getByRole('heading', { name: 'Saved count' }).waitFor();
  await page.getByRole('radio', { name: 'History' }).click();

  await expect(page.getByRole('button', { name: /Sam Okoro/ })).toContainText('$2.50 short');
});

test("the previous day's report shows that day's profit", async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStoreWithIncome(request);
  const { yesterday } = await ownerClient.callOperation('getDaySummary');
  await createExpense(ownerClient, { amount: 1250, businessDate: yesterday });
  const page = await openStaffApp(ownerClient, '/reports');

  await page.getByRole('radio', { name: 'Day' }).click();
  await page.getByRole('button', { name: 'Previous period' }).click();

  await expect(page.getByText('$48.00')).toHaveCount(0);
  await expect(page.getByText('−$12.50').first()).toBeVisible();
});

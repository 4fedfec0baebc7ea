import { createStore } from '../support/factories';
import { test } from '../support/fixtures';
import { createExpense, createStoreWithIncome } from '../support/ledgerFactories';
import { disconnectFromServer } from '../support/network';
import { captureLoadingAndError, captureScreen, getDemoOwnerClient } from './capture';

const SCREENS = [
  { name: 'reports', urlPattern: '**/api/v1/report?*' },
  { name: 'accounts', urlPattern: '**/api/v1/ledger-entries?*' },
  { name: 'close-day', urlPattern: '**/api/v1/day-summary*' },
];

async function captureMainScreens(page, suffix) {
  for (const { name } of SCREENS) {
    await page.goto(`/staff/${name}`);
    await page.getByText(/\$/).first().waitFor();
    await captureScreen(page, `accounts/${name}-${suffix}`);
  }
}

async function captureSection(page, heading, name) {
  await page.getByRole('heading', { name: heading }).evaluate((element) => element.parentElement.scrollIntoView());
  await captureScreen(page, `accounts/${name}`);
}

test('reports', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/reports');
  await page.getByText('Revenue by day').waitFor();
  await captureScreen(page, 'accounts/reports-week');
  await captureSection(page, 'Revenue and profit', 'reports-profit');
  await captureSection(page, 'Busiest hours', 'reports-items');
  await captureSection(page, 'Staff performance', 'reports-staff');
  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByRole('button', { name: 'Previous period' }).click();
  await page.getByText('vs previous').first().waitFor();
  await captureScreen(page, 'accounts/reports-month');
  await page.getByRole('radio', { name: 'Day' }).click();
  await page.getByText('Revenue by day').waitFor({ state: 'hidden' });
  await page.getByText('Orders by mode').waitFor();
  await captureScreen(page, 'accounts/reports-day');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Last day').fill('2020-01-01');
  await page.getByRole('button', { name: 'Show these dates' }).click();
  await captureScreen(page, 'accounts/reports-custom');
});

test('ledger and its sheets', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/accounts');
  const incomeRow = page.getByRole('button', { name: /^Order \d/ }).first();
  const closeButton = page.getByRole('button', { name: 'Close', exact: true });
  await incomeRow.waitFor();
  await captureScreen(page, 'accounts/ledger');
  await incomeRow.click();
  await captureScreen(page, 'accounts/ledger-entry');
  await page.getByRole('button', { name: 'Edit' }).click();
  await captureScreen(page, 'accounts/ledger-edit');
  await closeButton.click();
  await incomeRow.click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'accounts/ledger-delete');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await page.getByRole('button', { name: 'Open order' }).waitFor();
  await closeButton.click();
  await page.getByRole('button', { name: 'Add expense' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'accounts/ledger-expense');
  await closeButton.click();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await captureScreen(page, 'accounts/ledger-filters');
  await page.getByRole('button', { name: 'Show entries' }).click();
  await page.getByText('No entries match').waitFor();
  await captureScreen(page, 'accounts/ledger-no-match');
});

test('expense waiting to sync', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStoreWithIncome(request);
  const page = await openStaffApp(ownerClient, '/accounts');
  await page.getByText('Order 001').waitFor();
  await disconnectFromServer(page);
  await page.getByRole('button', { name: 'Add expense' }).click();
  await page.getByLabel('Amount').fill('12.50');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Not in the totals yet').waitFor();
  await captureScreen(page, 'accounts/ledger-waiting');
});

test('reports while offline', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/reports');
  await page.getByText('Revenue by day').waitFor();
  await disconnectFromServer(page);
  await page.getByRole('radio', { name: 'Day' }).click();
  await page.getByText(/^This needs a connection/).waitFor();
  await captureScreen(page, 'accounts/reports-offline-uncached');
  await page.getByRole('radio', { name: 'Week' }).click();
  await page.getByText('Revenue by day').waitFor();
  await captureScreen(page, 'accounts/reports-offline');
});

test('close day and history', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/close-day');
  await page.getByLabel('Counted cash').fill('250');
  await captureScreen(page, 'accounts/close-day');
  await captureSection(page, 'Takings by method', 'close-day-totals');
  await page.getByRole('button', { name: 'Close today' }).click();
  await captureScreen(page, 'accounts/close-day-confirm');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByText('Saved count').waitFor();
  await captureScreen(page, 'accounts/close-day-saved');
  await page.getByRole('radio', { name: 'History' }).click();
  await page.getByText('$2.50 short').first().waitFor();
  await captureScreen(page, 'accounts/close-day-history');
  await page.getByText('$2.50 short').click();
  await captureScreen(page, 'accounts/close-day-past');
});

test('empty, loading and error states', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStore(request)).ownerClient);
  for (const { name, urlPattern } of SCREENS) {
    await page.goto(`/staff/${name}`);
    await page.getByText(/in this period|Cash drawer/).waitFor();
    await captureScreen(page, `accounts/${name}-empty`);
    await captureLoadingAndError(page, `accounts/${name}`, urlPattern);
  }
  await page.getByRole('radio', { name: 'History' }).click();
  await page.getByText('No closings yet').waitFor();
  await captureScreen(page, 'accounts/close-day-history-empty');
});

test('long names and large amounts', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStoreWithIncome(request, {
    storeOverrides: { ownerName: 'Maximiliana Featherstonehaugh-Cholmondeley' },
    itemOverrides: {
      name: 'Slow-braised five-spice beef shank banquet with hand-pulled noodles',
      price: 123_456_789,
      cost: null,
    },
  });
  await createExpense(ownerClient, { amount: 9_876_543, note: 'Replacement compressor for the walk-in refrigerator' });
  const page = await openStaffApp(ownerClient, '/reports');
  await captureSection(page, 'Top items', 'reports-items-long');
  await captureMainScreens(page, 'long');
  await captureSection(page, 'Takings by method', 'close-day-totals-long');
});

for (const locale of ['es-ES', 'zh-CN']) {
  test(`main screens in ${locale}`, async ({ request, openStaffApp }) => {
    await captureMainScreens(await openStaffApp(await getDemoOwnerClient(request), '/reports', { locale }), locale);
  });
}

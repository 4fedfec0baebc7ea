import { readFile } from 'node:fs/promises';
import { listSeriousViolations } from '../support/accessibility';
import { chooseMenuAction } from '../support/actionMenu';
import { createStore, listStoreOrders, registerMember } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { chooseImportFile } from '../support/importWizard';
import { createStoreWithIncome } from '../support/ledgerFactories';
import { openCheckoutWithItem, placeOrderAsGuest } from '../support/memberPage';

async function importFromEmptyState(page, content) {
  await page.getByRole('button', { name: 'Import from a spreadsheet' }).click();
  await chooseImportFile(page, content);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await page.getByRole('button', { name: /^See / }).click();
}

test('an imported member orders an imported item', async ({ request, openStaffApp, openMemberPage }) => {
  const { ownerClient, store } = await createStore(request);
  const staffPage = await openStaffApp(ownerClient, '/menu');
  await importFromEmptyState(staffPage, 'Category;Name;Price\nNoodles;Dan dan noodles;12,50');
  await staffPage.goto('/staff/members');
  await importFromEmptyState(staffPage, 'Name,Phone,Points\nMara Quill,(202) 555-0143,312');
  await expect(staffPage.getByRole('button', { name: /Mara Quill/ })).toBeVisible();

  const memberPage = await openMemberPage(store);
  await openCheckoutWithItem(memberPage, 'Dan dan noodles');
  await placeOrderAsGuest(memberPage);

  await expect(memberPage.getByRole('heading', { name: 'Your number 001' })).toBeVisible();
  expect(await listStoreOrders(ownerClient)).toMatchObject([{ total: 1250, memberName: 'Mara Quill' }]);
  expect((await ownerClient.callOperation('searchMembers')).entries).toMatchObject([{ points: 312 }]);
});

test('the preview follows a corrected column mapping', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStore(request)).ownerClient, '/import/members');
  await chooseImportFile(page, 'Name,Phone,Prepaid\nMara Quill,2025550143,12\nTeo Varn,2025550177,30');

  await page.getByRole('combobox', { name: 'Balance' }).selectOption({ label: 'Prepaid' });
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('$42.00')).toBeVisible();
});

test('the preview has no serious accessibility violation', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStore(request)).ownerClient, '/import/members');
  await chooseImportFile(page, 'Name,Phone,Birthday\nMara Quill,2025550143,\nTeo Varn,2025550177,01/02');

  await page.getByRole('button', { name: 'Continue' }).click();

  expect(await listSeriousViolations(page)).toEqual([]);
});

const EXPORTS = [
  { path: '/members', button: 'Import and export', action: 'Export members', text: "Mara Quill,'+12025550143" },
  { path: '/menu', button: 'More actions', action: 'Export menu', text: '\ufeffCategory,Name,Price' },
  { path: '/reports', button: 'Export', action: 'Export this report', text: 'Top items,Quantity,Sales' },
  { path: '/reports', button: 'Export', action: "Export this period's orders", text: ',Pickup,Completed,' },
];

for (const { path, button, action, text } of EXPORTS) {
  test(`"${action}" downloads a CSV file`, async ({ request, openStaffApp }) => {
    const { ownerClient, store } = await createStoreWithIncome(request);
    await registerMember(request, store);
    const page = await openStaffApp(ownerClient, path);
    await page.getByRole('button', { name: button, exact: true }).click();

    const [download] = await Promise.all([page.waitForEvent('download'), chooseMenuAction(page, action)]);

    expect(await readFile(await download.path(), 'utf8')).toContain(text);
  });
}

test('the ledger export downloads a CSV file', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStoreWithIncome(request)).ownerClient, '/accounts');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export these entries' }).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(',Sales,');
});

test('a refused export shows the reason', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStore(request)).ownerClient, '/members');
  await page.route('**/exports/members', (route) => route.fulfill({ status: 403, json: { code: 'FORBIDDEN' } }));

  await page.getByRole('button', { name: 'Import and export' }).click();
  await chooseMenuAction(page, 'Export members');

  await expect(page.getByText("Your role doesn't allow this.")).toBeVisible();
});

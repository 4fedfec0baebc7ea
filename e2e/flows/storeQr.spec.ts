import { readFile } from 'node:fs/promises';
import { chooseMenuAction } from '../support/actionMenu';
import { decodeQr, decodeQrImage } from '../support/decodeQr';
import { createDiningTable, createStore } from '../support/factories';
import { expect, test } from '../support/fixtures';

async function openTables({ request, openStaffApp }, label) {
  const { ownerClient } = await createStore(request);
  const diningTable = await createDiningTable(ownerClient, label);
  const page = await openStaffApp(ownerClient, '/store-qr');
  await page.getByRole('radio', { name: 'Tables' }).click();
  return { page, ownerClient, diningTable };
}

async function selectTableAction(page, tableName, actionName) {
  await page.getByRole('button', { name: tableName }).click();
  await page.getByRole('button', { name: 'Edit table' }).click();
  await chooseMenuAction(page, actionName);
}

/** Clicks Print all, and returns a page that shows the document which the app sent to the print dialog. */
async function printAllTables(page) {
  const printedHtml = page.evaluate(
    () =>
      new Promise((resolve) => {
        const handleFrameLoad = ({ target }) =>
          target.contentWindow?.addEventListener('beforeprint', () => resolve(target.srcdoc));
        document.addEventListener('load', handleFrameLoad, { capture: true });
      }),
  );
  await page.getByRole('button', { name: 'Print all' }).click();
  const html = await printedHtml;
  const previewPage = await page.context().newPage();
  await previewPage.setViewportSize({ width: 720, height: 1000 });
  await previewPage.setContent(html);
  return previewPage;
}

test("the saved QR image decodes to the member page's URL", async ({ request, openStaffApp }) => {
  const { ownerClient, store } = await createStore(request);
  const page = await openStaffApp(ownerClient, '/store-qr');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share or save image' }).click(),
  ]);

  expect(decodeQrImage(await readFile(await download.path()))).toBe(store.memberPageUrl);
});

test('the store QR decodes in dark mode', async ({ request, openStaffApp }) => {
  const { ownerClient, store } = await createStore(request);

  const page = await openStaffApp(ownerClient, '/store-qr', { colorScheme: 'dark' });

  expect(await decodeQr(page.getByRole('img', { name: 'Store QR' }))).toBe(store.memberPageUrl);
});

test('an owner adds a range of numbered tables', async ({ request, openStaffApp }) => {
  const { page } = await openTables({ request, openStaffApp }, 'Patio');

  await page.getByRole('button', { name: 'Add tables' }).click();
  await page.getByLabel('Last number').fill('6');
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(page.getByRole('heading', { name: '7 tables' })).toBeVisible();
});

test('a renamed table keeps its QR', async ({ request, openStaffApp }) => {
  const { page, diningTable } = await openTables({ request, openStaffApp }, 'Patio');

  await selectTableAction(page, 'Patio', 'Rename');
  await page.getByLabel('Table name').fill('Garden');
  await page.getByRole('button', { name: 'Save' }).click();

  expect(await decodeQr(page.getByRole('img', { name: 'Garden QR' }))).toBe(diningTable.url);
});

test("Replace QR shows the table's new code", async ({ request, openStaffApp }) => {
  const { page, diningTable } = await openTables({ request, openStaffApp }, 'Patio');

  await selectTableAction(page, 'Patio', 'Replace QR');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Replace QR' }).click();

  await expect.poll(() => decodeQr(page.getByRole('img', { name: 'Patio QR' }))).not.toBe(diningTable.url);
});

test('removing the only table shows the empty state', async ({ request, openStaffApp }) => {
  const { page } = await openTables({ request, openStaffApp }, 'Patio');

  await selectTableAction(page, 'Patio', 'Remove');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('No tables yet')).toBeVisible();
});

test("a printed table card decodes to the table's URL", async ({ request, openStaffApp }) => {
  const { page, diningTable } = await openTables({ request, openStaffApp }, 'Patio');

  const previewPage = await printAllTables(page);

  expect(await decodeQr(previewPage.locator('svg'))).toBe(diningTable.url);
});

test('a printed table card shows markup in a label as text', async ({ request, openStaffApp }) => {
  const { page } = await openTables({ request, openStaffApp }, '<i>Bar</i> & grill');

  const previewPage = await printAllTables(page);

  await expect(previewPage.getByRole('heading')).toHaveText('<i>Bar</i> & grill');
});

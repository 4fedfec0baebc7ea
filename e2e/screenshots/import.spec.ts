import { createStore, registerMember } from '../support/factories';
import { test } from '../support/fixtures';
import { chooseImportFile } from '../support/importWizard';
import { captureActionMenu, captureScreen, getDemoOwnerClient } from './capture';

const MEMBER_FILE = `Name,Mobile,Points,Balance,Birthday
Mara Quill,202 555 0143,312,12.00,
Zoë Lind,202 555 0112,58,0,1991-06-30
Maximiliana Featherstonehaugh-Cholmondeley,202 555 0190,10400,1286.50,14 Feb
Teo Varn,202 555 0177,91,5.00,01/02/1990
Lin Wei,1.38E+10,208,110.00,
Omar Brandt,,12,,`;

const MENU_FILE = `Item Name,Variation Name,Categories,Amount,Archived
Milk tea,Small,Drinks,4.50,N
Milk tea,Large,Drinks,5.50,N
Dan dan noodles,Regular,Noodles,12.50,N
Catch of the day,Regular,Specials,variable,N
Moon cake,Regular,Specials,6.00,Y`;

test('member import', async ({ request, openStaffApp }) => {
  const { ownerClient, store } = await createStore(request);
  const page = await openStaffApp(ownerClient, '/members');
  await page.getByText('Import from a spreadsheet').waitFor();
  await captureScreen(page, 'import/members-empty');
  await page.getByText('Import from a spreadsheet').click();
  await registerMember(request, store);
  await captureScreen(page, 'import/members-file');
  await chooseImportFile(page, MEMBER_FILE);
  await page.getByText('Check the columns').waitFor();
  await captureScreen(page, 'import/members-columns');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'import/members-preview');
  await page.getByText('01/02/1990').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import/members-issues');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await page.getByRole('button', { name: 'Import 4 members' }).click();
  await page.getByText('Import complete').waitFor();
  await captureScreen(page, 'import/members-result');
});

test('menu import', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStore(request)).ownerClient, '/menu');
  await page.getByText('Import from a spreadsheet').waitFor();
  await captureScreen(page, 'import/menu-empty');
  await page.getByText('Import from a spreadsheet').click();
  await chooseImportFile(page, Buffer.from('Name,Price\nCafé,3', 'latin1'));
  await page.getByText('CSV UTF-8').waitFor();
  await captureScreen(page, 'import/menu-error');
  await chooseImportFile(page, MENU_FILE, 'Choose file', 'ML4X9TQ2B7HARBORNE_catalog-2027-01-09-2315-final.csv');
  await page.getByText('Check the columns').waitFor();
  await captureScreen(page, 'import/menu-columns-invalid');
  await page.getByRole('combobox', { name: 'Price' }).selectOption({ label: 'Amount' });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('Review and confirm').waitFor();
  await captureScreen(page, 'import/menu-preview');
  await page.route('**/imports/menu?*', () => {});
  await page.getByRole('button', { name: 'Import 2 items' }).click();
  await captureScreen(page, 'import/menu-progress');
});

test('export', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/reports');
  await captureActionMenu(page, 'import/export-actions', page.getByRole('button', { name: 'Export' }));
  await page.route('**/exports/*', () => {});
  await page.goto('/staff/accounts');
  await page.getByRole('button', { name: 'Export' }).click();
  await captureScreen(page, 'import/export-progress');
});

for (const [locale, chooseLabel, continueLabel] of [
  ['es-ES', 'Elegir archivo', 'Continuar'],
  ['zh-CN', '选择文件', '继续'],
]) {
  test(`preview in ${locale}`, async ({ request, openStaffApp }) => {
    const page = await openStaffApp((await createStore(request)).ownerClient, '/import/members', { locale });
    await chooseImportFile(page, MEMBER_FILE, chooseLabel);
    await page.getByRole('button', { name: continueLabel }).click();
    await captureScreen(page, `import/preview-${locale}`);
  });
}

import { chooseMenuAction } from '../support/actionMenu';
import { createItem, createStore } from '../support/factories';
import { test } from '../support/fixtures';
import {
  captureActionMenu,
  captureLoadingAndError,
  captureScreen,
  captureTabletScreen,
  getDemoOwnerClient,
} from './capture';

test('menu editor and item form', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/menu');
  await page.getByText('Katsu curry').waitFor();
  await captureScreen(page, 'menu/list');
  await captureTabletScreen(page, 'menu/list');
  await captureActionMenu(page, 'menu/category-actions', page.getByRole('button', { name: 'Actions for Popular' }));
  await page.getByRole('button', { name: 'Actions for Popular' }).click();
  await chooseMenuAction(page, 'Reorder items');
  await page.getByLabel('Move Katsu curry up').waitFor();
  await captureScreen(page, 'menu/reorder');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Beef noodle soup/ }).click();
  await captureScreen(page, 'menu/item');
  await page.getByLabel('Sold out', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'menu/item-options');
  await page.getByRole('button', { name: /^Extras/ }).click();
  await captureScreen(page, 'menu/option-group');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Copy from another item' }).click();
  await captureScreen(page, 'menu/copy-options');
});

test('new menu', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStore(request)).ownerClient, '/menu');
  await page.getByText('Add your first category').waitFor();
  await captureScreen(page, 'menu/empty');
  await page.getByRole('button', { name: 'Add category' }).click();
  await page.getByLabel('Category name').fill('Starters');
  await captureScreen(page, 'menu/category');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('No items in this category yet.').waitFor();
  await captureScreen(page, 'menu/empty-category');
  await page.getByRole('button', { name: 'Add item' }).first().click();
  await page.getByRole('button', { name: 'Save item' }).click();
  await captureScreen(page, 'menu/item-invalid');
  await page.goto('/staff/menu/items/deleted');
  await page.getByText('No longer on the menu').waitFor();
  await captureScreen(page, 'menu/item-missing');
});

test('menu with long names', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const category = await ownerClient.callOperation('createCategory', {
    body: { name: "Chef's seasonal specials from the charcoal grill" },
  });
  const name = 'Slow-braised Sichuan beef shin with hand-pulled noodles and pickled greens';
  await createItem(ownerClient, { categoryId: category.id, name, price: 123450 });
  await createItem(ownerClient, { categoryId: category.id, soldOut: true });
  const page = await openStaffApp(ownerClient, '/new-order');
  await page.getByRole('button', { name }).click();
  await captureScreen(page, 'manual-order/long-names');
  await page.goto('/staff/menu');
  await page.getByText(name).waitFor();
  await captureScreen(page, 'menu/long-names');
  await page.getByRole('button', { name: /^Actions for/ }).click();
  await chooseMenuAction(page, 'Delete category');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'menu/delete-category');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByLabel('Search items').fill('pizza');
  await captureScreen(page, 'menu/no-match');
  await captureLoadingAndError(page, 'menu/list', '**/api/v1/menu');
});

for (const [locale, reviewLabel] of Object.entries({ 'es-ES': 'Revisar pedido', 'zh-CN': '确认订单' })) {
  test(`item form and cart in ${locale}`, async ({ request, openStaffApp }) => {
    const page = await openStaffApp(await getDemoOwnerClient(request), '/menu', { locale });
    await page.getByRole('button', { name: /^Beef noodle soup/ }).click();
    await captureScreen(page, `menu/item-${locale}`);
    await page.goto('/staff/new-order');
    await page.getByRole('button', { name: /^Pork dumplings/ }).click();
    await page.getByRole('button', { name: reviewLabel }).click();
    await captureScreen(page, `manual-order/cart-${locale}`);
  });
}

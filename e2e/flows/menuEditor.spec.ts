import { chooseMenuAction } from '../support/actionMenu';
import { createItem, createStore } from '../support/factories';
import { expect, test } from '../support/fixtures';

const PHOTO_PATH = 'server/dev/demo/images/dumpling.jpg';

async function listItems(ownerClient) {
  return (await ownerClient.callOperation('getEditableMenu')).items;
}

async function startDrag(page, item) {
  await page.getByTestId(`drag-handle-${item.id}`).hover();
  await page.mouse.down();
  // The rows stop taking pointer events once the drag has started.
  await expect(page.getByText(item.name, { exact: true })).toHaveCSS('pointer-events', 'none');
}

test('an item added with a photo shows that photo on the member page', async ({
  request,
  openStaffApp,
  openMemberPage,
}) => {
  const { ownerClient, store } = await createStore(request);
  const page = await openStaffApp(ownerClient, '/menu');

  await page.getByRole('button', { name: 'Add category' }).click();
  await page.getByLabel('Category name').fill('Starters');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Add item' }).first().click();
  await page.getByLabel('Name', { exact: true }).fill('Pork dumplings');
  await page.getByLabel('Price').fill('8.50');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await page.getByRole('button', { name: 'Save item' }).click();
  await page.getByRole('button', { name: 'Pork dumplings $8.50' }).waitFor();

  const memberPage = await openMemberPage(store);
  await expect(memberPage.locator('img[src$="/thumbnail"]')).toHaveJSProperty('naturalWidth', 360);
});

test('saving the item form keeps a sold-out switch that another device set', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const item = await createItem(ownerClient);
  const page = await openStaffApp(ownerClient, `/menu/items/${item.id}`);
  await page.getByLabel('Price').fill('9.00');
  await ownerClient.callOperation('setItemSoldOut', { params: { itemId: item.id }, body: { soldOut: true } });

  await page.getByRole('button', { name: 'Save item' }).click();

  await expect.poll(() => listItems(ownerClient)).toMatchObject([{ price: 900, soldOut: true }]);
});

test('dragging the first item onto the third makes it the last', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const soup = await createItem(ownerClient, { name: 'Soup' });
  await createItem(ownerClient, { name: 'Curry' });
  const rice = await createItem(ownerClient, { name: 'Rice' });
  const page = await openStaffApp(ownerClient, `/menu/reorder/${soup.categoryId}`);
  const target = await page.getByTestId(`drag-handle-${rice.id}`).boundingBox();

  await startDrag(page, soup);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();

  await expect
    .poll(() => listItems(ownerClient))
    .toMatchObject([{ name: 'Curry' }, { name: 'Rice' }, { name: 'Soup' }]);
});

test('the arrow buttons work after a drag handle is released without moving', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const soup = await createItem(ownerClient, { name: 'Soup' });
  await createItem(ownerClient, { name: 'Rice' });
  const page = await openStaffApp(ownerClient, `/menu/reorder/${soup.categoryId}`);
  await startDrag(page, soup);
  await page.mouse.up();

  await page.getByRole('button', { name: 'Move Rice up' }).click();

  await expect.poll(() => listItems(ownerClient)).toMatchObject([{ name: 'Rice' }, { name: 'Soup' }]);
});

test('deleting the only category returns to the empty state', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  await createItem(ownerClient);
  const page = await openStaffApp(ownerClient, '/menu');

  await page.getByRole('button', { name: 'Actions for Popular' }).click();
  await chooseMenuAction(page, 'Delete category');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Add your first category')).toBeVisible();
});

test('saving an invalid item scrolls to its first error', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  await createItem(ownerClient);
  const page = await openStaffApp(ownerClient, '/menu/items/new');
  await page.getByLabel('Sold out', { exact: true }).scrollIntoViewIfNeeded();

  await page.getByRole('button', { name: 'Save item' }).click();

  await expect(page.getByText('Fill this in')).toBeInViewport();
});

test('the chip bar scrolls to a new category', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  for (const name of ['Cold starters', 'Hand-pulled noodles', 'Rice and congee']) {
    await ownerClient.callOperation('createCategory', { body: { name } });
  }
  const page = await openStaffApp(ownerClient, '/menu');

  await page.getByRole('button', { name: 'Add category' }).click();
  await page.getByLabel('Category name').fill('Desserts');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('radio', { name: 'Desserts' })).toBeInViewport();
});

test('the chip bar does not scroll for a visible chip', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  for (const name of ['Soups', 'Rice', 'Hand-pulled noodles', 'Cold starters']) {
    await ownerClient.callOperation('createCategory', { body: { name } });
  }
  const page = await openStaffApp(ownerClient, '/menu');

  await page.getByRole('radio', { name: 'Rice' }).click();
  await page.getByRole('heading', { name: 'Soups' }).waitFor({ state: 'detached' });

  await expect(page.getByRole('radio', { name: 'All' })).toBeInViewport({ ratio: 1 });
});

import { buildOptionGroup, createItem, createOrderingFixture, createPendingOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { addItemToCart, clickButton } from '../support/memberPage';

const optionGroups = [buildOptionGroup('Size', 1, 1, { Regular: 0, Large: 200 })];

async function createStoreWithCategories(request) {
  const { ownerClient, store } = await createOrderingFixture(request);
  for (const name of ['Noodles', 'Rice', 'Drinks']) {
    const category = await ownerClient.callOperation('createCategory', { body: { name } });
    for (let itemIndex = 0; itemIndex < 10; itemIndex += 1) {
      await createItem(ownerClient, { categoryId: category.id, name: `${name} ${itemIndex}` });
    }
  }
  return store;
}

test('the running price includes choices and quantity', async ({ request, openMemberPage }) => {
  const { store } = await createOrderingFixture(request, { price: 850, optionGroups });
  const page = await openMemberPage(store);
  await page.getByRole('button', { name: 'Pork dumplings' }).click();

  await page.getByRole('radio', { name: 'Large' }).check();
  await page.getByRole('button', { name: 'Increase quantity' }).click();

  await expect(page.getByRole('button', { name: 'Add to cart' })).toContainText('$21.00');
});

test('an item is not added without a required choice', async ({ request, openMemberPage }) => {
  const { store } = await createOrderingFixture(request, { optionGroups });
  const page = await openMemberPage(store);

  await addItemToCart(page);

  await expect(page.getByRole('alert')).toHaveText('Choose 1 to continue');
});

test('a sold-out item is disabled', async ({ request, openMemberPage }) => {
  const { store } = await createOrderingFixture(request, { soldOut: true });

  const page = await openMemberPage(store);

  await expect(page.getByRole('button', { name: 'Pork dumplings Sold out' })).toBeDisabled();
});

test('search lists only matching items', async ({ request, openMemberPage }) => {
  const { ownerClient, store } = await createOrderingFixture(request);
  await createItem(ownerClient, { name: 'Katsu curry' });
  const page = await openMemberPage(store);

  await page.getByRole('button', { name: 'Search the menu' }).click();
  await page.getByRole('searchbox').fill('curry');

  await expect(page.getByRole('main').getByRole('listitem')).toHaveText([/Katsu curry/]);
});

test('the active category follows the scroll position', async ({ request, openMemberPage }) => {
  const page = await openMemberPage(await createStoreWithCategories(request));

  await page.getByRole('heading', { name: 'Rice' }).evaluate((heading) => heading.scrollIntoView());

  await expect(page.getByRole('button', { name: 'Rice', exact: true })).toHaveAttribute('aria-current', 'true');
});

test('a category tab scrolls to its section', async ({ request, openMemberPage }) => {
  const page = await openMemberPage(await createStoreWithCategories(request));

  await page.getByRole('button', { name: 'Drinks', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Drinks' })).toBeInViewport();
});

test('a return from the cart restores the scroll position', async ({ request, openMemberPage }) => {
  const page = await openMemberPage(await createStoreWithCategories(request));
  await addItemToCart(page, 'Drinks 2');
  await page.getByRole('link', { name: 'View cart' }).click();

  await clickButton(page, 'Add more');
  await page.getByRole('link', { name: 'View cart' }).waitFor();

  await expect(page.getByRole('button', { name: 'Drinks 2' })).toBeInViewport();
});

test("the browser's Back from the cart restores the scroll position", async ({ request, openMemberPage }) => {
  const page = await openMemberPage(await createStoreWithCategories(request));
  await addItemToCart(page, 'Rice 8');
  await page.getByRole('link', { name: 'View cart' }).click();
  await page.getByRole('button', { name: 'Add more' }).waitFor();

  await page.goBack();
  await page.getByRole('link', { name: 'View cart' }).waitFor();

  await expect(page.getByRole('button', { name: 'Rice 8' })).toBeInViewport();
});

test('the first cart line preloads the checkout chunk', async ({ request, openMemberPage }) => {
  const page = await openMemberPage((await createOrderingFixture(request)).store);

  const [response] = await Promise.all([page.waitForResponse('**/CheckoutPage-*.js'), addItemToCart(page)]);

  expect(response.status()).toBe(200);
});

test('the store details list the delivery terms', async ({ request, openMemberPage }) => {
  const { ownerClient, store } = await createOrderingFixture(request);
  await ownerClient.callOperation('updateStore', { body: { deliveryFee: 350, minOrderSubtotal: 1500 } });
  const page = await openMemberPage(store);

  await clickButton(page, '48 Harborne Street');

  await expect(page.getByRole('dialog')).toContainText('$3.50 delivery fee · $15 minimum');
});

test('the menu is requested before the storefront has responded', async ({ request, page }) => {
  const { store } = await createOrderingFixture(request);
  await page.route(`**/public/stores/${store.slug}`, () => {});

  const [menuResponse] = await Promise.all([
    page.waitForResponse('**/menu'),
    page.goto(`/s/${store.slug}`, { waitUntil: 'commit' }),
  ]);

  expect(menuResponse.status()).toBe(200);
});

test('the menu links to an open order', async ({ request, openMemberPage }) => {
  const { store, memberClient } = await createPendingOrder(request);
  const page = await openMemberPage(store, memberClient);

  await page.getByRole('link', { name: 'Your order 001' }).click();

  await expect(page.getByRole('heading', { name: 'Your number 001' })).toBeVisible();
});

test('the chosen language persists across a reload', async ({ request, openMemberPage }) => {
  const { store } = await createOrderingFixture(request);
  const page = await openMemberPage(store);
  await page.getByLabel('Language').selectOption('es');
  await page.getByText('Abierto ahora').waitFor();

  await page.reload();

  await expect(page.getByRole('link', { name: 'Carta' })).toBeVisible();
});

// The next two tests use `page`, because `openPage` fails a test on the console error that React logs.

test('Reload recovers from a page chunk that failed to load', async ({ request, page }) => {
  const { store } = await createOrderingFixture(request);
  await page.route('**/CheckoutPage-*.js', (route) => route.abort());
  await page.goto(`/s/${store.slug}/checkout`);
  await page.getByText("This page didn't load").waitFor();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Reload' }).click();

  await expect(page.getByText('Your cart is empty')).toBeVisible();
});

test('a translation chunk that fails to load shows the error page', async ({ request, page }) => {
  const { store } = await createOrderingFixture(request);
  await page.route('**/assets/en-*.js', (route) => route.abort());

  await page.goto(`/s/${store.slug}`);

  await expect(page.getByText("This page didn't load")).toBeVisible();
});

import { listAccessibilityViolations } from '../support/accessibility';
import {
  buildOptionGroup,
  closeStore,
  createItem,
  createOrderingFixture,
  createPendingOrder,
} from '../support/factories';
import { expect, test } from '../support/fixtures';
import {
  addItemToCart,
  clickMapAtDistance,
  getPlaceOrderButton,
  issueCoupon,
  openCheckoutWithItem,
} from '../support/memberPage';

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} color scheme`, () => {
    test('the menu has no axe violation', async ({ request, openMemberPage }) => {
      const { ownerClient, store, memberClient } = await createPendingOrder(request);
      await createItem(ownerClient, { name: 'Tempura prawns', description: 'With yuzu mayo', soldOut: true });
      await ownerClient.callOperation('createAnnouncement', {
        body: { text: 'New dishes', pinned: true, send: false },
      });
      await closeStore(ownerClient);
      const page = await openMemberPage(store, memberClient, '', { colorScheme });

      await addItemToCart(page);

      expect(await listAccessibilityViolations(page)).toEqual([]);
    });

    test('the item sheet has no axe violation', async ({ request, openMemberPage }) => {
      const optionGroups = [buildOptionGroup('Size', 1, 1, { Regular: 0, Large: 200 })];
      const { store } = await createOrderingFixture(request, { allergens: 'soy', optionGroups });
      const page = await openMemberPage(store, undefined, '', { colorScheme });

      await addItemToCart(page);

      expect(await listAccessibilityViolations(page)).toEqual([]);
    });

    test('checkout and its sheets have no axe violation', async ({ request, openMemberPage }) => {
      const { ownerClient, store, memberClient } = await createOrderingFixture(request);
      await issueCoupon(ownerClient);
      await closeStore(ownerClient);
      const page = await openMemberPage(store, memberClient, '', { colorScheme });
      await openCheckoutWithItem(page);

      await page.getByRole('radio', { name: 'Delivery' }).check();
      await clickMapAtDistance(page, 5);
      await page.getByText('We deliver up to 3 km').waitFor();
      expect.soft(await listAccessibilityViolations(page)).toEqual([]);

      await page.getByRole('button', { name: 'Change' }).click();
      expect.soft(await listAccessibilityViolations(page)).toEqual([]);

      await page.keyboard.press('Escape');
      await page.getByRole('button', { name: 'Use a coupon' }).click();
      expect(await listAccessibilityViolations(page)).toEqual([]);
    });

    test('registration has no axe violation', async ({ request, openMemberPage }) => {
      const { store } = await createOrderingFixture(request);
      const page = await openMemberPage(store, undefined, '', { colorScheme });
      await openCheckoutWithItem(page);

      await getPlaceOrderButton(page).click();
      await page.getByRole('button', { name: 'Confirm and order' }).click();

      expect(await listAccessibilityViolations(page)).toEqual([]);
    });

    test('order status has no axe violation', async ({ request, openMemberPage }) => {
      const { store, memberClient, order } = await createPendingOrder(request);

      const page = await openMemberPage(store, memberClient, `/orders/${order.id}`, { colorScheme });
      await page.getByRole('heading', { name: 'Placed' }).waitFor();

      expect(await listAccessibilityViolations(page)).toEqual([]);
    });
  });
}

import { createOrderingFixture, listStoreOrders } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { getPlaceOrderButton, issueCoupon, openCheckoutWithItem, selectCoupon } from '../support/memberPage';

test('a 5.00 coupon with minSpend 30.00 is refused at 25.00 and gives a total of 25.00 at 30.00', async ({
  request,
  openMemberPage,
}) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request, { price: 500 });
  await issueCoupon(ownerClient, { value: 500, minSpend: 3000 });
  const page = await openMemberPage(store, memberClient);
  const increaseButton = page.getByRole('button', { name: 'Increase Pork dumplings' });
  await openCheckoutWithItem(page);
  await increaseButton.click({ clickCount: 4 });

  await selectCoupon(page);

  await expect(page.getByText('Not applied · Add $5.00 more to use it')).toBeVisible();
  await expect(page.getByRole('definition')).toHaveText(['$25.00', '$25.00']);

  await increaseButton.click();

  await expect(page.getByRole('definition')).toHaveText(['$30.00', '−$5.00', '$25.00']);
  await getPlaceOrderButton(page).click();
  await expect(page.getByText('Pay $25.00 at the counter')).toBeVisible();
  expect(await listStoreOrders(ownerClient)).toMatchObject([{ subtotal: 3000, discount: 500, total: 2500 }]);
});

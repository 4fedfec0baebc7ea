import { createOrderingFixture } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { clickMapAtDistance, getPlaceOrderButton, openCheckoutWithItem } from '../support/memberPage';

test('coordinates 5 km from a store with radius 3 km show "Outside delivery area" and disable submit', async ({
  request,
  openMemberPage,
}) => {
  const { store } = await createOrderingFixture(request, {}, { radiusKm: 3 });
  const page = await openMemberPage(store);
  await openCheckoutWithItem(page);
  await page.getByRole('radio', { name: 'Delivery' }).check();
  await page.getByLabel('Delivery address').fill('12 Lake Road');

  await clickMapAtDistance(page, 5);

  await expect(page.getByText('5 km away. We deliver up to 3 km.', { exact: true })).toBeVisible();
  await expect(page.getByText('Outside delivery area')).toBeVisible();
  await expect(getPlaceOrderButton(page)).toBeDisabled();
});

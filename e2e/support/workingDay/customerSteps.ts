import { clickMapAtDistance, getPlaceOrderButton, openCheckoutWithItem, placeOrderAsGuest } from '../memberPage';

async function selectDelivery(page, address) {
  await page.getByRole('radio', { name: 'Delivery' }).check();
  await page.getByLabel('Delivery address').fill(address);
  await clickMapAtDistance(page, 2);
}

/** Places one order per item from the menu that `page` shows. The customer registers with the first order. */
export async function placeOrders(page, { name, phone, itemNames, deliveryAddress = undefined }) {
  const menuUrl = page.url();
  for (const [orderIndex, itemName] of itemNames.entries()) {
    await page.goto(menuUrl);
    await openCheckoutWithItem(page, itemName);
    if (deliveryAddress) {
      await selectDelivery(page, deliveryAddress);
    }
    await (orderIndex === 0 ? placeOrderAsGuest(page, { name, phone }) : getPlaceOrderButton(page).click());
    await page.getByRole('heading', { name: 'Placed' }).waitFor();
  }
}

import { getButton, getOrderCard, navigateBack, openDestination, submitSheet } from './controls';

async function confirmPayment(page, paymentMethod) {
  await page.getByRole('dialog').getByRole('radio', { name: paymentMethod }).click();
  await submitSheet(page, /^Confirm/);
}

export async function createManualOrder(page, { itemNames, paymentMethod }) {
  await getButton(page, 'New order').click();
  for (const itemName of itemNames) {
    await page.getByRole('button', { name: new RegExp(`^${itemName}`) }).click();
  }
  await getButton(page, 'Review order').click();
  await getButton(page, 'Take payment').click();
  await confirmPayment(page, paymentMethod);
}

/** Presses the button `buttonName` on each order's card or kitchen ticket. */
export async function advanceOrders(page, orderNumbers, buttonName) {
  for (const orderNumber of orderNumbers) {
    const button = getButton(getOrderCard(page, orderNumber), buttonName);
    await button.click();
    await button.waitFor({ state: 'detached' });
  }
}

export async function completeOrdersWithCash(page, orderNumbers) {
  for (const orderNumber of orderNumbers) {
    await getButton(getOrderCard(page, orderNumber), 'Complete').click();
    await getButton(page.getByRole('dialog'), 'Record payment').click();
    await confirmPayment(page, 'Cash');
  }
}

export async function payTableBill(page, amount, paymentMethod) {
  await openDestination(page, 'Table bills');
  await getButton(page, `Pay $${amount}`).click();
  await confirmPayment(page, paymentMethod);
  await navigateBack(page);
  await page.getByRole('tab', { name: 'Orders' }).click();
}

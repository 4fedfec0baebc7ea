import { decodeQr } from '../decodeQr';
import { generateEmail } from '../factories';
import { signInOnPage } from '../fixtures';
import { getButton, navigateBack, openDestination, submitSheet } from './controls';

export async function addMenu(page, items) {
  await page.getByRole('button', { name: /^Add your first/ }).click();
  await getButton(page, 'Add category').click();
  await page.getByLabel('Category name').fill('Mains');
  await submitSheet(page, 'Save');
  for (const { name, price, cost } of items) {
    await page.getByRole('button', { name: 'Add item' }).last().click();
    await page.getByLabel('Name', { exact: true }).fill(name);
    await page.getByLabel('Price').fill(price);
    await page.getByLabel('Cost').fill(cost);
    await getButton(page, 'Save item').click();
    await page.getByRole('button', { name: `${name} $${price}` }).waitFor();
  }
  await navigateBack(page);
}

/** Adds the suggested tables, and returns the URLs that the store's QR and the QR of table 6 encode. */
export async function addDiningTables(page) {
  await openDestination(page, 'Store QR');
  const storeUrl = await decodeQr(page.getByRole('img', { name: 'Store QR' }));
  await page.getByRole('radio', { name: 'Tables' }).click();
  await getButton(page, 'Add tables').click();
  await submitSheet(page, 'Add');
  await page.getByRole('button', { name: 'Table 6' }).click();
  const diningTableUrl = await decodeQr(page.getByRole('img', { name: 'Table 6 QR' }));
  await submitSheet(page, 'Close');
  await navigateBack(page);
  return { storeUrl, diningTableUrl };
}

/** Creates an invite for the preset role `roleName`, and redeems it on `staffPage`. */
export async function inviteStaff(ownerPage, staffPage, { roleName, displayName }) {
  await openDestination(ownerPage, 'Staff & roles');
  await getButton(ownerPage, 'Invite someone').click();
  await ownerPage.getByRole('radio', { name: roleName }).click();
  await getButton(ownerPage, 'Create invite').click();
  const code = await ownerPage.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
  await submitSheet(ownerPage, 'Done');
  await navigateBack(ownerPage);

  await signInOnPage(staffPage, generateEmail());
  await getButton(staffPage, 'Join with an invite').click();
  await staffPage.getByLabel('Invite code').fill(code);
  await staffPage.getByLabel('Your name').fill(displayName);
  await getButton(staffPage, 'Join the store').click();
  await staffPage.getByText('No orders yet today').waitFor();
}

export async function refundOrder(page, orderNumber, amount) {
  await page.getByRole('tab', { name: 'Orders' }).click();
  await getButton(page, 'Search orders').click();
  await page.getByRole('textbox').fill(orderNumber);
  await page.getByRole('button', { name: `${orderNumber} ·` }).click();
  await getButton(page, 'Refund').click();
  await page.getByLabel('Amount to refund').fill(amount);
  await page.getByRole('radio', { name: 'Complaint' }).click();
  await submitSheet(page, `Refund $${amount}`);
  await navigateBack(page);
  await navigateBack(page);
}

export async function addExpense(page, category, amount) {
  await openDestination(page, 'Accounts');
  await getButton(page, 'Add expense').click();
  await page.getByLabel('Amount').fill(amount);
  await page.getByRole('radio', { name: category }).click();
  await submitSheet(page, 'Save');
  await page.getByRole('button', { name: `−$${amount}` }).waitFor();
  await navigateBack(page);
}

export async function closeDay(page, { openingCash, countedCash }) {
  await openDestination(page, 'Close day');
  await page.getByLabel('Opening cash').fill(openingCash);
  await page.getByLabel('Counted cash').fill(countedCash);
  await getButton(page, 'Close today').click();
  await getButton(page.getByRole('alertdialog'), 'Close day').click();
  await page.getByRole('heading', { name: 'Saved count' }).waitFor();
}

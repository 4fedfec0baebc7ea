export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getOrderCard(page, orderNumber) {
  return page.getByRole('article', { name: `Order ${String(orderNumber).padStart(3, '0')}` });
}

/** The element that contains `label` and its value. */
export function getLabeledValue(page, label) {
  return page.getByText(label, { exact: true }).filter({ visible: true }).first().locator('..');
}

/** Opens a tile of the More tab. The tab bar must be visible. */
export async function openDestination(page, title) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export function navigateBack(page) {
  return getButton(page, 'Back').click();
}

/** Presses a sheet's button, and waits until the sheet has closed. */
export async function submitSheet(page, buttonName) {
  const sheet = page.getByRole('dialog');
  await getButton(sheet, buttonName).click();
  await sheet.waitFor({ state: 'detached' });
}

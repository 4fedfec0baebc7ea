import { signInOnPage } from './fixtures';

export async function fillStoreDetails(page) {
  await page.getByLabel('Store name').fill('Harborne Noodle Bar');
  await page.getByLabel('Address').fill('48 Harborne Street');
  await page.getByLabel('Store phone').fill('202 555 0100');
  await page.getByLabel('Your name').fill('Sam Okoro');
}

export async function continueToStep(page, stepNumber) {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText(`Step ${stepNumber} of 3`).waitFor();
}

export async function createStoreOnPage(page, email) {
  await signInOnPage(page, email);
  await page.getByRole('button', { name: 'Create a store' }).click();
  await fillStoreDetails(page);
  await continueToStep(page, 2);
  await continueToStep(page, 3);
  await page.getByLabel('Store coordinates').fill('-31.92, 115.8055');
  await page.getByRole('button', { name: 'Create store' }).click();
}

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

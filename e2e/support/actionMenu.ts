/** The action sheet ignores presses while it opens. It has opened once its overlay has the final opacity. */
export async function chooseMenuAction(page, name) {
  await page.locator('[style*="opacity: 0.32;"]').waitFor();
  await page.getByRole('button', { name, exact: true }).last().click();
}

import { createPendingOrder } from '../support/factories';
import { expect, signInOnPage, test } from '../support/fixtures';

test('an owner who signs in on a second device finds the orders, members and menu', async ({
  request,
  openStaffApp,
}) => {
  const { ownerEmail } = await createPendingOrder(request);
  const page = await openStaffApp();

  await signInOnPage(page, ownerEmail);

  await expect(page.getByText('001', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Members' }).click();
  await expect(page.getByRole('button', { name: /^Mara Quill/ })).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Menu/ }).click();
  await expect(page.getByRole('button', { name: 'Pork dumplings $8.50', exact: true })).toBeVisible();
});

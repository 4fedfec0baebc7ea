import { generateEmail, signIn } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { continueToStep, createStoreOnPage, fillStoreDetails } from '../support/storeWizard';

test('a new store has an Owner role with all permissions and an empty board', async ({ request, openStaffApp }) => {
  const email = generateEmail();
  const page = await openStaffApp();

  await createStoreOnPage(page, email);

  await expect(page.getByText('No orders yet today')).toBeVisible();
  const ownerClient = await signIn(request, email);
  expect((await ownerClient.callOperation('getSession')).membership.role).toMatchObject({
    name: 'Owner',
    permissions: [
      'orders.manage',
      'menu.edit',
      'members.view',
      'members.adjust',
      'marketing.send',
      'accounts.edit',
      'reports.view',
      'staff.manage',
    ],
  });
});

test("the new owner's session survives a reload", async ({ openStaffApp }) => {
  const page = await openStaffApp();
  await createStoreOnPage(page, generateEmail());
  await page.getByText('No orders yet today').waitFor();

  await page.reload();

  await expect(page.getByText('No orders yet today')).toBeVisible();
});

test('times typed on the keyboard become the opening hours', async ({ request, openStaffApp }) => {
  const ownerClient = await signIn(request);
  const page = await openStaffApp(ownerClient, '/create-store');
  await fillStoreDetails(page);
  await continueToStep(page, 2);

  await page.getByRole('button', { name: 'Monday' }).click();
  await page.getByLabel('Opens').pressSequentially('0530P');
  await page.getByLabel('Closes').pressSequentially('0200A');
  await page.getByRole('button', { name: 'Copy to all days' }).click();
  await continueToStep(page, 3);
  await page.getByRole('button', { name: 'Skip delivery' }).click();
  await page.getByText('No orders yet today').waitFor();

  expect((await ownerClient.callOperation('getSession')).membership.store.openingHours).toEqual(
    [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, startTime: '17:30', endTime: '02:00' })),
  );
});

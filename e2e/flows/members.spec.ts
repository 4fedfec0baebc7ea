import { decodeQr } from '../support/decodeQr';
import { expect, test } from '../support/fixtures';
import { chooseMemberAction, createMemberWithOrder, openMemberCode, signInSecondDevice } from '../support/members';

test("a first top-up with the member's code shows the balance on their card", async ({
  request,
  openStaffApp,
  openMemberPage,
}) => {
  const { ownerClient, store, memberClient } = await createMemberWithOrder(request);
  const memberPage = await openMemberPage(store, memberClient, '/account');
  const staffPage = await openStaffApp(ownerClient, '/members');

  await staffPage.getByLabel('Search by name or phone').fill('555-0143');
  await staffPage.getByText('Results').waitFor();
  await staffPage.getByText('Mara Quill').click();
  await staffPage.getByRole('button', { name: 'Top up' }).click();
  await staffPage.getByLabel('Amount').fill('100');
  await staffPage.getByLabel('Bonus').fill('10');
  await staffPage.getByLabel('Member code').fill(await openMemberCode(memberPage));
  await staffPage.getByRole('button', { name: 'Take $100.00' }).click();

  await expect(memberPage.getByText('$110.00')).toBeVisible();
});

test('staff verify a second device by its QR code, which signs the first one out', async ({
  request,
  openStaffApp,
  openMemberPage,
}) => {
  const { ownerClient, store, memberClient, memberPath } = await createMemberWithOrder(request);
  const firstPage = await openMemberPage(store, memberClient, '/account');
  const secondPage = await openMemberPage(store, await signInSecondDevice(request, store), '/account');
  const staffPage = await openStaffApp(ownerClient, memberPath);

  await secondPage.getByRole('button', { name: 'Show my code' }).click();
  await chooseMemberAction(staffPage, 'Verify a device');
  await staffPage.getByLabel('Member code').fill(await decodeQr(secondPage.getByRole('img', { name: 'QR code' })));
  await staffPage.getByRole('button', { name: 'Verify device' }).click();

  await expect(secondPage.getByRole('heading', { name: 'Mara Quill' })).toBeVisible();
  await expect(firstPage.getByRole('textbox', { name: 'Phone' })).toBeVisible();
});

test('staff pay a balance out without its bonus, and can then delete the member', async ({ request, openStaffApp }) => {
  const { ownerClient, params } = await createMemberWithOrder(request);
  await ownerClient.callOperation('createTopUp', {
    params,
    body: { amount: 10_000, bonus: 1000, paymentMethod: 'cash' },
  });
  const page = await openStaffApp(ownerClient, '/members');
  await page.getByText('Mara Quill').click();

  await chooseMemberAction(page, 'Pay balance out');
  await page.getByRole('button', { name: 'Pay out $100.00' }).click();
  await page.getByText('Includes $10 bonus').waitFor({ state: 'detached' });
  await chooseMemberAction(page, 'Delete member');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No members yet')).toBeVisible();
});

test('an edit beside the list updates the list on a wide screen', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createMemberWithOrder(request);
  const page = await openStaffApp(ownerClient, '/members', { viewport: { width: 1280, height: 800 } });
  await page.getByText('Mara Quill').click();

  await chooseMemberAction(page, 'Edit member');
  await page.getByRole('dialog').getByLabel('Name').fill('Mara Stone');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Mara Stone/ })).toBeVisible();
});

test('saving the edit form keeps notificationsEnabled that the member has changed meanwhile', async ({
  request,
  openStaffApp,
}) => {
  const { ownerClient, memberClient, memberPath, params } = await createMemberWithOrder(request);
  const page = await openStaffApp(ownerClient, memberPath);
  await chooseMemberAction(page, 'Edit member');
  await page.getByRole('dialog').getByLabel('Name').fill('Mara Stone');

  await memberClient.callOperation('updateMemberAccount', { body: { notificationsEnabled: false } });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => ownerClient.callOperation('getMember', { params }))
    .toMatchObject({ name: 'Mara Stone', notificationsEnabled: false });
});

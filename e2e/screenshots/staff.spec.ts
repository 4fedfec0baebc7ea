import { createStore, signIn } from '../support/factories';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen, getDemoOwnerClient } from './capture';

for (const locale of ['en-US', 'es-ES', 'zh-CN']) {
  test(`More hub, staff list and audit log in ${locale}`, async ({ request, openStaffApp }) => {
    const page = await openStaffApp(await getDemoOwnerClient(request), '/more', { locale });
    await page.getByText(/^16 /).waitFor();
    await captureScreen(page, `staff/more-${locale}`);
    await page.goto('/staff/team');
    await page.getByText('Kit Marsh').waitFor();
    await captureScreen(page, `staff/people-${locale}`);
    await page.goto('/staff/audit-log');
    await page.getByText('Sam Okoro').first().waitFor();
    await captureScreen(page, `staff/audit-log-${locale}`);
  });
}

test('roles and staff sheets', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/team');
  await page.getByText('Kit Marsh').click();
  await captureScreen(page, 'staff/person');
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await captureScreen(page, 'staff/deactivate');
  await page.reload();
  await page.getByRole('radio', { name: 'Roles' }).click();
  await captureScreen(page, 'staff/roles');
  await page.getByText('Cashier').click();
  await captureScreen(page, 'staff/role');
  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'staff/role-delete');
  await captureLoadingAndError(page, 'staff/people', '**/api/v1/staff');
});

test('audit log of changed settings', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  await ownerClient.callOperation('updateStore', {
    body: {
      deliveryFee: 450,
      autoAccept: true,
      timeZone: 'America/Los_Angeles',
      coordinates: { latitude: 40.7128, longitude: -74.006 },
      openingHours: [{ weekday: 5, startTime: '18:00', endTime: '02:00' }],
    },
  });
  const page = await openStaffApp(ownerClient, '/audit-log');
  await page.getByText('Settings changed').first().waitFor();
  await captureScreen(page, 'staff/audit-log-settings');
});

test('invites', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request, { ownerName: 'Maximiliana Featherstonehaugh-Wolfeschlegelstein' });
  const page = await openStaffApp(ownerClient, '/audit-log');
  await page.getByText('No changes yet').waitFor();
  await captureScreen(page, 'staff/audit-log-empty');
  await captureLoadingAndError(page, 'staff/audit-log', '**/api/v1/audit-entries*');
  await page.goto('/staff/team');
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByRole('radio', { name: 'Cashier' }).waitFor();
  await captureScreen(page, 'staff/invite-preset');
  await page.getByRole('radio', { name: 'Owner' }).click();
  await captureScreen(page, 'staff/invite');
  await page.getByRole('button', { name: 'Create invite' }).click();
  await page.getByRole('button', { name: 'Share' }).waitFor();
  await captureScreen(page, 'staff/invite-code');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'staff/invite-list');
  await page.getByRole('button', { name: 'Revoke' }).click();
  await captureScreen(page, 'staff/invite-revoke');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('radio', { name: 'Roles' }).click();
  await page.getByRole('button', { name: 'New role' }).click();
  await captureScreen(page, 'staff/role-new');
});

test('joining, and a role without permissions', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const role = await ownerClient.callOperation('createRole', { body: { name: 'Trainee', permissions: [] } });
  const { code } = await ownerClient.callOperation('createInvite', { body: { roleId: role.id } });
  const page = await openStaffApp(await signIn(request), '/join');
  await page.getByLabel('Invite code').fill(code);
  await page.getByLabel('Your name').fill('Jun Sato');
  await captureScreen(page, 'staff/join');
  await page.getByRole('button', { name: 'Join the store' }).click();
  await page.getByText('Jun Sato · Trainee').waitFor();
  await captureScreen(page, 'staff/more-no-permissions');
  await page.goto('/staff/team');
  await page.getByText("Your role can't open this").waitFor();
  await captureScreen(page, 'staff/no-access');
});

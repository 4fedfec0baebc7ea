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
  await captureLoadingAndError(page, 'staff/people', '**/api/v1/staff');
});

test('invites', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request, { ownerName: 'Maximiliana Featherstonehaugh-Wolfeschlegelstein' });
  const page = await openStaffApp(ownerClient, '/audit-log');
  await page.getByText('No changes yet').waitFor();
  await captureScreen(page, 'staff/audit-log-empty');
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

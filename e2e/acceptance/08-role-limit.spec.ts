import { expect, test } from '../support/fixtures';
import { createStore, signIn } from '../support/factories';

async function createCashier(request) {
  const { ownerClient } = await createStore(request);
  const role = await ownerClient.callOperation('createRole', {
    body: { name: 'Cashier', permissions: ['orders.manage', 'members.view'] },
  });
  const { code } = await ownerClient.callOperation('createInvite', { body: { roleId: role.id } });
  const cashierClient = await signIn(request);
  await cashierClient.callOperation('redeemInvite', { body: { code, displayName: 'Kit Marsh' } });
  return cashierClient;
}

test('a cashier without reports.view has no Reports tab', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await createCashier(request));

  await expect(page.getByRole('tab')).toHaveText([/Orders/, /Members/, /More/]);
});

test('a cashier who opens the Reports address gets an explanation', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await createCashier(request), '/reports');

  await expect(page.getByText("Your role can't open this")).toBeVisible();
});

test("the server refuses a cashier's direct request for a report", async ({ request }) => {
  const cashierClient = await createCashier(request);

  expect((await cashierClient.sendRequest('getReport')).status()).toBe(403);
});

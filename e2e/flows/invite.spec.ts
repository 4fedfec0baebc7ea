import { createStore, signIn } from '../support/factories';
import { expect, test } from '../support/fixtures';

test('a new user joins with the invite that the owner created for a new role', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const ownerPage = await openStaffApp(ownerClient, '/team');
  await ownerPage.getByRole('button', { name: 'Invite someone' }).click();
  await ownerPage.getByRole('button', { name: 'New role' }).click();
  await ownerPage.getByRole('dialog', { name: 'New role' }).getByRole('radio', { name: 'Kitchen' }).click();
  await ownerPage.getByRole('button', { name: 'Save' }).click();
  await ownerPage.getByRole('button', { name: 'Create invite' }).click();
  const code = await ownerPage.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();

  const page = await openStaffApp(await signIn(request));
  await page.getByRole('button', { name: 'Join with an invite' }).click();
  await page.getByLabel('Invite code').fill(code);
  await page.getByLabel('Your name').fill('Jun Sato');
  await page.getByRole('button', { name: 'Join the store' }).click();
  await page.getByRole('tab', { name: 'More' }).click();

  await expect(page.getByText('Jun Sato · Kitchen')).toBeVisible();
});

import { createOrderingFixture, createStore } from '../support/factories';
import { expect, test } from '../support/fixtures';
import {
  createMemberWithOrder,
  MEMBER_PIN,
  openMemberCode,
  signInSecondDevice,
  submitNewMemberPin,
} from '../support/members';

test('a guest registers in My account', async ({ request, openMemberPage }) => {
  const page = await openMemberPage((await createStore(request)).store, undefined, '/account');

  await page.getByRole('textbox', { name: 'Phone' }).fill('202 555 0143');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mara Quill');
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Mara Quill' })).toBeVisible();
});

test('the error of a refused phone clears when the phone is edited', async ({ request, openMemberPage }) => {
  const page = await openMemberPage((await createStore(request)).store, undefined, '/account');
  await page.getByRole('textbox', { name: 'Phone' }).fill('202');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mara Quill');
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('Enter a complete phone number').waitFor();

  await page.getByRole('textbox', { name: 'Phone' }).fill('202 555 0143');

  await expect(page.getByRole('alert')).toBeHidden();
});

test('the memberPin offered after an order verifies a second device', async ({ request, openMemberPage }) => {
  const { store, memberClient, order } = await createMemberWithOrder(request);
  await submitNewMemberPin(await openMemberPage(store, memberClient, `/orders/${order.id}`));
  const page = await openMemberPage(store, await signInSecondDevice(request, store), '/account');
  await page.getByText('No orders on this device yet').waitFor();

  await page.getByRole('button', { name: 'Enter PIN' }).click();
  await page.getByLabel('6-digit PIN').fill(MEMBER_PIN);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('link', { name: 'Pork dumplings' })).toBeVisible();
});

test('Order again fills the checkout', async ({ request, openMemberPage }) => {
  const { store, memberClient } = await createMemberWithOrder(request);
  const page = await openMemberPage(store, memberClient, '/account');

  await page.getByRole('button', { name: 'Order again' }).click();

  await expect(page.getByRole('button', { name: 'Place order' })).toContainText('$48.00');
});

test('the Notices switch updates notificationsEnabled', async ({ request, openMemberPage }) => {
  const { store, memberClient } = await createOrderingFixture(request);
  const page = await openMemberPage(store, memberClient, '/account');

  await page.getByRole('switch', { name: 'Notices' }).uncheck();

  await expect
    .poll(() => memberClient.callOperation('getMemberAccount'))
    .toMatchObject({ notificationsEnabled: false });
});

test('the profile sheet saves February 29 as birthday', async ({ request, openMemberPage }) => {
  const { store, memberClient } = await createOrderingFixture(request);
  const page = await openMemberPage(store, memberClient, '/account');

  await page.getByRole('button', { name: 'Name and birthday' }).click();
  await page.getByRole('combobox', { name: 'Month' }).selectOption('February');
  await page.getByRole('combobox', { name: 'Day' }).selectOption('29');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('February 29').waitFor();

  expect(await memberClient.callOperation('getMemberAccount')).toMatchObject({ birthday: '02-29' });
});

test("the selected language becomes the member's language", async ({ request, openMemberPage }) => {
  const { store, memberClient } = await createOrderingFixture(request);
  const page = await openMemberPage(store, memberClient, '/account');

  await page.getByRole('combobox', { name: 'Language' }).selectOption('Español');

  await expect.poll(() => memberClient.callOperation('getMemberAccount')).toMatchObject({ language: 'es' });
});

test('a displayed member code is replaced when it expires', async ({ request, openMemberPage }) => {
  const { store, memberClient } = await createMemberWithOrder(request);
  const page = await openMemberPage(store, memberClient, '/account');
  const firstCode = await openMemberCode(page);

  await page.clock.setSystemTime(Date.now() + 600_000);

  await expect(page.getByRole('dialog').getByRole('status')).not.toHaveText(firstCode);
});

test('signing out revokes the token', async ({ request, openMemberPage }) => {
  const { store, memberClient } = await createMemberWithOrder(request);
  const page = await openMemberPage(store, memberClient, '/account');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('textbox', { name: 'Phone' }).waitFor();

  expect((await memberClient.sendRequest('getMemberAccount')).status()).toBe(401);
});

test('deleting the account removes the member from the store', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient } = await createMemberWithOrder(request);
  const page = await openMemberPage(store, memberClient, '/account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await page.getByText('Your account has been deleted.').waitFor();

  expect((await ownerClient.callOperation('searchMembers')).entries).toEqual([]);
});

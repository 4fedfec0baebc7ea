import { createStore } from '../support/factories';
import { test } from '../support/fixtures';
import { issueCoupon } from '../support/memberPage';
import { createMemberWithOrder, MEMBER_PIN, openMemberCode, signInSecondDevice } from '../support/members';
import { captureLoadingAndError, captureScreen } from './capture';

async function createFilledAccount(request) {
  const fixture = await createMemberWithOrder(request);
  const { ownerClient, memberClient, params } = fixture;
  const { code: memberCode } = await memberClient.callOperation('createMemberCode');
  await ownerClient.callOperation('createTopUp', {
    params,
    body: { amount: 1000, bonus: 200, paymentMethod: 'cash', memberCode },
  });
  await issueCoupon(ownerClient, { pointsCost: 60 });
  return fixture;
}

test('My account and its sheets', async ({ request, openMemberPage }) => {
  const { store, memberClient, order } = await createFilledAccount(request);
  const page = await openMemberPage(store, memberClient, '/account');
  await page.getByText('Order again').waitFor();
  await captureScreen(page, 'account/verified');
  await openMemberCode(page);
  await captureScreen(page, 'account/code');
  for (const [label, name] of [
    ['48 Points', 'points'],
    ['$12.00 Balance', 'balance'],
    ['Name and birthday', 'profile'],
    ['Sign out', 'sign-out'],
    ['Delete account', 'delete'],
  ]) {
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: label }).click();
    await page.getByRole('progressbar').waitFor({ state: 'detached' });
    await captureScreen(page, `account/${name}`);
  }
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await page.getByText('You still have a balance').waitFor();
  await captureScreen(page, 'account/delete-refused');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'account/settings');
  await captureLoadingAndError(page, 'account/page', '**/member/account');
  await page.goto(`/s/${store.slug}/orders/${order.id}`);
  await page.getByRole('button', { name: 'Set a PIN' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account/pin-offer');
  await page.getByRole('button', { name: 'Set a PIN' }).click();
  await page.getByLabel('6-digit PIN').fill(MEMBER_PIN);
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'account/pin-invalid');
});

test('My account when signed out', async ({ request, openMemberPage }) => {
  const page = await openMemberPage((await createStore(request)).store, undefined, '/account');
  await page.getByRole('button', { name: 'Continue' }).waitFor();
  await captureScreen(page, 'account/signed-out');
});

test('My account on an unverified device', async ({ request, openMemberPage }) => {
  const { store, memberClient } = await createFilledAccount(request);
  const page = await openMemberPage(store, await signInSecondDevice(request, store), '/account');
  await page.getByText('No orders on this device yet').waitFor();
  await captureScreen(page, 'account/unverified');
  await memberClient.callOperation('setMemberPin', { body: { memberPin: MEMBER_PIN } });
  await page.getByRole('button', { name: 'Enter PIN' }).waitFor();
  await captureScreen(page, 'account/unverified-with-pin');
  await page.getByRole('button', { name: 'Enter PIN' }).click();
  await page.getByLabel('6-digit PIN').fill('000000');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText("That PIN isn't right").waitFor();
  await captureScreen(page, 'account/pin-refused');
});

test('My account with a long name', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient, params } = await createFilledAccount(request);
  await memberClient.callOperation('updateMemberAccount', {
    body: { name: 'Maximiliana Wolfeschlegelsteinhausen de la Cruz y Montenegro' },
  });
  await ownerClient.callOperation('adjustMemberBalance', { params, body: { amount: 123_456_700, reason: 'Gift' } });
  const page = await openMemberPage(store, memberClient, '/account');
  await page.getByText('Order again').waitFor();
  await captureScreen(page, 'account/long');
});

for (const locale of ['es-ES', 'zh-CN']) {
  test(`My account in ${locale}`, async ({ request, openMemberPage }) => {
    const { store, memberClient } = await createFilledAccount(request);
    const page = await openMemberPage(store, memberClient, '/account', { locale });
    await page.getByText('Pork dumplings').waitFor();
    await captureScreen(page, `account/verified-${locale}`);
  });
}

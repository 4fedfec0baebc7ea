import { createStore } from '../support/factories';
import { test } from '../support/fixtures';
import { issueCoupon } from '../support/memberPage';
import { chooseMemberAction, createMemberWithOrder } from '../support/members';
import { disconnectFromServer } from '../support/network';
import { captureLoadingAndError, captureScreen, getDemoOwnerClient } from './capture';

const WIDE_VIEWPORT = { width: 1280, height: 800 };

async function captureSheet(page, name) {
  await page.getByRole('dialog').getByRole('heading').first().waitFor();
  await captureScreen(page, `members/${name}`);
}

test('member list', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/members', { viewport: WIDE_VIEWPORT });
  await page.getByText('Mara Quill').click();
  await page.getByRole('button', { name: 'Top up' }).waitFor();
  await captureScreen(page, 'members/list');
  await page.reload();
  await page.getByLabel('Search by name or phone').fill('9999');
  await page.getByText('No members match').waitFor();
  await captureScreen(page, 'members/list-no-match');
  await page.getByRole('button', { name: 'Scan code' }).click();
  await page.getByLabel('Member code').fill('ABCD 2345');
  await page.getByRole('button', { name: 'Find' }).click();
  await page.getByText("This code doesn't match").waitFor();
  await captureSheet(page, 'lookup-invalid');
});

test('member list while offline', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/members');
  await page.getByText('Mara Quill').waitFor();
  await disconnectFromServer(page);
  await page.getByText(/^Offline/).waitFor({ timeout: 20_000 });
  await captureScreen(page, 'members/list-offline');
});

test('empty member list', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStore(request)).ownerClient, '/members');
  await page.getByText('No members yet').waitFor();
  await captureScreen(page, 'members/list-empty');
  await page.getByRole('button', { name: 'Add member' }).click();
  await page.getByLabel('Birthday month').selectOption('April');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureSheet(page, 'add-invalid');
  await captureLoadingAndError(page, 'members/list', '**/api/v1/members?*');
});

test('member detail and its money sheets', async ({ request, openStaffApp }) => {
  const { ownerClient, memberPath } = await createMemberWithOrder(request);
  const page = await openStaffApp(ownerClient, memberPath);
  await page.getByRole('button', { name: 'Top up' }).waitFor();
  await captureScreen(page, 'members/detail');
  await captureLoadingAndError(page, 'members/detail', '**/api/v1/members/*');
  await page.reload();
  await page.getByRole('button', { name: 'Top up' }).click();
  await page.getByLabel('Amount').fill('100');
  await page.getByLabel('Bonus').fill('10');
  await captureSheet(page, 'top-up');
  await page.getByRole('radio', { name: 'No device here' }).click();
  await captureSheet(page, 'top-up-no-device');
  await page.getByRole('button', { name: 'Take $100.00' }).click();
  await page.getByRole('radio', { name: 'Balance' }).click();
  await page.getByRole('button', { name: 'Void' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'members/detail-balance');
  await page.getByRole('button', { name: 'Void' }).click();
  await captureSheet(page, 'void');
  for (const [action, name] of [
    ['Pay balance out', 'payout'],
    ['Adjust balance', 'adjust-balance'],
    ['Verify a device', 'verify'],
    ['Edit member', 'edit'],
  ]) {
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await chooseMemberAction(page, action);
    await captureSheet(page, name);
  }
});

test('member with a long name', async ({ request, openStaffApp }) => {
  const { ownerClient, params } = await createMemberWithOrder(request);
  await ownerClient.callOperation('updateMember', {
    params,
    body: { name: 'Maximiliana Wolfeschlegelsteinhausen de la Cruz y Montenegro', birthday: '09-28' },
  });
  await ownerClient.callOperation('adjustMemberPoints', {
    params,
    body: { amount: 1_250_000, reason: 'Points from the paper cards of the old High Street branch' },
  });
  await issueCoupon(ownerClient);
  const page = await openStaffApp(ownerClient, '/members');
  await page.getByText('Maximiliana').waitFor();
  await captureScreen(page, 'members/list-long');
  await page.getByText('Maximiliana').click();
  await page.getByRole('radio', { name: 'Points' }).click();
  await page.getByText('Adjustment').waitFor();
  await captureScreen(page, 'members/detail-long');
  await page.getByRole('radio', { name: 'Coupons' }).click();
  await page.getByText('Available').scrollIntoViewIfNeeded();
  await captureScreen(page, 'members/detail-coupons');
  await chooseMemberAction(page, 'Delete member');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'members/delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Adjust' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await captureSheet(page, 'adjust-points-invalid');
});

for (const [locale, topUpLabel] of [
  ['es-ES', 'Recargar'],
  ['zh-CN', '充值'],
]) {
  test(`members in ${locale}`, async ({ request, openStaffApp }) => {
    const page = await openStaffApp(await getDemoOwnerClient(request), '/members', { locale });
    await page.getByText('Omar Brandt').waitFor();
    await captureScreen(page, `members/list-${locale}`);
    await page.getByText('Omar Brandt').click();
    await page.getByRole('button', { name: topUpLabel }).waitFor();
    await captureScreen(page, `members/detail-${locale}`);
    await page.getByRole('button', { name: topUpLabel }).click();
    await captureSheet(page, `top-up-${locale}`);
  });
}

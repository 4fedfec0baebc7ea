import { advanceOrder, createPendingOrder, createStore, registerMember } from '../support/factories';
import { test } from '../support/fixtures';
import { createCouponTemplate, createReservation, grantPoints, issueCouponToAll } from '../support/marketingFactories';
import { captureLoadingAndError, captureScreen, getDemoOwnerClient } from './capture';

const LONG_TITLE = 'Grand reopening week discount for all of our very best lunchtime regulars';

test('coupon templates', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/marketing');
  await page.getByText('Welcome treat').waitFor();
  await captureScreen(page, 'marketing/coupons');
  await page.getByRole('button', { name: 'Edit coupon' }).first().click();
  await captureScreen(page, 'marketing/coupon-edit');
  await page.getByRole('button', { name: 'Archive' }).click();
  await captureScreen(page, 'marketing/coupon-archive');
  await captureLoadingAndError(page, 'marketing/coupons', '**/api/v1/coupon-templates');
});

test('announcements and automations', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/marketing');
  await page.getByRole('radio', { name: 'Automations' }).click();
  await page.getByRole('switch', { name: 'On a birthday' }).waitFor();
  await captureScreen(page, 'marketing/automations');
  await page.getByRole('switch', { name: 'On a birthday' }).click();
  await captureScreen(page, 'marketing/automation-template');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('radio', { name: 'Announcements' }).click();
  await page.getByRole('button', { name: 'Unpin' }).waitFor();
  await captureScreen(page, 'marketing/announcements');
  await page.getByRole('button', { name: 'New announcement' }).click();
  await captureScreen(page, 'marketing/announcement-new');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Edit announcement' }).first().click();
  await captureScreen(page, 'marketing/announcement-edit');
  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'marketing/announcement-delete');
});

test('unsent announcement', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  await ownerClient.callOperation('createAnnouncement', {
    body: { text: `${LONG_TITLE}. `.repeat(4).trim(), pinned: true, send: false },
  });
  const page = await openStaffApp(ownerClient, '/marketing');
  await page.getByRole('radio', { name: 'Announcements' }).click();
  await page.getByText('Not sent').waitFor();
  await captureScreen(page, 'marketing/announcements-unsent');
  await page.getByRole('button', { name: 'Send' }).click();
  await captureScreen(page, 'marketing/announcement-send');
});

test('empty states and validation', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStore(request)).ownerClient, '/marketing');
  await page.getByText('No coupons yet').waitFor();
  await captureScreen(page, 'marketing/coupons-empty');
  await page.getByRole('radio', { name: 'Announcements' }).click();
  await page.getByText('No announcements yet').waitFor();
  await captureScreen(page, 'marketing/announcements-empty');
  await page.getByRole('radio', { name: 'Automations' }).click();
  await captureScreen(page, 'marketing/automations-empty');
  await page.getByRole('button', { name: 'New coupon' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'marketing/coupon-invalid');
});

test('issuing, with long names', async ({ request, openStaffApp }) => {
  const { ownerClient, store } = await createStore(request);
  await registerMember(request, store);
  await registerMember(request, store, { phone: '202 555 0177', name: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  await createCouponTemplate(ownerClient, { title: LONG_TITLE, value: 12_550, minSpend: 100_000, pointsCost: 25_000 });
  const page = await openStaffApp(ownerClient, '/marketing');
  await page.getByText(LONG_TITLE).waitFor();
  await captureScreen(page, 'marketing/coupons-long');
  await page.getByRole('button', { name: 'Issue' }).click();
  await page.getByRole('radio', { name: 'Chosen members' }).click();
  await captureScreen(page, 'marketing/issue-segment');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox', { name: 'Maximiliana' }).click();
  await captureScreen(page, 'marketing/issue-members');
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'marketing/issue-review');
  await page.getByRole('button', { name: / 1 coupon$/ }).click();
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await captureScreen(page, 'marketing/issue-result');
});

test('member coupons, rewards and inbox', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient, order } = await createPendingOrder(request);
  await issueCouponToAll(ownerClient, { minSpend: 3000 });
  await issueCouponToAll(ownerClient, { title: LONG_TITLE, type: 'percent', value: 10, validDays: 30 });
  await createCouponTemplate(ownerClient, { title: 'Free drink', value: 400, pointsCost: 150 });
  await createCouponTemplate(ownerClient, { title: '$10 reward', value: 1000, pointsCost: 400 });
  await grantPoints(ownerClient, 312);
  await advanceOrder(ownerClient, order, 'accepted');
  const { id: reservationId } = await createReservation(memberClient, store);
  await ownerClient.callOperation('updateReservationStatus', {
    params: { reservationId },
    body: { expectedStatus: 'pending', status: 'confirmed' },
  });
  await ownerClient.callOperation('createAnnouncement', {
    body: { text: 'Hand-pulled noodles are back every Friday.', pinned: false, send: true },
  });
  const page = await openMemberPage(store, memberClient, '/account');
  await page.getByText('$5 off lunch').waitFor();
  await captureScreen(page, 'marketing/member-account');
  await page.getByRole('button', { name: 'Use $5 off lunch' }).click();
  await captureScreen(page, 'marketing/member-coupon-selected');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'next reward' }).click();
  await captureScreen(page, 'marketing/member-rewards-no-pin');
  await memberClient.callOperation('setMemberPin', { body: { memberPin: '481516' } });
  await page.reload();
  await page.getByRole('button', { name: 'next reward' }).click();
  await page.getByRole('button', { name: 'Redeem Free drink' }).click();
  await captureScreen(page, 'marketing/member-reward-confirm');
  await page.getByRole('button', { name: 'Spend 150 points' }).click();
  await page.getByText('You have 162 points.').waitFor();
  await captureScreen(page, 'marketing/member-rewards');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Inbox' }).click();
  await page.getByText('Hand-pulled').waitFor();
  await captureScreen(page, 'marketing/member-inbox');
});

test('empty inbox', async ({ request, openMemberPage }) => {
  const { store } = await createStore(request);
  const page = await openMemberPage(store, await registerMember(request, store), '/account/inbox');
  await page.getByText('Nothing here yet').waitFor();
  await captureScreen(page, 'marketing/member-inbox-empty');
  await captureLoadingAndError(page, 'marketing/member-inbox', '**/api/v1/member/notifications*');
});

for (const [locale, editLabel] of [
  ['es-ES', 'Editar anuncio'],
  ['zh-CN', '编辑公告'],
]) {
  test(`coupon templates and announcements in ${locale}`, async ({ request, openStaffApp }) => {
    const page = await openStaffApp(await getDemoOwnerClient(request), '/marketing', { locale });
    await page.getByText('Welcome treat').waitFor();
    await captureScreen(page, `marketing/coupons-${locale}`);
    await page.getByRole('article').getByRole('button').first().click();
    await captureScreen(page, `marketing/coupon-edit-${locale}`);
    await page.reload();
    await page.getByRole('radio').nth(1).click();
    await page.getByText('Hand-pulled').waitFor();
    await captureScreen(page, `marketing/announcements-${locale}`);
    await page.getByRole('button', { name: editLabel }).first().click();
    await captureScreen(page, `marketing/announcement-edit-${locale}`);
  });
}

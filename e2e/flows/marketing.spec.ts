import { listAccessibilityViolations } from '../support/accessibility';
import { createOrderingFixture } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { createCouponTemplate, grantPoints, issueCouponToAll } from '../support/marketingFactories';
import { MEMBER_PIN } from '../support/members';

test('an announcement that is sent and pinned appears on the menu and in the inbox', async ({
  request,
  openStaffApp,
  openMemberPage,
}) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  const staffPage = await openStaffApp(ownerClient, '/marketing');
  await staffPage.getByRole('radio', { name: 'Announcements' }).click();
  await staffPage.getByRole('button', { name: 'New announcement' }).first().click();
  await staffPage.getByLabel('Message').fill('Noodles are back');
  await staffPage.getByRole('switch', { name: 'Pin to the menu' }).click();

  await staffPage.getByRole('button', { name: 'Send' }).click();
  await staffPage.getByRole('button', { name: 'Unpin' }).waitFor();

  const memberPage = await openMemberPage(store, memberClient);
  await expect(memberPage.getByText('Noodles are back')).toBeVisible();
  await memberPage.getByRole('link', { name: 'My account' }).click();
  await memberPage.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await expect(memberPage.getByText('Noodles are back')).toBeVisible();
});

test("a corrected announcement replaces the text in a member's inbox", async ({
  request,
  openStaffApp,
  openMemberPage,
}) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  await ownerClient.callOperation('createAnnouncement', {
    body: { text: 'Nodles are back', pinned: false, send: true },
  });
  const staffPage = await openStaffApp(ownerClient, '/marketing');
  await staffPage.getByRole('radio', { name: 'Announcements' }).click();
  await staffPage.getByRole('button', { name: 'Edit announcement' }).click();
  await staffPage.getByLabel('Message').fill('Noodles are back');

  await staffPage.getByRole('button', { name: 'Save' }).click();
  await staffPage.getByText('Saved').waitFor();

  const memberPage = await openMemberPage(store, memberClient, '/account/inbox');
  await expect(memberPage.getByText('Noodles are back')).toBeVisible();
});

test('opening the inbox clears the unread count', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  await issueCouponToAll(ownerClient);

  await openMemberPage(store, memberClient, '/account/inbox');

  await expect.poll(() => memberClient.callOperation('getInboxSummary')).toEqual({ unreadCount: 0 });
});

test('a member sets a memberPin and buys a coupon with points', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  await createCouponTemplate(ownerClient, { title: 'Free drink', pointsCost: 100 });
  await grantPoints(ownerClient, 150);
  const page = await openMemberPage(store, memberClient, '/account');

  await page.getByRole('button', { name: '1 reward ready to redeem' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Set a PIN' }).click();
  await page.getByLabel('6-digit PIN').fill(MEMBER_PIN);
  await page.getByLabel('Repeat PIN').fill(MEMBER_PIN);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Redeem Free drink' }).click();
  await page.getByRole('button', { name: 'Spend 100 points' }).click();

  await expect(page.getByText('You have 50 points.')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Use Free drink' })).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`coupons, rewards and the inbox have no axe violation in ${colorScheme} mode`, async ({
    request,
    openMemberPage,
  }) => {
    const { ownerClient, store, memberClient } = await createOrderingFixture(request);
    await issueCouponToAll(ownerClient, { pointsCost: 100 });
    const page = await openMemberPage(store, memberClient, '/account', { colorScheme });

    await page.getByRole('button', { name: 'Use $5 off lunch' }).waitFor();
    expect(await listAccessibilityViolations(page)).toEqual([]);

    await page.getByRole('button', { name: '100 points to your next reward' }).click();
    expect(await listAccessibilityViolations(page)).toEqual([]);

    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Inbox' }).click();
    await page.getByText('You have a new coupon').waitFor();
    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
}

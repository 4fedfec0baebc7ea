import { getDemoOwnerClient } from '../screenshots/capture';
import { listSeriousViolations } from '../support/accessibility';
import { signIn } from '../support/factories';
import { expect, test } from '../support/fixtures';

/** Each entry is a path and the controls to press there. None of the controls changes the demo store. */
const DEMO_STORE_VIEWS: [path: string, ...controlNames: string[]][] = [
  ['/', 'Reject'],
  ['/', 'Online orders', 'Sold-out'],
  ['/', 'No peanuts', 'More actions'],
  ['/order-search'],
  ['/table-bills', 'Pay $'],
  ['/new-order', 'Beef noodle soup'],
  ['/new-order', 'Pork dumplings', 'Review order', 'Link a member'],
  ['/kitchen'],
  ['/members', 'Add member'],
  ['/members', 'Mara Quill', 'Top up'],
  ['/marketing', 'New coupon'],
  ['/marketing', 'Automations', 'Announcements', 'New announcement'],
  ['/reports', 'Custom'],
  ['/more', 'Sign out'],
  ['/menu', 'Beef noodle soup', 'Add option group'],
  ['/menu/items/new'],
  ['/menu/reorder'],
  ['/reservations', 'New reservation'],
  ['/accounts', 'Add expense'],
  ['/close-day', 'History'],
  ['/store-qr', 'Number display', 'Tables', 'Table 6'],
  ['/team', 'Invite someone', 'New role'],
  ['/audit-log'],
  ['/import/menu'],
  ['/import/members'],
  ['/settings', 'Opening hours', 'Monday'],
  ['/settings/info'],
  ['/settings/delivery'],
  ['/settings/capacity'],
];

async function waitForContent(page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Checks the page, and again after each press. Returns the violations of all these states. */
async function collectViolations(page, controlNames = []) {
  await waitForContent(page);
  const violations = await listSeriousViolations(page);
  for (const name of controlNames) {
    await page.getByRole('button', { name }).or(page.getByRole('radio', { name })).last().click();
    await waitForContent(page);
    violations.push(...(await listSeriousViolations(page)));
  }
  return [...new Set(violations)];
}

for (const [path, ...controlNames] of DEMO_STORE_VIEWS) {
  test(`${[path, ...controlNames].join(' > ')} has no serious axe violation`, async ({ request, openStaffApp }) => {
    const page = await openStaffApp(await getDemoOwnerClient(request), path);

    expect(await collectViolations(page, controlNames)).toEqual([]);
  });
}

test('the wide board has no serious axe violation', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/', { viewport: { width: 1280, height: 800 } });

  expect(await collectViolations(page)).toEqual([]);
});

for (const path of ['/welcome', '/join', '/create-store']) {
  test(`${path} has no serious axe violation`, async ({ request, openStaffApp }) => {
    const page = await openStaffApp(await signIn(request), path);

    expect(await collectViolations(page)).toEqual([]);
  });
}

test('/sign-in and its validation error have no serious axe violation', async ({ openStaffApp }) => {
  const page = await openStaffApp();

  expect(await collectViolations(page, ['Send code'])).toEqual([]);
});

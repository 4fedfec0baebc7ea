import { listAccessibilityViolations } from '../support/accessibility';
import {
  advanceOrder,
  buildOptionGroup,
  closeStore,
  createItem,
  createOrder,
  createOrderingFixture,
  createPendingOrder,
} from '../support/factories';
import { expect, test } from '../support/fixtures';
import {
  addItemToCart,
  clickButton,
  clickMapAtDistance,
  issueCoupon,
  openCheckoutWithItem,
} from '../support/memberPage';
import { createMemberWithOrder, MEMBER_PIN, signInSecondDevice } from '../support/members';

// The Book page is covered by reservations.spec.ts, and the rewards and the inbox by marketing.spec.ts.

async function listViolationsInBothSchemes(page) {
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  const lightViolations = await listAccessibilityViolations(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  return [...lightViolations, ...(await listAccessibilityViolations(page))];
}

test('the menu has no axe violation', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient } = await createPendingOrder(request);
  await createItem(ownerClient, { name: 'Tempura prawns', description: 'With yuzu mayo', soldOut: true });
  await ownerClient.callOperation('createAnnouncement', { body: { text: 'New dishes', pinned: true, send: false } });
  await closeStore(ownerClient);
  const page = await openMemberPage(store, memberClient);

  await addItemToCart(page);

  expect(await listViolationsInBothSchemes(page)).toEqual([]);
});

const MENU_STATES = {
  'the item sheet': addItemToCart,
  'the store details sheet': (page) => clickButton(page, '48 Harborne Street'),
  async 'a search without a match'(page) {
    await clickButton(page, 'Search the menu');
    await page.getByRole('searchbox').fill('pizza');
    await page.getByText('No dishes match').waitFor();
  },
  async 'the discard confirmation'(page) {
    await clickButton(page, 'Pork dumplings');
    await page.getByLabel('Add a note for the kitchen').fill('No peanuts');
    await clickButton(page, 'Close');
  },
};

for (const [stateName, openState] of Object.entries(MENU_STATES)) {
  test(`${stateName} has no axe violation`, async ({ request, openMemberPage }) => {
    const optionGroups = [buildOptionGroup('Size', 1, 1, { Regular: 0, Large: 200 })];
    const { store } = await createOrderingFixture(request, { allergens: 'soy', optionGroups });
    const page = await openMemberPage(store);

    await openState(page);

    expect(await listViolationsInBothSchemes(page)).toEqual([]);
  });
}

const CHECKOUT_STATES = {
  async 'a delivery checkout'(page) {
    await page.getByRole('radio', { name: 'Delivery' }).check();
    await clickMapAtDistance(page, 5);
    await page.getByText('We deliver up to 3 km').waitFor();
  },
  'the time sheet': (page) => clickButton(page, 'Change'),
  'the coupon sheet': (page) => clickButton(page, 'Use a coupon'),
};

for (const [stateName, openState] of Object.entries(CHECKOUT_STATES)) {
  test(`${stateName} has no axe violation`, async ({ request, openMemberPage }) => {
    const { ownerClient, store, memberClient } = await createOrderingFixture(request);
    await issueCoupon(ownerClient);
    await closeStore(ownerClient);
    const page = await openMemberPage(store, memberClient);
    await openCheckoutWithItem(page);

    await openState(page);

    expect(await listViolationsInBothSchemes(page)).toEqual([]);
  });
}

test('the registration sheet has no axe violation', async ({ request, openMemberPage }) => {
  const page = await openMemberPage((await createOrderingFixture(request)).store);
  await openCheckoutWithItem(page);

  await clickButton(page, 'Place order');
  await clickButton(page, 'Confirm and order');

  expect(await listViolationsInBothSchemes(page)).toEqual([]);
});

const ORDER_STATES = {
  'a pending order': (page) => page.getByText('Protect your points').waitFor(),
  'the cancellation sheet': (page) => clickButton(page, 'Cancel order'),
  async 'a cancelled order'(page) {
    await clickButton(page, 'Cancel order');
    await clickButton(page.getByRole('dialog'), 'Cancel order');
    await page.getByRole('heading', { name: 'Cancelled' }).waitFor();
  },
};

for (const [stateName, openState] of Object.entries(ORDER_STATES)) {
  test(`${stateName} has no axe violation`, async ({ request, openMemberPage }) => {
    const { store, memberClient, order } = await createPendingOrder(request);
    const page = await openMemberPage(store, memberClient, `/orders/${order.id}`);

    await openState(page);

    expect(await listViolationsInBothSchemes(page)).toEqual([]);
  });
}

const ACCOUNT_STATES = {
  'My account': (page) => page.getByText('Order again').waitFor(),
  'the member code sheet': (page) => clickButton(page, 'Your member code'),
  'the points history': (page) => clickButton(page, '48 Points'),
  'the empty balance history': (page) => clickButton(page, '$0.00 Balance'),
  'the profile sheet': (page) => clickButton(page, 'Name and birthday'),
  'the sheet that sets a memberPin': (page) => clickButton(page, 'Set a PIN'),
  'the sign-out sheet': (page) => clickButton(page, 'Sign out'),
  'the deletion sheet': (page) => clickButton(page, 'Delete account'),
};

for (const [stateName, openState] of Object.entries(ACCOUNT_STATES)) {
  test(`${stateName} has no axe violation`, async ({ request, openMemberPage }) => {
    const { store, memberClient } = await createMemberWithOrder(request);
    const page = await openMemberPage(store, memberClient, '/account');

    await openState(page);

    expect(await listViolationsInBothSchemes(page)).toEqual([]);
  });
}

const UNVERIFIED_STATES = {
  'My account on an unverified device': (page) => page.getByText('No orders on this device yet').waitFor(),
  'the sheet that verifies a device': (page) => clickButton(page, 'Enter PIN'),
};

for (const [stateName, openState] of Object.entries(UNVERIFIED_STATES)) {
  test(`${stateName} has no axe violation`, async ({ request, openMemberPage }) => {
    const { store, memberClient } = await createOrderingFixture(request);
    await memberClient.callOperation('setMemberPin', { body: { memberPin: MEMBER_PIN } });
    const page = await openMemberPage(store, await signInSecondDevice(request, store), '/account');

    await openState(page);

    expect(await listViolationsInBothSchemes(page)).toEqual([]);
  });
}

test('My account without a session has no axe violation', async ({ request, openMemberPage }) => {
  const page = await openMemberPage((await createOrderingFixture(request)).store, undefined, '/account');

  await page.getByRole('button', { name: 'Continue' }).waitFor();

  expect(await listViolationsInBothSchemes(page)).toEqual([]);
});

test("an unknown store's page has no axe violation", async ({ openMemberPage }) => {
  const page = await openMemberPage({ slug: 'unknown' });

  await page.getByText("We can't find this store").waitFor();

  expect(await listViolationsInBothSchemes(page)).toEqual([]);
});

test('the number display has no axe violation', async ({ request, openPage }) => {
  const { ownerClient, memberClient, item, order } = await createPendingOrder(request);
  await advanceOrder(ownerClient, order, 'accepted', 'ready');
  await advanceOrder(ownerClient, await createOrder(memberClient, item), 'accepted');
  const page = await openPage((await ownerClient.callOperation('getDisplayLink')).url);

  await page.getByText('002').waitFor();

  expect(await listViolationsInBothSchemes(page)).toEqual([]);
});

import { listAccessibilityViolations } from '../support/accessibility';
import { createStore, registerMember } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { createReservation } from '../support/marketingFactories';

test('a new member books a table and sees the confirmation by staff', async ({
  request,
  openMemberPage,
  openStaffApp,
}) => {
  const { ownerClient, store } = await createStore(request);
  const memberPage = await openMemberPage(store, undefined, '/book');
  await memberPage.getByRole('button', { name: 'Increase Guests' }).click();
  await memberPage.getByRole('radio', { name: '7:00 PM' }).check();
  await memberPage.getByLabel('Note (optional)').fill('By the window');
  await memberPage.getByRole('button', { name: /^Book/ }).click();
  await memberPage.getByLabel('Phone', { exact: true }).fill('202 555 0143');
  await memberPage.getByLabel('Name', { exact: true }).fill('Mara Quill');
  await memberPage.getByRole('checkbox').check();
  await memberPage.getByRole('button', { name: 'Continue' }).click();
  await expect(memberPage.getByRole('article')).toContainText('Requested');
  const staffPage = await openStaffApp(ownerClient, '/reservations');
  await expect(staffPage.getByRole('article', { name: 'Mara Quill' })).toContainText(/7:00\sPM3 guests.*By the window/);

  await staffPage.getByRole('button', { name: 'Confirm' }).click();

  await expect(memberPage.getByRole('article')).toContainText('Confirmed');
});

test('a member cancels a reservation', async ({ request, openMemberPage }) => {
  const { store } = await createStore(request);
  const memberClient = await registerMember(request, store);
  await createReservation(memberClient, store);
  const page = await openMemberPage(store, memberClient, '/book');

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();

  await expect(page.getByRole('article')).toContainText('Cancelled');
});

test('a slot without enough seats cannot be selected', async ({ request, openMemberPage }) => {
  const { ownerClient, store } = await createStore(request);
  await ownerClient.callOperation('updateStore', { body: { seatCapacity: 4 } });
  await createReservation(await registerMember(request, store), store, { partySize: 3 });

  const page = await openMemberPage(store, undefined, '/book');

  await expect(page.getByRole('radio', { name: '7:30 PM' })).toBeDisabled();
});

test('staff enter a reservation for a guest and seat the party', async ({ request, openStaffApp }) => {
  const { ownerClient, store } = await createStore(request);
  const page = await openStaffApp(ownerClient, '/reservations');
  await page.getByRole('button', { name: 'New reservation' }).click();
  await page.getByLabel('Time').selectOption({ index: 4 });
  await page.getByLabel('Name').fill('Ada Reyes');
  await page.getByRole('button', { name: 'Add reservation' }).click();

  await page.getByRole('button', { name: 'Seated' }).click();

  await expect
    .poll(() => ownerClient.callOperation('listReservations', { query: { businessDate: store.businessDate } }))
    .toMatchObject([{ name: 'Ada Reyes', status: 'seated' }]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the Book page has no axe violation in ${colorScheme} mode`, async ({ request, openMemberPage }) => {
    const { store } = await createStore(request);
    const page = await openMemberPage(store, await registerMember(request, store), '/book', { colorScheme });

    await page.getByRole('radio', { name: '7:00 PM' }).check();
    expect(await listAccessibilityViolations(page)).toEqual([]);

    await page.getByRole('button', { name: /^Book/ }).click();
    await page.getByRole('article').waitFor();
    expect(await listAccessibilityViolations(page)).toEqual([]);

    await page.getByRole('button', { name: 'Cancel booking' }).click();
    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
}

import { createOrderingFixture } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { createReservation } from '../support/marketingFactories';
import { clickButton } from '../support/memberPage';

test('Book without a time scrolls to the error of the time picker', async ({ request, openMemberPage }) => {
  const { store } = await createOrderingFixture(request);
  const page = await openMemberPage(store, undefined, '/book');
  await page.getByLabel('Note (optional)').fill('By the window');

  await clickButton(page, 'Book');

  await expect(page.getByRole('group', { name: 'Time' }).getByRole('alert')).toBeInViewport();
});

test("a full slot's error clears when another slot is selected", async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  await ownerClient.callOperation('updateStore', { body: { seatCapacity: 2 } });
  const page = await openMemberPage(store, memberClient, '/book');
  await page.getByRole('radio', { name: '7:00 PM' }).check();
  await page.route(
    '**/member/reservations',
    async (route) => {
      await createReservation(memberClient, store);
      await route.continue();
    },
    { times: 1 },
  );
  await clickButton(page, 'Book');
  await page.getByText('That time has just filled up').waitFor();

  await page.getByRole('radio', { name: '9:00 PM' }).check();

  await expect(page.getByRole('alert')).toBeHidden();
});

test('the header is not sticky in a viewport of height 300', async ({ request, openMemberPage }) => {
  const { store } = await createOrderingFixture(request);
  const page = await openMemberPage(store, undefined, '/book', { viewport: { width: 320, height: 300 } });

  await page.getByLabel('Note (optional)').focus();

  await expect(page.getByRole('banner')).not.toBeInViewport();
});

test('the note persists across a visit to the menu', async ({ request, openMemberPage }) => {
  const page = await openMemberPage((await createOrderingFixture(request)).store, undefined, '/book');
  await page.getByLabel('Note (optional)').fill('By the window');
  await page.getByRole('link', { name: 'Menu' }).click();
  await page.getByText('Pork dumplings').waitFor();

  await page.getByRole('link', { name: 'Book' }).click();

  await expect(page.getByLabel('Note (optional)')).toHaveValue('By the window');
});

test('the next form starts without the note of the created reservation', async ({ request, openMemberPage }) => {
  const { store, memberClient } = await createOrderingFixture(request);
  const page = await openMemberPage(store, memberClient, '/book');
  await page.getByRole('radio', { name: '7:00 PM' }).check();
  await page.getByLabel('Note (optional)').fill('By the window');
  await clickButton(page, 'Book');

  await clickButton(page, 'Book another table');

  await expect(page.getByLabel('Note (optional)')).toHaveValue('');
});

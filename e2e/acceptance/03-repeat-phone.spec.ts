import { createOrderingFixture } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { openCheckoutWithItem, placeOrderAsGuest } from '../support/memberPage';

test('registering a known phone signs the member in and creates no duplicate', async ({ request, openMemberPage }) => {
  const { ownerClient, store } = await createOrderingFixture(request);
  const page = await openMemberPage(store);
  await openCheckoutWithItem(page);

  await placeOrderAsGuest(page, { phone: '+1 (202) 555-0143', name: 'M. Quill' });

  await expect(page.getByRole('heading', { name: 'Your number 001' })).toBeVisible();
  expect((await ownerClient.callOperation('searchMembers')).entries).toMatchObject([{ name: 'Mara Quill' }]);
});

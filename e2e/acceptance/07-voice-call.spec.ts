import { expect, test } from '../support/fixtures';
import { createPaidOrder } from '../support/orderFactories';

/** Headless Chromium has no voices, so the utterances are recorded where they enter the speech engine. */
function recordUtterances(page) {
  return page.evaluate(() => {
    window.spokenTexts = [];
    speechSynthesis.speak = (utterance) => {
      window.spokenTexts.push(utterance.text);
      utterance.dispatchEvent(new Event('end'));
    };
  });
}

test('Call number speaks the number of a ready order', async ({ request, openStaffApp }) => {
  const { ownerClient, order } = await createPaidOrder(request, 'accepted', 'ready');
  const page = await openStaffApp(ownerClient, `/orders/${order.id}`);
  await recordUtterances(page);

  await page.getByRole('button', { name: 'Call number' }).click();

  await expect
    .poll(() => page.evaluate(() => window.spokenTexts))
    .toEqual(['Number 0 0 1, your order is ready', 'Number 0 0 1, your order is ready']);
});

test("the member's open status page shows Ready when the number is called", async ({
  request,
  openStaffApp,
  openMemberPage,
}) => {
  const { ownerClient, store, memberClient, order } = await createPaidOrder(request, 'accepted');
  const memberPage = await openMemberPage(store, memberClient, `/orders/${order.id}`);
  const staffPage = await openStaffApp(ownerClient, `/orders/${order.id}`);

  await staffPage.getByRole('button', { name: 'Ready', exact: true }).click();
  await staffPage.getByRole('button', { name: 'Call number' }).click();

  await expect(memberPage.getByRole('heading', { name: 'Ready' })).toBeVisible();
});

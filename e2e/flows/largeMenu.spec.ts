import { expect, test } from '../support/fixtures';
import { createLargeMenuStore, findScrollContainer } from '../support/largeMenu';

for (const path of ['/menu', '/new-order']) {
  test(`${path} scrolls to item 500 with fewer than 50 items mounted`, async ({ request, openStaffApp }) => {
    const { ownerClient } = await createLargeMenuStore(request);
    const page = await openStaffApp(ownerClient, path);
    const list = await findScrollContainer(page.getByText('Dish 001'));

    // A virtualized list refines its estimated height as it scrolls.
    await expect(async () => {
      await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
      await expect(page.getByText('Dish 500')).toBeInViewport({ timeout: 1000 });
    }).toPass();

    expect(await page.getByText(/^Dish \d+$/).count()).toBeLessThan(50);
  });
}

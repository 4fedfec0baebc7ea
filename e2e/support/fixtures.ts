import { test as baseTest, expect } from '@playwright/test';
import { readSignInCode } from './factories';

export { expect };

// The browser itself logs every refused or failed request, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

/** Each call of an `open` fixture is a separate device. A test fails if any of its pages logs an error. */
export const test = baseTest.extend({
  async openPage({ browser, baseURL }, provide) {
    const contexts = [];
    const consoleErrors = [];
    await provide(async (path, storedValues = {}, contextOptions = {}) => {
      const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => consoleErrors.push(webError.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
          consoleErrors.push(message.text());
        }
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },

  /** Opens the staff app, signed in if `client` is given. */
  async openStaffApp({ openPage }, provide) {
    await provide((client?, path = '/', contextOptions?) =>
      openPage(`/staff${path}`, client && { 'dishbell.staff.token': client.token }, contextOptions),
    );
  },

  /** Opens a store's member page, signed in if `client` is given. */
  async openMemberPage({ openPage }, provide) {
    await provide((store, client?, path = '', contextOptions?) =>
      openPage(
        `/s/${store.slug}${path}`,
        client && { [`dishbell.member.${store.slug}.token`]: JSON.stringify(client.token) },
        contextOptions,
      ),
    );
  },
});

export async function signInOnPage(page, email) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readSignInCode(page.request, email));
  await page.getByRole('button', { name: 'Sign in' }).click();
}

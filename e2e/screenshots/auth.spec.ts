import { createStore, generateEmail, readSignInCode } from '../support/factories';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from './capture';

test('sign-in', async ({ request, openStaffApp }) => {
  const email = generateEmail();
  const page = await openStaffApp();
  await page.getByLabel('Email').waitFor();
  await captureScreen(page, 'auth/email');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readSignInCode(request, email));
  await captureScreen(page, 'auth/code');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('Welcome').waitFor();
  await captureScreen(page, 'auth/welcome');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'auth/sign-out');
});

test('refused code', async ({ openStaffApp }) => {
  const page = await openStaffApp();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Enter your email').waitFor();
  await captureScreen(page, 'auth/email-invalid');
  await page.getByLabel('Email').fill(generateEmail());
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText("That code isn't right").waitFor();
  await captureScreen(page, 'auth/code-refused');
});

test('startup and an unknown URL', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStore(request)).ownerClient, '/unknown');
  await page.getByText("This page doesn't exist").waitFor();
  await captureScreen(page, 'auth/not-found');
  await page.getByRole('button', { name: 'Go to the start' }).click();
  await page.getByText('No orders yet today').waitFor();
  await captureLoadingAndError(page, 'auth/session', '**/api/v1/session');
});

for (const locale of ['es-ES', 'zh-CN']) {
  test(`sign-in in ${locale}`, async ({ openStaffApp }) => {
    const page = await openStaffApp(undefined, '/', { locale });
    await page.getByRole('textbox').waitFor();
    await captureScreen(page, `auth/email-${locale}`);
  });
}

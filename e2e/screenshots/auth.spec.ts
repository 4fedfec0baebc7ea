import { generateEmail, readSignInCode } from '../support/factories';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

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

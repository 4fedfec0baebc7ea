import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { signInCodes, userSessions } from '../../src/database/schema/index.js';
import { DAY_MS, MINUTE_MS } from '../../src/domain/calendar.js';
import { hashSecret } from '../../src/domain/secrets.js';
import { deleteExpiredCredentials } from '../../src/modules/auth/auth.service.js';
import { createClient, generateEmail, signIn } from '../support/factories.js';
import { clock, context, database, emailSender } from '../support/testServer.js';

async function requestCode(email = generateEmail()) {
  await createClient().callOperation('sendSignInCode', { body: { email } });
  const code = emailSender.findSignInCode(email);
  return { email, code, incorrectCode: String((Number(code) + 1) % 1_000_000).padStart(6, '0') };
}

function submitCode(email, code) {
  return createClient().sendRequest('signIn', { body: { email, code } });
}

it('gives a new user a session without a store', async () => {
  const client = await signIn('new@dishbell.test');

  expect(await client.callOperation('getSession')).toMatchObject({ email: 'new@dishbell.test', membership: null });
});

it('ignores letter case and surrounding spaces in an email', async () => {
  const { code } = await requestCode('sam@dishbell.test');

  expect((await submitCode(' Sam@Dishbell.TEST ', code)).status).toBe(200);
});

it('refuses an incorrect code', async () => {
  const { email, incorrectCode } = await requestCode();

  expect((await submitCode(email, incorrectCode)).body.code).toBe('SIGN_IN_CODE_INVALID');
});

it('accepts the code on the fifth attempt', async () => {
  const { email, code, incorrectCode } = await requestCode();
  await Promise.all(Array.from({ length: 4 }, () => submitCode(email, incorrectCode)));

  expect((await submitCode(email, code)).status).toBe(200);
});

it('refuses the code after 5 failed attempts', async () => {
  const { email, code, incorrectCode } = await requestCode();
  await Promise.all(Array.from({ length: 5 }, () => submitCode(email, incorrectCode)));

  expect((await submitCode(email, code)).body.code).toBe('SIGN_IN_CODE_EXPIRED');
});

it('refuses the code after 10 minutes', async () => {
  const { email, code } = await requestCode();
  clock.advanceBy(10 * MINUTE_MS);

  expect((await submitCode(email, code)).body.code).toBe('SIGN_IN_CODE_EXPIRED');
});

it('accepts only one of two concurrent uses of a code', async () => {
  const { email, code } = await requestCode();

  const responses = await Promise.all([submitCode(email, code), submitCode(email, code)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
});

it('stores a code only as a hash', async () => {
  const { code } = await requestCode('hash@dishbell.test');

  expect(JSON.stringify(await database.select({ codeHash: signInCodes.codeHash }).from(signInCodes))).not.toContain(
    code,
  );
});

it('stores a token only as a hash', async () => {
  const client = await signIn();

  expect(JSON.stringify(await database.select().from(userSessions))).not.toContain(client.token);
});

it('refuses a token after sign-out', async () => {
  const client = await signIn();
  await client.callOperation('signOut');

  expect((await client.sendRequest('getSession')).status).toBe(401);
});

it('refuses a token after 180 days', async () => {
  const client = await signIn();
  clock.advanceBy(180 * DAY_MS);

  expect((await client.sendRequest('getSession')).status).toBe(401);
});

it.each([
  [1, 179],
  [0, 181],
])('keeps %i sessions when deleteExpiredCredentials runs %i days after sign-in', async (expectedCount, dayCount) => {
  const client = await signIn();
  clock.advanceBy(dayCount * DAY_MS);

  await deleteExpiredCredentials(context);

  expect(await database.$count(userSessions, eq(userSessions.tokenHash, hashSecret(client.token)))).toBe(expectedCount);
});

it('refuses the eleventh code for one email within an hour', async () => {
  const email = generateEmail();
  await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));

  expect((await createClient().sendRequest('sendSignInCode', { body: { email } })).body.code).toBe('RATE_LIMITED');
});

it('responds EMAIL_UNAVAILABLE when the email sender fails', async () => {
  vi.spyOn(emailSender, 'send').mockRejectedValue(new Error('connection refused'));

  const response = await createClient().sendRequest('sendSignInCode', { body: { email: generateEmail() } });

  expect(response.body.code).toBe('EMAIL_UNAVAILABLE');
});

it.each([
  ['es-MX', 'es tu código de acceso a Dishbell'],
  ['zh-CN', '是您的 Dishbell 登录验证码'],
  ['fr', 'is your Dishbell sign-in code'],
])('writes the email for Accept-Language %s', async (language, expectedSubject) => {
  await createClient().callOperation('sendSignInCode', {
    body: { email: generateEmail() },
    headers: { 'Accept-Language': language },
  });

  expect(emailSender.emails.at(-1).subject).toContain(expectedSubject);
});

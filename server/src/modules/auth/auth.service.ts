import type { AppContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { DAY_MS, MINUTE_MS } from '../../domain/calendar.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { Language } from '../../domain/languages.js';
import { DIGITS, generateCode, generateToken, hashSecret } from '../../domain/secrets.js';
import type { UserCaller } from '../../http/callers.js';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.js';
import { serializeError } from '../../logger.js';
import { updateStaff } from '../staff/staff.repository.js';
import { toStore } from '../stores/stores.mappers.js';
import * as authRepository from './auth.repository.js';
import type { BearerToken, Session, SignInInput } from './auth.schemas.js';
import { signInEmailTemplates } from './signInEmail.js';

const CODE_LENGTH = 6;
const CODE_VALID_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const SESSION_LIFETIME_MS = 180 * DAY_MS;
const EMAIL_RATE_LIMIT: RateLimit = { name: 'signInCodesPerEmail', maxRequestCount: 10, windowSeconds: 3600 };
const IP_RATE_LIMIT: RateLimit = { name: 'signInCodesPerIpAddress', maxRequestCount: 100, windowSeconds: 600 };

export async function sendSignInCode(
  context: AppContext,
  email: string,
  language: Language,
  ipAddress: string,
): Promise<void> {
  await consumeRateLimit(context, IP_RATE_LIMIT, ipAddress);
  await consumeRateLimit(context, EMAIL_RATE_LIMIT, email);
  const code = generateCode(CODE_LENGTH, DIGITS);
  await authRepository.upsertSignInCode(context.database, {
    email,
    codeHash: hashSecret(`${email}:${code}`),
    attemptCount: 0,
    expiresAt: new Date(context.clock.now().getTime() + CODE_VALID_MINUTES * MINUTE_MS),
  });
  try {
    await context.emailSender.send({ to: email, ...signInEmailTemplates[language](code, CODE_VALID_MINUTES) });
  } catch (error) {
    // An SMTP server's reply can quote the recipient or the subject, so only the error code is logged.
    context.logger.error({ errorCode: serializeError(error).code }, 'sign-in email was not sent');
    throw new DomainError('EMAIL_UNAVAILABLE', 'the SMTP server did not accept the sign-in email');
  }
}

export async function signIn(context: AppContext, { email, code }: SignInInput): Promise<BearerToken> {
  const now = context.clock.now();
  // The attempt is counted outside the transaction, so that a refusal does not roll it back.
  const signInCode = await authRepository.incrementAttemptCount(context.database, email);
  if (!signInCode || signInCode.expiresAt <= now || signInCode.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new DomainError(
      'SIGN_IN_CODE_EXPIRED',
      `sign-in code is expired, used or past ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }
  return runTransaction(context.database, async (transaction) => {
    if (!(await authRepository.deleteSignInCode(transaction, email, hashSecret(`${email}:${code}`)))) {
      throw new DomainError('SIGN_IN_CODE_INVALID', 'code does not match the latest sign-in code');
    }
    const user = await authRepository.upsertUser(transaction, email, now);
    const token = generateToken();
    await authRepository.insertUserSession(transaction, {
      tokenHash: hashSecret(token),
      userId: user.id,
      expiresAt: new Date(now.getTime() + SESSION_LIFETIME_MS),
    });
    return { token };
  });
}

export async function getSession(context: AppContext, caller: UserCaller, language: Language): Promise<Session> {
  const session = { email: caller.user.email, pushAvailable: context.pushSender !== null };
  if (!caller.staffCaller) {
    return { ...session, membership: null };
  }
  const { staff, role, store } = caller.staffCaller;
  if (staff.language !== language) {
    // Pushes are written in the language that the staff member's app last used.
    await updateStaff(context.database, staff.id, { language });
  }
  return {
    ...session,
    membership: {
      staff: { id: staff.id, displayName: staff.displayName },
      role: { id: role.id, name: role.name, isOwner: role.isOwner, permissions: role.permissions },
      store: toStore(context, store),
    },
  };
}

export async function signOut(context: AppContext, caller: UserCaller): Promise<void> {
  await authRepository.deleteUserSession(context.database, caller.tokenHash);
}

export async function deleteExpiredCredentials(context: AppContext): Promise<void> {
  await authRepository.deleteCredentialsExpiredBefore(context.database, context.clock.now());
}

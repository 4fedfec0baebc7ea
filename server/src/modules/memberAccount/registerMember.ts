import type { AppContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { getBusinessDate } from '../../domain/calendar.js';
import { requireFound } from '../../domain/errors/DomainError.js';
import type { Language } from '../../domain/languages.js';
import { normalizePhone } from '../../domain/phone.js';
import { generateToken, hashSecret } from '../../domain/secrets.js';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.js';
import type { BearerToken } from '../auth/auth.schemas.js';
import { issueJoinCoupon } from '../automations/issueJoinCoupon.js';
import { publishChange } from '../changes/publishChange.js';
import { insertMemberIfAbsent, lockMemberByPhone } from '../members/members.repository.js';
import { getStoreBySlug } from '../stores/stores.repository.js';
import type { RegistrationInput } from './memberAccount.schemas.js';
import { insertMemberDevice } from './memberDevices.repository.js';

// Sized for a full restaurant whose guests share one IP address.
const REGISTRATION_RATE_LIMIT: RateLimit = {
  name: 'registrationsPerStoreAndIpAddress',
  maxRequestCount: 300,
  windowSeconds: 3600,
};

/** Creates the member, or signs a known phone in. Only the device that creates the member is verified. */
export async function registerMember(
  context: AppContext,
  storeSlug: string,
  input: RegistrationInput,
  language: Language,
  ipAddress: string,
): Promise<BearerToken> {
  const store = await getStoreBySlug(context.database, storeSlug);
  await consumeRateLimit(context, REGISTRATION_RATE_LIMIT, `${store.id}:${ipAddress}`);
  const phone = normalizePhone(input.phone, store.countryCode);
  const now = context.clock.now();
  const token = generateToken();
  await runTransaction(context.database, async (transaction) => {
    const createdMember = await insertMemberIfAbsent(transaction, {
      storeId: store.id,
      phone,
      name: input.name,
      notificationsEnabled: input.consent,
      language,
      source: 'self',
      registeredAt: now,
      registeredBusinessDate: getBusinessDate(now, store),
    });
    const member =
      createdMember ?? requireFound(await lockMemberByPhone(transaction, store.id, phone), 'member of store', store.id);
    await insertMemberDevice(transaction, {
      memberId: member.id,
      tokenHash: hashSecret(token),
      verified: createdMember !== undefined,
      typedName: input.name,
      createdAt: now,
    });
    if (createdMember) {
      await issueJoinCoupon(context, transaction, store, member.id);
      transaction.afterCommit(() => publishChange(context, { storeId: store.id, tags: ['Members', 'Marketing'] }));
    }
  });
  return { token };
}

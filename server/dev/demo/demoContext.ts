import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../src/context.js';
import { requireFound } from '../../src/domain/errors/DomainError.js';
import { hashSecret } from '../../src/domain/secrets.js';
import type { MemberCaller, StaffCaller, UserCaller } from '../../src/http/callers.js';
import type { IdempotencyScope } from '../../src/http/idempotency.js';
import { sendSignInCode, signIn } from '../../src/modules/auth/auth.service.js';
import { findUserCaller } from '../../src/modules/auth/callers.repository.js';
import type { EditableItem } from '../../src/modules/menu/menu.schemas.js';
import type { FakeClock, FakeEmailSender } from '../fakes.js';

/** Seeders call the real services, and set `clock` to write history. */
export interface DemoContext extends AppContext {
  clock: FakeClock;
  emailSender: FakeEmailSender;
  /** The real time at which seeding started. */
  seededAt: Date;
}

export interface DemoStore {
  owner: StaffCaller;
  items: EditableItem[];
  members: MemberCaller[];
}

export function createIdempotencyScope(): IdempotencyScope {
  return { callerId: randomUUID(), operationId: 'seedDemoStore', key: randomUUID(), requestHash: '' };
}

export async function signInDemoUser(context: DemoContext, email: string): Promise<UserCaller> {
  await sendSignInCode(context, email, 'en', 'seedDemoStore');
  const code = requireFound(context.emailSender.findSignInCode(email), 'sign-in code for', email);
  const { token } = await signIn(context, { email, code });
  return requireFound(await findUserCaller(context.database, hashSecret(token), context.clock.now()), 'user', email);
}

export async function signInDemoStaff(context: DemoContext, email: string): Promise<StaffCaller> {
  const { staffCaller } = await signInDemoUser(context, email);
  return requireFound(staffCaller ?? undefined, 'staff', email);
}

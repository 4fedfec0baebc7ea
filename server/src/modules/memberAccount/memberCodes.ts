import type { AppContext } from '../../context.js';
import { generateCode, hashTypedCode, UNAMBIGUOUS_CHARACTERS } from '../../domain/secrets.js';
import type { MemberCaller } from '../../http/callers.js';
import type { MemberCode } from './memberAccount.schemas.js';
import { updateMemberDevice } from './memberDevices.repository.js';

const CODE_LENGTH = 8;
const CODE_LIFETIME_SECONDS = 600;

/** Replaces the device's code. */
export async function createMemberCode(context: AppContext, { device }: MemberCaller): Promise<MemberCode> {
  const code = generateCode(CODE_LENGTH, UNAMBIGUOUS_CHARACTERS);
  await updateMemberDevice(context.database, device.id, {
    codeHash: hashTypedCode(code),
    codeExpiresAt: new Date(context.clock.now().getTime() + CODE_LIFETIME_SECONDS * 1000),
  });
  return { code, lifetimeSeconds: CODE_LIFETIME_SECONDS };
}

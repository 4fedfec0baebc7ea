import type { AppContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { generateCode, UNAMBIGUOUS_CHARACTERS } from '../../domain/secrets.js';
import type { StaffCaller } from '../../http/callers.js';
import { recordAudit } from '../audit/recordAudit.js';
import { toDisplayLink } from './stores.mappers.js';
import * as storesRepository from './stores.repository.js';
import type { DisplayLink } from './stores.schemas.js';

const DISPLAY_TOKEN_LENGTH = 12;

/** Short, lower case and unambiguous, because the link is often typed with a TV's remote control. */
export function generateDisplayToken(): string {
  return generateCode(DISPLAY_TOKEN_LENGTH, UNAMBIGUOUS_CHARACTERS).toLowerCase();
}

export function getDisplayLink(context: AppContext, { store }: StaffCaller): DisplayLink {
  return toDisplayLink(context, store);
}

export function replaceDisplayToken(context: AppContext, caller: StaffCaller): Promise<DisplayLink> {
  return runTransaction(context.database, async (transaction) => {
    const store = await storesRepository.updateStore(transaction, caller.store.id, {
      displayToken: generateDisplayToken(),
    });
    await recordAudit(context, transaction, caller, { action: 'store.displayTokenReplaced', targetId: store.id });
    return toDisplayLink(context, store);
  });
}

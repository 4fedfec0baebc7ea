import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Request } from 'express';
import type { AppContext } from '../context.js';
import type { Executor } from '../database/connection.js';
import { createColumnPlaceholders, definePreparedQuery } from '../database/queryHelpers.js';
import { idempotencyKeys } from '../database/schema/index.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { DomainError } from '../domain/errors/DomainError.js';
import { hashSecret } from '../domain/secrets.js';
import type { AccessRule, CallerOf } from './callers.js';
import { tokenSchema } from './schemas.js';

export interface IdempotencyScope {
  callerId: string;
  operationId: string;
  key: string;
  requestHash: string;
}

const getInsertKeyQuery = definePreparedQuery((executor) =>
  executor
    .insert(idempotencyKeys)
    .values(createColumnPlaceholders(getTableColumns(idempotencyKeys)))
    .onConflictDoNothing()
    .prepare('insert_idempotency_key'),
);

export function getCallerId(caller: NonNullable<CallerOf<AccessRule>>): string {
  if ('member' in caller) {
    return caller.device.id;
  }
  return 'user' in caller ? caller.user.id : caller.staff.id;
}

/** Returns undefined if the header is missing or malformed. */
export function readIdempotencyKey(request: Request): string | undefined {
  return tokenSchema.safeParse(request.get('Idempotency-Key')).data;
}

export function readIdempotencyScope(
  request: Request,
  { operationId, idempotent }: { operationId: string; idempotent?: true },
  caller: CallerOf<AccessRule>,
  validatedInput: unknown,
): IdempotencyScope {
  if (!idempotent || !caller) {
    throw new Error(`route ${operationId} reads idempotencyScope but is public or does not set idempotent`);
  }
  const key = readIdempotencyKey(request);
  if (key === undefined) {
    throw new DomainError(
      'IDEMPOTENCY_KEY_INVALID',
      'header Idempotency-Key must be 1 to 100 letters, digits, "-" or "_"',
    );
  }
  const requestHash = hashSecret(JSON.stringify([validatedInput, request.file && hashSecret(request.file.buffer)]));
  return { callerId: getCallerId(caller), operationId, key, requestHash };
}

export async function findStoredKey(
  executor: Executor,
  { callerId, operationId, key }: Omit<IdempotencyScope, 'requestHash'>,
): Promise<typeof idempotencyKeys.$inferSelect | undefined> {
  const [storedKey] = await executor
    .select()
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.callerId, callerId),
        eq(idempotencyKeys.operationId, operationId),
        eq(idempotencyKeys.key, key),
      ),
    );
  return storedKey;
}

/**
 * Runs `operation` at most once per key, in the transaction that stores the key, and returns the `resourceId`
 * of that one run. The operation uses `resourceId` as the id of the record that it creates.
 */
export function runIdempotent(
  context: AppContext,
  scope: IdempotencyScope,
  operation: (transaction: Transaction, resourceId: string) => Promise<unknown>,
): Promise<string> {
  return runTransaction(context.database, async (transaction) => {
    const resourceId = randomUUID();
    // A concurrent request with the same key blocks on this insert until the first one commits or rolls back.
    const { rowCount } = await getInsertKeyQuery(transaction).execute({
      ...scope,
      resourceId,
      createdAt: context.clock.now(),
    });
    if (rowCount === 1) {
      await operation(transaction, resourceId);
      return resourceId;
    }
    const storedKey = await findStoredKey(transaction, scope);
    if (storedKey?.requestHash !== scope.requestHash) {
      throw new DomainError('IDEMPOTENCY_KEY_REUSED', `Idempotency-Key ${scope.key} was used with a different request`);
    }
    return storedKey.resourceId;
  });
}

import { eq } from 'drizzle-orm';
import { auditEntries } from '../../src/database/schema/index.js';
import { database } from '../support/testServer.js';

export function listAuditEntries(targetId) {
  const { action, oldValues, newValues } = auditEntries;
  return database
    .select({ action, oldValues, newValues })
    .from(auditEntries)
    .where(eq(auditEntries.targetId, targetId));
}

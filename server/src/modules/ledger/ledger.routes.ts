import { defineRoute } from '../../http/defineRoute.js';
import {
  ledgerEntryInputSchema,
  ledgerEntryParamsSchema,
  ledgerEntrySchema,
  ledgerEntryUpdateSchema,
  ledgerPageSchema,
  ledgerQuerySchema,
  ledgerReasonSchema,
} from './ledger.schemas.js';
import { createLedgerEntry, deleteLedgerEntry, listLedgerEntries, updateLedgerEntry } from './ledger.service.js';

export const ledgerRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/ledger-entries',
      operationId: 'listLedgerEntries',
      summary: "List a period's ledger entries, newest first, with their totals",
      accessRule: ['accounts.edit'],
      tags: ['Ledger'],
      querySchema: ledgerQuerySchema,
      responseSchema: ledgerPageSchema,
    },
    ({ context, caller, query }) => listLedgerEntries(context, caller, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/ledger-entries',
      operationId: 'createLedgerEntry',
      summary: 'Record an expense',
      accessRule: ['accounts.edit'],
      tags: ['Ledger', 'Audit'],
      idempotent: true,
      bodySchema: ledgerEntryInputSchema,
      responseSchema: ledgerEntrySchema,
    },
    ({ context, caller, body, idempotencyScope }) => createLedgerEntry(context, caller, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/ledger-entries/:ledgerEntryId',
      operationId: 'updateLedgerEntry',
      summary: 'Edit a ledger entry',
      accessRule: ['accounts.edit'],
      tags: ['Ledger', 'Audit'],
      paramsSchema: ledgerEntryParamsSchema,
      bodySchema: ledgerEntryUpdateSchema,
      responseSchema: ledgerEntrySchema,
    },
    ({ context, caller, params, body }) => updateLedgerEntry(context, caller, params.ledgerEntryId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/ledger-entries/:ledgerEntryId',
      operationId: 'deleteLedgerEntry',
      summary: 'Delete a ledger entry',
      accessRule: ['accounts.edit'],
      tags: ['Ledger', 'Audit'],
      paramsSchema: ledgerEntryParamsSchema,
      querySchema: ledgerReasonSchema,
    },
    ({ context, caller, params, query }) => deleteLedgerEntry(context, caller, params.ledgerEntryId, query.reason),
  ),
];

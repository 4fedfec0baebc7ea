import { z } from 'zod';

export const ledgerErrors = {
  DAY_ALREADY_CLOSED: { status: 409 },
  EXPECTED_CASH_CHANGED: { status: 409, detailsSchema: z.object({ expectedCash: z.int() }) },
  BUSINESS_DATE_IN_FUTURE: { status: 422 },
  LEDGER_FIELD_READ_ONLY: { status: 422 },
  LEDGER_REASON_REQUIRED: { status: 422 },
  PERIOD_INVALID: { status: 422 },
};

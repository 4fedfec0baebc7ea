import { z } from 'zod';

export const commonErrors = {
  VALIDATION_FAILED: {
    status: 400,
    detailsSchema: z.object({ issues: z.array(z.object({ path: z.string(), message: z.string() })) }),
  },
  REQUEST_MALFORMED: { status: 400 },
  IDEMPOTENCY_KEY_INVALID: { status: 400 },
  UNAUTHENTICATED: { status: 401 },
  FORBIDDEN: { status: 403 },
  STORE_REQUIRED: { status: 403 },
  NOT_FOUND: { status: 404 },
  IDEMPOTENCY_KEY_REUSED: { status: 409 },
  REQUEST_ALREADY_APPLIED: { status: 409 },
  PAYLOAD_TOO_LARGE: { status: 413 },
  AMOUNT_TOO_LARGE: { status: 422 },
  PHONE_INVALID: { status: 422 },
  SIGN_IN_CODE_INVALID: { status: 422 },
  SIGN_IN_CODE_EXPIRED: { status: 422 },
  RATE_LIMITED: { status: 429, detailsSchema: z.object({ retryAfterSeconds: z.int() }) },
  INTERNAL_ERROR: { status: 500 },
  EMAIL_UNAVAILABLE: { status: 503 },
};

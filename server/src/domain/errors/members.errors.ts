import { z } from 'zod';

export const membersErrors = {
  BALANCE_INSUFFICIENT: { status: 409 },
  POINTS_INSUFFICIENT: { status: 409 },
  DEVICE_NOT_VERIFIED: { status: 403 },
  PHONE_IN_USE: { status: 409 },
  MEMBER_HAS_BALANCE: { status: 409 },
  MEMBER_HAS_OPEN_ORDERS: { status: 409 },
  TOP_UP_ALREADY_RETURNED: { status: 409 },
  PAYOUT_TOO_LARGE: { status: 409, detailsSchema: z.object({ maxAmount: z.int() }) },
  MEMBER_CODE_INVALID: { status: 422 },
  MEMBER_PIN_INVALID: { status: 422 },
};

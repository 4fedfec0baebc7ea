import { z } from 'zod';

export const marketingErrors = {
  REWARD_REQUIRES_MEMBER_PIN: { status: 403 },
  REWARD_COST_CHANGED: { status: 409, detailsSchema: z.object({ pointsCost: z.int() }) },
  ANNOUNCEMENT_ALREADY_SENT: { status: 409 },
  SEGMENT_EMPTY: { status: 422 },
};

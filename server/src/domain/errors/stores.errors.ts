import { z } from 'zod';

export const storesErrors = {
  ALREADY_IN_STORE: { status: 409 },
  OPENING_HOURS_OVERLAP: { status: 422, detailsSchema: z.object({ weekday: z.int() }) },
};

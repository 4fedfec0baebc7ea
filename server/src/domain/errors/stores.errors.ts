import { z } from 'zod';

export const storesErrors = {
  ALREADY_IN_STORE: { status: 409 },
  CURRENCY_LOCKED: { status: 409 },
  DINING_TABLE_LABEL_IN_USE: { status: 409 },
  DINING_TABLE_LIMIT_REACHED: { status: 422, detailsSchema: z.object({ maxCount: z.int() }) },
  OPENING_HOURS_OVERLAP: { status: 422, detailsSchema: z.object({ weekday: z.int() }) },
  STORE_COORDINATES_REQUIRED: { status: 422 },
};

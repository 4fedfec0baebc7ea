import { z } from 'zod';

const limitDetailsSchema = z.object({ maxCount: z.int() });

export const menuErrors = {
  CATEGORY_LIMIT_REACHED: { status: 422, detailsSchema: limitDetailsSchema },
  ITEM_LIMIT_REACHED: { status: 422, detailsSchema: limitDetailsSchema },
  PHOTO_INVALID: { status: 422 },
};

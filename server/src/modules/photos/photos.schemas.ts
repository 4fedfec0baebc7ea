import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const photoParamsSchema = z.object({ photoId: idSchema, size: z.enum(['thumbnail', 'large']) });

export type PhotoSize = z.output<typeof photoParamsSchema>['size'];

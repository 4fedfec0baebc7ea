import { z } from 'zod';
import { storeSlugParamsSchema, tokenSchema } from '../../http/schemas.js';

export const displayParamsSchema = storeSlugParamsSchema.extend({ displayToken: tokenSchema });

export const numberDisplaySchema = z
  .object({
    preparingNumbers: z.array(z.int()).describe('Earliest due first'),
    readyNumbers: z.array(z.int()).describe('Most recently changed first'),
  })
  .meta({ id: 'NumberDisplay' });

export type DisplayParams = z.output<typeof displayParamsSchema>;
export type NumberDisplay = z.output<typeof numberDisplaySchema>;

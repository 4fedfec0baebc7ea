import { z } from 'zod';
import { idSchema, permissionSchema } from '../../http/schemas.js';
import { storeSchema } from '../stores/stores.schemas.js';

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const signInCodeInputSchema = z.object({ email: emailSchema });
export const signInInputSchema = z.object({ email: emailSchema, code: z.string().regex(/^\d{6}$/) });
export const bearerTokenSchema = z.object({ token: z.string() });

const membershipSchema = z
  .object({
    staff: z.object({ id: idSchema, displayName: z.string() }),
    role: z.object({ id: idSchema, name: z.string(), isOwner: z.boolean(), permissions: z.array(permissionSchema) }),
    store: storeSchema,
  })
  .meta({ id: 'Membership' });

export const sessionSchema = z
  .object({ email: z.string(), pushAvailable: z.boolean(), membership: membershipSchema.nullable() })
  .meta({ id: 'Session' });

export type SignInInput = z.output<typeof signInInputSchema>;
export type BearerToken = z.output<typeof bearerTokenSchema>;
export type Session = z.output<typeof sessionSchema>;

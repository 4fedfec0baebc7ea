import { z } from 'zod';
import { nameSchema, phoneInputSchema } from '../../http/schemas.js';

export const registrationInputSchema = z.object({
  phone: phoneInputSchema,
  name: nameSchema,
  consent: z.literal(true),
});

export type RegistrationInput = z.output<typeof registrationInputSchema>;

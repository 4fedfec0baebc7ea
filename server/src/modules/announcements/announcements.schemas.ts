import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { deliveryCountFields } from '../notifications/notifications.schemas.js';

export const announcementParamsSchema = z.object({ announcementId: idSchema });

export const announcementPinSchema = z.object({
  pinned: z.boolean().describe('A store has at most one pinned announcement; pinning replaces it'),
});

export const announcementTextSchema = z.object({ text: createTextSchema(300).min(1) });

export const announcementInputSchema = announcementPinSchema.extend({
  ...announcementTextSchema.shape,
  send: z.boolean().describe("Delivers the announcement to every member's inbox, and attempts a push"),
});

export const announcementSchema = z
  .object({
    id: idSchema,
    text: z.string(),
    pinned: z.boolean(),
    createdAt: instantSchema,
    sentAt: instantSchema.nullable(),
    ...deliveryCountFields,
  })
  .meta({ id: 'Announcement' });

export type AnnouncementInput = z.output<typeof announcementInputSchema>;
export type Announcement = z.output<typeof announcementSchema>;

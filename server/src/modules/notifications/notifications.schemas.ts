import { z } from 'zod';
import { notificationContentSchema } from '../../domain/notificationContent.js';
import { instantSchema } from '../../http/schemas.js';

export const deliveryCountFields = {
  recipientCount: z.int().describe('Members whose inbox received the notification'),
  pushCount: z.int().describe('Pushes that a sender has accepted so far'),
};

export const inboxNotificationSchema = z
  .object({
    id: z.int().describe('Increases with each notification'),
    content: notificationContentSchema,
    createdAt: instantSchema,
    read: z.boolean(),
  })
  .meta({ id: 'InboxNotification' });

export const inboxSummarySchema = z.object({ unreadCount: z.int() }).meta({ id: 'InboxSummary' });

export const readMarkerSchema = z.object({
  maxNotificationId: z.int().min(0).describe('The highest one that the device has shown; later ones stay unread'),
});

export type InboxNotification = z.output<typeof inboxNotificationSchema>;
export type InboxSummary = z.output<typeof inboxSummarySchema>;

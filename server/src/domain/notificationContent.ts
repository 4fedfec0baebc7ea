import { z } from 'zod';
import { ORDER_MODES, ORDER_STATUSES } from './orderStatus.js';
import { RESERVATION_STATUSES } from './reservationStatus.js';

const couponFields = { title: z.string(), expiresAt: z.iso.datetime() };
const reservationFields = { reservationId: z.uuid(), startsAt: z.iso.datetime(), partySize: z.int() };

/** Stored as data, so that each client renders it in its own language. */
export const notificationContentSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('announcement'), announcementId: z.uuid().optional(), text: z.string() }),
    z.object({ type: z.literal('coupon_issued'), ...couponFields }),
    z.object({ type: z.literal('coupon_expiring'), ...couponFields }),
    z.object({
      type: z.literal('order_status'),
      orderId: z.uuid(),
      number: z.int(),
      mode: z.enum(ORDER_MODES),
      status: z.enum(ORDER_STATUSES),
    }),
    z.object({ type: z.literal('reservation_status'), ...reservationFields, status: z.enum(RESERVATION_STATUSES) }),
    z.object({ type: z.literal('reservation_reminder'), ...reservationFields }),
  ])
  .meta({ id: 'NotificationContent' });

export type NotificationContent = z.output<typeof notificationContentSchema>;

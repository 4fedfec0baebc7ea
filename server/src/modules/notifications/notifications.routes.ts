import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { inboxNotificationSchema, inboxSummarySchema, readMarkerSchema } from './notifications.schemas.js';
import { getInboxSummary, listNotifications, markNotificationsRead } from './notifications.service.js';

export const notificationsRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/member/notifications',
      operationId: 'listNotifications',
      summary: 'List the notifications that this device may see, newest first',
      accessRule: 'member',
      tags: ['Notifications'],
      querySchema: pageQuerySchema,
      responseSchema: createPageSchema(inboxNotificationSchema),
    },
    ({ context, caller, query }) => listNotifications(context, caller, query.offset),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/member/inbox',
      operationId: 'getInboxSummary',
      summary: 'Count the unread notifications that this device may see',
      accessRule: 'member',
      tags: ['Notifications'],
      responseSchema: inboxSummarySchema,
    },
    ({ context, caller }) => getInboxSummary(context, caller),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/member/inbox/read-marker',
      operationId: 'markNotificationsRead',
      summary: 'Mark the notifications that this device has shown as read',
      accessRule: 'member',
      tags: ['Notifications'],
      bodySchema: readMarkerSchema,
    },
    ({ context, caller, body }) => markNotificationsRead(context, caller, body.maxNotificationId),
  ),
];

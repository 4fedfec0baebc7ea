import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  announcementInputSchema,
  announcementParamsSchema,
  announcementPinSchema,
  announcementSchema,
  announcementTextSchema,
} from './announcements.schemas.js';
import {
  createAnnouncement,
  deleteAnnouncement,
  listAnnouncements,
  sendAnnouncement,
  setAnnouncementPinned,
  updateAnnouncementText,
} from './announcements.service.js';

export const announcementsRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/announcements',
      operationId: 'listAnnouncements',
      summary: 'List announcements: the pinned one, then newest first',
      accessRule: ['marketing.send'],
      tags: ['Marketing'],
      querySchema: pageQuerySchema,
      responseSchema: createPageSchema(announcementSchema),
    },
    ({ context, caller, query }) => listAnnouncements(context, caller, query.offset),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/announcements',
      operationId: 'createAnnouncement',
      summary: 'Create an announcement, and optionally send and pin it',
      accessRule: ['marketing.send'],
      tags: ['Marketing', 'Store'],
      idempotent: true,
      bodySchema: announcementInputSchema,
      responseSchema: announcementSchema,
    },
    ({ context, caller, body, idempotencyScope }) => createAnnouncement(context, caller, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/announcements/:announcementId/delivery',
      operationId: 'sendAnnouncement',
      summary: 'Send an unsent announcement to every member',
      accessRule: ['marketing.send'],
      tags: ['Marketing'],
      idempotent: true,
      paramsSchema: announcementParamsSchema,
      responseSchema: announcementSchema,
    },
    ({ context, caller, params, idempotencyScope }) =>
      sendAnnouncement(context, caller, params.announcementId, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/announcements/:announcementId/pinned',
      operationId: 'setAnnouncementPinned',
      summary: 'Pin an announcement to the member page, or unpin it',
      accessRule: ['marketing.send'],
      tags: ['Marketing', 'Store'],
      paramsSchema: announcementParamsSchema,
      bodySchema: announcementPinSchema,
      responseSchema: announcementSchema,
    },
    ({ context, caller, params, body }) => setAnnouncementPinned(context, caller, params.announcementId, body.pinned),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/announcements/:announcementId/text',
      operationId: 'updateAnnouncementText',
      summary: "Correct an announcement and its copies in members' inboxes, without a new push",
      accessRule: ['marketing.send'],
      tags: ['Marketing', 'Store'],
      paramsSchema: announcementParamsSchema,
      bodySchema: announcementTextSchema,
      responseSchema: announcementSchema,
    },
    ({ context, caller, params, body }) => updateAnnouncementText(context, caller, params.announcementId, body.text),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/announcements/:announcementId',
      operationId: 'deleteAnnouncement',
      summary: "Delete an announcement, its pin and its copies in members' inboxes",
      accessRule: ['marketing.send'],
      tags: ['Marketing', 'Store'],
      paramsSchema: announcementParamsSchema,
    },
    ({ context, caller, params }) => deleteAnnouncement(context, caller, params.announcementId),
  ),
];

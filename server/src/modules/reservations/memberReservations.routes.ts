import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { storeSlugParamsSchema } from '../../http/schemas.js';
import {
  cancelMemberReservation,
  createMemberReservation,
  listMemberReservations,
} from './memberReservations.service.js';
import { getPublicAvailability } from './reservationAvailability.js';
import {
  availabilityQuerySchema,
  memberReservationInputSchema,
  memberReservationSchema,
  reservationAvailabilitySchema,
  reservationParamsSchema,
} from './reservations.schemas.js';

export const memberReservationsRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/public/stores/:storeSlug/reservation-availability',
      operationId: 'getReservationAvailability',
      summary: 'List the dates and slots that a member can reserve',
      accessRule: 'public',
      tags: ['Reservations', 'Store'],
      paramsSchema: storeSlugParamsSchema,
      querySchema: availabilityQuerySchema,
      responseSchema: reservationAvailabilitySchema,
    },
    ({ context, params, query }) => getPublicAvailability(context, params.storeSlug, query.businessDate),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/member/reservations',
      operationId: 'listMemberReservations',
      summary: 'List the latest 50 reservations that this device may see',
      accessRule: 'member',
      tags: ['Reservations', 'Members'],
      responseSchema: z.array(memberReservationSchema),
    },
    ({ context, caller }) => listMemberReservations(context, caller),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/member/reservations',
      operationId: 'createReservation',
      summary: 'Request a reservation',
      accessRule: 'member',
      tags: ['Reservations'],
      idempotent: true,
      bodySchema: memberReservationInputSchema,
      responseSchema: memberReservationSchema,
    },
    ({ context, caller, body, idempotencyScope }) => createMemberReservation(context, caller, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/member/reservations/:reservationId/cancellation',
      operationId: 'cancelMemberReservation',
      summary: 'Cancel an upcoming reservation',
      accessRule: 'member',
      tags: ['Reservations', 'Notifications'],
      idempotent: true,
      paramsSchema: reservationParamsSchema,
      responseSchema: memberReservationSchema,
    },
    ({ context, caller, params, idempotencyScope }) =>
      cancelMemberReservation(context, caller, params.reservationId, idempotencyScope),
  ),
];

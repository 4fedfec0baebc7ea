import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { getStaffAvailability } from './reservationAvailability.js';
import {
  availabilityQuerySchema,
  manualReservationInputSchema,
  reservationAvailabilitySchema,
  reservationDaySchema,
  reservationListQuerySchema,
  reservationParamsSchema,
  reservationSchema,
  reservationStatusInputSchema,
} from './reservations.schemas.js';
import {
  createManualReservation,
  listPendingReservations,
  listReservationDays,
  listReservations,
  updateReservationStatus,
} from './reservations.service.js';

export const reservationsRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/reservations',
      operationId: 'listReservations',
      summary: 'List the reservations of a businessDate, by start time',
      accessRule: ['orders.manage'],
      tags: ['Reservations'],
      querySchema: reservationListQuerySchema,
      responseSchema: z.array(reservationSchema),
    },
    ({ context, caller, query }) => listReservations(context, caller, query.businessDate),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/pending-reservations',
      operationId: 'listPendingReservations',
      summary: 'List the future reservations that are pending, by start time',
      accessRule: ['orders.manage'],
      tags: ['Reservations'],
      responseSchema: z.array(reservationSchema),
    },
    ({ context, caller }) => listPendingReservations(context, caller),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/reservation-days',
      operationId: 'listReservationDays',
      summary: 'Count the reservations of each date that can be reserved',
      accessRule: ['orders.manage'],
      tags: ['Reservations'],
      responseSchema: z.array(reservationDaySchema),
    },
    ({ context, caller }) => listReservationDays(context, caller),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/reservation-availability',
      operationId: 'getManualReservationAvailability',
      summary: 'List the dates and slots that staff can reserve',
      accessRule: ['orders.manage'],
      tags: ['Reservations', 'Store'],
      querySchema: availabilityQuerySchema,
      responseSchema: reservationAvailabilitySchema,
    },
    ({ context, caller, query }) => getStaffAvailability(context, caller, query.businessDate),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/reservations',
      operationId: 'createManualReservation',
      summary: 'Enter a confirmed reservation for a member or a guest',
      accessRule: ['orders.manage'],
      tags: ['Reservations'],
      idempotent: true,
      bodySchema: manualReservationInputSchema,
      responseSchema: reservationSchema,
    },
    ({ context, caller, body, idempotencyScope }) => createManualReservation(context, caller, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/reservations/:reservationId/status',
      operationId: 'updateReservationStatus',
      summary: "Change a reservation's status",
      accessRule: ['orders.manage'],
      tags: ['Reservations'],
      idempotent: true,
      paramsSchema: reservationParamsSchema,
      bodySchema: reservationStatusInputSchema,
      responseSchema: reservationSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      updateReservationStatus(context, caller, params.reservationId, body, idempotencyScope),
  ),
];

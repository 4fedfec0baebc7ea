import { z } from 'zod';
import { RESERVATION_STATUSES } from '../reservationStatus.js';

export const reservationsErrors = {
  RESERVATION_STATUS_CONFLICT: { status: 409, detailsSchema: z.object({ status: z.enum(RESERVATION_STATUSES) }) },
  SEATS_UNAVAILABLE: { status: 409 },
  RESERVATION_TRANSITION_INVALID: { status: 422 },
  RESERVATION_TIME_UNAVAILABLE: { status: 422 },
  RESERVATION_TOO_FAR_AHEAD: { status: 422 },
};

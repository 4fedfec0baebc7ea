export const RESERVATION_STATUSES = ['pending', 'confirmed', 'declined', 'seated', 'no_show', 'cancelled'] as const;

export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];

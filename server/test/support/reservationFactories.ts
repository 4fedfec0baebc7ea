import { createMemberStore } from './memberFactories.js';

/** 19:00 on the test server's default date. */
export const DINNER_TIME = '2027-02-01T19:00:00-05:00';

export function requestReservation(memberClient, overrides = {}, options = {}) {
  return memberClient.sendRequest('createReservation', {
    body: { startsAt: DINNER_TIME, partySize: 2, ...overrides },
    ...options,
  });
}

export async function createPendingReservation({ partySize = 2, startsAt = DINNER_TIME, ...storeOverrides } = {}) {
  const fixture = await createMemberStore(storeOverrides);
  const { body: reservation } = await requestReservation(fixture.memberClient, { partySize, startsAt });
  return { ...fixture, reservation };
}

export function updateReservationStatus(staffClient, reservation, expectedStatus, status) {
  return staffClient.sendRequest('updateReservationStatus', {
    params: { reservationId: reservation.id },
    body: { expectedStatus, status },
  });
}

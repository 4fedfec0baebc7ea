import { expect, it } from 'vitest';
import { createStaff } from '../support/factories.js';
import { setMemberColumns } from '../support/marketingFactories.js';
import { createMemberStore } from '../support/memberFactories.js';
import {
  createPendingReservation,
  DINNER_TIME,
  requestReservation,
  updateReservationStatus,
} from '../support/reservationFactories.js';
import { clock } from '../support/testServer.js';

function createManualReservation(staffClient, contact) {
  return staffClient.sendRequest('createManualReservation', { body: { startsAt: DINNER_TIME, partySize: 4, contact } });
}

function listReservations(staffClient) {
  return staffClient.callOperation('listReservations', { query: { businessDate: '2027-02-01' } });
}

it('enters a confirmed reservation for a guest', async () => {
  const { ownerClient } = await createMemberStore();

  const response = await createManualReservation(ownerClient, { name: 'Ada Reyes', phone: '(202) 555-0199' });

  expect(response.body).toMatchObject({
    status: 'confirmed',
    memberId: null,
    name: 'Ada Reyes',
    phone: '+12025550199',
  });
});

it('shows a member the reservation that staff entered for them', async () => {
  const { ownerClient, member, memberClient } = await createMemberStore();

  await createManualReservation(ownerClient, { memberId: member.id });

  expect(await memberClient.callOperation('listMemberReservations')).toMatchObject([
    { status: 'confirmed', partySize: 4 },
  ]);
});

it("responds 404 for another store's member", async () => {
  const { member } = await createMemberStore();
  const { ownerClient } = await createMemberStore();

  expect((await createManualReservation(ownerClient, { memberId: member.id })).status).toBe(404);
});

it('applies seatCapacity to staff entries', async () => {
  const { ownerClient } = await createMemberStore({ seatCapacity: 3 });

  expect((await createManualReservation(ownerClient, { name: 'Ada Reyes' })).body.code).toBe('SEATS_UNAVAILABLE');
});

it('lists one businessDate by start time', async () => {
  const { ownerClient, memberClient } = await createMemberStore();
  await requestReservation(memberClient, { startsAt: '2027-02-01T21:30:00-05:00', note: 'Late' });
  await requestReservation(memberClient, { startsAt: '2027-02-02T12:00:00-05:00', note: 'Tomorrow' });
  await requestReservation(memberClient, { startsAt: '2027-02-01T13:00:00-05:00', note: 'Early' });

  expect(await listReservations(ownerClient)).toMatchObject([{ note: 'Early' }, { note: 'Late' }]);
});

it('masks the phone without members.view', async () => {
  const { store } = await createPendingReservation();
  const { staffClient } = await createStaff(store, ['orders.manage']);

  expect(await listReservations(staffClient)).toMatchObject([{ phone: '•••• 0143' }]);
});

it('lists no name or phone for a deleted member', async () => {
  const { ownerClient, member } = await createPendingReservation();

  await setMemberColumns(member, { deletedAt: clock.now() });

  expect(await listReservations(ownerClient)).toMatchObject([{ name: null, phone: null }]);
});

it('omits confirmed reservations from the pending list', async () => {
  const { ownerClient } = await createPendingReservation();

  await createManualReservation(ownerClient, { name: 'Ada Reyes' });

  expect(await ownerClient.callOperation('listPendingReservations')).toMatchObject([{ name: 'Mara Quill' }]);
});

it('omits a reservation from the pending list once its time has passed', async () => {
  const { ownerClient } = await createPendingReservation();

  clock.setTime(DINNER_TIME);

  expect(await ownerClient.callOperation('listPendingReservations')).toEqual([]);
});

it("excludes declined reservations from a date's count", async () => {
  const { ownerClient, reservation } = await createPendingReservation();
  await createManualReservation(ownerClient, { name: 'Ada Reyes' });
  await updateReservationStatus(ownerClient, reservation, 'pending', 'declined');

  const [today] = await ownerClient.callOperation('listReservationDays');

  expect(today).toEqual({ businessDate: '2027-02-01', reservationCount: 1 });
});

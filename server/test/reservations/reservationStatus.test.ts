import { describe, expect, it } from 'vitest';
import { sendReservationReminders } from '../../src/modules/reservations/reservationNotifications.js';
import { registerMember } from '../support/factories.js';
import { listInboxContents } from '../support/marketingFactories.js';
import { createPendingReservation, updateReservationStatus } from '../support/reservationFactories.js';
import { clock, context } from '../support/testServer.js';

async function createConfirmedReservation(options = {}) {
  const fixture = await createPendingReservation(options);
  await updateReservationStatus(fixture.ownerClient, fixture.reservation, 'pending', 'confirmed');
  return fixture;
}

function cancelReservation(memberClient, reservation) {
  return memberClient.sendRequest('cancelMemberReservation', { params: { reservationId: reservation.id } });
}

async function listRemindersAfterJob(time, memberClient) {
  clock.setTime(`2027-02-01T${time}:00-05:00`);
  await sendReservationReminders(context);
  return (await listInboxContents(memberClient)).filter((content) => content.type === 'reservation_reminder');
}

describe('staff', () => {
  it("writes a confirmation to the member's inbox", async () => {
    const { memberClient } = await createConfirmedReservation();

    expect(await listInboxContents(memberClient)).toMatchObject([{ type: 'reservation_status', status: 'confirmed' }]);
  });

  it('accepts one of a concurrent confirmation and decline', async () => {
    const { ownerClient, reservation } = await createPendingReservation();

    const responses = await Promise.all([
      updateReservationStatus(ownerClient, reservation, 'pending', 'confirmed'),
      updateReservationStatus(ownerClient, reservation, 'pending', 'declined'),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('reports the current status when expectedStatus is outdated', async () => {
    const { ownerClient, memberClient, reservation } = await createPendingReservation();
    await cancelReservation(memberClient, reservation);

    const response = await updateReservationStatus(ownerClient, reservation, 'pending', 'confirmed');

    expect(response.body).toMatchObject({ code: 'RESERVATION_STATUS_CONFLICT', details: { status: 'cancelled' } });
  });

  it.each([
    [200, 'seated', '2027-02-02T18:30:00-05:00'],
    [422, 'seated', '2027-02-01T19:00:00-05:00'],
    [200, 'no_show', '2027-02-02T19:00:00-05:00'],
    [422, 'no_show', '2027-02-02T18:59:00-05:00'],
  ])('responds %i to %s at %s for a reservation on 2027-02-02 at 19:00', async (expectedStatus, status, time) => {
    const { ownerClient, reservation } = await createConfirmedReservation({ startsAt: '2027-02-02T19:00:00-05:00' });
    clock.setTime(time);

    expect((await updateReservationStatus(ownerClient, reservation, 'confirmed', status)).status).toBe(expectedStatus);
  });

  it("responds 404 for another store's reservation", async () => {
    const { reservation } = await createPendingReservation();
    const { ownerClient } = await createPendingReservation();

    expect((await updateReservationStatus(ownerClient, reservation, 'pending', 'confirmed')).status).toBe(404);
  });
});

describe('member', () => {
  it('cancels a confirmed reservation', async () => {
    const { memberClient, reservation } = await createConfirmedReservation();

    expect((await cancelReservation(memberClient, reservation)).body).toMatchObject({
      status: 'cancelled',
      upcoming: false,
    });
  });

  it('cannot cancel once seated', async () => {
    const { ownerClient, memberClient, reservation } = await createConfirmedReservation();
    await updateReservationStatus(ownerClient, reservation, 'confirmed', 'seated');

    expect((await cancelReservation(memberClient, reservation)).body.code).toBe('RESERVATION_TRANSITION_INVALID');
  });

  it("does not see another device's reservation on an unverified device", async () => {
    const { store, member } = await createPendingReservation();
    const { memberClient } = await registerMember(store, { phone: member.phone });

    expect(await memberClient.callOperation('listMemberReservations')).toEqual([]);
  });

  it("cannot cancel another device's reservation on an unverified device", async () => {
    const { store, member, reservation } = await createPendingReservation();
    const { memberClient } = await registerMember(store, { phone: member.phone });

    expect((await cancelReservation(memberClient, reservation)).status).toBe(404);
  });
});

describe('reminders for 19:00', () => {
  it.each([
    [0, '16:59'],
    [1, '17:00'],
    [0, '19:00'],
  ])('sends %i at %s', async (expectedCount, time) => {
    const { memberClient } = await createConfirmedReservation();

    expect(await listRemindersAfterJob(time, memberClient)).toHaveLength(expectedCount);
  });

  it('sends one from two job runs', async () => {
    const { memberClient } = await createConfirmedReservation();
    await listRemindersAfterJob('17:00', memberClient);

    expect(await listRemindersAfterJob('17:05', memberClient)).toHaveLength(1);
  });

  it('sends none for a pending reservation', async () => {
    const { memberClient } = await createPendingReservation();

    expect(await listRemindersAfterJob('17:00', memberClient)).toEqual([]);
  });
});

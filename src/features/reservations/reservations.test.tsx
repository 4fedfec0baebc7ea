import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fillField, pressButton, selectRadio } from '@/src/test/interactions';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

const RESERVATION = {
  id: 'reservation-1',
  startsAt: '2027-02-02T00:00:00.000Z',
  businessDate: '2027-02-01',
  partySize: 4,
  note: '',
  status: 'pending',
  memberId: 'member-1',
  name: 'Mara Quill',
  phone: '+12025550143',
  nextStatuses: ['confirmed', 'declined'],
};

const AVAILABILITY = {
  dates: [{ businessDate: '2027-02-01', hasSlots: true }],
  businessDate: '2027-02-01',
  maxPartySize: 20,
  slots: [{ startsAt: RESERVATION.startsAt, dayPeriod: 'evening', maxPartySize: 2 }],
};

async function openReservations(responses = {}, options = {}) {
  mockApi({
    listReservations: [RESERVATION],
    listPendingReservations: [RESERVATION],
    listReservationDays: [
      { businessDate: '2027-02-01', reservationCount: 1 },
      { businessDate: '2027-02-02', reservationCount: 0 },
    ],
    getManualReservationAvailability: AVAILABILITY,
    ...responses,
  });
  await renderApp('/reservations', options);
}

it("shows the time in the store's time zone", async () => {
  await openReservations();

  expect(await screen.findByText('7:00 PM')).toBeOnTheScreen();
});

it('shows the pending count', async () => {
  await openReservations();

  expect(await screen.findByRole('radio', { name: 'To confirm (1)' })).toBeOnTheScreen();
});

it('requests the selected date', async () => {
  await openReservations();

  await selectRadio('Tue, Feb 2');

  expect(getRequests('listReservations').at(-1).query).toEqual({ businessDate: '2027-02-02' });
});

it('adds a chip for a past date that is selected in the date sheet', async () => {
  await openReservations();
  await pressButton('Go to a date');
  await fillField('Date', '2027-01-15');

  await pressButton('Show');

  expect(screen.getByRole('radio', { name: 'Fri, Jan 15' })).toBeChecked();
});

it('explains that a device cannot make calls', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no application handles tel:'));
  await openReservations();

  await pressButton('Call Mara Quill');

  expect(await screen.findByText("This device can't make calls.")).toBeOnTheScreen();
});

it('sends expectedStatus with a confirmation', async () => {
  await openReservations({ updateReservationStatus: { ...RESERVATION, status: 'confirmed' } });

  await pressButton('Confirm');

  expect(getRequests('updateReservationStatus')[0].body).toEqual({ status: 'confirmed', expectedStatus: 'pending' });
});

it('asks before it declines', async () => {
  await openReservations();

  await pressButton('Decline');

  expect(await screen.findByText('Decline this reservation?')).toBeOnTheScreen();
  expect(getRequests('updateReservationStatus')).toEqual([]);
});

it('shows the current status after a conflict', async () => {
  await openReservations({
    updateReservationStatus: createRefusal(409, 'RESERVATION_STATUS_CONFLICT', { status: 'cancelled' }),
  });
  const confirmButton = await screen.findByRole('button', { name: 'Confirm' });
  mockApi({ listReservations: [{ ...RESERVATION, status: 'cancelled', nextStatuses: [] }] });

  await userEvent.press(confirmButton);

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('offers no call without members.view', async () => {
  await openReservations(
    { listReservations: [{ ...RESERVATION, phone: '•••• 0143' }] },
    { permissions: ['orders.manage'] },
  );

  await screen.findByText('•••• 0143 · Member');

  expect(screen.queryByRole('button', { name: 'Call Mara Quill' })).not.toBeOnTheScreen();
});

it('requires a time for a new reservation', async () => {
  await openReservations();
  await pressButton('New reservation');

  await pressButton('Add reservation');

  expect(await screen.findByText('Choose a time')).toBeOnTheScreen();
});

it('explains when no slot has enough seats for the party', async () => {
  await openReservations();
  await pressButton('New reservation');

  await pressButton('Increase Guests');

  expect(await screen.findByText('No time on this date has room for this party.')).toBeOnTheScreen();
});

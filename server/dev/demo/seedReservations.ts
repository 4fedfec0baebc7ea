import { addDaysToDate, DAY_MS, getBusinessDate, toInstant } from '../../src/domain/calendar.js';
import { requireFound } from '../../src/domain/errors/DomainError.js';
import { createMemberReservation } from '../../src/modules/reservations/memberReservations.service.js';
import {
  createManualReservation,
  updateReservationStatus,
} from '../../src/modules/reservations/reservations.service.js';
import { createIdempotencyScope, type DemoContext, type DemoStore } from './demoContext.js';

const MEMBER_RESERVATIONS = [
  { name: 'Teo Varn', dayOffset: 0, time: '19:00', partySize: 2, note: '', isConfirmed: true },
  { name: 'Zoë Lind', dayOffset: 1, time: '12:30', partySize: 3, note: 'One high chair, please', isConfirmed: false },
  { name: 'Omar Brandt', dayOffset: 1, time: '19:30', partySize: 6, note: 'Birthday dinner', isConfirmed: false },
  { name: 'Mara Quill', dayOffset: 2, time: '19:00', partySize: 4, note: 'By the window', isConfirmed: true },
  { name: 'Lin Wei', dayOffset: 4, time: '18:30', partySize: 2, note: '', isConfirmed: false },
];

const GUEST_RESERVATIONS = [
  { contact: { name: 'Ada Reyes', phone: '202 555 0199' }, time: '12:30', partySize: 4, note: '' },
  {
    contact: { name: 'Jonas Feld', phone: '202 555 0108' },
    time: '20:15',
    partySize: 8,
    note: 'Team dinner, one bill',
  },
];

export async function seedReservations(context: DemoContext, { owner, members }: DemoStore): Promise<void> {
  const today = getBusinessDate(context.seededAt, owner.store);
  const getStartTime = (dayOffset: number, time: string): Date =>
    toInstant({ date: addDaysToDate(today, dayOffset), time }, owner.store.timeZone);
  // Booking on the previous day keeps today's times in the future, whatever the hour of seeding.
  context.clock.setTime(context.seededAt.getTime() - DAY_MS);

  for (const { name, dayOffset, time, isConfirmed, ...input } of MEMBER_RESERVATIONS) {
    const caller = requireFound(
      members.find(({ member }) => member.name === name),
      'member',
      name,
    );
    const { id } = await createMemberReservation(
      context,
      caller,
      { ...input, startsAt: getStartTime(dayOffset, time) },
      createIdempotencyScope(),
    );
    if (isConfirmed) {
      await updateReservationStatus(
        context,
        owner,
        id,
        { expectedStatus: 'pending', status: 'confirmed' },
        createIdempotencyScope(),
      );
    }
  }
  for (const { time, ...input } of GUEST_RESERVATIONS) {
    await createManualReservation(
      context,
      owner,
      { ...input, startsAt: getStartTime(0, time) },
      createIdempotencyScope(),
    );
  }
}

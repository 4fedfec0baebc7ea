import type { AppContext } from '../../context.js';
import type { ReservationRow, StoreRow } from '../../database/schema/index.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { notifyMember } from '../notifications/notifyMembers.js';
import { getStoreById } from '../stores/stores.repository.js';
import { claimDueReminders } from './reservations.repository.js';

/** Does nothing for a guest, who has no inbox. */
export async function notifyReservationMember(
  context: AppContext,
  transaction: Transaction,
  store: StoreRow,
  { id, memberId, memberDeviceId, startsAt, partySize, status }: ReservationRow,
  type: 'reservation_status' | 'reservation_reminder',
): Promise<void> {
  if (memberId === null) {
    return;
  }
  const fields = { reservationId: id, startsAt: startsAt.toISOString(), partySize };
  const content = type === 'reservation_status' ? { type, ...fields, status } : { type, ...fields };
  await notifyMember(context, transaction, store, { memberId, memberDeviceId, content });
}

export function sendReservationReminders(context: AppContext): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    for (const reservation of await claimDueReminders(transaction, context.clock.now())) {
      const store = await getStoreById(transaction, reservation.storeId);
      await notifyReservationMember(context, transaction, store, reservation, 'reservation_reminder');
    }
  });
}

import type { AppContext } from '../../context.js';
import { getBusinessDate } from '../../domain/calendar.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { findStoreByDisplayToken, listDisplayedOrders } from './display.repository.js';
import type { DisplayParams, NumberDisplay } from './display.schemas.js';

export async function getNumberDisplay(
  { database, clock }: AppContext,
  { storeSlug, displayToken }: DisplayParams,
): Promise<NumberDisplay> {
  const store = await findStoreByDisplayToken(database, storeSlug, displayToken);
  if (!store) {
    throw new DomainError('NOT_FOUND', `displayToken does not belong to store ${storeSlug}`);
  }
  const orders = await listDisplayedOrders(database, store.id, getBusinessDate(clock.now(), store));
  return {
    preparingNumbers: orders
      .filter((order) => order.status === 'accepted')
      .sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime())
      .map((order) => order.number),
    readyNumbers: orders
      .filter((order) => order.status === 'ready')
      .sort((first, second) => second.updatedAt.getTime() - first.updatedAt.getTime())
      .map((order) => order.number),
  };
}

import { beforeEach, expect, it, vi } from 'vitest';
import { createChangeBroker } from './changeBroker.js';

function createSubscription() {
  const broker = createChangeBroker();
  const messages = [];
  const unsubscribe = broker.subscribe({ type: 'staff', storeId: 'store-1' }, (tags) => messages.push(tags));
  return { messages, unsubscribe, dispatchTag: (tag) => broker.dispatchEvent({ storeId: 'store-1', tags: [tag] }) };
}

beforeEach(() => {
  vi.useFakeTimers();
});

it('sends the first event without delay', () => {
  const { messages, dispatchTag } = createSubscription();

  dispatchTag('Orders');

  expect(messages).toEqual([['Orders']]);
});

it('merges the rest of a burst into one message', () => {
  const { messages, dispatchTag } = createSubscription();

  ['Orders', 'Orders', 'Ledger', 'Orders'].forEach(dispatchTag);
  vi.runAllTimers();

  expect(messages).toEqual([['Orders'], ['Orders', 'Ledger']]);
});

it('sends no later event to a subscriber that has unsubscribed', () => {
  const { messages, unsubscribe, dispatchTag } = createSubscription();

  unsubscribe();
  dispatchTag('Orders');

  expect(messages).toEqual([]);
});

import { HOUR_MS, MINUTE_MS } from '../../src/domain/calendar.js';
import { SLOT_INTERVAL_MS } from '../../src/domain/openingHours.js';
import type { DemoOrder } from './demoOrder.js';

/** Orders in every group and mode of the board. */
export function listOpenDemoOrders(now: number): DemoOrder[] {
  const getPastTime = (minuteCount: number): number => now - minuteCount * MINUTE_MS;
  const getSlot = (hourCount: number): Date =>
    new Date(Math.ceil((now + hourCount * HOUR_MS) / SLOT_INTERVAL_MS) * SLOT_INTERVAL_MS);
  return [
    {
      placedAt: getPastTime(38),
      mode: 'dine_in',
      diningTableLabel: '2',
      status: 'completed',
      lines: [
        { itemName: 'Pork dumplings', quantity: 2 },
        { itemName: 'Jasmine tea', quantity: 2 },
      ],
    },
    {
      placedAt: getPastTime(34),
      mode: 'pickup',
      memberName: 'Ines Halloway',
      status: 'accepted',
      scheduledFor: getSlot(3),
      lines: [
        { itemName: 'Katsu curry', quantity: 4 },
        { itemName: 'Jasmine tea', quantity: 4 },
      ],
    },
    {
      placedAt: getPastTime(26),
      mode: 'delivery',
      memberName: 'Lin Wei',
      status: 'out_for_delivery',
      lines: [
        { itemName: 'Seafood hot pot', quantity: 1 },
        { itemName: 'Steamed rice', quantity: 2 },
      ],
    },
    {
      placedAt: getPastTime(19),
      mode: 'delivery',
      memberName: 'Teo Varn',
      status: 'accepted',
      paymentMethod: 'transfer',
      lines: [
        { itemName: 'Katsu curry', quantity: 1 },
        { itemName: 'Milk tea', quantity: 2, choiceNames: ['Less ice'] },
      ],
    },
    {
      placedAt: getPastTime(12),
      mode: 'pickup',
      memberName: 'Zoë Lind',
      status: 'ready',
      paymentMethod: 'card',
      lines: [{ itemName: 'Beef noodle soup', quantity: 1, choiceNames: ['Extra egg'] }],
    },
    {
      placedAt: getPastTime(6),
      mode: 'dine_in',
      diningTableLabel: '2',
      status: 'accepted',
      lines: [
        { itemName: 'Five-spice chicken', quantity: 1 },
        { itemName: 'Sesame greens', quantity: 1 },
      ],
    },
    {
      placedAt: getPastTime(1),
      mode: 'dine_in',
      diningTableLabel: '6',
      memberName: 'Mara Quill',
      status: 'pending',
      note: 'No peanuts, allergy',
      lines: [
        { itemName: 'Beef noodle soup', quantity: 2, choiceNames: ['Large'] },
        { itemName: 'Pork dumplings', quantity: 1 },
      ],
    },
  ];
}

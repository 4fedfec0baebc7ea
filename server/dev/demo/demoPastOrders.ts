import { addDaysToDate, getBusinessDate, getWeekday, MINUTE_MS, toInstant } from '../../src/domain/calendar.js';
import { requireFound } from '../../src/domain/errors/DomainError.js';
import type { ExternalPaymentMethod } from '../../src/domain/money.js';
import type { OrderMode } from '../../src/domain/orderStatus.js';
import type { DemoStore } from './demoContext.js';
import type { DemoOrder } from './demoOrder.js';

const HISTORY_DAY_COUNT = 21;
/** Monday first. */
const ORDER_COUNTS_BY_WEEKDAY = [4, 5, 5, 6, 8, 9, 6];
/** A day with fewer orders takes the first entries. */
const MEAL_TIMES = ['12:10', '18:40', '12:45', '19:15', '13:20', '19:50', '18:05', '11:35', '20:30'];
/** These give the board completed orders at any hour. */
const RECENT_ORDER_AGES_MINUTES = [95, 70, 50];

// The lists have different lengths, so cycling through them gives varied but repeatable orders.
const MODES: OrderMode[] = ['dine_in', 'pickup', 'dine_in', 'delivery', 'pickup'];
const PAYMENT_METHODS: ExternalPaymentMethod[] = ['card', 'cash', 'card', 'card', 'cash', 'transfer', 'card', 'cash'];
const MAIN_ITEM_NAMES = [
  'Beef noodle soup',
  'Katsu curry',
  'Dan dan noodles',
  'Beef noodle soup',
  'Teriyaki bento',
  'Katsu curry',
  'Seafood hot pot',
];
const SIDE_ITEM_NAMES = [
  'Pork dumplings',
  'Sesame greens',
  'Five-spice chicken',
  'Pork dumplings',
  'Salmon onigiri',
  'Egg custard',
];
const DRINK_ITEM_NAMES = ['Milk tea', 'Jasmine tea', 'Lychee cooler', 'Mango shaved ice'];
const QUANTITIES = [2, 3, 2, 4, 1, 3, 2, 5, 2];
const MEMBER_NAMES = [
  'Mara Quill',
  'Teo Varn',
  'Zoë Lind',
  'Mara Quill',
  'Lin Wei',
  'Ines Halloway',
  'Priya Raman',
  'Teo Varn',
];
const DINING_TABLE_LABELS = ['1', '4', '7'];

function getCyclicEntry<Entry>(entries: Entry[], index: number): Entry {
  return requireFound(entries[index % entries.length], 'entry at index', String(index));
}

function listOrderTimestamps({ owner: { store } }: DemoStore, now: number): number[] {
  const today = getBusinessDate(new Date(now), store);
  const dates = Array.from({ length: HISTORY_DAY_COUNT + 1 }, (_value, dayCount) => addDaysToDate(today, -dayCount));
  const recentTimestamps = RECENT_ORDER_AGES_MINUTES.map((minuteCount) => now - minuteCount * MINUTE_MS);
  const mealTimestamps = dates
    .flatMap((date) =>
      MEAL_TIMES.slice(0, ORDER_COUNTS_BY_WEEKDAY[getWeekday(date) - 1]).map((time) =>
        toInstant({ date, time }, store.timeZone).getTime(),
      ),
    )
    .filter((timestamp) => timestamp < Math.min(...recentTimestamps));
  return [...mealTimestamps, ...recentTimestamps].sort((first, second) => first - second);
}

/** Paid, completed orders at meal times, oldest first. About one in three is a member's. */
export function listPastDemoOrders(demoStore: DemoStore, now: number): DemoOrder[] {
  return listOrderTimestamps(demoStore, now).map((placedAt, index) => {
    const mode = getCyclicEntry(MODES, index);
    const quantity = getCyclicEntry(QUANTITIES, index);
    const memberName = index % 3 === 0 ? getCyclicEntry(MEMBER_NAMES, index) : undefined;
    const isRegistered = demoStore.members.some(
      ({ member }) => member.name === memberName && member.registeredAt.getTime() < placedAt,
    );
    return {
      placedAt,
      mode,
      status: 'completed',
      memberName: isRegistered ? memberName : undefined,
      paymentMethod: getCyclicEntry(PAYMENT_METHODS, index),
      diningTableLabel: mode === 'dine_in' ? getCyclicEntry(DINING_TABLE_LABELS, index) : undefined,
      isServedByOwner: index % 11 < 4,
      lines: [
        { itemName: getCyclicEntry(MAIN_ITEM_NAMES, index), quantity },
        { itemName: getCyclicEntry(SIDE_ITEM_NAMES, index), quantity: Math.ceil(quantity / 2) },
        { itemName: getCyclicEntry(DRINK_ITEM_NAMES, index), quantity: Math.ceil(quantity / 2) },
      ],
    };
  });
}

import { addDaysToDate, getBusinessDate, getWeekday, toInstant } from '../../src/domain/calendar.js';
import { createDayClosing } from '../../src/modules/dayClosings/dayClosings.service.js';
import { getDayTotals } from '../../src/modules/dayClosings/getDayTotals.js';
import { sumLedgerEntries } from '../../src/modules/ledger/ledger.repository.js';
import type { LedgerEntryInput } from '../../src/modules/ledger/ledger.schemas.js';
import { createLedgerEntry } from '../../src/modules/ledger/ledger.service.js';
import { createIdempotencyScope, type DemoContext, type DemoStore } from './demoContext.js';

const HISTORY_DAYS = 42;
const CLOSING_COUNT = 10;
const OPENING_CASH = 20_000;

/** Each is paid on its ISO weekday, as a percentage of the income of the 7 days before. */
const WEEKLY_EXPENSES: (Omit<LedgerEntryInput, 'amount'> & { weekday: number; incomePercent: number })[] = [
  { weekday: 1, incomePercent: 9, category: 'rent', paymentMethod: 'transfer', note: '' },
  { weekday: 2, incomePercent: 2, category: 'supplies', paymentMethod: 'card', note: 'Takeaway boxes' },
  { weekday: 3, incomePercent: 3, category: 'utilities', paymentMethod: 'transfer', note: 'Gas and power' },
  { weekday: 4, incomePercent: 2, category: 'ingredients', paymentMethod: 'cash', note: 'Market herbs' },
  { weekday: 5, incomePercent: 24, category: 'wages', paymentMethod: 'transfer', note: '' },
];

const COUNT_DIFFERENCES_BY_AGE: Record<number, { difference: number; note: string }> = {
  2: { difference: -250, note: 'Wrong change at lunch' },
  6: { difference: 100, note: '' },
};

async function seedExpenses(context: DemoContext, { owner }: DemoStore, businessDate: string): Promise<void> {
  context.clock.setTime(toInstant({ date: businessDate, time: '16:00' }, owner.store.timeZone).getTime());
  for (const { weekday, incomePercent, ...expense } of WEEKLY_EXPENSES) {
    if (weekday !== getWeekday(businessDate)) {
      continue;
    }
    const range = { startDate: addDaysToDate(businessDate, -7), endDate: addDaysToDate(businessDate, -1) };
    const { income } = await sumLedgerEntries(context.database, owner.store.id, range);
    const amount = Math.round((income * incomePercent) / 100);
    if (amount > 0) {
      await createLedgerEntry(context, owner, { ...expense, amount }, createIdempotencyScope());
    }
  }
}

async function seedDayClosing(
  context: DemoContext,
  { owner }: DemoStore,
  businessDate: string,
  ageInDays: number,
): Promise<void> {
  context.clock.setTime(toInstant({ date: businessDate, time: '23:50' }, owner.store.timeZone).getTime());
  const { difference, note } = COUNT_DIFFERENCES_BY_AGE[ageInDays] ?? { difference: 0, note: '' };
  const { cash } = await getDayTotals(context.database, owner.store.id, businessDate);
  const expectedCash = OPENING_CASH + cash.net;
  const input = { businessDate, openingCash: OPENING_CASH, expectedCash, countedCash: expectedCash + difference, note };
  await createDayClosing(context, owner, input, createIdempotencyScope());
}

export async function seedLedger(context: DemoContext, demoStore: DemoStore): Promise<void> {
  const today = getBusinessDate(context.seededAt, demoStore.owner.store);
  for (let ageInDays = HISTORY_DAYS; ageInDays > 0; ageInDays -= 1) {
    const businessDate = addDaysToDate(today, -ageInDays);
    await seedExpenses(context, demoStore, businessDate);
    if (ageInDays <= CLOSING_COUNT) {
      await seedDayClosing(context, demoStore, businessDate, ageInDays);
    }
  }
}

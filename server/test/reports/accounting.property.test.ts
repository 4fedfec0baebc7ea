import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createItem, createStore, registerMember } from '../support/factories.js';
import { getReport, listLedgerEntries } from '../support/ledgerFactories.js';
import { clock, DEFAULT_TIME } from '../support/testServer.js';
import { COMMANDS } from './accountingCommands.js';
import { AccountingModel, DATES, sumValues } from './AccountingModel.js';

const SEED = 20270201;
const RUN_COUNT = 8;
const TIMEOUT_MS = 120_000;

const ITEM_INPUTS = [
  { name: 'Pork dumplings', price: 857, cost: 263 },
  { name: 'Jasmine tea', price: 299, cost: null },
  { name: 'Beef noodles', price: 1451, cost: 519 },
];

const stepArbitrary = fc.record({
  commandName: fc.oneof(
    ...Object.entries(COMMANDS).map(([name, { weight }]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  targetIndex: fc.nat(100),
  amount: fc.integer({ min: 1, max: 6000 }),
  bonus: fc.nat(500),
  paymentMethod: fc.constantFrom('cash', 'card', 'transfer'),
  quantities: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: ITEM_INPUTS.length }),
});

const stepsByDayArbitrary = fc.tuple(...DATES.map(() => fc.array(stepArbitrary, { maxLength: 50, size: 'max' })));

async function createSystem() {
  clock.setTime(DEFAULT_TIME);
  const { ownerClient: client, store } = await createStore();
  const items = await Promise.all(
    ITEM_INPUTS.map(async (input) => ({ ...input, id: (await createItem(client, input)).id })),
  );
  const registrations = [await registerMember(store), await registerMember(store)];
  return { client, items, model: new AccountingModel(registrations.map(({ member }) => member.id)) };
}

async function runDay(system, date, steps) {
  // At 21:30 in America/New_York the UTC date is already the next one.
  clock.setTime(`${date}T21:30:00-05:00`);
  system.model.startDay(date);
  for (const step of steps) {
    const command = COMMANDS[step.commandName];
    const targets = command.listTargets(system.model);
    if (targets.length > 0) {
      await command.run(system, targets[step.targetIndex % targets.length], step);
    }
  }
}

async function expectPeriodToMatch(client, query, days) {
  const [revenue, itemCosts, expenses, orderCount] = ['revenue', 'itemCosts', 'expenses', 'orderCount'].map((key) =>
    sumValues(days.map((day) => day[key])),
  );
  expect((await getReport(client, query)).totals).toMatchObject({
    revenue,
    profit: revenue - itemCosts - expenses,
    orderCount,
  });
  expect((await listLedgerEntries(client, query)).totals).toEqual({
    income: revenue,
    expenses,
    net: revenue - expenses,
  });
}

async function expectPaymentsToMatch(client, day) {
  const { totals } = await client.callOperation('getDaySummary', { query: { businessDate: day.date } });
  expect(
    Object.fromEntries(totals.paymentTotalsByMethod.map(({ paymentMethod, net }) => [paymentMethod, net])),
  ).toEqual(day.netByMethod);
  expect(totals.cash.net).toBe(day.netByMethod.cash - day.cashExpenses);
}

async function expectMembersToMatch(client, model) {
  for (const member of model.members) {
    expect(await client.callOperation('getMember', { params: { memberId: member.id } })).toMatchObject({
      points: model.getPoints(member),
      balance: member.balance,
    });
  }
  const { closing, ...components } = (await getReport(client)).balances;
  expect(closing).toBe(sumValues(model.members.map(({ balance }) => balance)));
  expect(sumValues(Object.values(components))).toBe(closing);
}

it(
  'agrees with an independent model on reports, ledger, expected cash, points and balances',
  { timeout: TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(stepsByDayArbitrary, async (stepsByDay) => {
      const system = await createSystem();
      const { client, model } = system;

      for (const [dayIndex, steps] of stepsByDay.entries()) {
        await runDay(system, DATES[dayIndex], steps);
      }

      for (const day of model.days) {
        await expectPeriodToMatch(client, { periodType: 'day', startDate: day.date }, [day]);
        await expectPaymentsToMatch(client, day);
      }
      await expectPeriodToMatch(client, { periodType: 'month' }, model.days);
      await expectMembersToMatch(client, model);
    });

    // The time limit ends the shrinking of a failure early enough to report it.
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      interruptAfterTimeLimit: TIMEOUT_MS - 10_000,
      markInterruptAsFailure: true,
    });
  },
);

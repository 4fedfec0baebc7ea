import { screen } from '@testing-library/react-native';
import { buildOrder, CURRENT_TIME } from '@/src/test/builders';
import { disconnectNetwork } from '@/src/test/deviceEvents';
import { fillField, pressButton, selectRadio } from '@/src/test/interactions';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

const INCOME_ENTRY = {
  id: 'entry-1',
  kind: 'income',
  source: 'order',
  category: 'sales',
  amount: 4800,
  paymentMethod: 'cash',
  orderId: 'order-1',
  orderNumber: 20,
  note: '',
  staffName: 'Sam Okoro',
  businessDate: '2027-02-01',
  occurredAt: CURRENT_TIME,
};

const LEDGER_PAGE = {
  period: { periodType: 'month', startDate: '2027-02-01', endDate: '2027-02-28', next: null },
  totals: { income: 4800, expenses: 1250, net: 3550 },
  entries: [INCOME_ENTRY],
  nextOffset: null,
};

async function renderAccounts(responses = {}, options = {}) {
  mockApi({
    listLedgerEntries: LEDGER_PAGE,
    createLedgerEntry: {},
    updateLedgerEntry: {},
    deleteLedgerEntry: null,
    ...responses,
  });
  await renderApp('/accounts', options);
}

async function enterExpenseAmount(amountText) {
  await pressButton('Add expense');
  await fillField('Amount', amountText);
}

it('shows the net total of the period', async () => {
  await renderAccounts();

  expect(await screen.findByText('$35.50')).toBeOnTheScreen();
});

it('requests only expenses when Expenses is selected', async () => {
  await renderAccounts();

  await selectRadio('Expenses');

  expect(getRequests('listLedgerEntries').at(-1).query).toMatchObject({ kind: 'expense' });
});

it('returns to all entries from a filter whose request failed', async () => {
  await renderAccounts({
    listLedgerEntries: ({ query }) => (query.kind ? createRefusal(500, 'INTERNAL_ERROR') : LEDGER_PAGE),
  });
  await selectRadio('Expenses');
  await screen.findByText("Couldn't load this");

  await selectRadio('All');

  expect(await screen.findByText('Order 020')).toBeOnTheScreen();
});

it('opens the order of an income entry', async () => {
  await renderAccounts({ getOrder: buildOrder() });

  await pressButton(/Order 020/);
  await pressButton('Open order');

  expect(await screen.findByText(/Pork dumplings/)).toBeOnTheScreen();
});

it('sends 8,50 as an expense of 850', async () => {
  await renderAccounts();

  await enterExpenseAmount('8,50');
  await pressButton('Save');

  expect(getRequests('createLedgerEntry')[0].body).toMatchObject({
    amount: 850,
    category: 'ingredients',
    paymentMethod: 'cash',
  });
});

it('shows an error under a date in the future', async () => {
  await renderAccounts();

  await enterExpenseAmount('8.50');
  await fillField('Date', '2027-02-02');
  await pressButton('Save');

  expect(screen.getByText('Choose today or an earlier day')).toBeOnTheScreen();
});

it('shows an error under the calendar date before its businessDayStartTime', async () => {
  await renderAccounts({}, { store: { businessDayStartTime: '05:00' } });
  jest.setSystemTime(new Date('2027-02-02T06:00:00Z'));

  await enterExpenseAmount('8.50');
  await fillField('Date', '2027-02-02');
  await pressButton('Save');

  expect(screen.getByText('Choose today or an earlier day')).toBeOnTheScreen();
});

it('lists an expense that was entered offline', async () => {
  await renderAccounts();
  await disconnectNetwork();

  await enterExpenseAmount('8.50');
  await pressButton('Save');

  expect(screen.getByText('−$8.50')).toBeOnTheScreen();
});

it('requires a reason to edit an automatic entry', async () => {
  await renderAccounts();

  await pressButton(/Order 020/);
  await pressButton('Edit');
  await pressButton('Save');

  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
});

it('sends the reason for deleting an automatic entry', async () => {
  await renderAccounts();

  await pressButton(/Order 020/);
  await pressButton('Delete');
  await fillField('Reason', 'Test order');
  await pressButton('Delete');

  expect(getRequests('deleteLedgerEntry')[0].query).toEqual({ reason: 'Test order' });
});

it("returns to the entry's detail from the reason for its deletion", async () => {
  await renderAccounts();
  await pressButton(/Order 020/);
  await pressButton('Delete');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Open order' })).toBeOnTheScreen();
});

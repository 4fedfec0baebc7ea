import { screen } from '@testing-library/react-native';
import { CURRENT_TIME } from '@/src/test/builders';
import { fillField, pressButton, selectRadio } from '@/src/test/interactions';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { advanceTime, renderApp } from '@/src/test/renderApp';

const TOTALS = {
  cash: { payments: 185_000, topUps: 30_000, refunds: 1250, expenses: 4500, net: 209_250 },
  paymentTotalsByMethod: [],
  paymentTotalsByStaff: [],
  openOrderCount: 0,
  unpaidOrderCount: 0,
  unpaidTotal: 0,
};

const CLOSING = {
  id: 'closing-1',
  businessDate: '2027-01-30',
  openingCash: 20_000,
  expectedCash: 229_250,
  countedCash: 229_350,
  difference: 100,
  totals: TOTALS,
  note: '',
  staffName: 'Sam Okoro',
  closedAt: CURRENT_TIME,
};

function buildSummary(overrides = {}) {
  return {
    businessDate: '2027-02-01',
    today: '2027-02-01',
    yesterday: '2027-01-31',
    yesterdayNeedsClosing: false,
    totals: TOTALS,
    closing: null,
    previousClosing: CLOSING,
    ...overrides,
  };
}

async function renderCloseDay(summaryOverrides = {}) {
  mockApi({
    getDaySummary: buildSummary(summaryOverrides),
    createDayClosing: CLOSING,
    listDayClosings: { entries: [CLOSING], nextOffset: null },
  });
  await renderApp('/close-day');
}

async function submitCount(amountText) {
  await fillField('Counted cash', amountText);
  await pressButton(/^Close (today|yesterday)$/);
  await pressButton('Close day');
}

it('shows a count of 2,290.00 as 2.50 short of 2,292.50', async () => {
  await renderCloseDay();

  await fillField('Counted cash', '2290');

  expect(screen.getByText('$2.50 short')).toBeOnTheScreen();
});

it("saves the count with the previous closing's opening cash", async () => {
  await renderCloseDay();

  await submitCount('2290');

  expect(getRequests('createDayClosing')[0].body).toEqual({
    businessDate: '2027-02-01',
    openingCash: 20_000,
    expectedCash: 229_250,
    countedCash: 229_000,
    note: '',
  });
});

it('stays on yesterday when the server starts to propose today', async () => {
  await renderCloseDay({ businessDate: '2027-01-31' });
  await screen.findByLabelText('Counted cash');
  mockApi({ getDaySummary: ({ query }) => buildSummary({ businessDate: query.businessDate ?? '2027-02-01' }) });
  await advanceTime(10_000);

  await submitCount('2290');

  expect(getRequests('createDayClosing')[0].body.businessDate).toBe('2027-01-31');
});

it('shows an error under an empty count', async () => {
  await renderCloseDay();

  await pressButton('Close today');

  expect(screen.getByText('Enter an amount, like 12.50')).toBeOnTheScreen();
});

it('keeps the count when the expected cash has changed', async () => {
  await renderCloseDay();
  mockApi({ createDayClosing: createRefusal(409, 'EXPECTED_CASH_CHANGED', { expectedCash: 230_000 }) });

  await submitCount('2290');

  expect(screen.getByLabelText('Counted cash')).toHaveDisplayValue('2290');
});

it('warns about open and unpaid orders', async () => {
  await renderCloseDay({ totals: { ...TOTALS, openOrderCount: 2, unpaidOrderCount: 1, unpaidTotal: 850 } });

  expect(await screen.findByText('2 orders are still open. $8.50 is unpaid on 1 order.')).toBeOnTheScreen();
});

it('reports cash that was taken after the closing', async () => {
  await renderCloseDay({ closing: CLOSING, totals: { ...TOTALS, cash: { ...TOTALS.cash, net: 210_100 } } });

  expect(await screen.findByText(/changed by \$8\.50 since it was closed/)).toBeOnTheScreen();
});

it('lists a past closing with its difference', async () => {
  await renderCloseDay();

  await selectRadio('History');

  expect(await screen.findByText('$1.00 over')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, selectRadio } from '@/src/test/interactions';
import { getRequests, mockApi, NETWORK_FAILURE } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

const PREVIOUS_WEEK = { startDate: '2027-01-25', endDate: '2027-01-31' };

const REPORT = {
  period: {
    periodType: 'week',
    startDate: '2027-02-01',
    endDate: '2027-02-07',
    includesToday: true,
    previous: PREVIOUS_WEEK,
    next: null,
  },
  totals: { revenue: 10_800, profit: 6300, orderCount: 2, newMemberCount: 0 },
  comparison: { ...PREVIOUS_WEEK, totals: { revenue: 10_000, profit: 0, orderCount: 2, newMemberCount: 0 } },
  profitBreakdown: {
    sales: 10_800,
    refunds: 0,
    itemCosts: 3000,
    expenses: 1500,
    expensesByCategory: [{ category: 'ingredients', amount: 1500 }],
    missingCostItemNames: ['Jasmine tea'],
    profitWithoutIngredientExpenses: 7800,
  },
  revenueSeries: {
    unit: 'day',
    points: [
      { startDate: '2027-02-01', endDate: '2027-02-01', revenue: 10_800 },
      { startDate: '2027-02-02', endDate: '2027-02-02', revenue: 0 },
    ],
  },
  revenueByPaymentMethod: [{ paymentMethod: 'cash', revenue: 10_800 }],
  averageOrderTotal: 5400,
  writeOffs: { orderCount: 0, total: 0 },
  ordersByMode: [{ mode: 'pickup', orderCount: 2, sales: 10_800 }],
  ordersByHour: Array.from({ length: 24 }, (_value, hour) => ({ hour, orderCount: hour === 12 ? 2 : 0 })),
  topItems: [{ itemId: 'item-1', name: 'Pork dumplings', quantity: 2, sales: 9600 }],
  couponRedemptions: [],
  staffPerformance: [],
  balances: { opening: 0, topUps: 0, bonuses: 0, payments: 0, payouts: 0, adjustments: 0, closing: 0 },
};

async function renderReports() {
  mockApi({ getReport: REPORT });
  await renderApp('/reports');
  await screen.findByText('Revenue by day');
}

it('compares revenue with last week', async () => {
  await renderReports();

  expect(screen.getByLabelText('Up 8% vs last week')).toBeOnTheScreen();
});

it('says that today is compared with all of yesterday', async () => {
  mockApi({ getReport: { ...REPORT, period: { ...REPORT.period, periodType: 'day' } } });

  await renderApp('/reports');

  expect(await screen.findByLabelText('Up 8% vs all yesterday')).toBeOnTheScreen();
});

it("gives a screen reader the chart's values", async () => {
  await renderReports();

  fireEvent(screen.getAllByTestId('chart-frame')[0], 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(await screen.findByLabelText('Mon, Feb 1: $108.00; Tue, Feb 2: $0.00')).toBeOnTheScreen();
});

it('names the items without a cost', async () => {
  await renderReports();

  expect(screen.getByText(/profit may be lower: Jasmine tea/)).toBeOnTheScreen();
});

it('shows the profit without Ingredients expenses', async () => {
  await renderReports();

  expect(screen.getByText('Profit without Ingredients expenses: $78.00')).toBeOnTheScreen();
});

it('requests the previous period that the server gave', async () => {
  await renderReports();

  await pressButton('Previous period');

  expect(getRequests('getReport').at(-1).query).toEqual({ periodType: 'week', ...PREVIOUS_WEEK });
});

it('requests a custom range', async () => {
  await renderReports();

  await selectRadio('Custom');
  await fillField('First day', '2027-01-10');
  await pressButton('Show these dates');

  expect(getRequests('getReport').at(-1).query).toEqual({
    periodType: 'custom',
    startDate: '2027-01-10',
    endDate: '2027-02-07',
  });
});

it("does not show the week's figures for a month that failed to load", async () => {
  await renderReports();
  mockApi({ getReport: NETWORK_FAILURE });

  await selectRadio('Month');

  expect(screen.queryByText('Revenue by day')).not.toBeOnTheScreen();
});

it('explains that a role without reports.view has no access', async () => {
  await renderApp('/reports', { permissions: ['orders.manage'] });

  expect(await screen.findByText("Your role can't open this")).toBeOnTheScreen();
});

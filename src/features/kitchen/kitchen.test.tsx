import { screen, userEvent } from '@testing-library/react-native';
import { buildBoard, buildOrder } from '@/src/test/builders';
import { pressButton } from '@/src/test/interactions';
import { getRequests, mockApi } from '@/src/test/mockApi';
import { advanceTime, renderApp } from '@/src/test/renderApp';

async function renderKitchen(...orderOverrides) {
  const orders = orderOverrides.map((overrides, index) =>
    buildOrder({ id: `order-${index + 1}`, number: index + 1, status: 'accepted', ...overrides }),
  );
  mockApi({ listOrders: buildBoard(orders) });
  await renderApp('/kitchen');
  await advanceTime(50);
}

function getTicketNumbers() {
  return screen.queryAllByText(/^\d{3}$/).map((element) => element.props.children);
}

it('lists accepted orders oldest first', async () => {
  await renderKitchen(
    { createdAt: '2027-02-01T16:58:00Z' },
    { createdAt: '2027-02-01T16:50:00Z' },
    { status: 'ready' },
  );

  expect(getTicketNumbers()).toEqual(['002', '001']);
});

it("lists this evening's scheduled order after an order for now", async () => {
  await renderKitchen({ createdAt: '2027-02-01T14:00:00Z', scheduledFor: '2027-02-01T23:00:00Z' }, {});

  expect(getTicketNumbers()).toEqual(['002', '001']);
});

it('omits an order due on a later date', async () => {
  await renderKitchen({ businessDate: '2027-02-02' });

  expect(screen.getByText('Nothing to prepare')).toBeOnTheScreen();
});

it('totals an item across tickets', async () => {
  await renderKitchen({}, {}, {});

  expect(screen.getByLabelText('Item totals')).toHaveTextContent('3×Pork dumplings');
});

it('counts the time since the order was placed', async () => {
  await renderKitchen({ createdAt: '2027-02-01T16:56:00Z' });

  await advanceTime(5000);

  expect(screen.getByText('4:05')).toBeOnTheScreen();
});

it('marks a ticket as late after its due time', async () => {
  await renderKitchen({ createdAt: '2027-02-01T16:44:00Z', dueAt: '2027-02-01T16:59:00Z' });

  expect(screen.getByText('Late')).toBeOnTheScreen();
});

it('marks an order ready with one tap', async () => {
  mockApi({ updateOrderStatus: buildOrder({ status: 'ready' }) });
  await renderKitchen({});

  await pressButton('Ready');

  expect(getRequests('updateOrderStatus')).toMatchObject([{ body: { status: 'ready', expectedStatus: 'accepted' } }]);
});

it('ignores the second tap of a double tap, which lands on the next ticket', async () => {
  mockApi({ updateOrderStatus: () => new Promise(() => {}) });
  await renderKitchen({}, {});

  await userEvent.press(screen.getAllByRole('button', { name: 'Ready' })[0]);
  await userEvent.press(screen.getAllByRole('button', { name: 'Ready' })[0]);
  await advanceTime(50);

  expect(getTicketNumbers()).toEqual(['002']);
});

it('says how many orders wait to be accepted', async () => {
  await renderKitchen({ status: 'pending' }, { status: 'pending' });

  expect(screen.getByText('2 new orders to accept')).toBeOnTheScreen();
});

it('explains that a role without orders.manage has no access', async () => {
  await renderApp('/kitchen', { permissions: ['menu.edit'] });

  expect(await screen.findByText("Your role can't open this")).toBeOnTheScreen();
});

import { screen, userEvent } from '@testing-library/react-native';
import { buildOrder } from '@/src/test/builders';
import { mockApi } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

async function openPaymentSheet() {
  mockApi({ getOrder: buildOrder({ status: 'ready', total: 3450 }) });
  await renderApp('/orders/order-1');
  await userEvent.press(await screen.findByRole('button', { name: 'Record payment' }));
}

it('shows change of $5.50 when $40 is received for $34.50', async () => {
  await openPaymentSheet();

  await userEvent.press(await screen.findByRole('radio', { name: '$40' }));

  expect(screen.getByText('$5.50')).toBeOnTheScreen();
});

it('disables Confirm when less cash than the total is received', async () => {
  await openPaymentSheet();

  await userEvent.paste(await screen.findByLabelText('Cash received'), '30');

  expect(screen.getByRole('button', { name: 'Confirm $34.50' })).toBeDisabled();
});

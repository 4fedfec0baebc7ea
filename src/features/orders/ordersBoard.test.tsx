import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildBoard, buildOrder } from '@/src/test/builders';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

it('shows the setup checklist on an empty board', async () => {
  mockApi({ getSetupProgress: { hasItems: false, hasSharedQr: false } });

  await renderApp('/');

  expect(await screen.findByText('Get ready to open')).toBeOnTheScreen();
});

it('sends expectedStatus when an order is accepted', async () => {
  mockApi({ listOrders: buildBoard([buildOrder()]), updateOrderStatus: buildOrder({ status: 'accepted' }) });
  await renderApp('/');

  await userEvent.press(await screen.findByRole('button', { name: 'Accept' }));

  await waitFor(() =>
    expect(getRequests('updateOrderStatus')).toMatchObject([
      { body: { status: 'accepted', expectedStatus: 'pending' } },
    ]),
  );
});

it('offers Try again when the board fails to load', async () => {
  mockApi({ listOrders: createRefusal(500, 'INTERNAL_ERROR') });

  await renderApp('/');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

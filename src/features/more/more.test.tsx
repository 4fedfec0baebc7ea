import { screen, userEvent, within } from '@testing-library/react-native';
import { buildBoard, buildOrder, buildSession } from '@/src/test/builders';
import { mockApi } from '@/src/test/mockApi';
import { advanceTime, renderApp } from '@/src/test/renderApp';

it('opens the More tab for a role without permissions', async () => {
  await renderApp('/', { permissions: [] });

  expect(await screen.findByText('Store QR')).toBeOnTheScreen();
});

it('omits Accounts without accounts.edit', async () => {
  await renderApp('/more', { permissions: ['orders.manage'] });
  await screen.findByText('Kitchen');

  expect(screen.queryByText('Accounts')).toBeNull();
});

it('summarizes the menu on its tile', async () => {
  mockApi({ getMenu: { categories: [], items: [{ soldOut: true }, { soldOut: false }] } });

  await renderApp('/more');

  expect(await screen.findByText('2 items · 1 sold out')).toBeOnTheScreen();
});

it('counts the accepted orders on the Kitchen tile', async () => {
  const orders = [buildOrder({ id: 'order-1', status: 'accepted' }), buildOrder({ id: 'order-2', status: 'ready' })];
  mockApi({ listOrders: buildBoard(orders) });

  await renderApp('/more');

  expect(await screen.findByText('1 preparing')).toBeOnTheScreen();
});

it('hides the Reports tab at the next poll after reports.view is removed', async () => {
  await renderApp('/more');
  await screen.findByRole('tab', { name: 'Reports' });

  mockApi({ getSession: buildSession({ permissions: ['orders.manage'] }) });
  await advanceTime(11_000);

  expect(screen.queryByRole('tab', { name: 'Reports' })).toBeNull();
});

it('deletes the token on sign-out', async () => {
  const { adapters } = await renderApp('/more');

  await userEvent.press(await screen.findByText('Sign out'));
  await userEvent.press(
    within(await screen.findByLabelText('Sign out of Dishbell?')).getByRole('button', { name: 'Sign out' }),
  );
  await screen.findByRole('button', { name: 'Send code' });

  expect(await adapters.tokenStorage.readToken()).toBeNull();
});

it('explains an unknown URL', async () => {
  await renderApp('/unknown');

  expect(await screen.findByText("This page doesn't exist")).toBeOnTheScreen();
});

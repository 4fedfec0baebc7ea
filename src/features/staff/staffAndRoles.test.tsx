import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

const role = { id: 'role-2', name: 'Counter', isOwner: false, isManageable: true, permissions: ['orders.manage'] };
const staff = { id: 'staff-2', displayName: 'Kit Marsh', email: 'kit@example.com', active: true, role };

function renderStaffScreen(options = {}) {
  mockApi({ listStaff: [staff], listRoles: [role], listInvites: [] });
  return renderApp('/team', options);
}

async function openNewRole(options = {}) {
  await renderStaffScreen(options);
  await userEvent.press(await screen.findByRole('radio', { name: 'Roles' }));
  await userEvent.press(screen.getByRole('button', { name: 'New role' }));
}

it('explains a direct link to a role without staff.manage', async () => {
  await renderStaffScreen({ permissions: [] });

  expect(await screen.findByText("Your role can't open this")).toBeOnTheScreen();
});

it('shares the code of a new invite', async () => {
  mockApi({ createInvite: { id: 'invite-1', code: 'ABCD2345', expiresAt: '2027-02-03T17:00:00Z' } });
  const { adapters } = await renderStaffScreen({ adapters: { shareText: jest.fn(async () => 'shareSheet') } });

  await userEvent.press(await screen.findByRole('button', { name: 'Invite someone' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Create invite' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(adapters.shareText).toHaveBeenCalledWith(expect.stringContaining('ABCD2345'));
});

it('creates a role from the Cashier preset', async () => {
  mockApi({ createRole: role });
  await openNewRole();

  await userEvent.press(await screen.findByRole('radio', { name: 'Cashier' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(getRequests('createRole')).toMatchObject([
      { body: { name: 'Cashier', permissions: ['orders.manage', 'members.view', 'members.adjust'] } },
    ]),
  );
});

it('switches members.view on with members.adjust', async () => {
  await openNewRole();

  fireEvent(await screen.findByLabelText('Change members'), 'valueChange', true);

  await waitFor(() => expect(screen.getByLabelText('See members')).toBeChecked());
});

it('disables the switch of a permission that the caller lacks', async () => {
  await openNewRole({ permissions: ['staff.manage'] });

  expect(await screen.findByLabelText('Accounts')).toBeDisabled();
});

it('explains why the last owner cannot be deactivated', async () => {
  mockApi({ updateStaff: createRefusal(409, 'LAST_OWNER') });
  await renderStaffScreen();

  await userEvent.press(await screen.findByText('Kit Marsh'));
  await userEvent.press(await screen.findByRole('button', { name: 'Deactivate' }));
  await userEvent.press(
    within(await screen.findByLabelText('Deactivate Kit Marsh?')).getByRole('button', { name: 'Deactivate' }),
  );

  expect(await screen.findByText('A store needs an owner. Make someone else an owner first.')).toBeOnTheScreen();
});

it('shows a refused invite code under its field', async () => {
  mockApi({ redeemInvite: createRefusal(422, 'INVITE_INVALID') });
  await renderApp('/welcome', { membership: null });

  await userEvent.press(await screen.findByRole('button', { name: 'Join with an invite' }));
  await userEvent.paste(await screen.findByLabelText('Invite code'), 'ABCD2345');
  await userEvent.paste(screen.getByLabelText('Your name'), 'Kit Marsh');
  await userEvent.press(screen.getByRole('button', { name: 'Join the store' }));

  expect(await screen.findByText("This code doesn't work. Check it, or ask for a new one.")).toBeOnTheScreen();
});

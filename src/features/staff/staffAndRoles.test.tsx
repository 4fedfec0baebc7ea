import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { fillField, pressButton, selectRadio, setSwitch } from '@/src/test/interactions';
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
  await selectRadio('Roles');
  await pressButton('New role');
}

it('explains a direct link to a role without staff.manage', async () => {
  await renderStaffScreen({ permissions: [] });

  expect(await screen.findByText("Your role can't open this")).toBeOnTheScreen();
});

it('shares the code of a new invite', async () => {
  mockApi({ createInvite: { id: 'invite-1', code: 'ABCD2345', expiresAt: '2027-02-03T17:00:00Z' } });
  const { adapters } = await renderStaffScreen();

  await pressButton('Invite someone');
  await pressButton('Create invite');
  await pressButton('Share');

  expect(adapters.shareText).toHaveBeenCalledWith(expect.stringContaining('ABCD2345'));
});

it('returns to the invite when its new role is cancelled', async () => {
  await renderStaffScreen();
  await pressButton('Invite someone');
  await pressButton('New role');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Create invite' })).toBeOnTheScreen();
});

it('creates a role from the Cashier preset', async () => {
  mockApi({ createRole: role });
  await openNewRole();

  await selectRadio('Cashier');
  await pressButton('Save');

  await waitFor(() =>
    expect(getRequests('createRole')).toMatchObject([
      { body: { name: 'Cashier', permissions: ['orders.manage', 'members.view', 'members.adjust'] } },
    ]),
  );
});

it('switches members.view on with members.adjust', async () => {
  await openNewRole();

  await setSwitch('Change members', true);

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
  await pressButton('Deactivate');
  await userEvent.press(
    within(await screen.findByLabelText('Deactivate Kit Marsh?')).getByRole('button', { name: 'Deactivate' }),
  );

  expect(await screen.findByText('A store needs an owner. Make someone else an owner first.')).toBeOnTheScreen();
});

it('shows a refused invite code under its field', async () => {
  mockApi({ redeemInvite: createRefusal(422, 'INVITE_INVALID') });
  await renderApp('/welcome', { membership: null });

  await pressButton('Join with an invite');
  await fillField('Invite code', 'ABCD2345');
  await fillField('Your name', 'Kit Marsh');
  await pressButton('Join the store');

  expect(await screen.findByText("This code doesn't work. Check it, or ask for a new one.")).toBeOnTheScreen();
});

it('creates the Runner preset as a role when it is selected for an invite', async () => {
  mockApi({
    createRole: { ...role, id: 'role-runner' },
    createInvite: { id: 'invite-1', code: 'ABCD2345', expiresAt: '2027-02-03T17:00:00Z' },
  });
  await renderStaffScreen();

  await pressButton('Invite someone');
  await selectRadio('Runner');
  await pressButton('Create invite');
  await screen.findByRole('button', { name: 'Share' });

  expect(getRequests('createInvite')).toMatchObject([{ body: { roleId: 'role-runner' } }]);
});

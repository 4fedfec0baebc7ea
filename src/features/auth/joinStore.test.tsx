import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '@/src/test/interactions';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

async function submitInvite(response) {
  mockApi({ redeemInvite: response });
  await renderApp('/join', { membership: null });
  await fillField('Invite code', 'ABCD2345');
  await fillField('Your name', 'Noor Haddad');
  await pressButton('Join the store');
}

it('opens from the welcome screen', async () => {
  await renderApp('/welcome', { membership: null });

  await pressButton('Join with an invite');

  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});

it('redeems the invite with the typed code and name', async () => {
  await submitInvite(null);

  expect(getRequests('redeemInvite')[0].body).toEqual({ code: 'ABCD2345', displayName: 'Noor Haddad' });
});

it('shows a refused invite under the field', async () => {
  await submitInvite(createRefusal(422, 'INVITE_INVALID'));

  expect(await screen.findByText("This code doesn't work. Check it, or ask for a new one.")).toBeOnTheScreen();
});

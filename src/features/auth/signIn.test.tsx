import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { fillField, pressButton } from '@/src/test/interactions';
import { createRefusal, mockApi } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

async function submitEmail(email) {
  await fillField('Email', email);
  await pressButton('Send code');
}

async function submitCode(code) {
  await fillField('6-digit code', code);
  await pressButton('Sign in');
}

it('shows an error under an incomplete email', async () => {
  await renderApp('/', { token: null });

  await submitEmail('sam@');

  expect(await screen.findByText('Enter your email, like you@example.com')).toBeOnTheScreen();
});

it('plays one haptic for each invalid submit', async () => {
  await renderApp('/', { token: null });

  await submitEmail('sam@');
  await pressButton('Send code');

  expect(notificationAsync).toHaveBeenCalledTimes(2);
});

it('stores the token after a correct code', async () => {
  mockApi({ sendSignInCode: null, signIn: { token: 'new-token' } });
  const { adapters } = await renderApp('/', { token: null });

  await submitEmail('sam@example.com');
  await submitCode('123456');
  await screen.findByText('No orders yet today');

  expect(await adapters.tokenStorage.readToken()).toBe('new-token');
});

it('shows a refused code under the field', async () => {
  mockApi({ sendSignInCode: null, signIn: createRefusal(422, 'SIGN_IN_CODE_INVALID') });
  await renderApp('/', { token: null });

  await submitEmail('sam@example.com');
  await submitCode('000000');

  expect(await screen.findByText("That code isn't right. Check the latest email.")).toBeOnTheScreen();
});

it('returns to sign-in after a 401', async () => {
  mockApi({ listOrders: createRefusal(401, 'UNAUTHENTICATED') });

  await renderApp('/');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('does not mention a store when a user without one signs out', async () => {
  await renderApp('/welcome', { membership: null });

  await pressButton('Sign out');

  expect(screen.getByText('You can sign in again with your email.')).toBeOnTheScreen();
});

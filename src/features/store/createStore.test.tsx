import { act, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { router } from 'expo-router';
import { buildStore } from '@/src/test/builders';
import { fillField, pressButton } from '@/src/test/interactions';
import { getRequests, mockApi, NETWORK_FAILURE } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: -31.92, longitude: 115.8055 } })),
}));

async function fillDetails(phone = '202 555 0100') {
  mockApi({ createStore: buildStore() });
  await renderApp('/welcome', { membership: null });
  await pressButton('Create a store');
  await fillField('Store name', 'Quay Noodles');
  await fillField('Address', '1 Quay Street');
  await fillField('Store phone', phone);
  await fillField('Your name', 'Sam Okoro');
}

async function openDeliveryAreaStep() {
  await fillDetails();
  await pressButton('Continue');
  await screen.findByText('When are you open?');
  await pressButton('Continue');
}

it('shows an error under an incomplete phone number', async () => {
  await fillDetails('555');

  await pressButton('Continue');

  expect(await screen.findByText('Enter a complete phone number')).toBeOnTheScreen();
});

it("sends the device's region and no coordinates when delivery is skipped", async () => {
  await openDeliveryAreaStep();

  await pressButton('Skip delivery');

  expect(getRequests('createStore')[0].body).toMatchObject({
    timeZone: 'America/New_York',
    countryCode: 'US',
    currencyCode: 'USD',
    coordinates: null,
  });
});

it("sends the device's coordinates after Use my location", async () => {
  await openDeliveryAreaStep();

  await pressButton('Use my location');
  await pressButton('Create store');

  expect(getRequests('createStore')[0].body.coordinates).toEqual({ latitude: -31.92, longitude: 115.8055 });
});

it('explains a denied location permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openDeliveryAreaStep();

  await pressButton('Use my location');

  expect(await screen.findByText(/^Location access is off/)).toBeOnTheScreen();
});

it('offers the system settings after a denied location permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openDeliveryAreaStep();

  await pressButton('Use my location');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('explains a failed location request', async () => {
  getCurrentPositionAsync.mockRejectedValueOnce(new Error('location services are disabled'));
  await openDeliveryAreaStep();

  await pressButton('Use my location');

  expect(await screen.findByText(/^Couldn't find your location/)).toBeOnTheScreen();
});

it('returns to the previous step with its values on system back', async () => {
  await fillDetails();
  await pressButton('Continue');
  await screen.findByText('When are you open?');

  await act(async () => router.back());

  expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Quay Noodles');
});

it('asks before the edited first step is left', async () => {
  await fillDetails();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('retries with the same Idempotency-Key after a network failure', async () => {
  await openDeliveryAreaStep();
  mockApi({ createStore: NETWORK_FAILURE });

  await pressButton('Skip delivery');
  await pressButton('Skip delivery');

  const [firstRequest, secondRequest] = getRequests('createStore');
  expect(secondRequest.headers['Idempotency-Key']).toBe(firstRequest.headers['Idempotency-Key']);
});

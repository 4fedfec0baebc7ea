import { expect, it } from 'vitest';
import { routes } from '../../src/routes.js';
import { createItem } from '../support/factories.js';
import { createMemberStore, setMemberPin, signInSecondDevice } from '../support/memberFactories.js';
import { advanceOrder, buildOrderInput, payOrder } from '../support/orderFactories.js';
import { requestReservation, updateReservationStatus } from '../support/reservationFactories.js';

const MEMBER_READ_ROUTES = routes.filter(({ accessRule, method }) => accessRule === 'member' && method === 'get');

/** `privateValues` are what the verified device entered or owns; `routeParams` name its records. */
async function createMemberWithHistory() {
  const fixture = await createMemberStore();
  const { ownerClient, memberClient, params } = fixture;
  const delivery = {
    address: '7 Larkspur Lane',
    coordinates: { latitude: 40.00123, longitude: -75 },
    phone: '202 555 0188',
  };
  const order = await memberClient.callOperation('createOrder', {
    body: buildOrderInput(await createItem(ownerClient), { mode: 'delivery', delivery }),
    idempotencyKey: 'order-key',
  });
  await payOrder(
    ownerClient,
    await advanceOrder(ownerClient, order, 'accepted', 'ready', 'out_for_delivery', 'completed'),
  );
  const { body: reservation } = await requestReservation(memberClient);
  await updateReservationStatus(ownerClient, reservation, 'pending', 'confirmed');
  await memberClient.callOperation('updateMemberAccount', { body: { birthday: '07-19' } });
  await ownerClient.callOperation('adjustMemberBalance', {
    params,
    body: { amount: 98_765_432, reason: 'Paper card' },
  });
  return {
    ...fixture,
    routeParams: { orderId: order.id, reservationId: reservation.id, idempotencyKey: 'order-key' },
    privateValues: {
      name: 'Mara Quill',
      birthday: '"07-19"',
      balance: '98765432',
      order: order.id,
      reservation: reservation.id,
      address: 'Larkspur',
      deliveryCoordinates: '40.00123',
      deliveryPhone: '5550188',
    },
  };
}

/** Calls every member GET route, and returns the names of the private values in the responses. */
async function listExposedValues(memberClient, { routeParams, privateValues }) {
  const responses = await Promise.all(
    MEMBER_READ_ROUTES.map(({ operationId }) => memberClient.sendRequest(operationId, { params: routeParams })),
  );
  // A 404 only repeats the id from the request's own path.
  const bodies = responses.filter(({ status }) => status !== 404).map(({ text }) => text);
  return Object.keys(privateValues).filter((name) => bodies.some((body) => body.includes(privateValues[name])));
}

it('exposes no private value to an unverified device on any GET route', async () => {
  const fixture = await createMemberWithHistory();

  expect(await listExposedValues(await signInSecondDevice(fixture.store), fixture)).toEqual([]);
});

it('shows every private value to the device that entered it', async () => {
  const fixture = await createMemberWithHistory();

  expect(await listExposedValues(fixture.memberClient, fixture)).toEqual(Object.keys(fixture.privateValues));
});

it('keeps delivery details from a second device even after it is verified', async () => {
  const fixture = await createMemberWithHistory();
  const secondClient = await signInSecondDevice(fixture.store);
  await setMemberPin(fixture.memberClient, '902714');

  await secondClient.callOperation('verifyDeviceByPin', { body: { memberPin: '902714' } });

  expect(await listExposedValues(secondClient, fixture)).toEqual([
    'name',
    'birthday',
    'balance',
    'order',
    'reservation',
  ]);
});

it('shows an unverified device the typed name and the points', async () => {
  const secondClient = await signInSecondDevice((await createMemberWithHistory()).store);

  expect(await secondClient.callOperation('getMemberAccount')).toMatchObject({ name: 'Typed Name', points: 8 });
});

it('lists for an unverified device the orders that it made, and no others', async () => {
  const { ownerClient, store } = await createMemberWithHistory();
  const secondClient = await signInSecondDevice(store);

  await secondClient.callOperation('createOrder', { body: buildOrderInput(await createItem(ownerClient)) });

  expect((await secondClient.callOperation('listMemberOrders')).entries).toMatchObject([{ number: 2 }]);
});

it('adds the points of an order from an unverified device to the member', async () => {
  const { ownerClient, store, memberClient } = await createMemberStore();
  const secondClient = await signInSecondDevice(store);
  const order = await secondClient.callOperation('createOrder', {
    body: buildOrderInput(await createItem(ownerClient, { price: 4800 })),
  });

  await advanceOrder(ownerClient, await payOrder(ownerClient, order), 'accepted', 'ready', 'completed');

  expect((await memberClient.callOperation('getMemberAccount')).points).toBe(48);
});

it('hides the points from an unverified device once a memberPin is set', async () => {
  const { store, memberClient } = await createMemberStore();
  const secondClient = await signInSecondDevice(store);

  await setMemberPin(memberClient);

  expect((await secondClient.callOperation('getMemberAccount')).points).toBeNull();
});

it('lets an unverified device switch notifications', async () => {
  const { store, memberClient } = await createMemberStore();
  const secondClient = await signInSecondDevice(store);

  await secondClient.callOperation('updateMemberAccount', { body: { notificationsEnabled: false } });

  expect((await memberClient.callOperation('getMemberAccount')).notificationsEnabled).toBe(false);
});

it.each([
  ['updateMemberAccount', { name: 'Other Name' }],
  ['updateMemberAccount', { birthday: null }],
  ['updateMemberAccount', { language: 'es' }],
  ['setMemberPin', { memberPin: '902714' }],
  ['deleteMemberAccount', undefined],
  ['listAccountPointTransactions', undefined],
  ['listAccountBalanceTransactions', undefined],
])('refuses %s %j from an unverified device', async (operationId, body) => {
  const secondClient = await signInSecondDevice((await createMemberStore()).store);

  expect((await secondClient.sendRequest(operationId, { body })).body.code).toBe('DEVICE_NOT_VERIFIED');
});

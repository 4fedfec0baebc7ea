import { screen } from '@testing-library/react-native';
import { CURRENT_TIME } from '@/src/test/builders';
import { fillField, pressButton, selectRadio } from '@/src/test/interactions';
import { buildMemberDetail, buildPage } from '@/src/test/memberBuilders';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

const TOP_UP = {
  id: 'top-up-1',
  kind: 'top_up',
  amount: 5000,
  bonus: 1000,
  paymentMethod: 'card',
  isVoided: false,
  reason: '',
  orderId: null,
  staffName: 'Sam Okoro',
  createdAt: CURRENT_TIME,
};

function renderMember(overrides = {}, options = {}) {
  const member = buildMemberDetail(overrides);
  mockApi({
    getMember: member,
    searchOrders: buildPage(),
    listBalanceTransactions: buildPage([TOP_UP]),
    createTopUp: member,
    voidTopUp: member,
    adjustMemberPoints: member,
  });
  return renderApp('/members/member-1', options);
}

async function enterTopUp() {
  await pressButton('Top up');
  await fillField('Amount', '100');
  await fillField('Bonus (optional)', '10');
}

async function submitPointDeduction(text) {
  await pressButton('Adjust');
  await selectRadio('Remove');
  await fillField('Points', text);
  await fillField('Reason', 'Entered twice');
  await pressButton('Save');
}

it('sends a top-up in minor units', async () => {
  await renderMember();
  await enterTopUp();

  await pressButton('Take $100.00');
  await screen.findByText(/^Balance is now/);

  expect(getRequests('createTopUp')[0].body).toEqual({ amount: 10_000, bonus: 1000, paymentMethod: 'cash' });
});

it('asks for the member code on a first top-up', async () => {
  await renderMember({ hasToppedUp: false });
  await enterTopUp();

  await pressButton('Take $100.00');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});

it('warns that a first top-up without a device signs every device out', async () => {
  await renderMember({ hasToppedUp: false });
  await enterTopUp();

  await selectRadio('No device here');

  expect(screen.getByText(/^All their devices will be signed out/)).toBeOnTheScreen();
});

it('retries a failed top-up with the same Idempotency-Key', async () => {
  await renderMember();
  mockApi({ createTopUp: createRefusal(500, 'INTERNAL_ERROR') });
  await enterTopUp();

  await pressButton('Take $100.00');
  await screen.findByText(/^Something went wrong/);
  mockApi({ createTopUp: buildMemberDetail() });
  await pressButton('Take $100.00');
  await screen.findByText(/^Balance is now/);

  const [firstKey, secondKey] = getRequests('createTopUp').map(({ headers }) => headers['Idempotency-Key']);
  expect(secondKey).toBe(firstKey);
});

it('sends removed points as a negative amount', async () => {
  await renderMember();

  await submitPointDeduction('12');
  await screen.findByText('Saved');

  expect(getRequests('adjustMemberPoints')[0].body).toEqual({ amount: -12, reason: 'Entered twice' });
});

it('refuses to remove more points than the member has', async () => {
  await renderMember();

  await submitPointDeduction('313');

  expect(await screen.findByText('The member has only 312')).toBeOnTheScreen();
});

it('voids a top-up by its original method', async () => {
  await renderMember();
  await selectRadio('Balance');
  await pressButton('Void');
  await selectRadio('Wrong amount');

  await pressButton('Void top-up');
  await screen.findByText('Top-up voided. Hand back $50.00.');

  expect(getRequests('voidTopUp')).toMatchObject([
    { params: { topUpId: 'top-up-1' }, body: { paymentMethod: 'card' } },
  ]);
});

it('omits Void once the balance no longer covers the top-up and its bonus', async () => {
  await renderMember({ balance: 5999 });

  await selectRadio('Balance');
  await screen.findByText('+$50.00');

  expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
});

it('omits every change without members.adjust', async () => {
  await renderMember({}, { permissions: ['members.view'] });

  await selectRadio('Balance');
  await screen.findByText('+$50.00');

  expect(screen.queryAllByRole('button', { name: /Top up|Adjust|Void|More actions/ })).toEqual([]);
});

import { act, screen } from '@testing-library/react-native';
import { Dimensions, Pressable } from 'react-native';
import { disconnectNetwork } from '@/src/test/deviceEvents';
import { fillField, pressButton } from '@/src/test/interactions';
import { buildMemberDetail, buildPage } from '@/src/test/memberBuilders';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

function FakeCodeScanner({ onScan }) {
  return <Pressable role="button" aria-label="Camera" onPress={() => onScan('ABCD2345')} />;
}

function renderMembers(responses = {}, options = {}) {
  mockApi({
    searchMembers: buildPage([buildMemberDetail()]),
    getMemberTotals: { memberCount: 1284, newMemberCount: 46, balanceTotal: 841_000 },
    getMember: buildMemberDetail(),
    searchOrders: buildPage(),
    ...responses,
  });
  return renderApp('/members', options);
}

async function submitNewMember() {
  await pressButton('Add member');
  await fillField('Name', 'Teo Varn');
  await fillField('Phone', '202 555 0177');
  await pressButton('Save');
}

it("shows a member's phone and last visit", async () => {
  await renderMembers();

  expect(await screen.findByRole('button', { name: /Mara Quill/ })).toHaveTextContent(/\(202\) 555-0143\W+Today/);
});

it('shows a visit between midnight and businessDayStartTime as Today', async () => {
  const member = buildMemberDetail({ lastVisitAt: '2027-02-02T06:00:00Z' });

  await renderMembers({ searchMembers: buildPage([member]) }, { store: { businessDayStartTime: '05:00' } });

  expect(await screen.findByRole('button', { name: /Mara Quill/ })).toHaveTextContent(/Today/);
});

it('shows the balances held', async () => {
  await renderMembers();

  expect(await screen.findByText('$8,410')).toBeOnTheScreen();
});

it('reports no match for a search without results', async () => {
  await renderMembers({ searchMembers: ({ query }) => buildPage(query.text === '9999' ? [] : [buildMemberDetail()]) });

  await fillField('Search by name or phone', '9999');

  expect(await screen.findByText('No members match')).toBeOnTheScreen();
});

it('replaces the previous results with an error when a search fails', async () => {
  await renderMembers();
  await screen.findByText('Mara Quill');
  await disconnectNetwork();

  await fillField('Search by name or phone', 'Teo');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Mara Quill')).toBeNull();
});

it('loads the next page at the end of the list', async () => {
  const pagesByOffset = {
    0: buildPage([buildMemberDetail()], 50),
    50: buildPage([buildMemberDetail({ id: 'member-2', name: 'Teo Varn' })]),
  };

  await renderMembers({ searchMembers: ({ query }) => pagesByOffset[query.offset] });

  expect(await screen.findByText('Teo Varn')).toBeOnTheScreen();
});

it('opens the member whose code is scanned', async () => {
  await renderMembers({ lookUpMember: buildMemberDetail() }, { adapters: { CodeScanner: FakeCodeScanner } });

  await pressButton('Scan code');
  await pressButton('Camera');

  expect(await screen.findByText('Member since Mar 2026')).toBeOnTheScreen();
});

it('adds a member without consent unless the switch is turned on', async () => {
  await renderMembers({ createMember: buildMemberDetail() });

  await submitNewMember();
  await screen.findByText('Member added');

  expect(getRequests('createMember')).toMatchObject([
    { body: { name: 'Teo Varn', birthday: null, notificationsEnabled: false } },
  ]);
});

it('reports a phone in use', async () => {
  await renderMembers({ createMember: createRefusal(409, 'PHONE_IN_USE') });

  await submitNewMember();

  expect(await screen.findByText('Another member already has this number')).toBeOnTheScreen();
});

it('omits Add member without members.adjust', async () => {
  await renderMembers({}, { permissions: ['members.view'] });
  await screen.findByText('Mara Quill');

  expect(screen.queryByRole('button', { name: 'Add member' })).toBeNull();
});

it('explains a direct link to a role without members.view', async () => {
  await renderMembers({}, { permissions: ['orders.manage'] });

  expect(await screen.findByText("Your role can't open this")).toBeOnTheScreen();
});

describe('wide layout', () => {
  const initialWindow = Dimensions.get('window');
  const setWindowWidth = (width) => act(() => Dimensions.set({ window: { ...initialWindow, width } }));
  beforeEach(() => setWindowWidth(1133));
  afterEach(() => setWindowWidth(initialWindow.width));

  it('keeps a typed top-up when the window becomes narrow', async () => {
    await renderMembers();
    await pressButton(/Mara Quill/);
    await pressButton('Top up');
    await fillField('Amount', '100');

    setWindowWidth(744);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  it('omits the detail pane in a store without members', async () => {
    await renderMembers({
      searchMembers: buildPage(),
      getMemberTotals: { memberCount: 0, newMemberCount: 0, balanceTotal: 0 },
    });

    await screen.findByText('No members yet');

    expect(screen.queryByText('Choose a member')).toBeNull();
  });
});

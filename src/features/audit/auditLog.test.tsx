import { screen } from '@testing-library/react-native';
import { CURRENT_TIME } from '@/src/test/builders';
import { mockApi } from '@/src/test/mockApi';
import { advanceTime, renderApp } from '@/src/test/renderApp';

function mockAuditEntry(overrides) {
  const entry = {
    id: 'entry-1',
    action: 'store.updated',
    staffName: 'Sam Okoro',
    targetName: null,
    oldValues: null,
    newValues: null,
    reason: null,
    createdAt: CURRENT_TIME,
    ...overrides,
  };
  mockApi({ listAuditEntries: { entries: [entry], nextOffset: null } });
}

function renderAuditEntry(overrides) {
  mockAuditEntry(overrides);
  return renderApp('/audit-log');
}

it.each([
  [{ deliveryFee: 300 }, { deliveryFee: 450 }, 'Delivery fee: $3.00 → $4.50'],
  [{ countryCode: 'US' }, { countryCode: 'CA' }, 'Country: United States → Canada'],
  [{ openingHours: ['5 00:00-00:00'] }, { openingHours: [] }, 'Friday: Open 24 hours → Closed'],
  [{ openingHours: [] }, { openingHours: ['5 18:00-02:00'] }, 'Friday: Closed → 6:00 PM – 2:00 AM'],
  [{ autoAccept: false }, { autoAccept: true }, 'Auto-accept: No → Yes'],
  [{ permissions: [] }, { permissions: ['reports.view'] }, 'Permissions: None → Reports'],
  [{ modes: ['pickup'] }, { modes: ['pickup', 'dine_in'] }, 'Ways to order: Pickup → Pickup, Dine-in'],
])('shows the change from %j to %j', async (oldValues, newValues, expectedText) => {
  await renderAuditEntry({ oldValues, newValues });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('names a deleted member as the target', async () => {
  await renderAuditEntry({ action: 'member.toppedUp', targetName: '' });

  expect(await screen.findByText('Balance topped up · Deleted member')).toBeOnTheScreen();
});

it('shows an entry that was added since the previous poll', async () => {
  mockApi({ listAuditEntries: { entries: [], nextOffset: null } });
  await renderApp('/audit-log');
  await screen.findByText('No changes yet');

  mockAuditEntry({});
  await advanceTime(10_000);

  expect(await screen.findByText('Settings changed')).toBeOnTheScreen();
});

import { screen, userEvent } from '@testing-library/react-native';
import { buildStore } from '@/src/test/builders';
import { fillField, pressButton, selectRadio, setSwitch } from '@/src/test/interactions';
import { getRequests, mockApi, NETWORK_FAILURE } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

beforeEach(() => mockApi({ updateStore: ({ body }) => buildStore(body), getCurrencyLock: { isLocked: false } }));

function listSavedChanges() {
  return getRequests('updateStore').map(({ body }) => body);
}

describe('overview', () => {
  it("shows only the device's settings without staff.manage", async () => {
    await renderApp('/settings', { permissions: ['orders.manage'] });

    expect(await screen.findByText('Language')).toBeOnTheScreen();
    expect(screen.queryByText('Store info')).toBeNull();
  });

  it('refuses a direct link to a form without staff.manage', async () => {
    await renderApp('/settings/hours', { permissions: ['orders.manage'] });

    expect(await screen.findByText("Your role can't open this")).toBeOnTheScreen();
  });

  it('saves a mode as soon as it is switched off', async () => {
    await renderApp('/settings');

    await setSwitch('Delivery', false);

    expect(listSavedChanges()).toEqual([{ modes: ['pickup', 'dine_in'] }]);
  });

  it('reverts a switch when its request fails', async () => {
    mockApi({ updateStore: NETWORK_FAILURE });
    await renderApp('/settings');

    await setSwitch('Auto-accept orders', true);

    expect(screen.getByLabelText('Auto-accept orders')).not.toBeChecked();
  });

  it('explains why the only mode cannot be switched off', async () => {
    await renderApp('/settings', { store: { modes: ['pickup'] } });

    expect(await screen.findByText('At least one way to order stays on')).toBeOnTheScreen();
  });

  it('switches the language to Spanish', async () => {
    await renderApp('/settings');

    await pressButton(/Language/);
    await selectRadio('Español');

    expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
  });
});

describe('store info', () => {
  it('explains a locked currency', async () => {
    mockApi({ getCurrencyLock: { isLocked: true } });
    await renderApp('/settings/info');

    expect(await screen.findByText(/^Locked, because/)).toBeOnTheScreen();
  });

  it('asks before an edited form is left', async () => {
    await renderApp('/settings/info');
    await fillField('Store name', 'Quay Noodles');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('opening hours', () => {
  const openingHours = [1, 2].map((weekday) => ({ weekday, startTime: '11:00', endTime: '22:00' }));

  async function openMondaySheet() {
    await renderApp('/settings/hours', { store: { openingHours } });
    await pressButton(/Monday/);
  }

  it('copies split hours to the open days only', async () => {
    await openMondaySheet();

    await pressButton('Add another period');
    await pressButton('Copy to open days');
    await pressButton('Save');

    expect(listSavedChanges()[0].openingHours).toEqual([
      { weekday: 1, startTime: '11:00', endTime: '15:00' },
      { weekday: 1, startTime: '18:00', endTime: '22:00' },
      { weekday: 2, startTime: '11:00', endTime: '15:00' },
      { weekday: 2, startTime: '18:00', endTime: '22:00' },
    ]);
  });

  it('proposes businessDayStartTime 05:00 when hours pass midnight', async () => {
    await openMondaySheet();

    await fillField('Closes', '02:00');
    await pressButton('Done');

    expect(screen.getByLabelText('Business day starts at')).toHaveDisplayValue('05:00');
  });

  it('disables Done while intervals overlap', async () => {
    await openMondaySheet();
    await pressButton('Add another period');

    await userEvent.paste(screen.getAllByLabelText('Opens')[1], '14:00');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('refuses a week without an open day', async () => {
    await renderApp('/settings/hours', { store: { openingHours: openingHours.slice(0, 1) } });

    await setSwitch('Open on Monday', false);
    await pressButton('Save');

    expect(await screen.findByText('Open on at least one day')).toBeOnTheScreen();
  });

  it('saves each date of a closed range', async () => {
    await renderApp('/settings/hours');
    await pressButton('Add closed dates');

    await fillField('First day closed', '2027-02-27');
    await fillField('Last day closed', '2027-03-01');
    await pressButton('Add');
    await pressButton('Save');

    expect(listSavedChanges()[0].closedDates).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
  });
});

describe('delivery', () => {
  it('turns delivery on when the first coordinates are saved', async () => {
    await renderApp('/settings/delivery', { store: { coordinates: null, modes: ['pickup'] } });

    await fillField('Store coordinates', '-31.92, 115.8055');
    await pressButton('Save');

    expect(listSavedChanges()[0].modes).toEqual(['pickup', 'delivery']);
  });

  it('accepts decimal commas', async () => {
    await renderApp('/settings/delivery');

    await fillField('Delivery radius', '2,5');
    await fillField('Delivery fee', '8,50');
    await pressButton('Save');

    expect(listSavedChanges()[0]).toMatchObject({ radiusKm: 2.5, deliveryFee: 850 });
  });
});

it('saves an empty Seats field as no limit', async () => {
  await renderApp('/settings/capacity', { store: { seatCapacity: 40 } });

  await userEvent.clear(await screen.findByLabelText('Seats'));
  await pressButton('Save');

  expect(listSavedChanges()).toEqual([{ preparationMinutes: 15, seatCapacity: null }]);
});

import {
  getDefaultTimeZone,
  listCountryOptions,
  listCurrencyOptions,
  listTimeZoneOptions,
} from '../../src/features/store/utils/regionOptions';
import { createStore } from '../support/factories';
import { expect, test } from '../support/fixtures';

function getStorefront(client, store) {
  return client.callOperation('getStorefront', { params: { storeSlug: store.slug } });
}

test("setting up delivery from the device's location offers it to members", async ({ request, openStaffApp }) => {
  const { ownerClient, store } = await createStore(request, { coordinates: null });
  const geolocation = { latitude: -31.92, longitude: 115.8055 };
  const page = await openStaffApp(ownerClient, '/settings', { geolocation, permissions: ['geolocation'] });

  await page.getByRole('button', { name: 'Delivery area and fees' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByLabel('Store coordinates')).not.toBeEmpty();
  await page.getByLabel('Delivery radius').fill('4.5');
  await page.getByLabel('Delivery fee').fill('3.50');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Within 4.5 km · $3.50 fee')).toBeVisible();
  expect(await getStorefront(ownerClient, store)).toMatchObject({
    modes: ['pickup', 'delivery', 'dine_in'],
    coordinates: geolocation,
  });
});

test('a switch changed on one device changes on another', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const firstPage = await openStaffApp(ownerClient, '/settings');
  const secondPage = await openStaffApp(ownerClient, '/settings');

  await firstPage.getByRole('switch', { name: 'Auto-accept orders' }).click();

  await expect(secondPage.getByRole('switch', { name: 'Auto-accept orders' })).toBeChecked();
});

test('a currency change asks the owner to recheck prices', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const page = await openStaffApp(ownerClient, '/settings/info');

  await page.getByLabel('Currency').selectOption('JPY');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('$12.50 becomes ¥1,250. Recheck your menu prices')).toBeVisible();
  await page.getByRole('button', { name: 'Change currency' }).click();

  await expect(page.getByText('Within 3 km · ¥0 fee')).toBeVisible();
});

test('the selected language survives a reload', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const page = await openStaffApp(ownerClient, '/settings');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '简体中文' }).click();
  await page.getByText('此设备', { exact: true }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: '设置' })).toBeVisible();
});

test("Follow the device returns to the device's language", async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const page = await openStaffApp(ownerClient, '/settings', { locale: 'es-ES' });
  await page.getByRole('button', { name: 'Idioma' }).click();
  await page.getByRole('radio', { name: 'English' }).click();

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Follow the device' }).click();

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

const countryCodes = listCountryOptions('en').map(({ value }) => value);
const offeredValues = {
  countryCode: countryCodes,
  currencyCode: listCurrencyOptions('en', 'USD').map(({ value }) => value),
  timeZone: countryCodes
    .flatMap((countryCode) => listTimeZoneOptions(countryCode, getDefaultTimeZone(countryCode, 'UTC')))
    .map(({ value }) => value),
};

for (const [fieldName, values] of Object.entries(offeredValues)) {
  test(`the server accepts every ${fieldName} that the form offers`, async ({ request }) => {
    const { ownerClient } = await createStore(request);

    for (const value of new Set(values)) {
      const response = await ownerClient.sendRequest('updateStore', { body: { [fieldName]: value } });
      expect(response.status(), `status for ${fieldName} ${value}`).toBe(200);
    }
  });
}

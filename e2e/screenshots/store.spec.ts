import { buildQrCardsHtml } from '../../src/features/storeQr/utils/qrCardsHtml';
import { chooseMenuAction } from '../support/actionMenu';
import { createStore, signIn } from '../support/factories';
import { test } from '../support/fixtures';
import { continueToStep, fillStoreDetails } from '../support/storeWizard';
import { captureLoadingAndError, captureScreen, getDemoOwnerClient } from './capture';

const LONG_NAME = 'The Original Harborne Hand-Pulled Noodle and Dumpling House on the Quay';

async function clickButton(page, name) {
  await page.getByRole('button', { name }).last().click();
}

test('create store', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await signIn(request), '/create-store');
  await page.getByLabel('Store name').waitFor();
  await captureScreen(page, 'store/wizard-details');
  await clickButton(page, 'Continue');
  await captureScreen(page, 'store/wizard-details-invalid');
  await fillStoreDetails(page);
  await continueToStep(page, 2);
  await page.getByRole('switch', { name: 'Open on Monday' }).click();
  await clickButton(page, 'Friday');
  await clickButton(page, 'Add another period');
  await page.getByLabel('Closes').last().fill('02:00');
  await captureScreen(page, 'store/wizard-day');
  await clickButton(page, 'Done');
  await captureScreen(page, 'store/wizard-hours');
  await continueToStep(page, 3);
  await captureScreen(page, 'store/wizard-delivery-area');
  await clickButton(page, 'Use my location');
  await clickButton(page, 'Create store');
  await captureScreen(page, 'store/wizard-delivery-area-invalid');
});

test('settings', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/settings');
  await page.getByText('Store info').waitFor();
  await captureScreen(page, 'store/settings');
  await clickButton(page, 'Language');
  await captureScreen(page, 'store/settings-language');
  await clickButton(page, /^Close$/);
  await captureScreen(page, 'store/settings-device');
  for (const [name, title] of Object.entries({
    info: 'Store info',
    delivery: 'Delivery area',
    capacity: 'Prep time',
  })) {
    await clickButton(page, title);
    await captureScreen(page, `store/settings-${name}`);
    await clickButton(page, 'Back');
  }
  await clickButton(page, 'Opening hours');
  await clickButton(page, 'Add closed dates');
  await captureScreen(page, 'store/settings-closed-dates');
  await clickButton(page, /^Add$/);
  await captureScreen(page, 'store/settings-hours');
});

test('store QR', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/store-qr');
  await page.getByRole('img', { name: 'Store QR' }).waitFor();
  await captureScreen(page, 'store/qr');
  await page.getByRole('radio', { name: 'Number display' }).click();
  await captureScreen(page, 'store/qr-display');
  await clickButton(page, 'Show QR');
  await captureScreen(page, 'store/qr-display-code');
  await clickButton(page, /^Close$/);
  await page.getByRole('radio', { name: 'Tables' }).click();
  await captureScreen(page, 'store/qr-tables');
  await clickButton(page, 'Add tables');
  await captureScreen(page, 'store/qr-tables-add');
  await clickButton(page, /^Close$/);
  await clickButton(page, 'Table 2');
  await captureScreen(page, 'store/qr-table');
  await clickButton(page, 'Edit table');
  await chooseMenuAction(page, 'Replace QR');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'store/qr-table-replace');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Edit table');
  await chooseMenuAction(page, 'Rename');
  await page.getByLabel('Table name').waitFor();
  await captureScreen(page, 'store/qr-table-rename');
});

test('new store with long names', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request, {
    name: LONG_NAME,
    address: `${LONG_NAME}, Unit 14`,
    coordinates: null,
  });
  const page = await openStaffApp(ownerClient, '/settings');
  await page.getByText('Store info').waitFor();
  await captureScreen(page, 'store/new-settings');
  await clickButton(page, 'Store info');
  await page.getByLabel('Currency').selectOption('EUR');
  await clickButton(page, 'Save');
  await captureScreen(page, 'store/new-currency');
  await page.goto('/staff/store-qr');
  await page.getByRole('img', { name: 'Store QR' }).waitFor();
  await captureScreen(page, 'store/new-qr');
  await page.getByRole('radio', { name: 'Tables' }).click();
  await captureScreen(page, 'store/new-tables');
  await page.setViewportSize({ width: 1280, height: 800 });
  await captureLoadingAndError(page, 'store/new-tables', '**/api/v1/dining-tables');
});

for (const locale of ['es-ES', 'zh-CN']) {
  test(`main screens in ${locale}`, async ({ request, openStaffApp }) => {
    const ownerClient = await getDemoOwnerClient(request);
    for (const [path, client] of [
      ['settings', ownerClient],
      ['settings/hours', ownerClient],
      ['store-qr', ownerClient],
      ['create-store', await signIn(request)],
    ]) {
      const page = await openStaffApp(client, `/${path}`, { locale });
      await page.getByRole('heading').nth(1).waitFor();
      await captureScreen(page, `store/${locale}-${path.replace('/', '-')}`);
    }
  });
}

test('printed pages', async ({ page }) => {
  const titlesByLayout = {
    poster: [LONG_NAME],
    'table-cards': ['Table 1', 'Window bar by the garden gate', '3 号桌', 'Patio'],
  };
  // The printable area of US Letter, in CSS pixels.
  await page.setViewportSize({ width: 740, height: 980 });
  for (const [layout, titles] of Object.entries(titlesByLayout)) {
    const cards = titles.map((title) => ({
      url: 'https://dishbell.example/s/demo',
      title,
      subtitle: 'Harborne Noodle Bar',
      caption: 'Scan to see the menu and order',
    }));
    await page.setContent(await buildQrCardsHtml(cards, layout, 'en'));
    await page.screenshot({ path: `screenshots/store/print-${layout}.png`, fullPage: true });
  }
});

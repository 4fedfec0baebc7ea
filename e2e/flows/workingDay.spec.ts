import { generateEmail, getMiddayTimeZone } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { disconnectFromServer, reconnectToServer } from '../support/network';
import { createStoreOnPage } from '../support/storeWizard';
import { getLabeledValue, getOrderCard, navigateBack, openDestination } from '../support/workingDay/controls';
import { placeOrders } from '../support/workingDay/customerSteps';
import {
  addDiningTables,
  addExpense,
  addMenu,
  closeDay,
  inviteStaff,
  refundOrder,
} from '../support/workingDay/ownerSteps';
import {
  advanceOrders,
  completeOrdersWithCash,
  createManualOrder,
  payTableBill,
} from '../support/workingDay/staffSteps';

const SOUP = 'Beef noodle soup';
const DUMPLINGS = 'Pork dumplings';
const TEA = 'Milk tea';

const MENU_ITEMS = [
  { name: SOUP, price: '12.00', cost: '4.00' },
  { name: DUMPLINGS, price: '8.50', cost: '3.00' },
  { name: TEA, price: '5.00', cost: '' },
];

const MANUAL_ORDER_BATCHES = [
  { orderNumbers: [1, 2, 3, 4], itemNames: [SOUP], paymentMethod: 'Cash' },
  { orderNumbers: [5, 6, 7, 8], itemNames: [DUMPLINGS, TEA], paymentMethod: 'Card' },
  { orderNumbers: [9, 10, 11, 12], itemNames: [TEA], paymentMethod: 'Transfer' },
];

test('a new store takes 20 orders through the screens, and its cash count and report match them', async ({
  openPage,
  openStaffApp,
}) => {
  test.setTimeout(500_000);
  const deviceOptions = { timezoneId: getMiddayTimeZone() };
  const openStaffDevice = () => openStaffApp(undefined, '/', deviceOptions);
  const openCustomerDevice = (url) => openPage(url, {}, deviceOptions);
  const ownerPage = await openStaffDevice();
  const cashierPage = await openStaffDevice();
  const cookPage = await openStaffDevice();
  const riderPage = await openStaffDevice();

  const { storeUrl, diningTableUrl } = await test.step('the owner creates the store, its menu and tables', async () => {
    await createStoreOnPage(ownerPage, generateEmail());
    await addMenu(ownerPage, MENU_ITEMS);
    return addDiningTables(ownerPage);
  });

  await test.step('the staff join with invites', async () => {
    await inviteStaff(ownerPage, cashierPage, { roleName: 'Cashier', displayName: 'Ana Reyes' });
    await inviteStaff(ownerPage, cookPage, { roleName: 'Kitchen', displayName: 'Jun Sato' });
    await inviteStaff(ownerPage, riderPage, { roleName: 'Rider', displayName: 'Kofi Addo' });
    await openDestination(cookPage, 'Kitchen');
    await riderPage.getByRole('radio', { name: 'Delivery' }).click();
  });

  await test.step('the cashier sells orders 1 to 12 at the counter', async () => {
    for (const { orderNumbers, ...order } of MANUAL_ORDER_BATCHES) {
      for (const orderNumber of orderNumbers) {
        await createManualOrder(cashierPage, order);
        await expect(getOrderCard(cookPage, orderNumber)).toBeVisible();
      }
      await advanceOrders(cookPage, orderNumbers, 'Ready');
      await advanceOrders(cashierPage, orderNumbers, 'Complete');
    }
  });

  await test.step('table 6 places orders 13 to 15 and pays one bill by card', async () => {
    const page = await openCustomerDevice(diningTableUrl);
    await placeOrders(page, { name: 'Teo Varn', phone: '202 555 0177', itemNames: [SOUP, DUMPLINGS, TEA] });
    await advanceOrders(cashierPage, [13, 14, 15], 'Accept');
    await advanceOrders(cookPage, [13, 14, 15], 'Ready');
    await payTableBill(cashierPage, '25.50', 'Card');
    await advanceOrders(cashierPage, [13, 14, 15], 'Complete');
  });

  await test.step('the rider delivers orders 16 and 17 for cash', async () => {
    const page = await openCustomerDevice(storeUrl);
    const customer = { name: 'Ines Halloway', phone: '202 555 0190', deliveryAddress: '12 Lake Road' };
    await placeOrders(page, { ...customer, itemNames: [SOUP, SOUP] });
    await advanceOrders(cashierPage, [16, 17], 'Accept');
    await advanceOrders(cookPage, [16, 17], 'Ready');
    await advanceOrders(riderPage, [16, 17], 'Out for delivery');
    await completeOrdersWithCash(riderPage, [16, 17]);
    await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  });

  await test.step('the cashier completes pickup orders 18 to 20 for cash while offline', async () => {
    const page = await openCustomerDevice(storeUrl);
    await placeOrders(page, { name: 'Mara Quill', phone: '202 555 0143', itemNames: [DUMPLINGS, DUMPLINGS, SOUP] });
    await advanceOrders(cashierPage, [18, 19, 20], 'Accept');
    await disconnectFromServer(cashierPage);
    await advanceOrders(cashierPage, [18, 19, 20], 'Ready');
    await completeOrdersWithCash(cashierPage, [18, 19, 20]);
    await expect(cashierPage.getByText('Offline · 9 changes will sync').first()).toBeVisible();
    await reconnectToServer(cashierPage);
    await expect(page.getByRole('heading', { name: 'Collected' })).toBeVisible();
  });

  await test.step('the owner refunds 4.00, records an expense of 15.00 and closes the day', async () => {
    await refundOrder(ownerPage, '001', '4.00');
    await addExpense(ownerPage, 'Supplies', '15.00');
    await closeDay(ownerPage, { openingCash: '100', countedCash: '180' });
    await expect(getLabeledValue(ownerPage, 'Expected cash')).toContainText('$182.00');
    await expect(getLabeledValue(ownerPage, 'Difference')).toContainText('$2.00 short');
    await navigateBack(ownerPage);
  });

  await test.step("the owner reads the day's report", async () => {
    await ownerPage.getByRole('tab', { name: 'Reports' }).click();
    await ownerPage.getByRole('radio', { name: 'Day' }).click();
    for (const [label, expectedValue] of Object.entries({
      Revenue: '$196.50',
      Profit: '$128.50',
      'New members': '3',
      Sales: '$200.50',
      Refunds: '−$4.00',
      'Item costs': '−$53.00',
      Supplies: '−$15.00',
      Pickup: '15· 75%',
      'Dine-in': '3· 15%',
      Delivery: '2· 10%',
    })) {
      await expect.soft(ownerPage.getByText(`${label}${expectedValue}`).first()).toBeVisible();
    }
  });
});

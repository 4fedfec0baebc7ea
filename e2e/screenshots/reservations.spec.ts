import { createStore, registerMember } from '../support/factories';
import { test } from '../support/fixtures';
import { createReservation } from '../support/marketingFactories';
import { captureLoadingAndError, captureScreen, DEMO_STORE, getDemoOwnerClient } from './capture';

test('staff list and sheets', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/reservations');
  await page.getByText('Ada Reyes').waitFor();
  await captureScreen(page, 'reservations/day');
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'reservations/pending');
  await page.getByRole('button', { name: 'Decline' }).first().click();
  await captureScreen(page, 'reservations/decline');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Go to a date' }).click();
  await captureScreen(page, 'reservations/date');
  await page.getByRole('button', { name: 'Show' }).click();
  await page.getByRole('button', { name: 'New reservation' }).click();
  await page.getByRole('button', { name: 'Add reservation' }).click();
  await captureScreen(page, 'reservations/new-invalid');
  await page.getByLabel('Date', { exact: true }).selectOption({ index: 1 });
  await page.getByLabel('Time').selectOption({ index: 77 });
  await page.getByRole('button', { name: 'Find member' }).click();
  await page.getByRole('textbox').fill('202 555 0143');
  await page.getByRole('textbox').press('Enter');
  await page.getByRole('button', { name: 'Remove' }).waitFor();
  await captureScreen(page, 'reservations/new-member');
});

test('staff empty states', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStore(request)).ownerClient, '/reservations');
  await page.getByText('No reservations on this day').waitFor();
  await captureScreen(page, 'reservations/day-empty');
  await page.getByRole('radio', { name: 'To confirm' }).click();
  await captureScreen(page, 'reservations/pending-empty');
  await captureLoadingAndError(page, 'reservations/day', '**/api/v1/reservations?*');
});

test('every status, with long names', async ({ request, openStaffApp, openMemberPage }) => {
  const { ownerClient, store } = await createStore(request);
  await ownerClient.callOperation('updateStore', { body: { seatCapacity: 12 } });
  const memberClient = await registerMember(request, store, {
    name: 'Maximiliana Featherstonehaugh-Cholmondeley of Upper Harborne',
  });
  const note = 'Two high chairs, step-free access for a wheelchair, and one guest has a severe peanut allergy.';
  await createReservation(memberClient, store, { slotIndex: 0, partySize: 12, note });
  for (const status of ['declined', 'confirmed']) {
    const { id: reservationId } = await createReservation(memberClient, store);
    await ownerClient.callOperation('updateReservationStatus', {
      params: { reservationId },
      body: { expectedStatus: 'pending', status },
    });
  }
  const staffPage = await openStaffApp(ownerClient, '/reservations');
  await staffPage.getByText(note).waitFor();
  await captureScreen(staffPage, 'reservations/day-long');
  const memberPage = await openMemberPage(store, memberClient, '/book');
  await memberPage.getByText(note).waitFor();
  await captureScreen(memberPage, 'reservations/member-status');
  await memberPage.getByRole('button', { name: 'Cancel booking' }).first().click();
  await captureScreen(memberPage, 'reservations/member-cancel');
  await memberPage.getByRole('button', { name: 'Keep it' }).click();
  await memberPage.getByRole('button', { name: 'Book another table' }).click();
  await memberPage.getByRole('radio', { name: '7:00 PM' }).check();
  await captureScreen(memberPage, 'reservations/member-form');
});

test('member form states', async ({ openMemberPage }) => {
  const page = await openMemberPage(DEMO_STORE, undefined, '/book');
  await page.getByRole('button', { name: 'Book' }).click();
  await page.getByLabel('Note (optional)').focus();
  await captureScreen(page, 'reservations/member-form-invalid');
  await captureLoadingAndError(page, 'reservations/member-form', '**/reservation-availability*');
});

for (const locale of ['es-ES', 'zh-CN']) {
  test(`reservations in ${locale}`, async ({ request, openStaffApp, openMemberPage }) => {
    const staffPage = await openStaffApp(await getDemoOwnerClient(request), '/reservations', { locale });
    await staffPage.getByText('Ada Reyes').waitFor();
    await captureScreen(staffPage, `reservations/day-${locale}`);
    const memberPage = await openMemberPage(DEMO_STORE, undefined, '/book', { locale });
    await memberPage.getByRole('radio').nth(1).check();
    await captureScreen(memberPage, `reservations/member-form-${locale}`);
  });
}

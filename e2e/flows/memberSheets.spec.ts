import { createOrderingFixture } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/memberPage';

async function openItemSheet(request, openMemberPage, contextOptions?) {
  const page = await openMemberPage((await createOrderingFixture(request)).store, undefined, '', contextOptions);
  await clickButton(page, 'Pork dumplings');
  return page;
}

function getNoteField(page) {
  return page.getByLabel('Add a note for the kitchen');
}

function clickBackdrop(page) {
  return page.mouse.click(100, 20);
}

function getSheetAnimationName(page) {
  return page.getByRole('dialog').evaluate((dialog) => getComputedStyle(dialog).animationName);
}

test('the backdrop closes an unedited sheet', async ({ request, openMemberPage }) => {
  const page = await openItemSheet(request, openMemberPage);

  await clickBackdrop(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Keep editing retains the text after a click on the backdrop', async ({ request, openMemberPage }) => {
  const page = await openItemSheet(request, openMemberPage);
  await getNoteField(page).fill('No peanuts');

  await clickBackdrop(page);
  await clickButton(page, 'Keep editing');

  await expect(getNoteField(page)).toHaveValue('No peanuts');
});

test('Discard closes an edited sheet', async ({ request, openMemberPage }) => {
  const page = await openItemSheet(request, openMemberPage);
  await getNoteField(page).fill('No peanuts');

  await clickButton(page, 'Close');
  await clickButton(page, 'Discard');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an edited sheet stays open through repeated Escape', async ({ request, openMemberPage }) => {
  const page = await openItemSheet(request, openMemberPage);
  await getNoteField(page).fill('No peanuts');

  await page.keyboard.press('Escape');
  await page.keyboard.press('Escape');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Keep editing');

  await expect(getNoteField(page)).toBeVisible();
});

test('a sheet slides in', async ({ request, openMemberPage }) => {
  const page = await openItemSheet(request, openMemberPage, { reducedMotion: 'no-preference' });

  expect(await getSheetAnimationName(page)).toContain('slide-in');
});

test('a sheet has no animation with reduced motion', async ({ request, openMemberPage }) => {
  const page = await openItemSheet(request, openMemberPage, { reducedMotion: 'reduce' });

  expect(await getSheetAnimationName(page)).toBe('none');
});

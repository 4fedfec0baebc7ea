import { ApiClient } from '../support/apiClient';
import { signIn } from '../support/factories';

const ALL_VARIANTS = [
  { name: '390-light', width: 390, height: 844, colorScheme: 'light' },
  { name: '320-dark', width: 320, height: 640, colorScheme: 'dark' },
  { name: '1280-light', width: 1280, height: 800, colorScheme: 'light' },
  { name: '390-dark', width: 390, height: 844, colorScheme: 'dark' },
];

const TABLET_VARIANTS = [
  { name: '768-light', width: 768, height: 1024, colorScheme: 'light' },
  { name: '1024-dark', width: 1024, height: 768, colorScheme: 'dark' },
];

const selectedVariants = ALL_VARIANTS.filter(({ name }) => process.env.SCREENSHOT_VARIANTS?.includes(name) ?? true);

export const DEMO_STORE = { slug: 'demo' };

let demoOwnerToken;

/** Signs in once per worker, because sign-in codes are rate limited per email. */
export async function getDemoOwnerClient(request) {
  demoOwnerToken ??= (await signIn(request, 'owner@dishbell.test')).token;
  return new ApiClient(request, demoOwnerToken);
}

/** Takes screenshots until two in a row are equal, which means that layout and animations have finished. */
async function saveStableScreenshot(page, path) {
  let previousImage;
  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

async function applyVariant(page, { width, height, colorScheme }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
}

/** Saves the page as screenshots/<name>.<variant>.png in each size and color scheme. */
export async function captureScreen(page, name, variants = selectedVariants) {
  const viewportSize = page.viewportSize();
  for (const variant of variants) {
    await applyVariant(page, variant);
    await saveStableScreenshot(page, `screenshots/${name}.${variant.name}.png`);
  }
  await applyVariant(page, { ...viewportSize, colorScheme: 'light' });
}

export function captureTabletScreen(page, name) {
  return captureScreen(page, name, TABLET_VARIANTS);
}

/** An action menu keeps the colors that it opened with, so `menuButton` opens it once for each variant. */
export async function captureActionMenu(page, name, menuButton) {
  const viewportSize = page.viewportSize();
  const overlay = page.locator('[style*="opacity: 0.32;"]');
  for (const variant of selectedVariants) {
    await applyVariant(page, variant);
    await menuButton.click();
    await overlay.waitFor();
    await saveStableScreenshot(page, `screenshots/${name}.${variant.name}.png`);
    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: 'Close', exact: true }).waitFor({ state: 'detached' });
  }
  await applyVariant(page, { ...viewportSize, colorScheme: 'light' });
}

/** Reloads the page twice, to capture it while requests that match `urlPattern` hang and after they fail. */
export async function captureLoadingAndError(page, name, urlPattern) {
  await page.route(urlPattern, () => {});
  await Promise.all([page.waitForRequest(urlPattern), page.reload()]);
  await captureScreen(page, `${name}-loading`);
  await page.route(urlPattern, (route) =>
    route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR', message: '' } }),
  );
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).first().waitFor();
  await captureScreen(page, `${name}-error`);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

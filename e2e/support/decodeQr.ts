import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Returns the text of the QR code in a PNG image, or undefined if it has none. */
export function decodeQrImage(pngBuffer) {
  const { data, width, height } = PNG.sync.read(pngBuffer);
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })?.data;
}

/** Decodes the QR code from a screenshot of `locator`. It retries while an animation or a toast covers the code. */
export async function decodeQr(locator) {
  let text;
  await expect(async () => {
    text = decodeQrImage(await locator.screenshot());
    expect(text, `screenshot of ${locator} contains no decodable QR code`).toBeDefined();
  }).toPass({ timeout: 30_000 });
  return text;
}

const PRESENTATION_TIMEOUT_MS = 1000;

/**
 * Rejects if the share sheet fails to open, and does not wait for it to close.
 * On iOS, `sharing` stays pending when the user picks an app and then cancels inside it.
 */
export async function waitForShareSheet(sharing: Promise<unknown>): Promise<void> {
  await Promise.race([sharing, new Promise((resolve) => setTimeout(resolve, PRESENTATION_TIMEOUT_MS))]);
}

/** Reloads `page` so that no timeout of `delayMs` fires. A test then cannot race it on a slow machine. */
export async function reloadWithoutTimeouts(page, delayMs) {
  await page.addInitScript((disabledDelayMs) => {
    const nativeSetTimeout = window.setTimeout;
    window.setTimeout = (callback, requestedDelayMs, ...args) =>
      nativeSetTimeout(requestedDelayMs === disabledDelayMs ? () => {} : callback, requestedDelayMs, ...args);
  }, delayMs);
  await page.reload();
}

// The app's own files stay reachable, as they are on a phone.
const SERVER_URL_PATTERN = /\/api\/v1\/|\/health$/;

export function disconnectFromServer(page) {
  return page.context().route(SERVER_URL_PATTERN, (route) => route.abort());
}

/** Leaves every request to the server unanswered, as a Wi-Fi network without an uplink does. */
export function stallServerRequests(page) {
  return page.context().route(SERVER_URL_PATTERN, () => {});
}

export function reconnectToServer(page) {
  return page.context().unroute(SERVER_URL_PATTERN);
}

/** Lets the server commit the first POST to `urlPattern` and drops its response. Resolves when a replay succeeds. */
export async function dropFirstResponse(page, urlPattern, triggerRequest) {
  let isDropped = false;
  await page.route(urlPattern, async (route) => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.continue();
    }
    isDropped = true;
    await route.fetch();
    return route.abort();
  });
  const replay = page.waitForResponse(
    (response) => urlPattern.test(response.url()) && response.request().method() === 'POST' && response.ok(),
  );
  await Promise.all([replay, triggerRequest()]);
}

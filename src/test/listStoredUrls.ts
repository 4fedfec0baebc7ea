import { createResponseCache } from '@/src/services/offline/responseCache';

/** Returns those of `urls` whose response is in the device's storage. */
export async function listStoredUrls(urls) {
  const responseCache = createResponseCache();
  await responseCache.load();
  return urls.filter((url) => responseCache.read({ url }) !== undefined);
}

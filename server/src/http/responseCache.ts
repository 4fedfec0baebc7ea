import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { RawResponse } from './defineRoute.js';

const MAX_CACHE_BYTES = 24 * 1024 * 1024;
const MAX_CACHE_ENTRY_COUNT = 2000;

const gzipBuffer = promisify(gzip);

const entries = new LRUCache<string, { version: string; response: RawResponse }>({
  max: MAX_CACHE_ENTRY_COUNT,
  maxSize: MAX_CACHE_BYTES,
});

/**
 * Returns the serialized and gzipped JSON of `loadBody`, which runs only when `version` has changed.
 * Callers read `version` from the database on every request, so a write by any server process takes effect at once.
 * The body is loaded after `version` was read, so an entry is never older than its version.
 */
export async function getCachedResponse(
  key: string,
  version: string,
  loadBody: () => Promise<unknown>,
): Promise<RawResponse> {
  const entry = entries.get(key);
  if (entry?.version === version) {
    return entry.response;
  }
  const body = Buffer.from(JSON.stringify(await loadBody()));
  const gzippedBody = await gzipBuffer(body);
  const etag = `W/"${createHash('sha256').update(body).digest('base64url')}"`;
  const response = new RawResponse(body, { ETag: etag }, gzippedBody);
  entries.set(key, { version, response }, { size: body.length + gzippedBody.length });
  return response;
}

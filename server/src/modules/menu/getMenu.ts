import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { AppContext } from '../../context.js';
import { RawResponse } from '../../http/defineRoute.js';
import { toCategory, toMenuItem } from './menu.mappers.js';
import { getMenuRows, getMenuVersion } from './menu.repository.js';
import type { Menu } from './menu.schemas.js';

const MAX_CACHE_BYTES = 16 * 1024 * 1024;
const MAX_CACHE_ENTRY_COUNT = 1000;

const gzipBuffer = promisify(gzip);

const responseCache = new LRUCache<string, RawResponse>({ max: MAX_CACHE_ENTRY_COUNT, maxSize: MAX_CACHE_BYTES });

/**
 * Every request reads menuVersion from the database and every menu write increments it,
 * so a write by any server process takes effect here without an invalidation message.
 */
export async function getMenu(context: AppContext, storeSlug: string): Promise<RawResponse> {
  const { storeId, menuVersion } = await getMenuVersion(context.database, storeSlug);
  const cacheKey = `${storeId}:${menuVersion}`;
  const cachedResponse = responseCache.get(cacheKey);
  if (cachedResponse) {
    return cachedResponse;
  }
  // The rows are read after menuVersion, so an entry is never older than its key.
  const { categories, items } = await getMenuRows(context.database, storeId);
  const menu: Menu = { categories: categories.map(toCategory), items: items.map(toMenuItem) };
  const body = Buffer.from(JSON.stringify(menu));
  const gzippedBody = await gzipBuffer(body);
  const etag = `W/"${createHash('sha256').update(body).digest('base64url')}"`;
  const response = new RawResponse(body, { ETag: etag }, gzippedBody);
  responseCache.set(cacheKey, response, { size: body.length + gzippedBody.length });
  return response;
}

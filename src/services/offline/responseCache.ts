import AsyncStorage from '@react-native-async-storage/async-storage';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ApiRequest } from '@/common/api/httpClient';
import { listStorageKeys } from './listStorageKeys';

const KEY_PREFIX = 'dishbell.staff.cache.';
// Increase the version when a release cannot read the responses that the previous one stored.
const VERSIONED_KEY_PREFIX = `${KEY_PREFIX}v1.`;

// On Android, AsyncStorage holds 6 MB in total and cannot read a value above 2 MB.
const MAX_CACHE_BYTES = 2_000_000;
const MAX_ENTRY_BYTES = 1_500_000;

const WRITE_TIME_KEY = `${VERSIONED_KEY_PREFIX}writeTime`;

type CachedRequest = Pick<ApiRequest, 'url' | 'params'>;

/** The latest response to each GET, in memory and in AsyncStorage. The least recently used are evicted first. */
export interface ResponseCache {
  load(): Promise<void>;
  /** Undefined if the response is not cached. */
  read(request: CachedRequest): unknown;
  write(request: CachedRequest, data: unknown): void;
  remove(request: CachedRequest): void;
  clear(): Promise<void>;
  /** The timestamp of the latest write, to the minute. */
  getWriteTime(): number | null;
}

function getStorageKey({ url, params = {} }: CachedRequest): string {
  return VERSIONED_KEY_PREFIX + url + JSON.stringify(params);
}

function logStorageError(error: unknown): void {
  console.warn('response cache storage failed', error);
}

export function createResponseCache(): ResponseCache {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const entries = new Map<string, { json: string; byteCount: number }>();
  let totalByteCount = 0;

  function deleteEntry(key: string): void {
    totalByteCount -= entries.get(key)?.byteCount ?? 0;
    entries.delete(key);
  }

  function evictEntry(key: string): void {
    deleteEntry(key);
    AsyncStorage.removeItem(key).catch(logStorageError);
  }

  function setEntry(key: string, json: string, byteCount = new TextEncoder().encode(key + json).length): void {
    if (byteCount > MAX_ENTRY_BYTES) {
      evictEntry(key);
      return;
    }
    deleteEntry(key);
    entries.set(key, { json, byteCount });
    totalByteCount += byteCount;
    for (const oldestKey of entries.keys()) {
      if (totalByteCount <= MAX_CACHE_BYTES) {
        break;
      }
      evictEntry(oldestKey);
    }
  }

  /** An unchanged value, which is what most polls return, is not written to storage again. */
  function storeEntry(key: string, json: string): void {
    const entry = entries.get(key);
    if (entry?.json === json) {
      setEntry(key, json, entry.byteCount);
      return;
    }
    setEntry(key, json);
    if (entries.has(key)) {
      AsyncStorage.setItem(key, json).catch(logStorageError);
    }
  }

  async function loadEntries(): Promise<void> {
    for (const [key, json] of await AsyncStorage.multiGet(await listStorageKeys(KEY_PREFIX))) {
      if (json !== null && key.startsWith(VERSIONED_KEY_PREFIX)) {
        setEntry(key, json);
      } else {
        evictEntry(key);
      }
    }
  }

  return {
    load: () => loadEntries().catch(logStorageError),
    read(request) {
      const key = getStorageKey(request);
      const entry = entries.get(key);
      if (!entry) {
        return undefined;
      }
      setEntry(key, entry.json, entry.byteCount);
      return JSON.parse(entry.json);
    },
    write(request, data) {
      storeEntry(getStorageKey(request), JSON.stringify(data));
      storeEntry(WRITE_TIME_KEY, String(startOfMinute(Date.now()).getTime()));
    },
    getWriteTime: () => JSON.parse(entries.get(WRITE_TIME_KEY)?.json ?? 'null'),
    remove: (request) => evictEntry(getStorageKey(request)),
    async clear() {
      entries.clear();
      totalByteCount = 0;
      const storedKeys = await listStorageKeys(KEY_PREFIX);
      // A response that arrived while the keys were being listed is newer than this call.
      await AsyncStorage.multiRemove(storedKeys.filter((key) => !entries.has(key)));
    },
  };
}

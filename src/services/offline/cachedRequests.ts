import type { ApiDependencies } from '@/common/api/baseApi';
import { isCacheable, type ApiRequest, type ApiResult, type SendRequest } from '@/common/api/httpClient';
import { isFinalRefusal } from '@/common/api/requestError';
import type { Connectivity } from './connectivity';
import type { ResponseCache } from './responseCache';

interface CachingOptions {
  sendRequest: SendRequest;
  responseCache: ResponseCache;
  connectivity: Connectivity;
  getToken(): string | null;
  hasLoadedData(queryCacheKey: string): boolean;
}

/** Stores the responses of queries, and answers a query's first load from them only while the server is unreachable. */
export function createCachingClient({
  sendRequest,
  responseCache,
  connectivity,
  getToken,
  hasLoadedData,
}: CachingOptions): ApiDependencies['sendRequest'] {
  let answeredMutationCount = 0;

  async function sendMutation(request: ApiRequest): Promise<ApiResult> {
    const result = await sendRequest(request);
    if (!result.error || isFinalRefusal(result.error)) {
      answeredMutationCount += 1;
    }
    return result;
  }

  async function fetchAndStore(request: ApiRequest): Promise<ApiResult> {
    const token = getToken();
    const initialMutationCount = answeredMutationCount;
    const result = await sendRequest(request);
    if (token !== getToken()) {
      return result;
    }
    if (isFinalRefusal(result.error)) {
      responseCache.remove(request);
    }
    if (result.data === undefined) {
      return result;
    }
    // The server may have read this response before the mutation committed, so showing it could undo that change.
    if (answeredMutationCount !== initialMutationCount) {
      return fetchAndStore(request);
    }
    responseCache.write(request, result.data);
    return result;
  }

  function fetchOrReadCache(request: ApiRequest): Promise<ApiResult> {
    return new Promise((resolve, reject) => {
      function resolveFromCache(isUnreachable: boolean): void {
        const data = isUnreachable ? responseCache.read(request) : undefined;
        if (data !== undefined) {
          resolve({ data });
        }
      }

      resolveFromCache(connectivity.isOffline());
      // The health probe detects an outage long before this request would time out.
      const unsubscribe = connectivity.subscribe(resolveFromCache);
      fetchAndStore(request)
        .then((result) => {
          resolveFromCache(result.error?.code === 'UNREACHABLE');
          resolve(result);
        })
        .catch(reject)
        .finally(unsubscribe);
    });
  }

  return (request, queryCacheKey) => {
    if (queryCacheKey === undefined) {
      return sendMutation(request);
    }
    if (!isCacheable(request)) {
      return sendRequest(request);
    }
    // A query keeps its loaded data through a failed refresh, and that data is never older than the cache.
    // A later page of a list is not part of that data yet.
    const isRefresh = hasLoadedData(queryCacheKey) && !request.params?.offset;
    return isRefresh ? fetchAndStore(request) : fetchOrReadCache(request);
  };
}

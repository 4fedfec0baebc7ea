import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiRequest, ApiResult } from './httpClient';
import type { RequestError } from './requestError';

/** Each client passes this to its Redux store as the thunk middleware's extra argument. */
export interface ApiDependencies {
  /** `queryCacheKey` is undefined for a mutation. */
  sendRequest(request: ApiRequest, queryCacheKey?: string): Promise<ApiResult>;
}

function isApiDependencies(extra: unknown): extra is ApiDependencies {
  return extra instanceof Object && 'sendRequest' in extra;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = (request, { extra, queryCacheKey }) => {
  if (!isApiDependencies(extra)) {
    throw new Error('extraArgument has no sendRequest');
  }
  return extra.sendRequest(request, queryCacheKey);
};

/** The generated files inject their endpoints into this API. */
export const baseApi = createApi({
  baseQuery,
  // The default holds every invalidation until all requests have settled, so one slow report would delay a new order.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: 2,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiRequest, SendRequest } from './httpClient';
import type { RequestError } from './requestError';

/** Each client passes this to its Redux store as the thunk middleware's extra argument. */
export interface ApiDependencies {
  sendRequest: SendRequest;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = (request, { extra }) =>
  (extra as ApiDependencies).sendRequest(request);

/** The generated files inject their endpoints into this API. */
export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: 2,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

import axios, { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { RequestError } from './requestError';
import type { ApiError } from './staffApi.generated';

export const API_BASE_PATH = '/api/v1';
export const POLLING_INTERVAL_MS = 10_000;
const REQUEST_TIMEOUT_MS = 15_000;
const MAX_TAGGED_RESPONSE_COUNT = 100;

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'responseType' | 'timeout' | 'onUploadProgress' | 'transformResponse'
> {
  url: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
}

export type ApiResult = { data: unknown; error?: undefined } | { error: RequestError; data?: undefined };

export type SendRequest = (request: ApiRequest) => Promise<ApiResult>;

interface HttpClientOptions {
  serverUrl: string;
  getToken(): string | null;
  getLanguage(): string;
  onUnauthorized(): void;
  onForbidden?(error: RequestError): void;
}

/** The latest responses that carried an ETag, by URL. The first entry is the least recently used. */
type TaggedResponses = Map<string, { etag: string; data: unknown }>;

export function isCacheable({ method = 'GET', responseType = 'json' }: Omit<ApiRequest, 'url'>): boolean {
  return method === 'GET' && responseType === 'json';
}

/**
 * Sends a GET with If-None-Match, and returns the earlier data after a 304.
 * The platform's HTTP cache cannot do this, because the server forbids it to store a signed-in response.
 */
async function fetchConditionally(
  client: AxiosInstance,
  responses: TaggedResponses,
  config: AxiosRequestConfig,
): Promise<unknown> {
  const url = client.getUri(config);
  const previous = responses.get(url);
  const response = await client.request({
    ...config,
    headers: { ...config.headers, 'If-None-Match': previous?.etag },
    validateStatus: (status) => status < 300 || (status === 304 && previous !== undefined),
  });
  const current = response.status === 304 ? previous : { etag: response.headers.etag, data: response.data };
  responses.delete(url);
  if (current?.etag) {
    responses.set(url, current);
  }
  [...responses.keys()].slice(0, -MAX_TAGGED_RESPONSE_COUNT).forEach((oldestUrl) => responses.delete(oldestUrl));
  return current?.data;
}

function toRequestError(error: unknown): RequestError {
  // An error page from a proxy or a captive portal has no `code`: the server itself was not reached.
  if (isAxiosError<ApiError | undefined>(error) && error.response?.data?.code) {
    return { ...error.response.data, status: error.response.status };
  }
  return { code: 'UNREACHABLE', status: null, message: String(error) };
}

export function createHttpClient({
  serverUrl,
  getToken,
  getLanguage,
  onUnauthorized,
  onForbidden,
}: HttpClientOptions): SendRequest {
  const client = axios.create({
    baseURL: serverUrl + API_BASE_PATH,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    // Strict parsing turns a captive portal's HTML page with status 200 into a failure.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  let session: { token: string | null; responses: TaggedResponses } | undefined;

  return async ({ body, headers, ...options }) => {
    const token = getToken();
    if (session?.token !== token) {
      session = { token, responses: new Map() };
    }
    const config = {
      ...options,
      data: body,
      headers: { ...headers, 'Accept-Language': getLanguage(), ...(token && { Authorization: `Bearer ${token}` }) },
    };
    try {
      if (isCacheable(options)) {
        return { data: await fetchConditionally(client, session.responses, config) };
      }
      return { data: (await client.request(config)).data };
    } catch (cause) {
      const error = toRequestError(cause);
      // A late refusal of an earlier token must not affect the current session.
      const isCurrentToken = token !== null && token === getToken();
      if (isCurrentToken && error.status === 401) {
        onUnauthorized();
      }
      if (isCurrentToken && error.status === 403) {
        onForbidden?.(error);
      }
      return { error };
    }
  };
}

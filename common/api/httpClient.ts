import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { RequestError } from './requestError';
import type { ApiError } from './staffApi.generated';

export const API_BASE_PATH = '/api/v1';
export const POLLING_INTERVAL_MS = 10_000;
const REQUEST_TIMEOUT_MS = 15_000;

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

  return async ({ body, headers, ...config }) => {
    const token = getToken();
    try {
      const response = await client.request({
        ...config,
        data: body,
        headers: { ...headers, 'Accept-Language': getLanguage(), ...(token && { Authorization: `Bearer ${token}` }) },
      });
      return { data: response.data };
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

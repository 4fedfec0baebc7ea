import type { ApiError } from './staffApi.generated';

/** A refusal by the server, or UNREACHABLE when no response from the server arrived. */
export type RequestError = (ApiError & { status: number }) | { code: 'UNREACHABLE'; status: null; message: string };

export type RequestErrorCode = RequestError['code'];

export function isRequestError(error: unknown): error is RequestError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

export function hasErrorCode<Code extends RequestErrorCode>(
  error: unknown,
  code: Code,
): error is Extract<RequestError, { code: Code }> {
  return isRequestError(error) && error.code === code;
}

/** Whether the server evaluated the request and refused it. After any other failure a retry keeps its Idempotency-Key. */
export function isFinalRefusal(error: unknown): boolean {
  return (
    isRequestError(error) && error.status !== null && error.status < 500 && error.status !== 401 && error.status !== 429
  );
}

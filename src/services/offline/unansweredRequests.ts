import type { SendRequest } from '@/common/api/httpClient';
import { isFinalRefusal } from '@/common/api/requestError';

const KEY_LIFETIME_MS = 30 * 60_000;
// Two customers often order the same, and the manual order screen keeps its own key.
const MANUAL_ORDER_URL = '/orders';

/**
 * Sends a write that repeats an unanswered one under the first one's Idempotency-Key.
 * A form that is closed and filled in again generates a new key, which would record a top-up or refund twice.
 */
export function reuseUnansweredKeys(sendRequest: SendRequest): SendRequest {
  const unansweredKeys = new Map<string, { key: string; expiresAt: number }>();
  return async (request) => {
    const newKey = request.headers?.['Idempotency-Key'];
    if (newKey === undefined || request.url === MANUAL_ORDER_URL || request.body instanceof FormData) {
      return sendRequest(request);
    }
    const signature = JSON.stringify([request.method, request.url, request.params, request.body]);
    const earlierAttempt = unansweredKeys.get(signature);
    const key = earlierAttempt && earlierAttempt.expiresAt > Date.now() ? earlierAttempt.key : newKey;
    unansweredKeys.set(signature, { key, expiresAt: Date.now() + KEY_LIFETIME_MS });
    const result = await sendRequest({ ...request, headers: { ...request.headers, 'Idempotency-Key': key } });
    if (!result.error || isFinalRefusal(result.error)) {
      unansweredKeys.delete(signature);
    }
    return result;
  };
}

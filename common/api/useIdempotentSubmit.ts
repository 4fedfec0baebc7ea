import { useRef, useState } from 'react';
import { isFinalRefusal } from './requestError';

export interface IdempotencyHeader {
  'Idempotency-Key': string;
}

export type SubmitOperation<Args extends unknown[]> = (
  idempotencyHeader: IdempotencyHeader,
  ...args: Args
) => Promise<unknown>;

export interface Submission<Args extends unknown[]> {
  /** Resolves to whether the operation succeeded. A call while another is in flight does nothing. */
  submit(...args: Args): Promise<boolean>;
  isSubmitting: boolean;
  /** The failure of the latest attempt. */
  error: unknown;
}

/** Runs a write with a busy state and an Idempotency-Key that is kept until the server has given its outcome. */
export function useIdempotentSubmit<Args extends unknown[]>(
  operation: SubmitOperation<Args>,
  generateKey: () => string,
  onError?: (error: unknown) => void,
): Submission<Args> {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>();
  const isInFlight = useRef(false);
  const unansweredKey = useRef<string>(null);

  async function submit(...args: Args): Promise<boolean> {
    if (isInFlight.current) {
      return false;
    }
    const key = unansweredKey.current ?? generateKey();
    unansweredKey.current = null;
    isInFlight.current = true;
    setIsSubmitting(true);
    setError(undefined);
    let isSuccessful = true;
    try {
      await operation({ 'Idempotency-Key': key }, ...args);
    } catch (failure) {
      isSuccessful = false;
      unansweredKey.current = isFinalRefusal(failure) ? null : key;
      setError(failure);
      onError?.(failure);
    }
    isInFlight.current = false;
    setIsSubmitting(false);
    return isSuccessful;
  }

  return { submit, isSubmitting, error };
}

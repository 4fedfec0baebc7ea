import { useIdempotentSubmit, type Submission, type SubmitOperation } from '@/common/api/useIdempotentSubmit';
import { showErrorToast } from '../components/feedback/toast';
import { generateId } from '../services/generateId';

export type { IdempotencyHeader } from '@/common/api/useIdempotentSubmit';

/** Runs a write; a failure is shown as a toast unless `onError` is given. */
export function useSubmit<Args extends unknown[]>(
  operation: SubmitOperation<Args>,
  onError: (error: unknown) => void = showErrorToast,
): Submission<Args> {
  return useIdempotentSubmit(operation, generateId, onError);
}

import { useIdempotentSubmit, type Submission, type SubmitOperation } from '@/common/api/useIdempotentSubmit';
import { generateId } from '../state/generateId';

/** Runs a write. Show its `error` with ErrorBanner. */
export function useSubmit<Args extends unknown[]>(operation: SubmitOperation<Args>): Submission<Args> {
  return useIdempotentSubmit(operation, generateId);
}

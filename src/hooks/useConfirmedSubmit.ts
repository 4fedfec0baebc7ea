import { useConfirm } from '../components/feedback/ConfirmProvider';
import { useSubmit, type IdempotencyHeader } from './useSubmit';

type ConfirmOptions = Parameters<ReturnType<typeof useConfirm>>[0];

/** Like useSubmit, but `submit` shows a dialog first and runs `operation` only if it is confirmed. */
export function useConfirmedSubmit(
  confirmOptions: ConfirmOptions,
  operation: (idempotencyHeader: IdempotencyHeader) => Promise<unknown>,
): { submit(): Promise<boolean>; isSubmitting: boolean } {
  const confirm = useConfirm();
  const { submit, isSubmitting } = useSubmit(operation);
  return { submit: async () => (await confirm(confirmOptions)) && submit(), isSubmitting };
}

import { hasErrorCode, isFinalRefusal, type RequestError } from '@/common/api/requestError';
import { generateId } from '../generateId';
import { splitTableBill, type ActionPayload, type PendingAction } from './pendingAction';
import { readActions, removeAction, writeAction } from './queueStorage';

const SLOW_REQUEST_THRESHOLD_MS = 1500;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10_000;

interface ActionQueueOptions {
  /** Identifies the queue of the signed-in staff member and store; null while there is none. */
  getQueueId(): string | null;
  /** Resolves to undefined once the server has acknowledged the action. */
  sendAction(action: PendingAction): Promise<RequestError | undefined>;
  /** Called when an action cannot be stored, before the second attempt. */
  freeStorage(): Promise<void>;
  onActionsChange(actions: PendingAction[]): void;
  /** The queue is delayed from a failed or slow request until it has nothing left to send. */
  onDelayedChange(isDelayed: boolean): void;
  /** Receives every action refused so far in the current run, so that one message can cover a whole replay. */
  onRefusal(refusedActions: PendingAction[]): void;
}

/** Sends stored actions one at a time, in order. An action stays stored until the server has answered it. */
export interface ActionQueue {
  /** Resolves once the action is stored. */
  enqueue(payload: ActionPayload): Promise<void>;
  dismiss(actionId: string): Promise<void>;
  /** Reads the stored actions, which another browser tab may have changed, and sends them unless a retry is scheduled. */
  reload(): Promise<void>;
  /** Sends without waiting for the scheduled retry. */
  retryNow(): void;
}

function getRetryDelayMs(error: unknown, failureCount: number): number {
  return hasErrorCode(error, 'RATE_LIMITED')
    ? error.details.retryAfterSeconds * 1000
    : Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/** The server pays a bill's orders all or none. Staff have the money already, so each order is then paid on its own. */
async function replaceWithPayments(queueId: string, billId: string, payments: PendingAction[]): Promise<void> {
  for (const payment of payments) {
    await writeAction(queueId, payment);
  }
  await removeAction(queueId, billId);
}

export function createActionQueue(options: ActionQueueOptions): ActionQueue {
  let lastStorageOperation: Promise<unknown> = Promise.resolve();
  let snapshot: { queueId: string; actions: PendingAction[] } | undefined;
  let isSending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  /** Runs `update` after all earlier ones, then publishes what is stored. */
  function updateStorage(queueId: string, update?: () => Promise<void>): Promise<void> {
    const operation = lastStorageOperation.then(async () => {
      await update?.();
      snapshot = { queueId, actions: await readActions(queueId) };
      if (queueId === options.getQueueId()) {
        options.onActionsChange(snapshot.actions);
      }
    });
    // The caller handles the failure of `operation`; it must not fail the following ones.
    lastStorageOperation = operation.catch(() => undefined);
    return operation;
  }

  function findNextAction(): { queueId: string; action: PendingAction } | undefined {
    if (snapshot?.queueId !== options.getQueueId()) {
      return undefined;
    }
    const action = snapshot.actions.find(({ refusal }) => refusal === null);
    return action && { queueId: snapshot.queueId, action };
  }

  /** Returns the refusal to report, or null. Throws a failure that pauses the queue. */
  async function processAction(queueId: string, action: PendingAction): Promise<RequestError | null> {
    const slowRequestTimer = setTimeout(() => options.onDelayedChange(true), SLOW_REQUEST_THRESHOLD_MS);
    const refusal = (await options.sendAction(action).finally(() => clearTimeout(slowRequestTimer))) ?? null;
    if (refusal && !isFinalRefusal(refusal)) {
      throw refusal;
    }
    const { payload } = action;
    if (refusal && payload.type === 'tableBill') {
      await updateStorage(queueId, () => replaceWithPayments(queueId, action.id, splitTableBill(action, payload)));
      return null;
    }
    const staysListed = refusal !== null && payload.type !== 'statusChange';
    await updateStorage(queueId, () =>
      staysListed ? writeAction(queueId, { ...action, refusal }) : removeAction(queueId, action.id),
    );
    return refusal;
  }

  async function sendActions(): Promise<void> {
    if (isSending || retryTimer !== undefined) {
      return;
    }
    isSending = true;
    const refusedActions: PendingAction[] = [];
    try {
      for (let next = findNextAction(); next; next = findNextAction()) {
        const refusal = await processAction(next.queueId, next.action);
        failureCount = 0;
        if (refusal) {
          refusedActions.push({ ...next.action, refusal });
          options.onRefusal(refusedActions);
        }
      }
      options.onDelayedChange(false);
    } catch (error) {
      retryTimer = setTimeout(retryNow, getRetryDelayMs(error, failureCount));
      failureCount += 1;
      options.onDelayedChange(true);
    } finally {
      isSending = false;
    }
  }

  function retryNow(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void sendActions();
  }

  function requireQueueId(): string {
    const queueId = options.getQueueId();
    if (queueId === null) {
      throw new Error('the action queue requires a session with a membership');
    }
    return queueId;
  }

  async function appendAction(queueId: string, payload: ActionPayload, createdAt: string): Promise<void> {
    const sequenceNumber = ((await readActions(queueId)).at(-1)?.sequenceNumber ?? 0) + 1;
    const action = { id: generateId(), sequenceNumber, createdAt, payload, refusal: null };
    try {
      await writeAction(queueId, action);
    } catch {
      await options.freeStorage();
      await writeAction(queueId, action);
    }
  }

  return {
    async enqueue(payload) {
      const queueId = requireQueueId();
      const createdAt = new Date().toISOString();
      await updateStorage(queueId, () => appendAction(queueId, payload, createdAt));
      void sendActions();
    },
    async dismiss(actionId) {
      const queueId = requireQueueId();
      await updateStorage(queueId, () => removeAction(queueId, actionId));
    },
    async reload() {
      const queueId = options.getQueueId();
      if (queueId !== null) {
        await updateStorage(queueId);
        void sendActions();
      }
    },
    retryNow,
  };
}

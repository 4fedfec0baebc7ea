import { RESOURCE_TAGS, type ResourceTag } from '../../domain/resourceTags.js';
import { getVisibleTags, type ChangeScope } from './changeScope.js';
import type { ChangeEvent } from './publishChange.js';

const COALESCE_WINDOW_MS = 150;

type SendTags = (tags: readonly ResourceTag[]) => void;

interface Subscriber {
  scope: ChangeScope;
  sendTags: SendTags;
}

/** Routes change events to the subscribers of this server process. */
export interface ChangeBroker {
  /** Returns a function that unsubscribes. */
  subscribe(scope: ChangeScope, sendTags: SendTags): () => void;
  dispatchEvent(event: ChangeEvent): void;
  invalidateAllTags(): void;
}

/** Sends the first call at once, and merges the calls of each following COALESCE_WINDOW_MS into one. */
function coalesceCalls(sendTags: SendTags): SendTags {
  const bufferedTags = new Set<ResourceTag>();
  let isWindowOpen = false;

  function flushTags(): void {
    isWindowOpen = bufferedTags.size > 0;
    if (isWindowOpen) {
      sendTags([...bufferedTags]);
      bufferedTags.clear();
      setTimeout(flushTags, COALESCE_WINDOW_MS).unref();
    }
  }

  return (tags) => {
    tags.forEach((tag) => bufferedTags.add(tag));
    if (!isWindowOpen) {
      flushTags();
    }
  };
}

export function createChangeBroker(): ChangeBroker {
  const subscribersByStoreId = new Map<string, Set<Subscriber>>();
  return {
    subscribe(scope, sendTags) {
      const subscriber = { scope, sendTags: coalesceCalls(sendTags) };
      const subscribers = subscribersByStoreId.get(scope.storeId) ?? new Set();
      subscribersByStoreId.set(scope.storeId, subscribers.add(subscriber));
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) {
          subscribersByStoreId.delete(scope.storeId);
        }
      };
    },
    dispatchEvent(event) {
      subscribersByStoreId.get(event.storeId)?.forEach(({ scope, sendTags }) => sendTags(getVisibleTags(scope, event)));
    },
    invalidateAllTags() {
      subscribersByStoreId.forEach((subscribers) => subscribers.forEach(({ sendTags }) => sendTags(RESOURCE_TAGS)));
    },
  };
}

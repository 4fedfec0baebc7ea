import AsyncStorage from '@react-native-async-storage/async-storage';
import { listStorageKeys } from './listStorageKeys';
import type { PendingAction } from './pendingAction';

// A release that changes PendingAction increases the version and keeps reading the actions of earlier versions.
const FORMAT_VERSION = 2;
// Version 2 only added the payload type tableBill, so version 1 needs no conversion.
const READABLE_VERSIONS = [1, FORMAT_VERSION];

interface StoredAction {
  version: number;
  action: PendingAction;
}

/** Each action has its own key, so two browser tabs that share the storage never overwrite each other's. */
function getKeyPrefix(queueId: string): string {
  return `dishbell.staff.queue.${queueId}.`;
}

/** Returns undefined for a value that this release cannot read. The value stays in storage. */
function parseAction(json: string | null): PendingAction | undefined {
  try {
    const { version, action }: StoredAction = JSON.parse(json ?? '');
    return READABLE_VERSIONS.includes(version) ? action : undefined;
  } catch {
    return undefined;
  }
}

/** Returns the actions in the order in which they were queued. */
export async function readActions(queueId: string): Promise<PendingAction[]> {
  const entries = await AsyncStorage.multiGet(await listStorageKeys(getKeyPrefix(queueId)));
  return entries
    .flatMap(([, json]) => parseAction(json) ?? [])
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber || first.id.localeCompare(second.id));
}

export function writeAction(queueId: string, action: PendingAction): Promise<void> {
  const storedAction: StoredAction = { version: FORMAT_VERSION, action };
  return AsyncStorage.setItem(getKeyPrefix(queueId) + action.id, JSON.stringify(storedAction));
}

export function removeAction(queueId: string, actionId: string): Promise<void> {
  return AsyncStorage.removeItem(getKeyPrefix(queueId) + actionId);
}

import { getPermissionsAsync, requestPermissionsAsync, type NotificationPermissionsStatus } from 'expo-notifications';
import type { NotificationPermission } from '../adapters';

function toNotificationPermission({ granted, canAskAgain }: NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  return toNotificationPermission(await getPermissionsAsync());
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  return toNotificationPermission(await requestPermissionsAsync());
}

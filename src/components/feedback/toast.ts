import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../../i18n/getErrorMessage';

export type ToastTone = 'success' | 'warning' | 'error';

const HAPTIC_TYPES: Record<ToastTone, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(tone: ToastTone): void {
  void notificationAsync(HAPTIC_TYPES[tone]);
}

export function showToast(message: string, tone: ToastTone = 'success'): void {
  playHaptic(tone);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: tone, text1: message, visibilityTime: tone === 'success' ? 2500 : 6000 });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type KeyboardAvoidingViewProps } from 'react-native';

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

/** A full-screen view that ends above the keyboard. An edge-to-edge Android window does not resize for it either. */
export function KeyboardAvoidingPage(props: KeyboardAvoidingViewProps): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();
  // Android's keyboardDidHide reports a screenY that excludes the system bars, whose height would remain as padding.
  const isEnabled = Platform.OS !== 'android' || isKeyboardVisible;
  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...props} />;
}

import { createContext, use, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { motion } from '../../theme/motion';
import { Column } from './Column';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders descendant Overlays above `children`, and hides `children` from VoiceOver and TalkBack while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        {/* A collapsable view's native children are reparented whenever its accessibility props change. */}
        <Column
          grow
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </Column>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

/** A modal layer in the nearest OverlayHost. It dismisses the keyboard, which would cover it. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const setOverlayCount = use(SetOverlayCountContext);
  if (!setOverlayCount) {
    throw new Error('Overlay requires an OverlayHost');
  }
  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
  return (
    <Portal>
      <Animated.View entering={motion.fadeIn} exiting={motion.fadeOut} style={StyleSheet.absoluteFill}>
        {children}
      </Animated.View>
    </Portal>
  );
}

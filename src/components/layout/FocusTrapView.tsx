import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAdapters } from '../../adapters/adapters';

/** A View that holds the keyboard focus while it is mounted, and then returns it. */
export function FocusTrapView(props: ViewProps): ReactNode {
  const { trapFocus } = useAdapters();
  const viewRef = useRef<View>(null);
  useEffect(() => trapFocus?.(viewRef.current), [trapFocus]);
  return <View ref={viewRef} {...props} />;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MAX_CONTENT_WIDTH, spacing } from '../../theme';
import { Row } from './Row';

export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row wrap style={styles.buttons}>
        {children}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  buttons: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { createStyles } from '../../theme';

/**
 * A list with `detail` beside it in the wide layout. In a narrow window `detail` is hidden but stays mounted, so that
 * rotating a tablet does not close a sheet that it opened.
 */
export function ListAndDetail({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const styles = useStyles();
  const isSplit = useIsWide() && Boolean(detail);
  return (
    <View style={styles.panes}>
      <View style={isSplit ? styles.listPane : styles.growingPane}>{list}</View>
      <View style={isSplit ? styles.growingPane : styles.hiddenPane}>{detail}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '48%', maxWidth: 440, borderRightWidth: 1, borderColor: colors.divider },
  growingPane: { flex: 1 },
  hiddenPane: { display: 'none' },
}));

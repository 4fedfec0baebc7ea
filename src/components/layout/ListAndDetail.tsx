import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Column } from './Column';

/** A list with `detail` beside it. Without `detail` the list takes the whole width, and stays mounted. */
export function ListAndDetail({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={detail ? styles.listPane : styles.onlyPane}>{list}</View>
      {detail ? <Column grow>{detail}</Column> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  onlyPane: { flex: 1 },
  listPane: { width: '48%', maxWidth: 440, borderRightWidth: 1, borderColor: colors.divider },
}));

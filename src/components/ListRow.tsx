import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, subtitle, leading, trailing, onPress }: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </>
  );
  return onPress ? (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { radius, spacing, useTheme } from '@/src/theme';

export function ReportNote({
  tone,
  title,
  message,
}: {
  tone: 'primary' | 'warning';
  title: string;
  message: string;
}): ReactNode {
  const { tones } = useTheme();
  return (
    <Row align="flex-start" style={[styles.note, { backgroundColor: tones[tone].tint }]}>
      <Icon name={tone === 'warning' ? 'alert-outline' : 'information-outline'} size={20} color={tone} />
      <Column grow>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md, borderRadius: radius.md },
});

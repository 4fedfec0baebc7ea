import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { Row } from './Row';

export function SectionTitle({ title, count, tone }: { title: string; count?: number; tone?: Tone }): ReactNode {
  return (
    <Row style={styles.row}>
      <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {count !== undefined && <Pill label={String(count)} tone={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: spacing.xl },
  title: { flexShrink: 1, letterSpacing: 0.6, textTransform: 'uppercase' },
});

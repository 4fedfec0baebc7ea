import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action, secondaryAction }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={88} isRound />
      <AppText role="heading" variant="title" align="center" style={styles.spaced}>
        {title}
      </AppText>
      <AppText variant="detail" color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button style={styles.spaced} {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.xxl,
  },
  spaced: { marginTop: spacing.sm },
});

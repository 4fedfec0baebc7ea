import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { Touchable } from '../Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({ icon, message, tone = 'warning', action, onDismiss }: BannerProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Row style={[styles.banner, onDismiss && styles.dismissible, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={18} color={tone} />
      {/* Beside a dismiss button the action may wrap under the message. */}
      <Row wrap={onDismiss !== undefined} style={styles.content}>
        <AppText variant="label" color={tone} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <AppText variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
      {onDismiss && <IconButton icon="close" label={t('common.dismiss')} color={tone} onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.md },
  dismissible: { paddingRight: 0 },
  content: { flex: 1, rowGap: 0 },
  message: { flexBasis: 170, flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});

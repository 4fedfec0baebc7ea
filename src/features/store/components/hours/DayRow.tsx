import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWeekday } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { FieldError } from '@/src/components/form/Field';
import { AppSwitch } from '@/src/components/form/SwitchRow';
import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Touchable } from '@/src/components/Touchable';
import { spacing } from '@/src/theme';
import { formatIntervals, type DayHours } from '../../utils/hoursForm';

interface DayRowProps {
  day: DayHours;
  errorMessage: string | undefined;
  onEdit(): void;
  onOpenChange(isOpen: boolean): void;
}

export function DayRow({ day, errorMessage, onEdit, onOpenChange }: DayRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const dayName = formatWeekday(day.weekday, i18n.language);
  return (
    <Row gap="lg">
      <AppSwitch label={t('store.hours.openOn', { day: dayName })} value={day.isOpen} onChange={onOpenChange} />
      <Touchable style={styles.summary} onPress={onEdit}>
        <Column grow>
          <AppText variant="bodyStrong">{dayName}</AppText>
          <AppText variant="detail" color={day.isOpen ? 'primary' : 'textMuted'}>
            {formatIntervals(t, i18n.language, day.isOpen ? day.intervals : []).join('\n')}
          </AppText>
          <FieldError message={errorMessage} />
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
});

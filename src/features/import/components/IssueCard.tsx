import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportIssueGroup, ImportIssueReason } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { Pill } from '@/src/components/Pill';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 100;
/** These need no correction. */
const INFORMATIONAL_REASONS: ImportIssueReason[] = ['archived', 'former_member', 'member_exists', 'item_exists'];

export function IssueCard({ group: { reason, field, rowCount, rows } }: { group: ImportIssueGroup }): ReactNode {
  const { t } = useTranslation();
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  const tone = INFORMATIONAL_REASONS.includes(reason) ? 'neutral' : 'warning';
  return (
    <Card stripeTone={tone}>
      <Row align="flex-start">
        <AppText grow role="heading" variant="bodyStrong">
          {t(`imports.issues.${reason}.title`, { field: field && t(`imports.fields.${field}`) })}
        </AppText>
        <Pill tone={tone} label={t('imports.rowCount', { count: rowCount })} />
      </Row>
      <AppText variant="detail" color="textSecondary">
        {t(`imports.issues.${reason}.remedy`)}
      </AppText>
      <Divider />
      {rows.slice(0, visibleRowCount).map(({ rowNumber, value }) => (
        <Row key={rowNumber} gap="md" align="flex-start">
          <AppText variant="label" style={styles.rowNumber}>
            {t('imports.rowNumber', { number: rowNumber })}
          </AppText>
          <AppText grow variant="detail" color={value === '' ? 'textSecondary' : 'text'}>
            {value || t('imports.emptyCell')}
          </AppText>
        </Row>
      ))}
      {visibleRowCount < rows.length && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
        />
      )}
      {visibleRowCount >= rows.length && rowCount > rows.length && (
        <AppText variant="detail" color="textSecondary">
          {t('imports.unlistedRows', { count: rowCount - rows.length })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rowNumber: { minWidth: 56 } });

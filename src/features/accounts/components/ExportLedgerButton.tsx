import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { DateRange } from '@/common/api/staffApi.generated';
import { IconButton } from '@/src/components/IconButton';
import { useExport } from '@/src/hooks/useExport';
import { MIN_TOUCH_SIZE, useTheme } from '@/src/theme';
import type { LedgerFilter } from '../hooks/useLedger';

export function ExportLedgerButton({ range, filter }: { range: DateRange; filter: LedgerFilter }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { exportFile, isExporting } = useExport();
  return isExporting ? (
    <ActivityIndicator aria-label={t('common.loading')} color={tones.primary.color} style={styles.spinner} />
  ) : (
    <IconButton
      icon="export-variant"
      color="primary"
      label={t('exports.ledger')}
      onPress={() => exportFile('ledger', range, filter)}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });

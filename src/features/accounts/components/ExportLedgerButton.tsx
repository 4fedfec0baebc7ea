import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { useExport } from '@/src/hooks/useExport';
import type { LedgerFilter } from '../hooks/useLedger';

export function ExportLedgerButton({ range, filter }: { range: DateRange; filter: LedgerFilter }): ReactNode {
  const { t } = useTranslation();
  const { exportFile, isExporting } = useExport();
  return (
    <Button
      variant="tinted"
      icon="export-variant"
      label={t('exports.ledger')}
      isLoading={isExporting}
      onPress={() => exportFile('ledger', range, filter)}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerEntry } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { ListRow } from '@/src/components/ListRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import { getEntryAppearance, getEntryTitle, getNetAmount } from '../utils/ledgerAppearance';

export function LedgerEntryRow({ entry, onPress }: { entry: LedgerEntry; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDate, formatTime } = useFormatters();
  const netAmount = getNetAmount(entry);
  const detail = entry.note || (entry.source !== 'manual' && formatTime(entry.occurredAt));
  return (
    <ListRow
      title={getEntryTitle(t, entry)}
      subtitle={[formatRelativeDate(entry.businessDate), detail].filter(Boolean).join(' · ')}
      leading={<IconTile size={40} {...getEntryAppearance(entry)} />}
      trailing={
        <Column align="flex-end">
          <AppText variant="amount" color={netAmount > 0 ? 'success' : 'text'}>
            {formatMoney(netAmount)}
          </AppText>
          {entry.paymentMethod && (
            <AppText variant="caption" color="textSecondary">
              {t(`common.paymentMethods.${entry.paymentMethod}`)}
            </AppText>
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
}

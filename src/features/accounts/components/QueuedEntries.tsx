import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/src/components/AppText';
import { IconTile } from '@/src/components/IconTile';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { ListCard } from '@/src/components/ListCard';
import { ListRow } from '@/src/components/ListRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { QueuedLedgerEntry } from '@/src/hooks/useQueuedLedgerEntries';

export function QueuedEntries({ entries }: { entries: QueuedLedgerEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <>
      <SectionTitle title={t('accounts.waiting')} count={entries.length} tone="warning" />
      <ListCard>
        {entries.map(({ id, body }) => (
          <ListRow
            key={id}
            title={t(`accounts.categories.${body.category}`)}
            subtitle={[body.note, t('accounts.notInTotals')].filter(Boolean).join(' · ')}
            leading={<IconTile size={40} icon="cloud-upload-outline" tone="warning" />}
            trailing={<AppText variant="amount">{formatMoney(-body.amount)}</AppText>}
          />
        ))}
      </ListCard>
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiningTable } from '@/common/api/staffApi.generated';
import { useAdapters } from '@/src/adapters/adapters';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { CardList } from '@/src/components/CardList';
import { Banner } from '@/src/components/feedback/Banner';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { IconTile } from '@/src/components/IconTile';
import { Row } from '@/src/components/layout/Row';
import { ListRow } from '@/src/components/ListRow';
import { useHasPermission, useMembership } from '@/src/hooks/useMembership';
import { useSubmit } from '@/src/hooks/useSubmit';
import { getDiningTableName } from '@/src/i18n/getDiningTableName';
import { buildQrCardsHtml } from '../utils/qrCardsHtml';
import { toDiningTableCard } from '../utils/toDiningTableCard';
import { DiningTableSheet } from './DiningTableSheet';

interface DiningTableListProps {
  diningTables: DiningTable[];
  onAdd(): void;
  onRefresh(): unknown;
}

export function DiningTableList({ diningTables, onAdd, onRefresh }: DiningTableListProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { store } = useMembership();
  const canManage = useHasPermission('staff.manage');
  const { printHtml } = useAdapters();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedDiningTable = diningTables.find(({ id }) => id === selectedId);
  const printJob = useSubmit(async () => {
    const cards = diningTables.map((diningTable) => toDiningTableCard(t, store.name, diningTable));
    await printHtml(await buildQrCardsHtml(cards, 'table-cards', i18n.language));
  });

  const header = (
    <>
      {!store.modes.includes('dine_in') && (
        <Banner icon="information-outline" message={t('storeQr.tables.dineInOff')} />
      )}
      <Row>
        <AppText grow role="heading" variant="subtitle">
          {t('storeQr.tables.count', { count: diningTables.length })}
        </AppText>
        <Button
          variant="tinted"
          icon="printer-outline"
          label={t('storeQr.tables.printAll')}
          isLoading={printJob.isSubmitting}
          onPress={printJob.submit}
        />
      </Row>
    </>
  );
  return (
    <>
      <CardList
        entries={diningTables}
        header={diningTables.length > 0 && header}
        emptyState={
          <EmptyState
            icon="table-chair"
            title={t('storeQr.tables.emptyTitle')}
            message={t(canManage ? 'storeQr.tables.emptyMessage' : 'storeQr.tables.emptyStaffMessage')}
            action={canManage ? { icon: 'plus', label: t('storeQr.tables.add'), onPress: onAdd } : undefined}
          />
        }
        renderRow={({ id, label }) => (
          <ListRow
            title={getDiningTableName(t, label)}
            leading={<IconTile icon="qrcode" tone="ready" size={36} />}
            onPress={() => setSelectedId(id)}
          />
        )}
        onRefresh={onRefresh}
      />
      {selectedDiningTable && (
        <DiningTableSheet diningTable={selectedDiningTable} onClose={() => setSelectedId(undefined)} />
      )}
    </>
  );
}

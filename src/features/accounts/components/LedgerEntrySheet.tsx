import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteLedgerEntryMutation, type LedgerEntry } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { showToast } from '@/src/components/feedback/toast';
import { ReasonSheet } from '@/src/components/form/ReasonSheet';
import { AmountHero } from '@/src/components/Hero';
import { Sheet } from '@/src/components/layout/Sheet';
import { ValueRow } from '@/src/components/ValueRow';
import { useConfirmedSubmit } from '@/src/hooks/useConfirmedSubmit';
import { useFormatters } from '@/src/hooks/useFormatters';
import { getEntryTitle, getNetAmount } from '../utils/ledgerAppearance';
import { LedgerEntryFormSheet } from './LedgerEntryFormSheet';

export function LedgerEntrySheet({ entry, onClose }: { entry: LedgerEntry; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatDateTime } = useFormatters();
  const [deleteLedgerEntry] = useDeleteLedgerEntryMutation();
  const [step, setStep] = useState<'detail' | 'edit' | 'deleteReason'>('detail');
  const { orderId } = entry;
  const isAutomatic = entry.source !== 'manual';
  const title = getEntryTitle(t, entry);
  const deleteMessage = t('accounts.deleteMessage', { title, amount: formatMoney(Math.abs(entry.amount)) });
  const origin = { name: entry.staffName, time: formatDateTime(entry.occurredAt) };

  async function deleteEntry(reason?: string): Promise<void> {
    await deleteLedgerEntry({ ledgerEntryId: entry.id, reason }).unwrap();
    showToast(t('accounts.deleted'));
    onClose();
  }

  const deletion = useConfirmedSubmit(
    { title: t('accounts.deleteTitle'), message: deleteMessage, confirmLabel: t('common.delete'), isDestructive: true },
    () => deleteEntry(),
  );

  function openOrder(id: string): void {
    onClose();
    router.push(`/orders/${id}`);
  }

  if (step === 'edit') {
    return <LedgerEntryFormSheet entry={entry} onClose={onClose} />;
  }
  if (step === 'deleteReason') {
    return (
      <ReasonSheet
        title={t('accounts.deleteTitle')}
        message={deleteMessage}
        confirmLabel={t('common.delete')}
        onSubmit={deleteEntry}
        onClose={() => setStep('detail')}
      >
        <AppText color="textSecondary">{t('accounts.automaticEditMessage')}</AppText>
      </ReasonSheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            grow={1}
            variant="tinted"
            tone="error"
            icon="delete-outline"
            label={t('common.delete')}
            isLoading={deletion.isSubmitting}
            onPress={isAutomatic ? () => setStep('deleteReason') : deletion.submit}
          />
          <Button grow={1} icon="pencil-outline" label={t('common.edit')} onPress={() => setStep('edit')} />
        </>
      }
    >
      <AmountHero label={t(`accounts.entryKinds.${entry.kind}`)} amountText={formatMoney(getNetAmount(entry))} />
      {entry.note !== '' && <AppText>{entry.note}</AppText>}
      <ValueRow
        label={t('accounts.date')}
        value={formatDate(entry.businessDate, { year: 'numeric', month: 'short', day: 'numeric' })}
      />
      <ValueRow label={t('accounts.category')} value={t(`accounts.categories.${entry.category}`)} />
      {entry.paymentMethod && (
        <ValueRow label={t('accounts.paymentMethod')} value={t(`common.paymentMethods.${entry.paymentMethod}`)} />
      )}
      <AppText variant="detail" color="textSecondary">
        {isAutomatic ? t('accounts.automaticOrigin', origin) : t('accounts.manualOrigin', origin)}
      </AppText>
      {orderId !== null && (
        <Button
          variant="tinted"
          icon="receipt-text-outline"
          label={t('accounts.openOrder')}
          onPress={() => openOrder(orderId)}
        />
      )}
    </Sheet>
  );
}

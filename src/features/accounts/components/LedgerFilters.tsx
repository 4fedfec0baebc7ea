import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerKind } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Chips, type Option } from '@/src/components/Chips';
import { IconButton } from '@/src/components/IconButton';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Sheet } from '@/src/components/layout/Sheet';
import { PAYMENT_METHODS } from '@/src/components/orders/PaymentMethodTiles';
import { Pill } from '@/src/components/Pill';
import type { LedgerFilter } from '../hooks/useLedger';
import { EXPENSE_CATEGORIES } from '../utils/ledgerAppearance';

const LEDGER_KINDS: LedgerKind[] = ['income', 'expense'];

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** Chips with a first option, All, that stands for undefined. */
function FilterChips<Value extends string>({ options, value, onChange }: FilterChipsProps<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <Chips<string>
      options={[{ value: 'all', label: t('common.all') }, ...options]}
      value={value ?? 'all'}
      onChange={(selectedValue) => onChange(options.find((option) => option.value === selectedValue)?.value)}
    />
  );
}

interface FilterProps {
  filter: LedgerFilter;
  onChange(filter: LedgerFilter): void;
}

export function LedgerFilterBar({ filter, onChange, onOpenSheet }: FilterProps & { onOpenSheet(): void }): ReactNode {
  const { t } = useTranslation();
  const { category, paymentMethod } = filter;
  return (
    <Column gap="xs">
      <Row>
        <Column grow>
          <FilterChips
            options={LEDGER_KINDS.map((value) => ({ value, label: t(`accounts.kinds.${value}`) }))}
            value={filter.kind}
            onChange={(kind) => onChange({ ...filter, kind, category: kind === 'expense' ? category : undefined })}
          />
        </Column>
        <IconButton icon="filter-variant" color="primary" label={t('accounts.filters')} onPress={onOpenSheet} />
      </Row>
      {(category ?? paymentMethod) && (
        <Row wrap>
          {category && <Pill icon="filter-variant" tone="primary" label={t(`accounts.categories.${category}`)} />}
          {paymentMethod && (
            <Pill icon="filter-variant" tone="primary" label={t(`common.paymentMethods.${paymentMethod}`)} />
          )}
        </Row>
      )}
    </Column>
  );
}

export function LedgerFilterSheet({ filter, onChange, onClose }: FilterProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filter);

  function applyFilter(newFilter: LedgerFilter): void {
    onChange(newFilter);
    onClose();
  }

  return (
    <Sheet
      title={t('accounts.filters')}
      onClose={onClose}
      footer={
        <>
          <Button grow={1} variant="neutral" label={t('common.clear')} onPress={() => applyFilter({})} />
          <Button grow={2} label={t('accounts.applyFilters')} onPress={() => applyFilter(draft)} />
        </>
      }
    >
      <Column>
        <AppText variant="label">{t('accounts.category')}</AppText>
        <FilterChips
          options={EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`accounts.categories.${value}`) }))}
          value={draft.category}
          onChange={(category) => setDraft({ ...draft, category, kind: category ? 'expense' : filter.kind })}
        />
      </Column>
      <Column>
        <AppText variant="label">{t('accounts.paymentMethod')}</AppText>
        <FilterChips
          options={PAYMENT_METHODS.map((value) => ({ value, label: t(`common.paymentMethods.${value}`) }))}
          value={draft.paymentMethod}
          onChange={(paymentMethod) => setDraft({ ...draft, paymentMethod })}
        />
      </Column>
    </Sheet>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LedgerKind } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Chips, type Option } from '@/src/components/Chips';
import { IconButton } from '@/src/components/IconButton';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Sheet } from '@/src/components/layout/Sheet';
import { PAYMENT_METHODS } from '@/src/components/orders/PaymentMethodTiles';
import { Pill } from '@/src/components/Pill';
import { MAX_CONTENT_WIDTH, spacing } from '@/src/theme';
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

function KindChips({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterChips
      options={LEDGER_KINDS.map((value) => ({ value, label: t(`accounts.kinds.${value}`) }))}
      value={filter.kind}
      onChange={(kind) => onChange({ ...filter, kind, category: kind === 'expense' ? filter.category : undefined })}
    />
  );
}

function CategoryAndMethodFields({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Column>
        <AppText variant="label">{t('accounts.category')}</AppText>
        <FilterChips
          options={EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`accounts.categories.${value}`) }))}
          value={filter.category}
          onChange={(category) => onChange({ ...filter, category, kind: category ? 'expense' : filter.kind })}
        />
      </Column>
      <Column>
        <AppText variant="label">{t('accounts.paymentMethod')}</AppText>
        <FilterChips
          options={PAYMENT_METHODS.map((value) => ({ value, label: t(`common.paymentMethods.${value}`) }))}
          value={filter.paymentMethod}
          onChange={(paymentMethod) => onChange({ ...filter, paymentMethod })}
        />
      </Column>
    </>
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
      <CategoryAndMethodFields filter={draft} onChange={setDraft} />
    </Sheet>
  );
}

/** The phone layout's filters: the kind, and a button to the others. */
export function LedgerFilterBar({ filter, onChange, onOpenSheet }: FilterProps & { onOpenSheet(): void }): ReactNode {
  const { t } = useTranslation();
  const { category, paymentMethod } = filter;
  return (
    <Column style={styles.bar}>
      <Row gap="xs">
        <Column grow>
          <KindChips filter={filter} onChange={onChange} />
        </Column>
        <IconButton icon="filter-variant" color="primary" label={t('accounts.filters')} onPress={onOpenSheet} />
      </Row>
      {(category ?? paymentMethod) && (
        <Row wrap style={styles.pills}>
          {category && <Pill icon="filter-variant" tone="primary" label={t(`accounts.categories.${category}`)} />}
          {paymentMethod && (
            <Pill icon="filter-variant" tone="primary" label={t(`common.paymentMethods.${paymentMethod}`)} />
          )}
        </Row>
      )}
    </Column>
  );
}

/** The wide layout's filters, all visible. */
export function LedgerFilterCard(props: FilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('accounts.filters')}>
      <KindChips {...props} />
      <CategoryAndMethodFields {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  pills: { paddingBottom: spacing.xs },
});

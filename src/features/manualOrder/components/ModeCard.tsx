import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListDiningTablesQuery, type OrderMode } from '@/common/api/staffApi.generated';
import { Card } from '@/src/components/Card';
import { ChoiceTiles } from '@/src/components/form/ChoiceTiles';
import { SelectField } from '@/src/components/form/SelectField';
import { TextField } from '@/src/components/form/TextField';
import { MODE_ICONS } from '@/src/components/orders/orderAppearance';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { getDiningTableName } from '@/src/i18n/getDiningTableName';
import type { ManualOrder } from '../hooks/useManualOrder';
import { InlineQueryState } from './InlineQueryState';

const ORDER_MODES: OrderMode[] = ['pickup', 'delivery', 'dine_in'];
const NO_DINING_TABLE = 'none';

function DiningTableField({ manualOrder: { draft, updateDraft } }: { manualOrder: ManualOrder }): ReactNode {
  const { t } = useTranslation();
  return (
    <InlineQueryState query={useListDiningTablesQuery()}>
      {(diningTables) =>
        diningTables.length > 0 && (
          <SelectField
            label={t('manualOrder.table')}
            options={[
              { value: NO_DINING_TABLE, label: t('manualOrder.noTable') },
              ...diningTables.map(({ id, label }) => ({ value: id, label: getDiningTableName(t, label) })),
            ]}
            value={draft.diningTable?.id ?? NO_DINING_TABLE}
            onChange={(diningTableId) =>
              updateDraft({ diningTable: diningTables.find(({ id }) => id === diningTableId) })
            }
          />
        )
      }
    </InlineQueryState>
  );
}

export function ModeCard({ manualOrder }: { manualOrder: ManualOrder }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { radiusKm } = useMembership().store;
  const { draft, deliveryErrors, updateDraft } = manualOrder;
  return (
    <Card>
      <ChoiceTiles
        options={ORDER_MODES.map((mode) => ({ value: mode, label: t(`common.modes.${mode}`), icon: MODE_ICONS[mode] }))}
        value={draft.mode}
        onChange={(mode) => updateDraft({ mode })}
      />
      {draft.mode === 'dine_in' && <DiningTableField manualOrder={manualOrder} />}
      {draft.mode === 'delivery' && (
        <>
          <TextField
            label={t('manualOrder.deliveryAddress')}
            autoCapitalize="words"
            autoComplete="off"
            maxLength={200}
            value={draft.deliveryAddress}
            hint={t('manualOrder.deliveryAreaHint', { distance: formatDistance(radiusKm * 1000) })}
            errorMessage={deliveryErrors.address}
            onChangeText={(deliveryAddress) => updateDraft({ deliveryAddress })}
          />
          <TextField
            label={t('manualOrder.deliveryPhone')}
            inputMode="tel"
            autoComplete="off"
            maxLength={40}
            value={draft.deliveryPhone}
            errorMessage={deliveryErrors.phone}
            onChangeText={(deliveryPhone) => updateDraft({ deliveryPhone })}
          />
        </>
      )}
    </Card>
  );
}

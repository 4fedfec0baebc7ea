import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MenuItem, OptionChoice, OptionGroup } from '@/common/api/staffApi.generated';
import {
  estimateUnitPrice,
  filterSelectableChoiceIds,
  findIncompleteGroup,
  isGroupFull,
  MAX_QUANTITY,
  toggleChoice,
} from '@/common/cart';
import { formatWithSign } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Banner } from '@/src/components/feedback/Banner';
import { SelectionRow } from '@/src/components/form/SelectionRow';
import { Stepper } from '@/src/components/form/Stepper';
import { TextField } from '@/src/components/form/TextField';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Sheet } from '@/src/components/layout/Sheet';
import { Pill } from '@/src/components/Pill';
import { useFormatters } from '@/src/hooks/useFormatters';
import { getSelectionRuleText } from '@/src/i18n/getSelectionRuleText';
import type { DraftLine } from '../utils/orderDraft';

interface ChoiceListProps {
  group: OptionGroup;
  choiceIds: string[];
  onChange(choiceIds: string[]): void;
}

function ChoiceList({ group, choiceIds, onChange }: ChoiceListProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isSingleChoice = group.maxSelections === 1;
  const isFull = isGroupFull(group, choiceIds);

  function getTrailingText({ soldOut, priceDelta }: OptionChoice): string | undefined {
    if (soldOut) {
      return t('menu.soldOut');
    }
    return priceDelta === 0 ? undefined : formatWithSign(priceDelta, formatMoney);
  }

  return (
    <Column role={isSingleChoice ? 'radiogroup' : 'group'} aria-label={group.name}>
      <Row wrap style={styles.groupHeader}>
        <AppText variant="bodyStrong" style={styles.groupName}>
          {group.name}
        </AppText>
        <Pill label={getSelectionRuleText(t, group)} tone={group.minSelections > 0 ? 'primary' : 'neutral'} />
      </Row>
      {group.choices.map((choice) => (
        <SelectionRow
          key={choice.id}
          role={isSingleChoice ? 'radio' : 'checkbox'}
          title={choice.name}
          trailingText={getTrailingText(choice)}
          isChecked={choiceIds.includes(choice.id)}
          disabled={choice.soldOut || (isFull && !choiceIds.includes(choice.id))}
          onPress={() => onChange(toggleChoice(group, choiceIds, choice.id))}
        />
      ))}
    </Column>
  );
}

interface LineSheetProps {
  item: MenuItem;
  initialLine: DraftLine;
  isInCart: boolean;
  onSave(line: DraftLine): void;
  onClose(): void;
}

/** Edits one line's options, note and quantity. */
export function LineSheet({ item, initialLine, isInCart, onSave, onClose }: LineSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [choiceIds, setChoiceIds] = useState(filterSelectableChoiceIds(item, initialLine.choiceIds));
  const [quantity, setQuantity] = useState(initialLine.quantity);
  const [note, setNote] = useState(initialLine.note);
  const incompleteGroup = findIncompleteGroup(item, choiceIds);
  const amount = formatMoney(estimateUnitPrice(item, choiceIds) * quantity);
  return (
    <Sheet
      title={item.name}
      hasUnsavedChanges={note !== initialLine.note}
      footer={
        <>
          <Stepper
            name={t('manualOrder.quantity')}
            value={quantity}
            min={1}
            max={MAX_QUANTITY}
            onChange={setQuantity}
          />
          <Button
            grow={1}
            label={t(isInCart ? 'manualOrder.updateLine' : 'manualOrder.addLine', { amount })}
            disabled={incompleteGroup !== undefined}
            onPress={() => onSave({ ...initialLine, choiceIds, quantity, note: note.trim() })}
          />
        </>
      }
      onClose={onClose}
    >
      {item.allergens !== '' && (
        <Banner icon="alert-outline" message={t('manualOrder.allergens', { allergens: item.allergens })} />
      )}
      {item.optionGroups.map((group) => (
        <ChoiceList key={group.id} group={group} choiceIds={choiceIds} onChange={setChoiceIds} />
      ))}
      <TextField
        label={t('manualOrder.lineNote')}
        placeholder={t('manualOrder.lineNotePlaceholder')}
        maxLength={200}
        value={note}
        onChangeText={setNote}
      />
      {incompleteGroup && (
        <AppText variant="detail" color="textSecondary">
          {t('manualOrder.chooseMore', { min: incompleteGroup.minSelections, name: incompleteGroup.name })}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ groupHeader: { justifyContent: 'space-between' }, groupName: { flexShrink: 1 } });

import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OptionChoice, OptionGroup } from '@/common/api/memberApi.generated';
import { countSelections, isGroupFull, isRequiredSingleChoice } from '@/common/cart';
import { formatWithSign } from '@/common/formatters';
import { useFormatters } from '../../hooks/useFormatters';
import { ChoiceRow } from '../ChoiceRow';
import { Pill } from '../Pill';
import { FieldError } from '../TextField';
import styles from './ItemSheet.module.css';

interface OptionGroupFieldsProps {
  group: OptionGroup;
  choiceIds: string[];
  isValidationShown: boolean;
  onToggle(choiceId: string): void;
}

function formatSelectionRule({ minSelections: min, maxSelections: max }: OptionGroup, t: TFunction): string {
  if (min === 0) {
    return t('menu.item.chooseUpTo', { max });
  }
  return min === max ? t('menu.item.chooseExactly', { min }) : t('menu.item.chooseRange', { min, max });
}

export function OptionGroupFields({
  group,
  choiceIds,
  isValidationShown,
  onToggle,
}: OptionGroupFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isFull = isGroupFull(group, choiceIds);
  const isInvalid = isValidationShown && countSelections(group, choiceIds) < group.minSelections;
  const ruleTone = group.minSelections > 0 ? 'primary' : 'neutral';

  function formatPriceDelta({ priceDelta }: OptionChoice): string {
    return priceDelta === 0 ? '' : formatWithSign(priceDelta, formatMoney);
  }

  return (
    <fieldset id={group.id} tabIndex={-1} className={styles.group}>
      <legend>
        <span>{group.name}</span>
        <Pill label={formatSelectionRule(group, t)} tone={isInvalid ? 'error' : ruleTone} />
      </legend>
      <FieldError message={isInvalid ? t('menu.item.selectionRequired', { min: group.minSelections }) : undefined} />
      {group.choices.map((choice) => (
        <ChoiceRow
          key={choice.id}
          type={isRequiredSingleChoice(group) ? 'radio' : 'checkbox'}
          name={group.id}
          label={choice.name}
          trailing={choice.soldOut ? <Pill label={t('menu.soldOut')} /> : formatPriceDelta(choice)}
          checked={choiceIds.includes(choice.id)}
          disabled={choice.soldOut || (isFull && !choiceIds.includes(choice.id))}
          onChange={() => onToggle(choice.id)}
        />
      ))}
    </fieldset>
  );
}

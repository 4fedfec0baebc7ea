import { mdiInformationOutline, mdiTimerSand } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/common/api/memberApi.generated';
import {
  estimateUnitPrice,
  filterSelectableChoiceIds,
  findIncompleteGroup,
  MAX_QUANTITY,
  toggleChoice,
} from '@/common/cart';
import { useFormatters } from '../../hooks/useFormatters';
import type { NamedCartLine } from '../../state/cartSlice';
import { useAppSelector } from '../../state/reduxStore';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Pill } from '../Pill';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';
import { TextField } from '../TextField';
import styles from './ItemSheet.module.css';
import { OptionGroupFields } from './OptionGroupFields';

interface ItemSheetProps {
  item: MenuItem;
  /** The cart line to edit. Without it the sheet adds a line. */
  editedLine?: NamedCartLine;
  onSubmit(line: NamedCartLine): void;
  onClose(): void;
}

export function ItemSheet({ item, editedLine, onSubmit, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isCartLocked = useAppSelector((state) => state.cart.unansweredOrder !== null);
  const [checkedChoiceIds, setCheckedChoiceIds] = useState(editedLine?.choiceIds ?? []);
  const [quantity, setQuantity] = useState(editedLine?.quantity ?? 1);
  const [note, setNote] = useState(editedLine?.note ?? '');
  const [isValidationShown, setIsValidationShown] = useState(false);

  // The menu is polled, so a checked choice can sell out while the sheet is open.
  const choiceIds = filterSelectableChoiceIds(item, checkedChoiceIds);
  const unitPrice = estimateUnitPrice(item, choiceIds);

  function submitLine(): void {
    const incompleteGroup = findIncompleteGroup(item, choiceIds);
    if (incompleteGroup) {
      setIsValidationShown(true);
      document.getElementById(incompleteGroup.id)?.focus();
      return;
    }
    onSubmit({ itemId: item.id, name: item.name, choiceIds, quantity, note: note.trim(), unitPrice });
    onClose();
  }

  return (
    <Sheet
      title={item.name}
      media={
        item.photo && (
          // The cached thumbnail shows until the large photo has loaded.
          <img
            className={styles.photo}
            style={{ backgroundImage: `url(${item.photo.thumbnailPath})` }}
            src={item.photo.largePath}
            alt=""
          />
        )
      }
      footer={
        item.soldOut ? (
          <Button label={t('menu.soldOut')} disabled />
        ) : (
          <>
            <Stepper
              name={t('menu.item.quantity')}
              value={quantity}
              min={1}
              max={MAX_QUANTITY}
              onChange={setQuantity}
            />
            <Button
              label={t(editedLine ? 'common.save' : 'menu.item.addToCart')}
              trailingText={formatMoney(unitPrice * quantity)}
              disabled={isCartLocked}
              onClick={submitLine}
            />
          </>
        )
      }
      onClose={onClose}
    >
      {item.description && <p className={styles.description}>{item.description}</p>}
      {item.allergens && (
        <Pill icon={mdiInformationOutline} label={t('menu.item.allergens', { allergens: item.allergens })} />
      )}
      {isCartLocked && <Banner icon={mdiTimerSand}>{t('menu.item.cartLocked')}</Banner>}
      {item.optionGroups.map((group) => (
        <OptionGroupFields
          key={group.id}
          group={group}
          choiceIds={choiceIds}
          isValidationShown={isValidationShown}
          onToggle={(choiceId) => setCheckedChoiceIds(toggleChoice(group, choiceIds, choiceId))}
        />
      ))}
      <TextField
        label={t('menu.item.note')}
        isLabelHidden
        maxLength={200}
        enterKeyHint="done"
        value={note}
        onChangeText={setNote}
      />
    </Sheet>
  );
}

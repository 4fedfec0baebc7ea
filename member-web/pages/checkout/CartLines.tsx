import { mdiPlus } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { estimateUnitPrice, getLineKey, getSelectedChoices, MAX_QUANTITY } from '@/common/cart';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ItemPhoto } from '../../components/ItemPhoto';
import { ItemSheet } from '../../components/itemSheet/ItemSheet';
import { Pill } from '../../components/Pill';
import { Stepper } from '../../components/Stepper';
import { TextField } from '../../components/TextField';
import { useFormatters } from '../../hooks/useFormatters';
import { replaceCartLine, setCartLineQuantity } from '../../state/cartSlice';
import { updateCheckout } from '../../state/checkoutSlice';
import { useAppDispatch, useAppSelector } from '../../state/reduxStore';
import styles from './CartLines.module.css';
import type { CheckedLine } from './checkoutRules';

function LineDetails({ line, item, issue }: CheckedLine): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (issue || !item) {
    return <Pill tone="error" label={t(`checkout.lines.${issue ?? 'removed'}`)} />;
  }
  const unitPrice = estimateUnitPrice(item, line.choiceIds);
  const choiceNames = getSelectedChoices(item, line.choiceIds).map((choice) => choice.name);
  return (
    <>
      <small>{[...choiceNames, formatMoney(unitPrice * line.quantity)].join(' · ')}</small>
      {line.note && (
        <small>
          <q>{line.note}</q>
        </small>
      )}
      {line.unitPrice !== unitPrice && (
        <Pill
          tone="warning"
          label={t('checkout.lines.priceChanged', { amount: formatMoney(line.unitPrice * line.quantity) })}
        />
      )}
    </>
  );
}

function CartLineRow({ checkedLine, lineIndex }: { checkedLine: CheckedLine; lineIndex: number }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const { line, item, issue } = checkedLine;
  const name = item?.name ?? line.name;

  function setQuantity(quantity: number): void {
    dispatch(setCartLineQuantity({ lineIndex, quantity }));
  }

  return (
    <li className={styles.line}>
      <button
        type="button"
        className={styles.editButton}
        aria-haspopup="dialog"
        disabled={!item || item.soldOut}
        onClick={() => setIsEditing(true)}
      >
        <ItemPhoto item={item} size={48} />
        <span className={styles.text}>
          <b>{name}</b>
          <LineDetails {...checkedLine} />
        </span>
      </button>
      {issue ? (
        <Button
          variant="text"
          label={t('checkout.lines.remove')}
          aria-label={t('checkout.lines.removeItem', { name })}
          onClick={() => setQuantity(0)}
        />
      ) : (
        <Stepper name={name} value={line.quantity} min={0} max={MAX_QUANTITY} onChange={setQuantity} />
      )}
      {isEditing && item && (
        <ItemSheet
          item={item}
          editedLine={line}
          onSubmit={(editedLine) => dispatch(replaceCartLine({ lineIndex, line: editedLine }))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </li>
  );
}

export function CartLines({ checkedLines }: { checkedLines: CheckedLine[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const note = useAppSelector((state) => state.checkout.note);
  return (
    <Card>
      <div className={styles.lines}>
        <ul>
          {checkedLines.map((checkedLine, lineIndex) => (
            <CartLineRow key={getLineKey(checkedLine.line)} checkedLine={checkedLine} lineIndex={lineIndex} />
          ))}
        </ul>
        <Button variant="text" icon={mdiPlus} label={t('checkout.lines.addMore')} onClick={() => navigate('/')} />
      </div>
      <TextField
        label={t('checkout.note')}
        isLabelHidden
        maxLength={200}
        enterKeyHint="done"
        value={note}
        onChangeText={(text) => dispatch(updateCheckout({ note: text }))}
      />
    </Card>
  );
}

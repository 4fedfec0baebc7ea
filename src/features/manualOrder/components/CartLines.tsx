import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '@/common/api/requestError';
import type { MenuItem } from '@/common/api/staffApi.generated';
import { estimateUnitPrice, getLineKey, getSelectedChoices, MAX_QUANTITY, setLineQuantity } from '@/common/cart';
import { AppText } from '@/src/components/AppText';
import { Banner } from '@/src/components/feedback/Banner';
import { Stepper } from '@/src/components/form/Stepper';
import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { ListCard } from '@/src/components/ListCard';
import { Touchable } from '@/src/components/Touchable';
import { useFormatters } from '@/src/hooks/useFormatters';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme';
import type { ManualOrder } from '../hooks/useManualOrder';
import type { DraftLine } from '../utils/orderDraft';

interface CartLineRowProps {
  manualOrder: ManualOrder;
  line: DraftLine;
  lineIndex: number;
  /** Undefined if the item has been deleted. */
  item: MenuItem | undefined;
  onEditLine(item: MenuItem, line: DraftLine): void;
}

function CartLineRow({ manualOrder, line, lineIndex, item, onEditLine }: CartLineRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { draft, quoteError, updateDraft } = manualOrder;
  const { name } = item ?? line;
  const choiceNames = item ? getSelectedChoices(item, line.choiceIds).map((choice) => choice.name) : [];
  const editLine = (): void => item && onEditLine(item, line);
  const setQuantity = (quantity: number): void =>
    updateDraft({ lines: setLineQuantity(draft.lines, lineIndex, quantity) });
  return (
    <Column gap="sm" style={styles.line}>
      <Row>
        <Touchable
          accessibilityHint={t('manualOrder.editLine', { name })}
          disabled={!item}
          style={styles.summary}
          onPress={editLine}
        >
          <AppText variant="bodyStrong">{name}</AppText>
          {choiceNames.length > 0 && (
            <AppText variant="detail" color="textSecondary">
              {choiceNames.join(', ')}
            </AppText>
          )}
          {line.note !== '' && (
            <AppText variant="label" color="warning">
              {line.note}
            </AppText>
          )}
          {item && (
            <Row>
              <AppText variant="label" color="primary">
                {formatMoney(estimateUnitPrice(item, line.choiceIds) * line.quantity)}
              </AppText>
              <Icon name="pencil-outline" size={16} color="textMuted" />
            </Row>
          )}
        </Touchable>
        <Stepper name={name} value={line.quantity} min={0} max={MAX_QUANTITY} onChange={setQuantity} />
      </Row>
      {hasErrorCode(quoteError, 'LINES_UNAVAILABLE') && quoteError.details.lineIndexes.includes(lineIndex) && (
        <Banner
          icon="cancel"
          tone="error"
          message={t('manualOrder.lineUnavailable')}
          action={{ label: t('common.remove'), onPress: () => setQuantity(0) }}
        />
      )}
      {hasErrorCode(quoteError, 'OPTION_SELECTION_INVALID') && quoteError.details.lineIndex === lineIndex && (
        <Banner
          icon="tune-variant"
          tone="error"
          message={t('manualOrder.lineOptionsChanged')}
          action={{ label: t('common.edit'), onPress: editLine }}
        />
      )}
    </Column>
  );
}

interface CartLinesProps extends Pick<CartLineRowProps, 'manualOrder' | 'onEditLine'> {
  items: MenuItem[];
}

export function CartLines({ items, ...rowProps }: CartLinesProps): ReactNode {
  return (
    <ListCard>
      {rowProps.manualOrder.draft.lines.map((line, lineIndex) => (
        <CartLineRow
          key={getLineKey(line)}
          line={line}
          lineIndex={lineIndex}
          item={items.find(({ id }) => id === line.itemId)}
          {...rowProps}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.md },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

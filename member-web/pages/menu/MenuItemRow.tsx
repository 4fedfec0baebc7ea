import { mdiPlus } from '@mdi/js';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/common/api/memberApi.generated';
import { Icon } from '../../components/Icon';
import { ItemPhoto } from '../../components/ItemPhoto';
import { Pill } from '../../components/Pill';
import { useFormatters } from '../../hooks/useFormatters';
import styles from './MenuItemRow.module.css';

interface MenuItemRowProps {
  item: MenuItem;
  cartQuantity: number;
  onOpen(itemId: string): void;
}

export const MenuItemRow = memo(function MenuItemRow({ item, cartQuantity, onOpen }: MenuItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <li id={item.id} className={styles.row}>
      <button type="button" disabled={item.soldOut} onClick={() => onOpen(item.id)}>
        <span className={styles.text}>
          <span className={styles.name}>{item.name}</span>
          {item.description && <span className={styles.description}>{item.description}</span>}
          {item.soldOut ? (
            <Pill label={t('menu.soldOut')} />
          ) : (
            <span className={styles.price}>{formatMoney(item.price)}</span>
          )}
        </span>
        <span className={styles.media}>
          <ItemPhoto item={item} size={88} />
          {cartQuantity > 0 && (
            // A new key restarts the animation.
            <span
              key={cartQuantity}
              role="img"
              aria-label={t('menu.inCart', { quantity: cartQuantity })}
              className={styles.quantityBadge}
            >
              {cartQuantity}
            </span>
          )}
          {cartQuantity === 0 && !item.soldOut && (
            <span className={styles.addBadge}>
              <Icon path={mdiPlus} size={20} />
            </span>
          )}
        </span>
      </button>
    </li>
  );
});

import type { ReactNode } from 'react';
import type { MenuItem } from '@/common/api/memberApi.generated';
import styles from './ItemPhoto.module.css';

/** A square thumbnail. It is decorative, because the item's name is always next to it. */
export function ItemPhoto({ item, size }: { item: MenuItem | undefined; size: number }): ReactNode {
  return (
    item?.photo && (
      <img
        className={styles.photo}
        data-sold-out={item.soldOut}
        loading="lazy"
        decoding="async"
        width={size}
        height={size}
        src={item.photo.thumbnailPath}
        alt=""
      />
    )
  );
}

import { mdiStorefrontOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useStorefront } from '../hooks/useStorefront';
import { CallStoreLink } from './CallStoreLink';
import { ListRow } from './Card';
import { IconTile } from './Icon';

export function StoreContactRow(): ReactNode {
  const { name, address } = useStorefront();
  return (
    <ListRow
      leading={<IconTile path={mdiStorefrontOutline} />}
      title={name}
      subtitle={address}
      trailing={<CallStoreLink />}
    />
  );
}

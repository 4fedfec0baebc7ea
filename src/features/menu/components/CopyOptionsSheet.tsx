import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditableItem } from '@/common/api/staffApi.generated';
import { searchItems } from '@/common/searchItems';
import { Button } from '@/src/components/Button';
import { NoMatchingItems } from '@/src/components/feedback/NoMatchingItems';
import { SearchField } from '@/src/components/form/SearchField';
import { Icon } from '@/src/components/Icon';
import { ItemPhoto } from '@/src/components/ItemPhoto';
import { Column } from '@/src/components/layout/Column';
import { Sheet } from '@/src/components/layout/Sheet';
import { ListRow } from '@/src/components/ListRow';

// A sheet does not virtualize its content.
const PAGE_SIZE = 20;

interface CopyOptionsSheetProps {
  items: EditableItem[];
  onSelect(item: EditableItem): void;
  onClose(): void;
}

export function CopyOptionsSheet({ items, onSelect, onClose }: CopyOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const matchingItems = searchItems(items, searchText);
  return (
    <Sheet title={t('menu.options.copy')} onClose={onClose}>
      <SearchField label={t('menu.searchItems')} value={searchText} onChangeText={setSearchText} />
      <Column>
        {matchingItems.slice(0, rowCount).map((item) => (
          <ListRow
            key={item.id}
            title={item.name}
            subtitle={item.optionGroups.map(({ name }) => name).join(' · ')}
            leading={<ItemPhoto photo={item.photo} />}
            trailing={<Icon name="content-copy" size={20} color="primary" />}
            onPress={() => onSelect(item)}
          />
        ))}
        {matchingItems.length === 0 && <NoMatchingItems />}
        {matchingItems.length > rowCount && (
          <Button variant="text" label={t('common.showMore')} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
        )}
      </Column>
    </Sheet>
  );
}

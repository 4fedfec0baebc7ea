import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedList } from '@/common/api/paging';
import { Button } from './Button';

interface ShowMoreButtonProps {
  list: Pick<PagedList<unknown>, 'hasMore' | 'isLoadingMore' | 'loadMore'>;
}

export function ShowMoreButton({ list }: ShowMoreButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    list.hasMore && (
      <Button variant="text" label={t('common.showMore')} isLoading={list.isLoadingMore} onPress={list.loadMore} />
    )
  );
}

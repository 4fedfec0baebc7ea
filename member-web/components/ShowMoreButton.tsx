import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedList } from '@/common/api/paging';
import { Button } from './Button';

export function ShowMoreButton({ list }: { list: PagedList<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    list.hasMore && (
      <Button variant="text" label={t('common.showMore')} isLoading={list.isLoadingMore} onClick={list.loadMore} />
    )
  );
}

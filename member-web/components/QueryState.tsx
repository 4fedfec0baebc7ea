import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonVariant } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data?: Data; error?: unknown; refetch(): unknown };
  skeletonVariant?: SkeletonVariant;
  children(data: Data): ReactNode;
}

/** Renders a query's first load, its failure or its data. Loaded data stays through a failed refresh. */
export function QueryState<Data>({
  query: { data, error, refetch },
  skeletonVariant,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (data !== undefined) {
    return (
      <>
        <ErrorBanner error={error} />
        {children(data)}
      </>
    );
  }
  if (error) {
    return (
      <EmptyState
        icon={mdiAlertCircleOutline}
        tone="error"
        title={t('common.loadFailed')}
        message={getErrorMessage(error)}
        action={<Button label={t('common.tryAgain')} onClick={refetch} />}
      />
    );
  }
  return <Skeleton variant={skeletonVariant} />;
}

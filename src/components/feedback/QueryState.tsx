import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, isFinalRefusal } from '@/common/api/requestError';
import { useSubmit } from '../../hooks/useSubmit';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Banner } from './Banner';
import { BannerSlot } from './BannerSlot';
import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

export interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  refetch(): unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: SkeletonShape;
  children(data: Data): ReactNode;
}

/** Renders a query's first load, its failure or its data. Loaded data stays through a failed refresh, unless refused. */
export function QueryState<Data>({
  query: { data, error, refetch },
  skeleton = 'rows',
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const retry = useSubmit(async () => refetch());
  const retryAction = { label: t('common.tryAgain'), onPress: retry.submit };
  if (error && (data === undefined || isFinalRefusal(error))) {
    const icon = hasErrorCode(error, 'UNREACHABLE') ? 'cloud-off-outline' : 'alert-circle-outline';
    return (
      <EmptyState
        icon={icon}
        tone="error"
        title={t('common.loadFailed')}
        message={getErrorMessage(error)}
        action={{ ...retryAction, isLoading: retry.isSubmitting }}
      />
    );
  }
  if (data === undefined) {
    return <Skeleton shape={skeleton} />;
  }
  return (
    <>
      {error !== undefined && !hasErrorCode(error, 'UNREACHABLE') && (
        <BannerSlot>
          <Banner icon="alert-circle-outline" tone="error" message={getErrorMessage(error)} action={retryAction} />
        </BannerSlot>
      )}
      {children(data)}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/src/components/feedback/Banner';
import type { QueryResult } from '@/src/components/feedback/QueryState';
import { useTheme } from '@/src/theme';

interface InlineQueryStateProps<Data> {
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** A QueryState that fits inside a card. */
export function InlineQueryState<Data>({ query, children }: InlineQueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <Banner
      icon="alert-circle-outline"
      tone="error"
      message={t('common.loadFailed')}
      action={{ label: t('common.tryAgain'), onPress: query.refetch }}
    />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={tones.primary.color} />
  );
}

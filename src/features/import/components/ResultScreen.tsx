import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportResult } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import type { ImportKind } from '../utils/importApi';
import { TotalsCard } from './TotalsCard';

interface ResultScreenProps {
  kind: ImportKind;
  result: ImportResult;
  skippedRowCount: number;
}

export function ResultScreen({ kind, result, skippedRowCount }: ResultScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      footer={<Button grow={1} label={t(`imports.${kind}.showList`)} onPress={() => router.dismissTo(`/${kind}`)} />}
    >
      <ScrollContent>
        <EmptyState
          icon="check"
          tone="success"
          title={t('imports.resultTitle')}
          message={t(`imports.${kind}.resultMessage`)}
        />
        <TotalsCard kind={kind} totals={result} skippedRowCount={skippedRowCount} />
      </ScrollContent>
    </Screen>
  );
}

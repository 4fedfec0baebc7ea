import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { EmptyState } from './EmptyState';

export function ErrorBoundaryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().page}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crashTitle')}
        message={t('common.unknownError')}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));

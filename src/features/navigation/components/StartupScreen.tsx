import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import logo from '@/assets/images/splash-icon.png';
import { createStyles, useTheme } from '@/src/theme';

/** Continues the native splash screen, with a spinner, while the session loads. */
export function StartupScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.page}>
      <Image source={logo} accessibilityLabel="" style={styles.logo} />
      <ActivityIndicator aria-label={t('common.loading')} color={colors.onSignInPage} style={styles.spinner} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.signInPage },
  logo: { width: 112, height: 112 },
  spinner: { position: 'absolute', bottom: '25%' },
}));

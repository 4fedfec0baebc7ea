import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import logo from '@/assets/images/splash-icon.png';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/layout/Column';
import { KeyboardAvoidingPage } from '@/src/components/layout/KeyboardAvoidingPage';
import { useScrollToFocusedInput } from '@/src/hooks/useScrollToFocusedInput';
import { createStyles, radius, spacing } from '@/src/theme';

/** The page that the screens before the store share: the logo above one card. */
export function BrandPage({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollProps = useScrollToFocusedInput();
  return (
    <KeyboardAvoidingPage style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} {...scrollProps}>
          <Column align="center" gap="sm">
            <Image source={logo} accessibilityLabel="" style={styles.logo} />
            <AppText variant="display" color="onHeader">
              {t('common.appName')}
            </AppText>
            <AppText color="onSignInPage" align="center" style={styles.tagline}>
              {t('auth.tagline')}
            </AppText>
          </Column>
          <Card style={styles.card}>
            <Column>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              <AppText variant="detail" color="textSecondary">
                {message}
              </AppText>
            </Column>
            {children}
          </Card>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingPage>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.signInPage },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  logo: { width: 84, height: 84 },
  tagline: { marginHorizontal: -spacing.md },
  card: { padding: 20, borderRadius: radius.sheet },
}));

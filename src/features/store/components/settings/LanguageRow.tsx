import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/common/languages';
import { AppText } from '@/src/components/AppText';
import { showErrorToast } from '@/src/components/feedback/toast';
import { Icon } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { Sheet } from '@/src/components/layout/Sheet';
import { ListRow } from '@/src/components/ListRow';
import { Touchable } from '@/src/components/Touchable';
import { readLanguagePreference, setLanguagePreference } from '@/src/i18n';
import { spacing } from '@/src/theme';

/** Undefined follows the device. */
const PREFERENCES = [undefined, ...LANGUAGES];

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [preference, setPreference] = useState<Language>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    readLanguagePreference().then(setPreference, showErrorToast);
  }, []);

  function getLabel(language: Language | undefined): string {
    return language ? LANGUAGE_NAMES[language] : t('store.settings.deviceLanguage');
  }

  function selectLanguage(language: Language | undefined): void {
    setIsSheetOpen(false);
    setLanguagePreference(language).then(() => setPreference(language), showErrorToast);
  }

  return (
    <>
      <ListRow
        title={t('store.settings.language')}
        subtitle={getLabel(preference)}
        leading={<IconTile icon="translate" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('store.settings.language')} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup">
            {PREFERENCES.map((language) => {
              const isSelected = language === preference;
              return (
                <Touchable
                  key={language ?? 'device'}
                  role="radio"
                  aria-checked={isSelected}
                  style={styles.option}
                  onPress={() => selectLanguage(language)}
                >
                  <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    color={isSelected ? 'primary' : 'textMuted'}
                  />
                  <AppText grow variant={isSelected ? 'bodyStrong' : 'body'}>
                    {getLabel(language)}
                  </AppText>
                </Touchable>
              );
            })}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

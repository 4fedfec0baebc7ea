import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/common/languages';
import { showErrorToast } from '@/src/components/feedback/toast';
import { SelectionRow } from '@/src/components/form/SelectionRow';
import { IconTile } from '@/src/components/IconTile';
import { Sheet } from '@/src/components/layout/Sheet';
import { ListRow } from '@/src/components/ListRow';
import { readLanguagePreference, setLanguagePreference } from '@/src/i18n';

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
            {PREFERENCES.map((language) => (
              <SelectionRow
                key={language ?? 'device'}
                role="radio"
                title={getLabel(language)}
                isChecked={language === preference}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

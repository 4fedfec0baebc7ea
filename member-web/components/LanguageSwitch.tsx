import { mdiChevronDown, mdiTranslate } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage, LANGUAGE_NAMES, LANGUAGES } from '@/common/languages';
import { setLanguagePreference } from '../i18n';
import { Button } from './Button';
import { Icon } from './Icon';
import styles from './LanguageSwitch.module.css';
import { Sheet } from './Sheet';

/** The browser's own picker, shown as the language's name or, in a header, as a round icon. */
export function LanguageSwitch({ variant = 'text' }: { variant?: 'text' | 'header' }): ReactNode {
  const { t, i18n } = useTranslation();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const currentLanguage = getLanguage(i18n.language) ?? 'en';

  function changeLanguage(languageCode: string): void {
    setLanguagePreference(getLanguage(languageCode) ?? 'en').catch(() => setHasLoadFailed(true));
  }

  return (
    <>
      <span className={styles.languageSwitch} data-variant={variant}>
        {variant === 'text' && <span aria-hidden>{LANGUAGE_NAMES[currentLanguage]}</span>}
        <Icon path={variant === 'text' ? mdiChevronDown : mdiTranslate} />
        <select
          aria-label={t('common.language')}
          value={currentLanguage}
          onChange={(event) => changeLanguage(event.target.value)}
        >
          {LANGUAGES.map((language) => (
            <option key={language} value={language} lang={language}>
              {LANGUAGE_NAMES[language]}
            </option>
          ))}
        </select>
      </span>
      {hasLoadFailed && (
        <Sheet
          title={t('common.loadFailed')}
          footer={<Button label={t('common.tryAgain')} onClick={() => location.reload()} />}
          onClose={() => setHasLoadFailed(false)}
        >
          <p>{t('errors.UNREACHABLE')}</p>
        </Sheet>
      )}
    </>
  );
}

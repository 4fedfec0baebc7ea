import { mdiChefHat, mdiFullscreen, mdiLinkVariantOff, mdiRoomServiceOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';
import { useGetNumberDisplayQuery, type NumberDisplay } from '@/common/api/memberApi.generated';
import { isFinalRefusal } from '@/common/api/requestError';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { useStorefront } from '../../hooks/useStorefront';
import { storeSlug } from '../../state/storage';
import styles from './DisplayPage.module.css';
import { NumberPanel } from './NumberPanel';
import { useWakeLock } from './useWakeLock';

/** `numberDisplay` is undefined during the first load. */
function NumberPanels({ numberDisplay }: { numberDisplay: NumberDisplay | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <main className={styles.panels}>
      <NumberPanel
        status="preparing"
        icon={mdiChefHat}
        title={t('display.preparing')}
        emptyMessage={t('display.nonePreparing')}
        orderNumbers={numberDisplay?.preparingNumbers}
      />
      <NumberPanel
        status="ready"
        icon={mdiRoomServiceOutline}
        title={t('display.ready')}
        emptyMessage={t('display.noneReady')}
        orderNumbers={numberDisplay?.readyNumbers}
      />
    </main>
  );
}

function DisplayContent(): ReactNode {
  const { t } = useTranslation();
  const { displayToken = '' } = useParams();
  const query = useGetNumberDisplayQuery({ storeSlug, displayToken }, { pollingInterval: POLLING_INTERVAL_MS });
  if (isFinalRefusal(query.error)) {
    return (
      <main className={styles.fallback}>
        <EmptyState
          icon={mdiLinkVariantOff}
          tone="neutral"
          title={t('display.invalidLinkTitle')}
          message={t('display.invalidLinkMessage')}
        />
      </main>
    );
  }
  if (!query.data && query.error) {
    return (
      <main className={styles.fallback}>
        <QueryState query={query}>{() => null}</QueryState>
      </main>
    );
  }
  return (
    <>
      {query.error && (
        <p role="status" className={styles.offlineBanner}>
          {t('display.reconnecting')}
        </p>
      )}
      <NumberPanels numberDisplay={query.data} />
    </>
  );
}

export default function DisplayPage(): ReactNode {
  const { t } = useTranslation();
  const storefront = useStorefront();
  useWakeLock();
  return (
    <div className={styles.page}>
      <header className={styles.header}>
        <h1>{storefront.name}</h1>
        {document.fullscreenEnabled && (
          <IconButton
            variant="header"
            icon={mdiFullscreen}
            label={t('display.fullScreen')}
            onClick={() => document.documentElement.requestFullscreen()}
          />
        )}
      </header>
      <DisplayContent />
    </div>
  );
}

import { create as createQrCode } from 'qrcode';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { accountApi } from './accountApi';
import styles from './MemberCodeSheet.module.css';

const QUIET_ZONE_MODULE_COUNT = 4;
const EXPIRY_CHECK_INTERVAL_MS = 2000;
const RENEWAL_MARGIN_SECONDS = 10;

function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { size, data } = createQrCode(text).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
  const origin = -QUIET_ZONE_MODULE_COUNT;
  const sideLength = size + 2 * QUIET_ZONE_MODULE_COUNT;
  return (
    <svg
      role="img"
      aria-label={label}
      className={styles.qrCode}
      viewBox={`${origin} ${origin} ${sideLength} ${sideLength}`}
      shapeRendering="crispEdges"
    >
      <path d={path} />
    </svg>
  );
}

export function MemberCodeSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  // A refetch would replace the code while staff are typing it.
  const { data, error, fulfilledTimeStamp, isFetching, refetch } = accountApi.useGetFreshMemberCodeQuery(undefined, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const renewAt =
    data && fulfilledTimeStamp && fulfilledTimeStamp + (data.lifetimeSeconds - RENEWAL_MARGIN_SECONDS) * 1000;

  useEffect(() => {
    // Timers are suspended while the screen is off, so one long timeout would fire after the code has expired.
    const intervalId = setInterval(() => {
      if (renewAt && Date.now() >= renewAt) {
        void refetch();
      }
    }, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [renewAt, refetch]);

  return (
    <Sheet title={t('account.code.title')} onClose={onClose}>
      <p>{t('account.code.message')}</p>
      {error ? (
        <>
          <ErrorBanner error={error} />
          <Button label={t('common.tryAgain')} isLoading={isFetching} onClick={refetch} />
        </>
      ) : (
        <div className={styles.content} aria-busy={!data}>
          <div className={styles.frame}>{data && <QrCode text={data.code} label={t('account.code.imageLabel')} />}</div>
          <output translate="no" className={styles.code}>
            {data?.code.replace(/^.{4}/, '$& ')}
          </output>
          <p className={styles.renewal}>{t('account.code.renewal')}</p>
        </div>
      )}
    </Sheet>
  );
}

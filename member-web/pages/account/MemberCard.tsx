import { mdiChevronRight, mdiQrcode, mdiStar } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberAccount } from '@/common/api/memberApi.generated';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../hooks/useFormatters';
import styles from './MemberCard.module.css';
import { MemberCodeSheet } from './MemberCodeSheet';
import { BalanceHistorySheet, PointHistorySheet } from './TransactionHistorySheets';

function Metric({ label, value, onClick }: { label: string; value: string; onClick?(): void }): ReactNode {
  const content = (
    <>
      <span className={styles.value}>{value}</span>
      <span className={styles.caption}>
        {label}
        {onClick && <Icon path={mdiChevronRight} size={18} />}
      </span>
    </>
  );
  return onClick ? (
    <button type="button" aria-haspopup="dialog" className={styles.metric} onClick={onClick}>
      {content}
    </button>
  ) : (
    <p className={styles.metric}>{content}</p>
  );
}

export function MemberCard({ account }: { account: MemberAccount }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber, getLocalDate } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'code' | 'points' | 'balance'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { points, balance, registeredAt } = account;
  return (
    <>
      <section aria-label={t('account.memberCard')} className={styles.card}>
        <span className={styles.watermark}>
          <Icon path={mdiStar} size={180} />
        </span>
        <div className={styles.identity}>
          <div>
            <h2>{account.name}</h2>
            <p className={styles.caption}>
              {registeredAt === null
                ? t('account.signedIn', { digits: account.phone.slice(-4) })
                : t('account.memberSince', {
                    date: formatDate(getLocalDate(registeredAt), { year: 'numeric', month: 'long' }),
                  })}
            </p>
          </div>
          <button
            type="button"
            aria-label={t('account.code.title')}
            className={styles.codeButton}
            onClick={() => setOpenSheet('code')}
          >
            <Icon path={mdiQrcode} size={28} />
          </button>
        </div>
        {points !== null && (
          <div className={styles.metrics}>
            <Metric
              label={t('account.points')}
              value={formatNumber(points)}
              onClick={account.isVerified ? () => setOpenSheet('points') : undefined}
            />
            {balance !== null && (
              <Metric
                label={t('account.balance')}
                value={formatMoney(balance)}
                onClick={() => setOpenSheet('balance')}
              />
            )}
          </div>
        )}
      </section>
      {openSheet === 'code' && <MemberCodeSheet onClose={closeSheet} />}
      {openSheet === 'points' && <PointHistorySheet onClose={closeSheet} />}
      {openSheet === 'balance' && <BalanceHistorySheet onClose={closeSheet} />}
    </>
  );
}

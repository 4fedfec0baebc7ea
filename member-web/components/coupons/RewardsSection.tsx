import { mdiChevronRight, mdiGiftOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRewardCatalogQuery } from '@/common/api/memberApi.generated';
import { formatCouponValue } from '@/common/coupons';
import { POLLING_OPTIONS } from '../../hooks/pollingOptions';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon } from '../Icon';
import styles from './RewardsSection.module.css';
import { RewardsSheet } from './RewardsSheet';

/** Renders nothing unless the store offers rewards and this device may see points. */
export function RewardsSection(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { data: catalog } = useGetRewardCatalogQuery(undefined, POLLING_OPTIONS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!catalog || catalog.points === null || catalog.rewards.length === 0) {
    return null;
  }
  const { points, rewards } = catalog;
  const nextReward = rewards.find((reward) => reward.pointsCost > points);
  const affordableCount = rewards.filter((reward) => reward.pointsCost <= points).length;
  const progress = nextReward ? points / nextReward.pointsCost : 1;
  return (
    <>
      <button type="button" aria-haspopup="dialog" className={styles.card} onClick={() => setIsSheetOpen(true)}>
        <span className={styles.summary}>
          {nextReward
            ? t('coupons.rewards.pointsToNext', { count: nextReward.pointsCost - points })
            : t('coupons.rewards.allAffordable')}
          {nextReward && <strong>{t('coupons.discount', { value: formatCouponValue(nextReward, formatters) })}</strong>}
        </span>
        <span className={styles.track}>
          <span style={{ width: `${progress * 100}%` }} />
        </span>
        {affordableCount > 0 && (
          <span className={styles.callToAction}>
            <Icon path={mdiGiftOutline} size={18} />
            <span>{t('coupons.rewards.affordableCount', { count: affordableCount })}</span>
            <Icon path={mdiChevronRight} size={20} />
          </span>
        )}
      </button>
      {isSheetOpen && <RewardsSheet {...catalog} points={points} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

import { mdiLockOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRedeemRewardMutation, type Reward, type RewardCatalog } from '@/common/api/memberApi.generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubmit } from '../../hooks/useSubmit';
import { Banner, ErrorBanner, SuccessBanner } from '../Banner';
import { Button } from '../Button';
import { ListRow } from '../Card';
import { Pill } from '../Pill';
import { SetMemberPinSheet } from '../SetMemberPinSheet';
import { Sheet } from '../Sheet';
import { CouponValueTile } from './CouponValueTile';

interface RewardsSheetProps extends RewardCatalog {
  points: number;
  onClose(): void;
}

function RewardRow({ reward, trailing }: { reward: Reward; trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const terms = [
    t('coupons.rewards.points', { count: reward.pointsCost }),
    reward.minSpend > 0 && t('coupons.rewards.minSpend', { minSpend: formatShortMoney(reward.minSpend) }),
    t('coupons.rewards.validDays', { count: reward.validDays }),
  ];
  return (
    <ListRow
      leading={<CouponValueTile coupon={reward} />}
      title={reward.title}
      subtitle={terms.filter(Boolean).join(' · ')}
      trailing={trailing}
    />
  );
}

export function RewardsSheet({ points, rewards, redemptionAccess, onClose }: RewardsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [redeemReward, { data: redeemedCoupon, originalArgs }] = useRedeemRewardMutation();
  const [selectedRewardId, setSelectedRewardId] = useState<string>();
  const [isSettingMemberPin, setIsSettingMemberPin] = useState(false);
  const selectedReward = rewards.find((reward) => reward.id === selectedRewardId);
  const redemption = useSubmit(async (idempotencyHeader, { id, pointsCost }: Reward) => {
    await redeemReward({
      ...idempotencyHeader,
      couponTemplateId: id,
      body: { expectedPointsCost: pointsCost },
    }).unwrap();
    setSelectedRewardId(undefined);
  });

  function renderAction(reward: Reward): ReactNode {
    if (reward.pointsCost > points) {
      return <Pill label={t('coupons.rewards.missingPoints', { points: reward.pointsCost - points })} />;
    }
    return (
      <Button
        variant="text"
        label={t('coupons.rewards.redeem')}
        aria-label={t('coupons.rewards.redeemReward', { title: reward.title })}
        disabled={redemptionAccess !== 'allowed'}
        onClick={() => setSelectedRewardId(reward.id)}
      />
    );
  }

  if (isSettingMemberPin) {
    return <SetMemberPinSheet onClose={() => setIsSettingMemberPin(false)} />;
  }
  if (selectedReward) {
    return (
      <Sheet
        title={t('coupons.rewards.title')}
        onClose={onClose}
        footer={
          <>
            <Button variant="neutral" label={t('common.back')} onClick={() => setSelectedRewardId(undefined)} />
            <Button
              label={t('coupons.rewards.confirm', { count: selectedReward.pointsCost })}
              isLoading={redemption.isSubmitting}
              onClick={() => redemption.submit(selectedReward)}
            />
          </>
        }
      >
        <RewardRow reward={selectedReward} />
        <p>{t('coupons.rewards.confirmMessage')}</p>
        {originalArgs?.couponTemplateId === selectedReward.id && <ErrorBanner error={redemption.error} />}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('coupons.rewards.title')}
      footer={
        redemptionAccess === 'member_pin_required' && (
          <Button label={t('account.memberPin.set')} onClick={() => setIsSettingMemberPin(true)} />
        )
      }
      onClose={onClose}
    >
      <p>{t('coupons.rewards.balance', { count: points })}</p>
      {redemptionAccess !== 'allowed' && (
        <Banner icon={mdiLockOutline}>{t(`coupons.rewards.${redemptionAccess}`)}</Banner>
      )}
      {redeemedCoupon && (
        <SuccessBanner>{t('coupons.rewards.redeemed', { title: redeemedCoupon.title })}</SuccessBanner>
      )}
      <div>
        {rewards.map((reward) => (
          <RewardRow key={reward.id} reward={reward} trailing={renderAction(reward)} />
        ))}
      </div>
    </Sheet>
  );
}

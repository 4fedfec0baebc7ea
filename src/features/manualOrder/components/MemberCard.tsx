import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListCouponsOfMemberQuery, type Coupon, type MenuItem } from '@/common/api/staffApi.generated';
import { estimateSubtotal } from '@/common/cart';
import { formatCouponValue } from '@/common/coupons';
import { AppText } from '@/src/components/AppText';
import { Avatar } from '@/src/components/Avatar';
import { SelectionRow } from '@/src/components/form/SelectionRow';
import { IconButton } from '@/src/components/IconButton';
import { IconTile } from '@/src/components/IconTile';
import { ListCard } from '@/src/components/ListCard';
import { ListRow } from '@/src/components/ListRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import { spacing } from '@/src/theme';
import type { ManualOrder } from '../hooks/useManualOrder';
import { InlineQueryState } from './InlineQueryState';

interface CouponListProps {
  coupons: Coupon[];
  subtotal: number;
  selectedCouponId: string | undefined;
  onSelect(coupon: Coupon | undefined): void;
}

function CouponList({ coupons, subtotal, selectedCouponId, onSelect }: CouponListProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatShortMoney } = useFormatters();

  function describeCoupon({ type, value, minSpend }: Coupon): string {
    return subtotal < minSpend
      ? t('manualOrder.couponMinSpend', { amount: formatMoney(minSpend) })
      : t('manualOrder.couponDiscount', { discount: formatCouponValue({ type, value }, { formatShortMoney }) });
  }

  if (coupons.length === 0) {
    return (
      <AppText variant="detail" color="textSecondary">
        {t('manualOrder.noCoupons')}
      </AppText>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('common.coupon')}>
      <SelectionRow
        role="radio"
        title={t('manualOrder.noCoupon')}
        isChecked={selectedCouponId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {coupons.map((coupon) => (
        <SelectionRow
          key={coupon.id}
          role="radio"
          title={coupon.title}
          subtitle={describeCoupon(coupon)}
          isChecked={coupon.id === selectedCouponId}
          disabled={subtotal < coupon.minSpend}
          onPress={() => onSelect(coupon)}
        />
      ))}
    </View>
  );
}

function MemberCoupons({ memberId, ...listProps }: Omit<CouponListProps, 'coupons'> & { memberId: string }): ReactNode {
  return (
    <View style={styles.coupons}>
      <InlineQueryState query={useListCouponsOfMemberQuery({ memberId })}>
        {(coupons) => <CouponList coupons={coupons.filter(({ status }) => status === 'issued')} {...listProps} />}
      </InlineQueryState>
    </View>
  );
}

interface MemberCardProps {
  manualOrder: ManualOrder;
  items: MenuItem[];
  onFindMember(): void;
}

export function MemberCard({ manualOrder: { draft, updateDraft }, items, onFindMember }: MemberCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { member } = draft;
  if (!member) {
    return (
      <ListCard>
        <ListRow
          title={t('manualOrder.linkMember')}
          subtitle={t('manualOrder.linkMemberHint')}
          leading={<IconTile icon="account-search-outline" />}
          onPress={onFindMember}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <ListRow
        title={member.name}
        subtitle={`${formatPhone(member.phone)} · ${t('common.points', { count: member.points })}`}
        leading={<Avatar name={member.name} />}
        trailing={
          <IconButton
            icon="close"
            label={t('manualOrder.removeMember')}
            onPress={() => updateDraft({ member: undefined, coupon: undefined })}
          />
        }
      />
      <MemberCoupons
        key={member.id}
        memberId={member.id}
        subtotal={estimateSubtotal(draft.lines, items)}
        selectedCouponId={draft.coupon?.id}
        onSelect={(coupon) => updateDraft({ coupon })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ coupons: { paddingVertical: spacing.sm } });

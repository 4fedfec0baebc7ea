import type { Executor } from '../../database/connection.js';
import type { StoreRow } from '../../database/schema/index.js';
import type { DateRange } from '../../domain/period.js';
import { sumBy } from '../../domain/sumBy.js';
import { countNewMembers, listBalanceGroups, listCouponRedemptions, type BalanceGroup } from './reports.repository.js';
import type { Report, ReportTotals } from './reports.schemas.js';

type MemberSections = Pick<ReportTotals, 'newMemberCount'> & Pick<Report, 'couponRedemptions' | 'balances'>;

function summarizeBalances(groups: BalanceGroup[]): Report['balances'] {
  function sumKinds(...kinds: BalanceGroup['kind'][]): number {
    const matchingGroups = groups.filter(({ kind }) => kinds.includes(kind));
    return sumBy(matchingGroups, 'amountInRange');
  }

  const closing = sumBy(groups, 'amountUntilEnd');
  return {
    opening: closing - sumBy(groups, 'amountInRange'),
    topUps: sumKinds('top_up', 'top_up_void'),
    bonuses: sumKinds('bonus', 'bonus_void', 'bonus_forfeit'),
    payments: sumKinds('payment', 'refund'),
    payouts: sumKinds('payout'),
    adjustments: sumKinds('adjustment', 'opening'),
    closing,
  };
}

export async function getMemberSections(
  executor: Executor,
  store: StoreRow,
  range: DateRange,
): Promise<MemberSections> {
  return {
    newMemberCount: await countNewMembers(executor, store.id, range),
    couponRedemptions: await listCouponRedemptions(executor, store.id, range),
    balances: summarizeBalances(await listBalanceGroups(executor, store, range)),
  };
}

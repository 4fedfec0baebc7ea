import type { AppContext } from '../../context.js';
import type { RuleSegment } from '../../domain/marketing.js';
import type { StaffCaller } from '../../http/callers.js';
import type { SegmentCounts } from './coupons.schemas.js';
import { buildSegmentCondition, countStoreMembers } from './segments.repository.js';

export async function getSegmentCounts(
  { database, clock }: AppContext,
  { store }: StaffCaller,
): Promise<SegmentCounts> {
  const countSegment = (segment: RuleSegment): Promise<number> =>
    countStoreMembers(database, store.id, buildSegmentCondition(database, store, segment, clock.now()));
  const [allCount, newCount, frequentCount, inactiveCount] = await Promise.all([
    countSegment('all'),
    countSegment('new'),
    countSegment('frequent'),
    countSegment('inactive'),
  ]);
  return { all: allCount, new: newCount, frequent: frequentCount, inactive: inactiveCount };
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useMembership } from '@/src/hooks/useMembership';
import type { LocalOrder } from '@/src/hooks/useOrders';
import type { Tone } from '@/src/theme';
import { getBoardGroup, OPEN_BOARD_GROUPS, type OpenBoardGroup } from '../utils/boardGroups';
import { OrderCard } from './OrderCard';
import type { OrderSheetRequest } from './OrderSheets';

const MINUTE_MS = 60_000;
const WIDE_COLUMNS: OpenBoardGroup[][] = [['new', 'scheduled'], ['preparing'], ['ready', 'outForDelivery', 'unpaid']];
const GROUP_TONES: Record<OpenBoardGroup, Tone> = {
  new: 'warning',
  scheduled: 'primary',
  preparing: 'primary',
  ready: 'ready',
  outForDelivery: 'delivery',
  unpaid: 'warning',
};

export function BoardColumns({
  orders,
  onOpenSheet,
}: {
  orders: LocalOrder[];
  onOpenSheet(request: OrderSheetRequest): void;
}): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const preparationHorizon = useCurrentTime(MINUTE_MS) + store.preparationMinutes * MINUTE_MS;
  const columns = useIsWide() ? WIDE_COLUMNS : [OPEN_BOARD_GROUPS];

  function renderGroup(group: OpenBoardGroup): ReactNode {
    const groupOrders = orders.filter((order) => getBoardGroup(order, preparationHorizon) === group);
    return (
      groupOrders.length > 0 && (
        <Column key={group} gap="md">
          <SectionTitle title={t(`orders.groups.${group}`)} count={groupOrders.length} tone={GROUP_TONES[group]} />
          {groupOrders.map((order) => (
            <OrderCard key={order.id} order={order} onOpenSheet={onOpenSheet} />
          ))}
        </Column>
      )
    );
  }

  return (
    <Row gap="lg" align="flex-start">
      {columns.map((groups) => (
        <Column key={groups[0]} grow gap="md">
          {groups.map(renderGroup)}
        </Column>
      ))}
    </Row>
  );
}

import { useState, type ReactNode, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/layout/Column';
import { SCROLL_END_PADDING, useRefreshControl } from '@/src/components/layout/ScrollContent';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { OrderRow } from '@/src/components/orders/OrderRow';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { useMembership } from '@/src/hooks/useMembership';
import type { LocalOrder } from '@/src/hooks/useOrders';
import { createStyles, radius, spacing } from '@/src/theme';
import { motion } from '@/src/theme/motion';
import { isClosed } from '../utils/boardGroups';
import {
  BOARD_SECTIONS,
  getColumnSections,
  listClosedRows,
  listSectionRows,
  listTableBillRows,
  type BoardRow,
  type BoardSection,
} from '../utils/boardRows';
import { ClosedOrdersSummary } from './ClosedOrdersSummary';
import type { OrderHandlers } from './OrderButtons';
import { OrderCard } from './OrderCard';
import { TableBillsLink } from './TableBillsLink';

const MINUTE_MS = 60_000;

interface BoardListProps {
  rows: BoardRow[];
  header: ReactElement | null;
  renderRow(row: BoardRow): ReactElement;
  onRefresh(): unknown;
}

/** Not a FlashList: a recycled cell cannot animate its card from one section to another. */
function BoardList({ rows, header, renderRow, onRefresh }: BoardListProps): ReactNode {
  const styles = useStyles();
  return (
    <Column grow>
      <Animated.FlatList
        data={rows}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        ListHeaderComponent={header}
        initialNumToRender={8}
        windowSize={7}
        removeClippedSubviews={false}
        itemLayoutAnimation={motion.move}
        skipEnteringExitingAnimations
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={styles.listContent}
      />
    </Column>
  );
}

interface BoardColumnsProps extends OrderHandlers {
  orders: LocalOrder[];
  /** Shown in the one-column layout when no order is open. */
  emptyState: ReactElement;
  onRefresh(): unknown;
}

export function BoardColumns({ orders, emptyState, onRefresh, onOpenSheet, onAdvance }: BoardColumnsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store } = useMembership();
  const [isClosedExpanded, setIsClosedExpanded] = useState(false);
  const preparationHorizon = useCurrentTime(MINUTE_MS) + store.preparationMinutes * MINUTE_MS;
  const columns = getColumnSections(useWindowDimensions().width);
  const isSingleColumn = columns.length === 1;

  function listColumnRows(sections: BoardSection[], columnIndex: number): BoardRow[] {
    const rows = sections.flatMap((section) =>
      listSectionRows(section, orders, {
        preparationHorizon,
        isShownWhenEmpty: !isSingleColumn && section !== 'unpaid',
      }),
    );
    return columnIndex === columns.length - 1
      ? [...rows, ...listTableBillRows(orders), ...listClosedRows(orders, isClosedExpanded)]
      : rows;
  }

  function renderRow(row: BoardRow): ReactElement {
    switch (row.type) {
      case 'heading':
        return (
          <SectionTitle
            title={t(`orders.sections.${row.section}`)}
            count={row.orderCount}
            tone={BOARD_SECTIONS[row.section].tone}
          />
        );
      case 'openOrder':
        return (
          <Animated.View entering={motion.fadeIn}>
            <OrderCard order={row.order} onOpenSheet={onOpenSheet} onAdvance={onAdvance} />
          </Animated.View>
        );
      case 'placeholder':
        return (
          <View style={styles.placeholder}>
            <AppText variant="detail" color="textSecondary" align="center">
              {t('orders.emptySection')}
            </AppText>
          </View>
        );
      case 'tableBills':
        return <TableBillsLink bills={row.bills} />;
      case 'closedSummary':
        return <ClosedOrdersSummary orders={row.orders} isExpanded={isClosedExpanded} onChange={setIsClosedExpanded} />;
      case 'closedOrder':
        return (
          <Card style={styles.closedOrder}>
            <OrderRow order={row.order} />
          </Card>
        );
    }
  }

  return (
    <View style={styles.columns}>
      {columns.map((sections, columnIndex) => (
        <BoardList
          key={sections.join()}
          rows={listColumnRows(sections, columnIndex)}
          header={isSingleColumn && orders.every(isClosed) ? emptyState : null}
          renderRow={renderRow}
          onRefresh={onRefresh}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row', paddingHorizontal: spacing.sm },
  listContent: { paddingHorizontal: spacing.sm, paddingBottom: SCROLL_END_PADDING },
  row: { paddingTop: spacing.md },
  placeholder: {
    padding: spacing.xxl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
  },
  closedOrder: { paddingVertical: 0 },
}));

import { formatOrderNumber } from '@/common/formatters';
import type { PendingAction } from '../services/offline/pendingAction';
import { getErrorMessage } from './getErrorMessage';
import { i18n } from './index';

const MAX_LINE_COUNT = 3;

function describeRefusal({ payload, refusal }: PendingAction): string {
  const reason = getErrorMessage(refusal);
  if (payload.type === 'ledgerEntry') {
    return i18n.t('sync.refusals.ledgerEntry', { reason });
  }
  // The queue reports a refused bill as its orders' payments, so a bill needs no text of its own.
  if (payload.type === 'tableBill') {
    return reason;
  }
  const number = formatOrderNumber(payload.orderNumber);
  if (refusal?.code === 'ORDER_STATUS_CONFLICT') {
    const status = i18n.t(`common.orderStatuses.${refusal.details.order.status}`);
    return i18n.t('sync.refusals.conflict', { number, status });
  }
  return i18n.t(`sync.refusals.${payload.type}`, { number, reason });
}

/** Explains the queued actions that the server refused, one on each line. */
export function getRefusalMessage(refusedActions: PendingAction[]): string {
  const lines = [...new Set(refusedActions.map(describeRefusal))];
  const omittedCount = lines.length - MAX_LINE_COUNT;
  const summaryLines = omittedCount > 0 ? [i18n.t('sync.refusals.more', { count: omittedCount })] : [];
  return [...lines.slice(0, MAX_LINE_COUNT), ...summaryLines].join('\n');
}

import { mdiBullhornOutline, mdiCalendarClockOutline, mdiReceiptTextOutline, mdiTicketPercentOutline } from '@mdi/js';
import type { TFunction } from 'i18next';
import type { NotificationContent } from '@/common/api/memberApi.generated';
import { formatOrderNumber, type Formatters } from '@/common/formatters';
import type { Tone } from '../../components/Icon';
import { RESERVATION_APPEARANCE } from '../../components/reservations/reservationAppearance';

interface NotificationDescription {
  icon: string;
  tone: Tone;
  title: string;
  detail: string;
  /** The page that the notification opens. */
  path?: string;
}

export function describeNotification(
  content: NotificationContent,
  t: TFunction,
  { formatDate, formatDateTime, getLocalDate }: Formatters,
): NotificationDescription {
  switch (content.type) {
    case 'announcement':
      return { icon: mdiBullhornOutline, tone: 'warning', title: t('inbox.announcement'), detail: content.text };
    case 'coupon_issued':
    case 'coupon_expiring': {
      // expiresAt is exclusive: it is the first instant after the last valid date.
      const date = formatDate(getLocalDate(Date.parse(content.expiresAt) - 1));
      return {
        icon: mdiTicketPercentOutline,
        tone: content.type === 'coupon_issued' ? 'primary' : 'warning',
        title: t(`inbox.${content.type}`),
        detail: t('inbox.couponDetail', { title: content.title, date }),
        path: '/account',
      };
    }
    case 'order_status':
      return {
        icon: mdiReceiptTextOutline,
        tone: content.status === 'rejected' ? 'error' : 'ready',
        title: t(`inbox.orderStatuses.${content.status}`),
        detail: t('inbox.order', { number: formatOrderNumber(content.number) }),
        path: `/orders/${content.orderId}`,
      };
    case 'reservation_status':
    case 'reservation_reminder': {
      const detail = `${formatDateTime(content.startsAt)} · ${t('reservations.guests', { count: content.partySize })}`;
      return content.type === 'reservation_status'
        ? {
            ...RESERVATION_APPEARANCE[content.status],
            title: t(`inbox.reservationStatuses.${content.status}`),
            detail,
            path: '/book',
          }
        : { icon: mdiCalendarClockOutline, tone: 'info', title: t('inbox.reservationReminder'), detail, path: '/book' };
    }
  }
}

import {
  mdiCalendarCheckOutline,
  mdiCalendarClockOutline,
  mdiCalendarRemoveOutline,
  mdiSilverwareForkKnife,
} from '@mdi/js';
import type { ReservationStatus } from '@/common/api/memberApi.generated';
import type { Tone } from '../Icon';

export const RESERVATION_APPEARANCE: Record<ReservationStatus, { icon: string; tone: Tone }> = {
  pending: { icon: mdiCalendarClockOutline, tone: 'warning' },
  confirmed: { icon: mdiCalendarCheckOutline, tone: 'info' },
  seated: { icon: mdiSilverwareForkKnife, tone: 'primary' },
  declined: { icon: mdiCalendarRemoveOutline, tone: 'error' },
  no_show: { icon: mdiCalendarRemoveOutline, tone: 'neutral' },
  cancelled: { icon: mdiCalendarRemoveOutline, tone: 'neutral' },
};

import type { OrderMode, OrderStatus, PaymentMethod } from '@/common/api/staffApi.generated';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

export const STATUS_APPEARANCE: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'bell-ring-outline' },
  accepted: { tone: 'primary', icon: 'chef-hat' },
  ready: { tone: 'ready', icon: 'room-service-outline' },
  out_for_delivery: { tone: 'delivery', icon: 'moped-outline' },
  completed: { tone: 'success', icon: 'check-all' },
  cancelled: { tone: 'neutral', icon: 'close' },
  rejected: { tone: 'error', icon: 'cancel' },
  written_off: { tone: 'neutral', icon: 'cash-remove' },
};

export const MODE_ICONS: Record<OrderMode, IconName> = {
  pickup: 'shopping-outline',
  delivery: 'moped-outline',
  dine_in: 'silverware-fork-knife',
};

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  balance: 'wallet-outline',
};

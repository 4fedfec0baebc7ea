import type { AutomationTrigger, CouponTemplate, MemberSegment } from '@/common/api/staffApi.generated';
import type { IconName } from '@/src/components/Icon';
import type { Tone } from '@/src/theme';

export const TRIGGER_APPEARANCE: Record<AutomationTrigger, { icon: IconName; tone: Tone }> = {
  joined: { icon: 'hand-wave-outline', tone: 'success' },
  birthday: { icon: 'cake-variant-outline', tone: 'ready' },
  inactive: { icon: 'account-clock-outline', tone: 'delivery' },
};

export const SEGMENT_ICONS: Record<MemberSegment, IconName> = {
  all: 'account-group-outline',
  new: 'account-plus-outline',
  frequent: 'account-star-outline',
  inactive: 'account-clock-outline',
  selected: 'account-check-outline',
};

export function getTemplateTone({ automationTriggers: [trigger], pointsCost }: CouponTemplate): Tone {
  if (trigger) {
    return TRIGGER_APPEARANCE[trigger].tone;
  }
  return pointsCost === null ? 'primary' : 'warning';
}

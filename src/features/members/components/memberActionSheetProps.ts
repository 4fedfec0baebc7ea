import type { MemberDetail } from '@/common/api/staffApi.generated';

export interface MemberActionSheetProps {
  member: MemberDetail;
  onClose(): void;
}

import type { MemberDeviceRow, MemberRow, RoleRow, StaffRow, StoreRow, UserRow } from '../database/schema/index.js';
import type { Permission } from '../domain/permissions.js';

/** An active staff member. */
export interface StaffCaller {
  staff: StaffRow;
  role: RoleRow;
  store: StoreRow;
}

/** A person signed in by email, who may not belong to a store yet. */
export interface UserCaller {
  user: Pick<UserRow, 'id' | 'email'>;
  tokenHash: string;
  staffCaller: StaffCaller | null;
}

export interface MemberCaller {
  member: MemberRow;
  device: MemberDeviceRow;
  store: StoreRow;
}

/** `staff` admits any active staff member; a list admits those who hold at least one of its permissions. */
export type AccessRule = 'public' | 'user' | 'member' | 'staff' | readonly Permission[];

export type CallerOf<Rule extends AccessRule> = Rule extends 'public'
  ? null
  : Rule extends 'user'
    ? UserCaller
    : Rule extends 'member'
      ? MemberCaller
      : StaffCaller;

interface DeviceSession {
  device: { verified: boolean };
  member: { memberPinHash: string | null };
}

/** An unverified device sees points and uses coupons only while the member has no memberPin. */
export function canAccessRewards({ device, member }: DeviceSession): boolean {
  return device.verified || member.memberPinHash === null;
}

export const membersErrors = {
  BALANCE_INSUFFICIENT: { status: 409 },
  POINTS_INSUFFICIENT: { status: 409 },
  DEVICE_NOT_VERIFIED: { status: 403 },
};

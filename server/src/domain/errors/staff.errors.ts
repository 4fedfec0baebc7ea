export const staffErrors = {
  ROLE_EXCEEDS_CALLER: { status: 403 },
  OWNER_ROLE_IMMUTABLE: { status: 409 },
  LAST_OWNER: { status: 409 },
  ROLE_IN_USE: { status: 409 },
  ROLE_NAME_TAKEN: { status: 409 },
  INVITE_ALREADY_USED: { status: 409 },
  INVITE_INVALID: { status: 422 },
};

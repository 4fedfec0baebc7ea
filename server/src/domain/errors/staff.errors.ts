export const staffErrors = {};

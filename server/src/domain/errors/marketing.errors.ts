export const marketingErrors = {};

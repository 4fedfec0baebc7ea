export const reservationsErrors = {};

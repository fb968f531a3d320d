export const YEAR_ERROR_STATUSES = {};

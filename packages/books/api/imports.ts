export const IMPORT_ERROR_STATUSES = {};

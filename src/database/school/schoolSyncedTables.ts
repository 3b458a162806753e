export const schoolSyncedTables = {};

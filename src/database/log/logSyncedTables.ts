export const logSyncedTables = {};

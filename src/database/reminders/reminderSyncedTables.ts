export const reminderSyncedTables = {};

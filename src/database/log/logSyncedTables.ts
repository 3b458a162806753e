import { anniversarySyncedTable } from './anniversaryTable';
import { logEntrySyncedTable } from './logEntryTable';
import { logTabConfigSyncedTable } from './logTabConfigTable';

export const logSyncedTables = {
    anniversary: anniversarySyncedTable,
    logEntry: logEntrySyncedTable,
    logTabConfig: logTabConfigSyncedTable
};

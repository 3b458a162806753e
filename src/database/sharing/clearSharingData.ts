import type { Transaction } from '../Database';
import { clearTables } from '../clearTables';

import { connectionTable, receivedEventTable, receivedTimetableTable, sentShareTable } from './sharingTables';

export function clearSharingData(transaction: Transaction): Promise<void> {
    return clearTables(transaction, [connectionTable, sentShareTable, receivedEventTable, receivedTimetableTable]);
}

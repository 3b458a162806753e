import type { Transaction } from '../Database';
import { clearTables } from '../clearTables';

export function clearSharingData(transaction: Transaction): Promise<void> {
    return clearTables(transaction, []);
}

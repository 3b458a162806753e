import { isNotNull } from 'drizzle-orm';

import type { Transaction } from '../Database';
import { findLocalVersions, parseRecordData, storeLocalVersions } from '../records/localVersions';
import { syncStateTable } from '../records/syncStateTable';

/** Moves into their tables the fields and records that an earlier release stored without being able to read them. */
export async function applyUnknownData(transaction: Transaction): Promise<void> {
    const keys = await transaction.orm
        .select({ type: syncStateTable.type, id: syncStateTable.id })
        .from(syncStateTable)
        .where(isNotNull(syncStateTable.unknownData));
    const versions = [...(await findLocalVersions(transaction.orm, keys)).values()];
    const readableVersions = versions
        // A migration fills a new column with a default, which the value from the newer release replaces.
        .map((version) => ({ ...version, data: version.data && { ...version.data, ...version.unknownData } }))
        .filter((version) => {
            const record = parseRecordData(version, version.data);
            return record && Object.keys(version.unknownData ?? {}).some((field) => field in record);
        });
    await storeLocalVersions(transaction, readableVersions);
}

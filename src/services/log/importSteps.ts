import type { Database } from '@/database/Database';
import { findSyncStates } from '@/database/records/recordReads';
import { saveRecords } from '@/database/records/recordWrites';
import { addDays, listDays } from '@/domain/dates/days';
import { convertLocalToInstant } from '@/domain/dates/timeZones';
import { buildStepsEntry } from '@/domain/log/rules/stepsRule';
import { getWindowRange } from '@/domain/log/statistics';
import type { Health } from '@/platform/health/Health';
import type { Day } from '@/schemas/fields';
import type { LogEntry } from '@/schemas/log/logEntry';
import type { ClockState } from '@/stores/clockStore';

/** iOS keeps this many days of step history. */
const IMPORT_DAY_COUNT = 7;

/** Stores the system's total of each recent day that has steps, and returns the number of those days. */
export async function importSteps(
    database: Database,
    health: Health,
    { today, timeZone }: ClockState
): Promise<number> {
    const getMidnight = (day: Day) => convertLocalToInstant({ day, time: '00:00' }, timeZone);
    const entries: LogEntry[] = [];
    for (const day of listDays(getWindowRange(today, IMPORT_DAY_COUNT))) {
        const stepCount = await health.getStepCount(getMidnight(day), getMidnight(addDays(day, 1)));
        if (stepCount > 0) {
            entries.push(buildStepsEntry(day, stepCount, 'health'));
        }
    }

    await database.runTransaction(async (transaction) => {
        const ids = entries.map(({ id }) => id);
        const syncStates = await findSyncStates(transaction.orm, 'logEntry', ids);
        // A total that the user deleted stays deleted.
        const keptEntries = entries.filter(({ id }) => !syncStates.get(id)?.deleted);
        await saveRecords(transaction, 'logEntry', keptEntries);
    });
    return entries.length;
}

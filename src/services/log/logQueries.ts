import type { Orm } from '@/database/Database';
import { listMoods } from '@/database/diary/diaryEntryRepository';
import {
    findLatestEntry,
    findPreviousEntry,
    listEntriesInRange,
    listMeasuredFields
} from '@/database/log/logEntryRepository';
import type { DayRange } from '@/domain/dates/days';
import type { DisplayUnits } from '@/domain/log/Metric';
import type { LogFormTarget } from '@/domain/log/logForm';
import { buildSamples, logTypeRules } from '@/domain/log/logTypeRules';
import type { HealthReport } from '@/domain/log/report/healthReport';
import type { Sample } from '@/domain/log/statistics';
import type { Day } from '@/schemas/fields';
import type { LogEntry } from '@/schemas/log/logEntry';
import type { LogType, MetricType } from '@/schemas/log/logType';

export async function loadSamples(
    orm: Orm,
    type: MetricType,
    dayRange: DayRange,
    units: DisplayUnits
): Promise<Sample[]> {
    if (type === 'mood') {
        const moodDays = await listMoods(orm, dayRange);
        return moodDays.map(({ day, mood }) => ({ day, time: null, values: [mood] }));
    }
    return buildSamples(type, await listMeasuredFields(orm, type, dayRange), units);
}

export async function loadHealthReport(orm: Orm, range: DayRange): Promise<HealthReport> {
    const bloodPressure = await listEntriesInRange(orm, 'bloodPressure', range);
    const weight = await listEntriesInRange(orm, 'weight', range);
    return { range, entries: { bloodPressure, weight } };
}

/** An existing entry, or the type and day of a new one. */
export type LogFormRequest = LogEntry | { type: LogType; day: Day };

/** A request for a new daily total opens the total that the day already has. */
export async function loadLogFormTarget(orm: Orm, request: LogFormRequest): Promise<LogFormTarget> {
    const { type, day } = request;
    if ('id' in request) {
        return { type, day, entry: request, previousEntry: await findPreviousEntry(orm, request) };
    }
    const latestEntry = await findLatestEntry(orm, type, day);
    if (logTypeRules[type].isDailyTotal && latestEntry?.day === day) {
        return { ...(await loadLogFormTarget(orm, latestEntry)), keepsEntry: true };
    }
    return { type, day, entry: null, previousEntry: latestEntry };
}

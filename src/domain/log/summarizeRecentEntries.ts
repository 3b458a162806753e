import type { Day } from '@/schemas/fields';
import type { LogEntry } from '@/schemas/log/logEntry';

import type { DisplayUnits, ValuePart } from './Metric';
import { buildSamples, describeLogEntry, getEntryReading, logTypeRules } from './logTypeRules';

export interface RecentSummary {
    /** The day of the latest entry. */
    day: Day;
    /** That day's total, or the latest reading for a type that is not summed. */
    valueParts: ValuePart[];
    description: string;
    /** The first series of each sample, oldest first. */
    trendValues: number[];
}

/** `entries` must be of one type and in time order. Returns null when there are none. */
export function summarizeRecentEntries(entries: LogEntry[], units: DisplayUnits): RecentSummary | null {
    const latestEntry = entries.at(-1);
    if (!latestEntry) {
        return null;
    }
    const rule = logTypeRules[latestEntry.type];
    const samples = buildSamples(latestEntry.type, entries, units);
    const latestTotal = rule.aggregation === 'dailyTotal' ? samples.at(-1) : undefined;
    return {
        day: latestEntry.day,
        valueParts: rule.formatValues(
            (latestTotal ?? getEntryReading(latestEntry.type, latestEntry, units)).values,
            units
        ),
        description: rule.describeTrend?.(samples, units) ?? describeLogEntry(latestEntry, units),
        trendValues: samples.flatMap(({ values }) => values.slice(0, 1))
    };
}

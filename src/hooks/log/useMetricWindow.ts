import { diaryEntryTable } from '@/database/diary/diaryEntryTable';
import { logEntryTable } from '@/database/log/logEntryTable';
import type { DayRange } from '@/domain/dates/days';
import { metrics } from '@/domain/log/logTypeRules';
import { getWindowRange, type Sample, type SampleSummary, summarizeSamples } from '@/domain/log/statistics';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useToday } from '@/hooks/useClock';
import type { MetricType } from '@/schemas/log/logType';
import { loadSamples } from '@/services/log/logQueries';

import { useDisplayUnits } from './useDisplayUnits';

/** A metric over the days that end today. */
export interface MetricWindow {
    metricType: MetricType;
    dayCount: number;
    dayRange: DayRange;
    samples: Sample[];
    /** Null without samples. */
    summary: SampleSummary | null;
}

/** While a new window loads, the previous one is returned whole, so its values never show under another metric. */
export function useMetricWindow(metricType: MetricType, dayCount: number): MetricWindow | undefined {
    const dayRange = getWindowRange(useToday(), dayCount);
    const units = useDisplayUnits();
    return useDatabaseQuery({
        queryKey: ['metricWindow', metricType, dayRange, units],
        tables: [logEntryTable, diaryEntryTable],
        async query(orm) {
            const samples = await loadSamples(orm, metricType, dayRange, units);
            const summary = summarizeSamples(samples, metrics[metricType].precision);
            return { metricType, dayCount, dayRange, samples, summary };
        },
        keepsPreviousResult: true
    });
}

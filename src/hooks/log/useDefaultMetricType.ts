import { findLatestMeasuredType } from '@/database/log/logEntryRepository';
import { logEntryTable } from '@/database/log/logEntryTable';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { type MetricType, metricTypes } from '@/schemas/log/logType';

/** Returns the metric that the user last entered by hand, or undefined while loading. */
export function useDefaultMetricType(): MetricType | undefined {
    return useDatabaseQuery({
        queryKey: ['defaultMetricType'],
        tables: [logEntryTable],
        async query(orm) {
            const latestType = await findLatestMeasuredType(orm);
            return metricTypes.find((type) => type === latestType) ?? 'weight';
        }
    });
}

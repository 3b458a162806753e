import { i18n } from '@/lib/i18n';
import type { LogEntry } from '@/schemas/log/logEntry';

import type { DayRange } from '../../dates/days';
import { formatTimeSpan } from '../../dates/formatTimeSpan';
import type { DisplayUnits } from '../Metric';
import { buildSamples } from '../logTypeRules';
import { summarizeSamples } from '../statistics';

export const reportTypes = ['bloodPressure', 'weight'] as const;
export type ReportType = (typeof reportTypes)[number];

export interface HealthReport {
    range: DayRange;
    /** In time order. */
    entries: Record<ReportType, LogEntry[]>;
}

/** Both ends are inclusive, and the evening continues past midnight. */
const MORNING = { startTime: '04:00', endTime: '11:59' };
const EVENING = { startTime: '18:00', endTime: '03:59' };

export interface PressureAverage {
    label: string;
    /** The hours covered; empty for the average of all readings. */
    timeSpan: string;
    readingCount: number;
    /** "124/79", or a dash without readings. */
    valueText: string;
}

/** Returns the average blood pressure of all readings, of the mornings and of the evenings. */
export function listPressureAverages(report: HealthReport, units: DisplayUnits): PressureAverage[] {
    const readings = buildSamples('bloodPressure', report.entries.bloodPressure, units);
    const morningReadings = readings.filter(({ time }) => time && time >= MORNING.startTime && time <= MORNING.endTime);
    const eveningReadings = readings.filter(
        ({ time }) => time && (time >= EVENING.startTime || time <= EVENING.endTime)
    );
    const groups = [
        { name: 'all', hours: null, samples: readings },
        { name: 'morning', hours: MORNING, samples: morningReadings },
        { name: 'evening', hours: EVENING, samples: eveningReadings }
    ] as const;

    return groups.map(({ name, hours, samples }) => ({
        label: i18n.t(`log.report.averages.${name}`),
        timeSpan: hours ? formatTimeSpan(hours.startTime, hours.endTime, units.clockFormat) : '',
        readingCount: samples.length,
        valueText: summarizeSamples(samples, 0)?.average.join('/') ?? i18n.t('log.noValue')
    }));
}

import groupBy from 'lodash/groupBy';
import mean from 'lodash/mean';
import round from 'lodash/round';
import sum from 'lodash/sum';
import unzip from 'lodash/unzip';

import type { Day, Time } from '@/schemas/fields';

import { addDays, type DayRange } from '../dates/days';

/** One point of a chart. */
export interface Sample {
    day: Day;
    /** Null for a value that covers the whole day. */
    time: Time | null;
    /** One value per series: two for blood pressure, one otherwise. */
    values: number[];
}

/** How the readings of one day become samples. */
export type Aggregation = 'dailyTotal' | 'dailyMean' | 'eachReading';

export const summaryFigures = ['average', 'minimum', 'maximum'] as const;

/** Each figure has one value per series. */
export type SampleSummary = Record<(typeof summaryFigures)[number], number[]>;

export const windowDayCounts = [7, 30, 365] as const;

/** Returns the `dayCount` days that end on `lastDay`, inclusive. */
export function getWindowRange(lastDay: Day, dayCount: number): DayRange {
    return { firstDay: addDays(lastDay, 1 - dayCount), lastDay };
}

function listSeries(samples: Sample[]): number[][] {
    return unzip(samples.map(({ values }) => values));
}

/** `readings` must be in time order. A day without readings has no sample. */
export function aggregateReadings(readings: Sample[], aggregation: Aggregation): Sample[] {
    if (aggregation === 'eachReading') {
        return readings;
    }
    const combineValues = aggregation === 'dailyTotal' ? sum : mean;
    return Object.entries(groupBy(readings, 'day')).map(([day, dayReadings]) => ({
        day,
        time: null,
        values: listSeries(dayReadings).map(combineValues)
    }));
}

/** Returns null without samples. The average is rounded to `precision` decimal places. */
export function summarizeSamples(samples: Sample[], precision: number): SampleSummary | null {
    if (samples.length === 0) {
        return null;
    }
    const series = listSeries(samples);
    return {
        average: series.map((values) => round(mean(values), precision)),
        minimum: series.map((values) => Math.min(...values)),
        maximum: series.map((values) => Math.max(...values))
    };
}

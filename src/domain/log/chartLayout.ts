import mean from 'lodash/mean';
import range from 'lodash/range';
import round from 'lodash/round';
import unzip from 'lodash/unzip';

import { DAY_MS } from '@/constants/time';
import { formatNumber } from '@/lib/numbers';
import type { Day } from '@/schemas/fields';

import { addDays, countDaysBetween, type DayRange } from '../dates/days';
import { encodeWallTime } from '../dates/timeZones';

import type { Metric } from './Metric';
import type { Sample } from './statistics';

const TARGET_INTERVAL_COUNT = 4;

/** Keeps lines, dots and labels at the extremes inside the plot. */
const VERTICAL_INSET = 8;

/** Above this many samples, dots would merge into a band. */
export const MAX_DOTTED_SAMPLE_COUNT = 20;

export interface ChartPoint {
    x: number;
    y: number;
}

export interface ChartSize {
    width: number;
    height: number;
}

export interface ChartLayout extends ChartSize {
    ticks: { label: string; y: number }[];
    /** For each series, the point of each sample. */
    lines: ChartPoint[][];
}

/** Returns at least two ascending multiples of 1, 2 or 5 times a power of ten that enclose `values`. */
export function calculateTicks(values: number[], precision: number): number[] {
    const margin = Math.min(...values) === Math.max(...values) ? Math.max(1, mean(values) / 20) : 0;
    const minimum = Math.max(0, Math.min(...values) - margin);
    const maximum = Math.max(...values) + margin;
    const roughStep = Math.max((maximum - minimum) / TARGET_INTERVAL_COUNT, 10 ** -precision);
    const magnitude = 10 ** Math.floor(Math.log10(roughStep));
    const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
    return range(Math.floor(minimum / step), Math.ceil(maximum / step) + 1).map((index) =>
        round(index * step, precision)
    );
}

/** Each day of `dayRange` gets an equal width, and a whole-day sample sits at noon. `samples` must not be empty. */
export function layOutChart(samples: Sample[], dayRange: DayRange, metric: Metric, size: ChartSize): ChartLayout {
    const { unitSize = 1, bounds = [] } = metric.axisScale ?? {};
    const axisValues = [...samples.flatMap(({ values }) => values), ...bounds].map((value) => value / unitSize);
    const tickValues = calculateTicks(axisValues, metric.precision);
    const topValue = Math.max(...tickValues);
    const heightPerUnit = (size.height - 2 * VERTICAL_INSET) / (topValue - Math.min(...tickValues));
    const getY = (axisValue: number) => VERTICAL_INSET + (topValue - axisValue) * heightPerUnit;

    const startTime = encodeWallTime(dayRange.firstDay);
    const duration = encodeWallTime(dayRange.lastDay) + DAY_MS - startTime;
    const pointsBySample = samples.map(({ day, time, values }) => {
        const x = ((encodeWallTime(day, time ?? '12:00') - startTime) * size.width) / duration;
        return values.map((value) => ({ x, y: getY(value / unitSize) }));
    });

    return {
        ...size,
        ticks: tickValues.map((value) => ({ label: formatNumber(value), y: getY(value) })),
        lines: unzip(pointsBySample)
    };
}

/** Returns the index of the sample that is horizontally closest to `x`. */
export function findNearestSampleIndex({ lines: [points = []] }: ChartLayout, x: number): number {
    const distances = points.map((point) => Math.abs(point.x - x));
    return distances.indexOf(Math.min(...distances));
}

/** Replaces each height with the mean over up to `radius` points on each side. */
export function smoothLine(points: ChartPoint[], radius: number): ChartPoint[] {
    const heights = points.map(({ y }) => y);
    return points.map(({ x }, index) => ({
        x,
        y: mean(heights.slice(Math.max(0, index - radius), index + radius + 1))
    }));
}

/** Returns SVG path data, which Skia also reads. */
export function buildLinePath(points: ChartPoint[]): string {
    return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${round(x, 1)} ${round(y, 1)}`).join(' ');
}

/** Returns the day at the centre of each of `partCount` equal parts of `dayRange`, for the labels of the time axis. */
export function listAxisDays({ firstDay, lastDay }: DayRange, partCount: number): Day[] {
    const dayCount = countDaysBetween(firstDay, lastDay) + 1;
    const labelCount = Math.min(partCount, dayCount);
    return range(labelCount).map((index) => addDays(firstDay, Math.floor(((index + 0.5) * dayCount) / labelCount)));
}

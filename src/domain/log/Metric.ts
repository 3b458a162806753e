import compact from 'lodash/compact';

import { MINUTES_PER_HOUR } from '@/constants/time';
import { i18n } from '@/lib/i18n';
import type { Settings } from '@/schemas/settings/settings';

import type { Aggregation } from './statistics';

export type DisplayUnits = Pick<Settings, 'weightUnit' | 'clockFormat'>;

/** A number and its unit, which cards set in different sizes. "7 h 40 min" has two parts. */
export interface ValuePart {
    amount: string;
    unit: string;
}

export interface AxisScale {
    /** The number of stored units in one unit of the axis, such as 60 for minutes shown as hours. */
    unitSize?: number;
    /** Values that the axis always covers. */
    bounds?: [number, number];
}

/** How a quantity is combined, written and charted. */
export interface Metric {
    aggregation: Aggregation;
    /** Decimal places of averages and axis labels. */
    precision: number;
    axisScale?: AxisScale;
    getAxisLabel: (units: DisplayUnits) => string;
    /** Present when a sample has more than one value. */
    listSeriesNames?: () => string[];
    formatValues: (values: number[], units: DisplayUnits) => ValuePart[];
}

export function joinValueParts(parts: ValuePart[]): string {
    return parts.map(({ amount, unit }) => `${amount} ${unit}`.trim()).join(' ');
}

export function formatDurationParts([totalMinutes = 0]: number[]): ValuePart[] {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    return compact([
        hours > 0 && { amount: String(hours), unit: i18n.t('log.units.hours') },
        minutes > 0 && { amount: String(minutes), unit: i18n.t('log.units.minutes') }
    ]);
}

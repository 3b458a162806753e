import round from 'lodash/round';
import sum from 'lodash/sum';

import { DAYS_PER_WEEK } from '@/constants/time';
import { i18n } from '@/lib/i18n';
import { formatNumber, parseDecimal } from '@/lib/numbers';
import type { WeightUnit } from '@/schemas/settings/settings';

import { formatTime } from '../../dates/dateLabels';
import { addDays, isDayInRange } from '../../dates/days';
import type { LogTypeRule } from '../LogTypeRule';
import { type DisplayUnits, joinValueParts, type ValuePart } from '../Metric';
import { getWindowRange, type Sample } from '../statistics';

const KILOGRAMS_PER_POUND = 0.45359237;

export function convertWeight(value: number, fromUnit: WeightUnit, toUnit: WeightUnit): number {
    if (fromUnit === toUnit) {
        return value;
    }
    return round(toUnit === 'kg' ? value * KILOGRAMS_PER_POUND : value / KILOGRAMS_PER_POUND, 1);
}

function formatWeight(values: number[], { weightUnit }: DisplayUnits): ValuePart[] {
    return values.map((value) => ({ amount: formatNumber(value), unit: i18n.t(`log.units.${weightUnit}`) }));
}

/** Compares the last sample with the latest one that is 7 to 13 days older. */
function describeWeightTrend(samples: Sample[], units: DisplayUnits): string | null {
    const latest = samples.at(-1);
    if (!latest) {
        return null;
    }
    const previousWeek = getWindowRange(addDays(latest.day, -DAYS_PER_WEEK), DAYS_PER_WEEK);
    const earlier = samples.filter(({ day }) => isDayInRange(day, previousWeek)).at(-1);
    if (!earlier) {
        return null;
    }
    const change = round(sum(latest.values) - sum(earlier.values), 1);
    if (change === 0) {
        return i18n.t('log.details.weightSame');
    }
    const amount = joinValueParts(formatWeight([Math.abs(change)], units));
    return i18n.t(change < 0 ? 'log.details.weightLess' : 'log.details.weightMore', { amount });
}

export const weightRule: LogTypeRule<'weight'> = {
    aggregation: 'dailyMean',
    precision: 1,
    getAxisLabel: ({ weightUnit }) => i18n.t(`log.units.${weightUnit}`),
    formatValues: formatWeight,
    valueFields: ['valueNum'],
    describeEntry: ({ time }, { clockFormat }) => formatTime(time, clockFormat),
    describeTrend: describeWeightTrend,
    readFormValues: ({ valueNum, unit }) => ({ valueNum: String(valueNum), unit }),
    buildEntry: (commonFields, { valueNum, unit }) => ({
        ...commonFields,
        type: 'weight',
        valueNum: parseDecimal(valueNum),
        unit
    })
};

import type { LogEntry, LogEntryOf } from '@/schemas/log/logEntry';
import type { LogType, MetricType } from '@/schemas/log/logType';

import { moodMetric } from '../diary/moodMetric';

import type { LogTypeRule, MeasuredFields } from './LogTypeRule';
import { type DisplayUnits, joinValueParts, type Metric } from './Metric';
import { bloodPressureRule } from './rules/bloodPressureRule';
import { photoRule } from './rules/photoRule';
import { sleepRule } from './rules/sleepRule';
import { stepsRule } from './rules/stepsRule';
import { convertWeight, weightRule } from './rules/weightRule';
import { workoutRule } from './rules/workoutRule';
import { aggregateReadings, type Sample } from './statistics';

export const logTypeRules: { [Type in LogType]: LogTypeRule<Type> } = {
    weight: weightRule,
    bloodPressure: bloodPressureRule,
    steps: stepsRule,
    sleep: sleepRule,
    workout: workoutRule,
    photo: photoRule
};

export const metrics: Record<MetricType, Metric> = { ...logTypeRules, mood: moodMetric };

/** Returns the values of `entry` in the display units. */
export function getEntryReading(type: LogType, entry: MeasuredFields, { weightUnit }: DisplayUnits): Sample {
    const { day, time, unit } = entry;
    const values = logTypeRules[type].valueFields.flatMap((field) => entry[field] ?? []);
    return { day, time, values: unit ? values.map((value) => convertWeight(value, unit, weightUnit)) : values };
}

export function describeLogEntry<Type extends LogType>(entry: LogEntryOf<Type>, units: DisplayUnits): string {
    const rule: LogTypeRule<Type> = logTypeRules[entry.type];
    return rule.describeEntry(entry, units);
}

/** "68.4 kg", "118/76" or "7 h 40 min". */
export function formatEntryValue(entry: LogEntry, units: DisplayUnits): string {
    return joinValueParts(
        logTypeRules[entry.type].formatValues(getEntryReading(entry.type, entry, units).values, units)
    );
}

/** `entries` must be of `type` and in time order. */
export function buildSamples(type: LogType, entries: MeasuredFields[], units: DisplayUnits): Sample[] {
    const readings = entries.map((entry) => getEntryReading(type, entry, units));
    return aggregateReadings(readings, logTypeRules[type].aggregation);
}

import type { Day, Time } from '@/schemas/fields';
import type { CommonLogFields, LogEntryOf, WorkoutKind } from '@/schemas/log/logEntry';
import type { LogType } from '@/schemas/log/logType';
import type { WeightUnit } from '@/schemas/settings/settings';

import type { DisplayUnits, Metric } from './Metric';
import type { Sample } from './statistics';

/** Fields that hold a number as typed. Each has the name of its entry field, so that schema errors map to it. */
export const numberFieldNames = ['valueNum', 'systolic', 'diastolic', 'pulse', 'durationMin'] as const;
export type NumberFieldName = (typeof numberFieldNames)[number];

/** The state of the entry form. Each log type uses some of the fields. */
export interface LogFormValues extends Record<NumberFieldName, string> {
    day: Day;
    time: Time;
    timeZone: string;
    note: string;
    unit: WeightUnit;
    bedTime: Time;
    workoutKind: WorkoutKind;
    photoKey: string;
}

type ValueField = Exclude<NumberFieldName, 'pulse'>;

/** The part of an entry that a chart needs. */
export type MeasuredFields = Pick<Sample, 'day' | 'time'> &
    Partial<Record<ValueField, number | null>> & { unit?: WeightUnit | null };

export interface LogTypeRule<Type extends LogType> extends Metric {
    /** A day has one total, and saving another replaces it. */
    isDailyTotal?: boolean;
    /** The field of each series. */
    valueFields: ValueField[];
    /** Returns the text shown beside the entry's value, such as its time. */
    describeEntry: (entry: LogEntryOf<Type>, units: DisplayUnits) => string;
    /** Returns a sentence about the last of `samples`, which replaces `describeEntry` on the type's card. */
    describeTrend?: (samples: Sample[], units: DisplayUnits) => string | null;
    readFormValues: (entry: LogEntryOf<Type>) => Partial<LogFormValues>;
    /** Returns the initial values of a new entry on `day`. */
    suggestFormValues?: (previousEntry: LogEntryOf<Type> | null, day: Day) => Partial<LogFormValues>;
    /** The result is not validated; text that is not a number becomes NaN. */
    buildEntry: (commonFields: CommonLogFields, values: LogFormValues) => LogEntryOf<Type>;
}

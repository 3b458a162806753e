import { z } from 'zod';

import { MINUTES_PER_DAY } from '@/constants/time';
import { isValidTimeZone } from '@/domain/dates/timeZones';
import { deriveId } from '@/domain/records/deriveId';
import { i18n } from '@/lib/i18n';

import { type Day, daySchema, idSchema, instantSchema, shortTextSchema, timeSchema } from '../fields';
import { weightUnits } from '../settings/settings';

import type { LogType } from './logType';

export const workoutKinds = ['walk', 'run', 'cycle', 'swim', 'strength', 'yoga', 'sport', 'other'] as const;
export type WorkoutKind = (typeof workoutKinds)[number];

export const logSources = ['manual', 'health'] as const;
export type LogSource = (typeof logSources)[number];

export const MAX_SYSTOLIC = 260;
export const MAX_DIASTOLIC = 200;

type Quantity = 'weight' | 'systolic' | 'diastolic' | 'pulse' | 'steps' | 'minutes';

function createRangeSchema(quantity: Quantity, minimum: number, maximum: number) {
    const error = () => i18n.t(`log.validation.${quantity}`, { minimum, maximum });
    return z.number({ error }).min(minimum, { error }).max(maximum, { error });
}

const commonSchema = z.object({
    id: idSchema,
    day: daySchema,
    time: timeSchema,
    /** For a photo, its caption. */
    note: shortTextSchema.trim(),
    source: z.enum(logSources)
});

export type CommonLogFields = z.infer<typeof commonSchema>;

const weightSchema = commonSchema.extend({
    type: z.literal('weight'),
    /** As typed, in `unit`. */
    valueNum: createRangeSchema('weight', 1, 500),
    unit: z.enum(weightUnits)
});

const bloodPressureSchema = commonSchema
    .extend({
        type: z.literal('bloodPressure'),
        systolic: createRangeSchema('systolic', 50, MAX_SYSTOLIC).int(),
        diastolic: createRangeSchema('diastolic', 30, MAX_DIASTOLIC).int(),
        pulse: createRangeSchema('pulse', 20, 250).int().nullable()
    })
    .superRefine(({ systolic, diastolic }, context) => {
        if (systolic <= diastolic) {
            for (const field of ['systolic', 'diastolic']) {
                context.addIssue({ code: 'custom', path: [field], message: i18n.t('log.validation.pressureOrder') });
            }
        }
    });

const stepsSchema = commonSchema.extend({
    type: z.literal('steps'),
    /** The total covers the whole day. */
    time: z.null(),
    valueNum: createRangeSchema('steps', 0, 200_000).int()
});

const sleepSchema = commonSchema.extend({
    type: z.literal('sleep'),
    sleepStart: instantSchema,
    /** Equals `day` and `time` in `timeZone`. */
    sleepEnd: instantSchema,
    timeZone: z.string().refine(isValidTimeZone),
    durationMin: z
        .int()
        .min(1, { error: () => i18n.t('log.validation.sleepEmpty') })
        .max(MINUTES_PER_DAY, { error: () => i18n.t('log.validation.sleepTooLong') })
});

const workoutSchema = commonSchema.extend({
    type: z.literal('workout'),
    workoutKind: z.enum(workoutKinds),
    durationMin: createRangeSchema('minutes', 1, MINUTES_PER_DAY).int()
});

const photoSchema = commonSchema.extend({
    type: z.literal('photo'),
    photoKey: z.string().min(1)
});

export const logEntrySchema = z.discriminatedUnion('type', [
    weightSchema,
    bloodPressureSchema,
    stepsSchema,
    sleepSchema,
    workoutSchema,
    photoSchema
]);

export type LogEntry = z.infer<typeof logEntrySchema>;

type LogEntriesByType = { [Entry in LogEntry as Entry['type']]: Entry };

/** The intersection lets `entry.type` index a map by log type in functions that are generic over `Type`. */
export type LogEntryOf<Type extends LogType> = LogEntriesByType[Type] & { type: Type };

export function hasLogType<Type extends LogType>(entry: LogEntry, type: Type): entry is LogEntryOf<Type> {
    return entry.type === type;
}

/** Returns the id of a total that exists once per day and source, so that two devices write the same record. */
export function getDailyTotalId(type: LogType, day: Day, source: LogSource): string {
    return deriveId('logEntry', type, day, source);
}

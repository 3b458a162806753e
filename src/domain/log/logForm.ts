import { z } from 'zod';

import type { Day } from '@/schemas/fields';
import { type LogEntry, type LogEntryOf, logEntrySchema } from '@/schemas/log/logEntry';
import type { LogType } from '@/schemas/log/logType';

import type { LogFormValues, LogTypeRule } from './LogTypeRule';
import { logTypeRules } from './logTypeRules';

/** What an entry form opens on. */
export interface LogFormTarget<Type extends LogType = LogType> {
    type: Type;
    day: Day;
    /** Null for a new entry. */
    entry: LogEntryOf<Type> | null;
    /** Saving under another date leaves `entry` in place instead of moving it. */
    keepsEntry?: boolean;
    previousEntry: LogEntryOf<Type> | null;
}

export function buildLogFormValues<Type extends LogType>(
    { type, day, entry, previousEntry }: LogFormTarget<Type>,
    defaults: Pick<LogFormValues, 'time' | 'timeZone' | 'unit'>
): LogFormValues {
    const rule: LogTypeRule<Type> = logTypeRules[type];
    return {
        ...defaults,
        day,
        time: entry?.time ?? defaults.time,
        note: entry?.note ?? '',
        valueNum: '',
        systolic: '',
        diastolic: '',
        pulse: '',
        durationMin: '',
        bedTime: defaults.time,
        workoutKind: 'walk',
        photoKey: '',
        ...(entry ? rule.readFormValues(entry) : rule.suggestFormValues?.(previousEntry, day))
    };
}

/** Returns a schema that turns form values into a valid entry, with each error on its form field. */
export function createLogFormSchema(type: LogType, id: string) {
    return z
        .custom<LogFormValues>()
        .transform((values): LogEntry => {
            const { day, time, note } = values;
            return logTypeRules[type].buildEntry({ id, day, time, note, source: 'manual' }, values);
        })
        .pipe(logEntrySchema);
}

import { randomUUID } from 'node:crypto';

import type { LogFormValues } from '@/domain/log/LogTypeRule';
import type { DisplayUnits } from '@/domain/log/Metric';
import { buildLogFormValues, createLogFormSchema } from '@/domain/log/logForm';
import { buildEmptyDiaryEntry, type DiaryEntry } from '@/schemas/diary/diaryEntry';
import type { Day } from '@/schemas/fields';
import type { Anniversary } from '@/schemas/log/anniversary';
import type { LogEntry } from '@/schemas/log/logEntry';
import type { LogType } from '@/schemas/log/logType';

export const metricUnits: DisplayUnits = { weightUnit: 'kg', clockFormat: '24h' };

/** Validates a form for 14 January 2027 at 07:40 in London, in which the user has entered `values`. */
export function parseLogForm(type: LogType, values: Partial<LogFormValues>) {
    const initialValues = buildLogFormValues(
        { type, day: '2027-01-14', entry: null, previousEntry: null },
        { time: '07:40', timeZone: 'Europe/London', unit: 'kg' }
    );
    return createLogFormSchema(type, randomUUID()).safeParse({ ...initialValues, ...values });
}

export function buildLogEntry(type: LogType, values: Partial<LogFormValues>): LogEntry {
    const result = parseLogForm(type, values);
    if (!result.success) {
        throw result.error;
    }
    return result.data;
}

export function buildPhoto(values: Partial<LogFormValues> = {}): LogEntry {
    return buildLogEntry('photo', { photoKey: `${randomUUID()}.jpg`, ...values });
}

export function buildAnniversary(fields: Partial<Anniversary> = {}): Anniversary {
    return { id: randomUUID(), title: 'Wedding', date: '2022-02-02', yearly: true, ...fields };
}

export function buildDiaryEntry(day: Day, fields: Partial<DiaryEntry>): DiaryEntry {
    return { ...buildEmptyDiaryEntry(day), ...fields };
}

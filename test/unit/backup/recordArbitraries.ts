import fc from 'fast-check';

import type { RecordOf, RecordType } from '@/database/records/syncedTables';
import { addDays } from '@/domain/dates/days';
import { buildEmptyDayPage } from '@/schemas/calendar/dayPage';
import { buildEmptyDiaryEntry, moods } from '@/schemas/diary/diaryEntry';
import { logSources, workoutKinds } from '@/schemas/log/logEntry';
import { LOG_TAB_CONFIG_ID } from '@/schemas/log/logTabConfig';
import { attendanceStatuses } from '@/schemas/school/attendance';
import { categoryKinds } from '@/schemas/settings/category';
import { weightUnits } from '@/schemas/settings/settings';

import { buildEvent, buildTask } from '../../support/builders';
import { buildNote } from '../../support/noteBuilders';
import { buildReminder } from '../../support/reminderBuilders';
import { buildPeriod, buildTimetable } from '../../support/schoolBuilders';

const id = fc.uuid();
const flag = fc.boolean();
const day = fc.integer({ min: 0, max: 9000 }).map((offset) => addDays('2010-01-01', offset));
const instant = day.map((value) => `${value}T06:30:00.000Z`);
const awkwardText = fc.constantFrom('\n', '\r\n', '"', "'", '\\', ',', '=', '\u2028', '🌿', '語');
const text = fc.string({ unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 2 }), awkwardText) });
const title = text.map((value) => `A${value}z`);
const buildMediaKey = (extension: string) => id.map((value) => `${value}.${extension}`);
const ink = { inkFileKey: buildMediaKey('json'), thumbKey: fc.option(buildMediaKey('png')) };
const log = { id, day, time: fc.constant('07:15'), note: title, source: fc.constantFrom(...logSources) };
const durationMin = fc.integer({ min: 1, max: 1440 });
const eventDetails = fc.record({ id, title, location: text, notes: text }).map(buildEvent);

/** The mapped type makes a new record type fail to compile until it is listed here. */
export const recordArbitraries: { [Type in RecordType]: fc.Arbitrary<RecordOf<Type>> } = {
    anniversary: fc.record({ id, title, date: day, yearly: flag }),
    assignment: fc.record({ id, periodId: id, title, due: day, done: flag }),
    attendance: fc.record({ id, periodId: id, date: day, status: fc.constantFrom(...attendanceStatuses) }),
    category: fc.record({ id, name: title, color: fc.constant('#3498db'), kind: fc.constantFrom(...categoryKinds) }),
    dayPage: fc.record({ day, text, ...ink }).map((fields) => ({ ...buildEmptyDayPage(fields.day), ...fields })),
    diaryEntry: fc
        .record({ day, text, mood: fc.option(fc.constantFrom(...moods)) })
        .map((fields) => ({ ...buildEmptyDiaryEntry(fields.day), ...fields })),
    event: fc
        .record({
            id,
            title,
            notes: text,
            alerts: fc.array(fc.integer()),
            repeatRule: fc.constantFrom(null, 'FREQ=WEEKLY;COUNT=4'),
            exceptions: fc.array(fc.record({ originalStart: instant, override: fc.option(eventDetails) }), {
                maxLength: 2
            })
        })
        .map(buildEvent),
    exam: fc.record({
        id,
        title,
        date: day,
        venue: title,
        ticketNo: title,
        items: fc.array(fc.record({ text: title, packed: flag }))
    }),
    examPaper: fc.record({ id, examId: id, subject: title, start: day.map((value) => `${value}T09:00`), durationMin }),
    folder: fc.record({ id, name: title, parentId: fc.option(id) }),
    inkConflict: fc.record({ id, day, ...ink }),
    logEntry: fc.oneof(
        fc.record({
            ...log,
            type: fc.constant('weight'),
            valueNum: fc.double({ min: 1, max: 500, noNaN: true }),
            unit: fc.constantFrom(...weightUnits)
        }),
        fc.record({
            ...log,
            type: fc.constant('bloodPressure'),
            systolic: fc.constant(120),
            diastolic: fc.constant(80),
            pulse: fc.option(fc.constant(60))
        }),
        fc.record({ ...log, type: fc.constant('steps'), time: fc.constant(null), valueNum: fc.nat(200_000) }),
        fc.record({
            ...log,
            type: fc.constant('sleep'),
            sleepStart: instant,
            sleepEnd: instant,
            timeZone: fc.constant('Pacific/Auckland'),
            durationMin
        }),
        fc.record({ ...log, type: fc.constant('workout'), workoutKind: fc.constantFrom(...workoutKinds), durationMin }),
        fc.record({ ...log, type: fc.constant('photo'), photoKey: buildMediaKey('jpg') })
    ),
    logTabConfig: fc.record({
        id: fc.constant(LOG_TAB_CONFIG_ID),
        cards: fc.array(fc.record({ type: text, visible: flag, order: fc.integer() }))
    }),
    note: fc
        .record({
            id,
            title: text,
            body: text,
            tags: fc.array(title),
            pinned: flag,
            day: fc.option(day),
            trashedAt: fc.option(instant)
        })
        .map(buildNote),
    period: fc.record({ id, subject: title, room: title, credits: fc.constantFrom(null, 0, 7.5) }).map(buildPeriod),
    reminder: fc.record({ id, title, dueDate: day, done: flag }).map(buildReminder),
    task: fc
        .record({ id, title, day, note: text, order: fc.integer(), done: flag, doneAt: fc.option(instant) })
        .map(buildTask),
    timetable: fc.record({ id, name: title, hasAlternatingWeeks: flag }).map(buildTimetable)
};

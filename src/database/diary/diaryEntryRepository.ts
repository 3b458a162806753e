import { and, between, desc, inArray, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';
import range from 'lodash/range';

import { palette } from '@/constants/palette';
import type { DayMarker } from '@/domain/calendar/DayMarker';
import type { DayRange } from '@/domain/dates/days';
import { getYear } from '@/domain/dates/months';
import { buildEmptyDiaryEntry, type Mood } from '@/schemas/diary/diaryEntry';
import type { Day } from '@/schemas/fields';

import type { Orm, Transaction } from '../Database';
import { findRecord } from '../records/recordReads';
import { saveRecords } from '../records/recordWrites';

import { diaryEntryTable } from './diaryEntryTable';

const EXCERPT_LENGTH = 400;
const MAX_YEARS_BACK = 100;

export interface DiaryExcerpt {
    day: Day;
    mood: Mood | null;
    /** The start of the entry's text. */
    excerpt: string;
}

/** Clearing an entry leaves its row, which then counts as no entry. */
const hasContent = or(ne(diaryEntryTable.text, ''), isNotNull(diaryEntryTable.mood));

function selectExcerpts(orm: Orm, condition?: SQL) {
    return orm
        .select({
            day: diaryEntryTable.day,
            mood: diaryEntryTable.mood,
            excerpt: sql<string>`substr(${diaryEntryTable.text}, 1, ${EXCERPT_LENGTH})`
        })
        .from(diaryEntryTable)
        .where(and(condition, hasContent))
        .orderBy(desc(diaryEntryTable.day));
}

/** Returns the newest `limit` entries, newest first. */
export function listDiaryExcerpts(orm: Orm, limit: number): Promise<DiaryExcerpt[]> {
    return selectExcerpts(orm).limit(limit);
}

/** Returns the entries of the same date in earlier years, newest first. */
export function listExcerptsOnThisDay(orm: Orm, day: Day): Promise<DiaryExcerpt[]> {
    const earlierDays = range(1, MAX_YEARS_BACK + 1).map((yearCount) => `${getYear(day) - yearCount}${day.slice(4)}`);
    return selectExcerpts(orm, inArray(diaryEntryTable.day, earlierDays));
}

/** Returns the days that have a mood, in order. */
export async function listMoods(orm: Orm, { firstDay, lastDay }: DayRange): Promise<{ day: Day; mood: Mood }[]> {
    const rows = await orm
        .select({ day: diaryEntryTable.day, mood: diaryEntryTable.mood })
        .from(diaryEntryTable)
        .where(between(diaryEntryTable.day, firstDay, lastDay))
        .orderBy(diaryEntryTable.day);
    return rows.flatMap(({ day, mood }) => (mood === null ? [] : [{ day, mood }]));
}

export async function listDiaryMarkers(orm: Orm, { firstDay, lastDay }: DayRange): Promise<DayMarker[]> {
    const entries = await orm
        .select({ day: diaryEntryTable.day })
        .from(diaryEntryTable)
        .where(and(between(diaryEntryTable.day, firstDay, lastDay), hasContent));
    return entries.map(({ day }) => ({ day, kind: 'diary', color: palette.amber }));
}

export async function setMood(transaction: Transaction, day: Day, mood: Mood | null): Promise<void> {
    const emptyEntry = buildEmptyDiaryEntry(day);
    const entry = (await findRecord(transaction.orm, 'diaryEntry', emptyEntry.id)) ?? emptyEntry;
    await saveRecords(transaction, 'diaryEntry', [{ ...entry, mood }]);
}

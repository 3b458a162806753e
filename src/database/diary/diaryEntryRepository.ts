import { and, between, isNotNull, ne, or } from 'drizzle-orm';

import type { Orm } from '../Database';

import { diaryEntryTable } from './diaryEntryTable';

import { palette } from '@/constants/palette';
import type { DayMarker } from '@/domain/calendar/DayMarker';
import type { DayRange } from '@/domain/dates/days';

/** Clearing an entry leaves its row, which then counts as no entry. */
const hasContent = or(ne(diaryEntryTable.text, ''), isNotNull(diaryEntryTable.mood));

export async function listDiaryMarkers(orm: Orm, { firstDay, lastDay }: DayRange): Promise<DayMarker[]> {
    const entries = await orm
        .select({ day: diaryEntryTable.day })
        .from(diaryEntryTable)
        .where(and(between(diaryEntryTable.day, firstDay, lastDay), hasContent));
    return entries.map(({ day }) => ({ day, kind: 'diary', color: palette.amber }));
}

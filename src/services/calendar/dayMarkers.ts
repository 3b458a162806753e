import groupBy from 'lodash/groupBy';

import type { Orm } from '@/database/Database';
import { listDayPageMarkers } from '@/database/calendar/dayPageRepository';
import { dayPageTable } from '@/database/calendar/dayPageTable';
import { listDiaryMarkers } from '@/database/diary/diaryEntryRepository';
import { diaryEntryTable } from '@/database/diary/diaryEntryTable';
import { categoryTable } from '@/database/settings/categoryTable';
import type { DayMarker } from '@/domain/calendar/DayMarker';
import type { DayRange } from '@/domain/dates/days';
import type { Day } from '@/schemas/fields';
import { logMarkerProvider } from '@/services/log/logMarkerProvider';
import { noteMarkerProvider } from '@/services/notes/noteMarkerProvider';

import type { DayMarkerProvider } from './DayMarkerProvider';
import { loadCategoriesById } from './calendarItems';

const markerProviders: DayMarkerProvider[] = [
    logMarkerProvider,
    { tables: [diaryEntryTable], listMarkers: listDiaryMarkers },
    noteMarkerProvider,
    { tables: [dayPageTable], listMarkers: listDayPageMarkers }
];

export const dayMarkerTables = [categoryTable, ...markerProviders.flatMap(({ tables }) => tables)];

export async function loadMarkersByDay(orm: Orm, range: DayRange): Promise<Record<Day, DayMarker[]>> {
    const categoriesById = await loadCategoriesById(orm);
    const markerLists = await Promise.all(
        markerProviders.map((provider) => provider.listMarkers(orm, range, categoriesById))
    );
    return groupBy(markerLists.flat(), 'day');
}

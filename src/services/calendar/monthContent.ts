import groupBy from 'lodash/groupBy';

import type { DayMarkerProvider } from './DayMarkerProvider';
import { type CalendarFilter, calendarItemTables, listCalendarItems, loadCategoriesById } from './calendarItems';

import type { Orm } from '@/database/Database';
import { listDayPageMarkers } from '@/database/calendar/dayPageRepository';
import { dayPageTable } from '@/database/calendar/dayPageTable';
import { listDiaryMarkers } from '@/database/diary/diaryEntryRepository';
import { diaryEntryTable } from '@/database/diary/diaryEntryTable';
import { countUndoneTasksByDay } from '@/database/tasks/taskRepository';
import { taskTable } from '@/database/tasks/taskTable';
import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import type { DayMarker } from '@/domain/calendar/DayMarker';
import type { DayRange } from '@/domain/dates/days';
import type { Day } from '@/schemas/fields';
import { logMarkerProvider } from '@/services/log/logMarkerProvider';
import { noteMarkerProvider } from '@/services/notes/noteMarkerProvider';

/** Everything that the cells of one month grid show. */
export interface MonthContent {
    items: CalendarItem[];
    undoneTaskCounts: Record<Day, number>;
    markersByDay: Record<Day, DayMarker[]>;
}

const markerProviders: DayMarkerProvider[] = [
    logMarkerProvider,
    { tables: [diaryEntryTable], listMarkers: listDiaryMarkers },
    noteMarkerProvider,
    { tables: [dayPageTable], listMarkers: listDayPageMarkers }
];

export const monthContentTables = [
    ...calendarItemTables,
    taskTable,
    ...markerProviders.flatMap(({ tables }) => tables)
];

export async function loadMonthContent(orm: Orm, range: DayRange, filter: CalendarFilter): Promise<MonthContent> {
    const categoriesById = await loadCategoriesById(orm);
    const [items, undoneTaskCounts, ...markerLists] = await Promise.all([
        listCalendarItems(orm, range, filter, 'overview'),
        countUndoneTasksByDay(orm, range, filter),
        ...markerProviders.map((provider) => provider.listMarkers(orm, range, categoriesById))
    ]);
    return { items, undoneTaskCounts, markersByDay: groupBy(markerLists.flat(), 'day') };
}

import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from '@/database/Database';
import { listCategories } from '@/database/settings/categoryRepository';
import { categoryTable } from '@/database/settings/categoryTable';
import { type CalendarItem, compareCalendarItems } from '@/domain/calendar/CalendarItem';
import type { DayRange } from '@/domain/dates/days';
import type { Category } from '@/schemas/settings/category';
import { localEventProvider } from '@/services/events/localEventProvider';
import { externalEventProvider } from '@/services/externalCalendars/externalEvents';
import { anniversaryProvider } from '@/services/log/anniversaryProvider';
import { classProvider } from '@/services/school/classProvider';
import { examProvider } from '@/services/school/examProvider';
import { sharedEventProvider } from '@/services/sharing/sharedEventProvider';

/** The viewer's time zone and the drawer's selection. */
export interface CalendarFilter {
    timeZone: string;
    hiddenCategoryNames: string[];
    hiddenCalendarIds: string[];
}

/** Classes would fill every weekday of an overview, so only views that show a day in full add them to the events. */
const providersByKind = {
    events: [localEventProvider, externalEventProvider, sharedEventProvider, examProvider, anniversaryProvider],
    classes: [classProvider]
};

export type CalendarItemKind = keyof typeof providersByKind;

export function listCalendarItemTables(kind: CalendarItemKind): SQLiteTable[] {
    return [categoryTable, ...providersByKind[kind].flatMap((provider) => provider.tables)];
}

export async function loadCategoriesById(orm: Orm): Promise<Map<string | null, Category>> {
    const categories = await listCategories(orm);
    return new Map(categories.map((category) => [category.id, category]));
}

/** Returns the visible items that overlap `range`, sorted with `compareCalendarItems`. */
export async function listCalendarItems(
    orm: Orm,
    range: DayRange,
    { timeZone, hiddenCategoryNames, hiddenCalendarIds }: CalendarFilter,
    kind: CalendarItemKind
): Promise<CalendarItem[]> {
    const query = { range, timeZone, hiddenCalendarIds, categoriesById: await loadCategoriesById(orm) };
    const itemLists = await Promise.all(providersByKind[kind].map((provider) => provider.listItems(orm, query)));
    return itemLists
        .flat()
        .filter(({ calendarId }) => !hiddenCalendarIds.includes(calendarId))
        .filter(({ categoryName }) => categoryName === null || !hiddenCategoryNames.includes(categoryName))
        .sort(compareCalendarItems);
}

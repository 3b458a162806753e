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

const overviewProviders = [
    localEventProvider,
    externalEventProvider,
    sharedEventProvider,
    examProvider,
    anniversaryProvider
];

/** Classes would fill every weekday of an overview, so only views that show a day in full include them. */
const providersByDetail = { overview: overviewProviders, full: [...overviewProviders, classProvider] };

export type CalendarDetail = keyof typeof providersByDetail;

export const calendarItemTables = [categoryTable, ...providersByDetail.full.flatMap((provider) => provider.tables)];

export async function loadCategoriesById(orm: Orm): Promise<Map<string | null, Category>> {
    const categories = await listCategories(orm);
    return new Map(categories.map((category) => [category.id, category]));
}

/** Returns the visible items that overlap `range`, sorted with `compareCalendarItems`. */
export async function listCalendarItems(
    orm: Orm,
    range: DayRange,
    { timeZone, hiddenCategoryNames, hiddenCalendarIds }: CalendarFilter,
    detail: CalendarDetail
): Promise<CalendarItem[]> {
    const query = { range, timeZone, hiddenCalendarIds, categoriesById: await loadCategoriesById(orm) };
    const itemLists = await Promise.all(providersByDetail[detail].map((provider) => provider.listItems(orm, query)));
    return itemLists
        .flat()
        .filter(({ calendarId }) => !hiddenCalendarIds.includes(calendarId))
        .filter(({ categoryName }) => categoryName === null || !hiddenCategoryNames.includes(categoryName))
        .sort(compareCalendarItems);
}

import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from '@/database/Database';
import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import type { DayRange } from '@/domain/dates/days';
import type { Category } from '@/schemas/settings/category';

export interface CalendarItemQuery {
    range: DayRange;
    /** The viewer's time zone. */
    timeZone: string;
    /** The caller removes these calendars' items; only a provider that merges calendars needs them. */
    hiddenCalendarIds?: string[];
    categoriesById: Map<string | null, Category>;
}

/** Supplies one area's items to every calendar view and to the Day page. */
export interface CalendarItemProvider {
    /** Every table that `listItems` reads. */
    tables: SQLiteTable[];
    /** Returns the items that overlap `query.range`, in any order. */
    listItems: (orm: Orm, query: CalendarItemQuery) => Promise<CalendarItem[]>;
}

import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from '@/database/Database';
import type { DayMarker } from '@/domain/calendar/DayMarker';
import type { DayRange } from '@/domain/dates/days';
import type { Category } from '@/schemas/settings/category';

/** Supplies one area's icons to the cells of the month grid. */
export interface DayMarkerProvider {
    /** Every table that `listMarkers` reads. */
    tables: SQLiteTable[];
    listMarkers: (orm: Orm, range: DayRange, categoriesById: Map<string | null, Category>) => Promise<DayMarker[]>;
}

import { between, isNotNull, ne } from 'drizzle-orm';

import type { DayMarker } from '@/domain/calendar/DayMarker';
import type { DayRange } from '@/domain/dates/days';

import type { Orm } from '../Database';

import { dayPageTable } from './dayPageTable';

export async function listDayPageMarkers(orm: Orm, { firstDay, lastDay }: DayRange): Promise<DayMarker[]> {
    const pages = await orm
        .select({
            day: dayPageTable.day,
            hasText: ne(dayPageTable.text, '').mapWith(Boolean),
            hasInk: isNotNull(dayPageTable.inkFileKey).mapWith(Boolean)
        })
        .from(dayPageTable)
        .where(between(dayPageTable.day, firstDay, lastDay));
    return [
        ...pages.filter((page) => page.hasText).map(({ day }): DayMarker => ({ day, kind: 'page', color: null })),
        ...pages.filter((page) => page.hasInk).map(({ day }): DayMarker => ({ day, kind: 'ink', color: null }))
    ];
}

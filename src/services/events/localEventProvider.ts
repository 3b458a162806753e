import { UNCATEGORIZED_COLOR } from '@/constants/palette';
import { eventTable } from '@/database/events/eventTable';
import { LOCAL_CALENDAR_ID } from '@/domain/calendar/CalendarItem';
import type { CalendarItemProvider } from '@/services/calendar/CalendarItemProvider';

import { getOccurrencePath, listEventOccurrences } from './eventOccurrences';

export const localEventProvider: CalendarItemProvider = {
    tables: [eventTable],
    async listItems(orm, { range, timeZone, categoriesById }) {
        const occurrences = await listEventOccurrences(orm, range, timeZone);
        return occurrences.map((occurrence) => {
            const { allDay, firstDay, lastDay, startMinute, endMinute } = occurrence.position;
            const category = categoriesById.get(occurrence.event.categoryId);
            const path = getOccurrencePath(occurrence);
            return {
                allDay,
                firstDay,
                lastDay,
                startMinute,
                endMinute,
                key: path,
                path,
                title: occurrence.details.title,
                subtitle: occurrence.details.location,
                color: category?.color ?? UNCATEGORIZED_COLOR,
                tag: category?.name ?? null,
                categoryName: category?.name ?? null,
                calendarId: LOCAL_CALENDAR_ID
            };
        });
    }
};

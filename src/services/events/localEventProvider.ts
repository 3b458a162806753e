import { UNCATEGORIZED_COLOR } from '@/constants/palette';
import { listEventsNearRange } from '@/database/events/eventRepository';
import { eventTable } from '@/database/events/eventTable';
import { LOCAL_CALENDAR_ID } from '@/domain/calendar/CalendarItem';
import { doRangesOverlap } from '@/domain/dates/days';
import { getEventPosition } from '@/domain/events/getEventPosition';
import type { CalendarItemProvider } from '@/services/calendar/CalendarItemProvider';

export const localEventProvider: CalendarItemProvider = {
    tables: [eventTable],
    async listItems(orm, { range, timeZone, categoriesById }) {
        const events = await listEventsNearRange(orm, range);
        const items = events.map((event) => {
            const category = categoriesById.get(event.categoryId);
            return {
                ...getEventPosition(event, timeZone),
                key: event.id,
                title: event.title,
                subtitle: event.location,
                color: category?.color ?? UNCATEGORIZED_COLOR,
                tag: category?.name ?? null,
                categoryName: category?.name ?? null,
                calendarId: LOCAL_CALENDAR_ID,
                path: `/events/${event.id}`
            };
        });
        return items.filter((item) => doRangesOverlap(item, range));
    }
};

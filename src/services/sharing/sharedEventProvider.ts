import { listReceivedEventsNearRange, receivedEventTables } from '@/database/sharing/receivedShareRepository';
import { expandEvent } from '@/domain/events/recurrence/occurrences';
import { getPersonColor } from '@/domain/sharing/getPersonColor';
import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';
import type { CalendarItemProvider } from '@/services/calendar/CalendarItemProvider';

export const SHARED_CALENDAR_ID = 'shared';

export const sharedEventProvider: CalendarItemProvider = {
    tables: receivedEventTables,
    async listItems(orm, { range, timeZone }) {
        const receivedEvents = await listReceivedEventsNearRange(orm, range);
        return receivedEvents.flatMap(({ event, ownerId, ownerName }) =>
            expandEvent(event, range, timeZone).map(({ originalStart, details, position }) => {
                const path = `/shared-events/${event.id}?start=${originalStart}`;
                return {
                    ...position,
                    key: path,
                    path,
                    title: details.title,
                    subtitle: joinDetails(ownerName, details.location),
                    color: getPersonColor(ownerId),
                    tag: i18n.t('sharing.tag'),
                    categoryName: null,
                    calendarId: SHARED_CALENDAR_ID
                };
            })
        );
    }
};

import { useTranslation } from 'react-i18next';

import { listExternalCalendars } from '@/database/externalCalendars/externalCalendarRepository';
import {
    type ExternalCalendar,
    externalCalendarTable,
    externalTables,
    type ExternalWrite,
    externalWriteTable
} from '@/database/externalCalendars/externalTables';
import { listExternalWrites } from '@/database/externalCalendars/externalWriteRepository';
import { LOCAL_CALENDAR_ID } from '@/domain/calendar/CalendarItem';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useSetting } from '@/hooks/settings/useSetting';
import { useTheme } from '@/hooks/ui/useTheme';
import { useTimeZone } from '@/hooks/useClock';
import {
    type DisplayedEvent,
    type ExternalEventReference,
    findDisplayedEvent
} from '@/services/externalCalendars/externalEvents';
import { formatCalendarName } from '@/services/externalCalendars/formatCalendarName';

export function useExternalCalendars(): ExternalCalendar[] | undefined {
    return useDatabaseQuery({
        queryKey: ['externalCalendars'],
        tables: [externalCalendarTable],
        query: listExternalCalendars
    });
}

/** The calendars that can take a new event, the app's own first. */
export function useTargetCalendars() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const calendars = useExternalCalendars();
    const preferredId = useSetting('defaultCalendarId');
    const options = [
        { value: LOCAL_CALENDAR_ID, label: t('common.appName'), color: colors.accent },
        ...(calendars ?? [])
            .filter(({ isWritable }) => isWritable)
            .map((calendar) => ({ value: calendar.id, label: formatCalendarName(calendar), color: calendar.color }))
    ];
    return {
        isLoaded: calendars !== undefined,
        options,
        defaultCalendarId: options.some(({ value }) => value === preferredId) ? preferredId : LOCAL_CALENDAR_ID
    };
}

export function useRejectedWrites(): ExternalWrite[] {
    return (
        useDatabaseQuery({
            queryKey: ['rejectedExternalWrites'],
            tables: [externalWriteTable],
            query: (orm) => listExternalWrites(orm, ['rejected'])
        }) ?? []
    );
}

/** Returns undefined while loading and null when the event does not exist. */
export function useExternalEvent(reference: Partial<ExternalEventReference> = {}): DisplayedEvent | null | undefined {
    const timeZone = useTimeZone();
    return useDatabaseQuery({
        queryKey: ['externalEvent', reference, timeZone],
        tables: externalTables,
        query: (orm) => findDisplayedEvent(orm, reference, timeZone)
    });
}

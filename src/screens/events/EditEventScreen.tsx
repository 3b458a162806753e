import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventEditor } from '@/components/events/EventEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import type { Transaction } from '@/database/Database';
import { editEvent } from '@/database/events/eventRepository';
import { LOCAL_CALENDAR_ID } from '@/domain/calendar/CalendarItem';
import { isSeries } from '@/domain/events/recurrence/occurrences';
import { type OccurrenceParams, useOccurrence } from '@/hooks/events/useOccurrence';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useSetSharedPeers, useSharedPeerIds } from '@/hooks/sharing/useSharedPeers';
import { useFirstLoadedValue } from '@/hooks/ui/useFirstLoadedValue';
import { type EventDraft, type SeriesScope, seriesScopes } from '@/schemas/events/event';
import { type EventSubmission, moveLocalEvent } from '@/services/externalCalendars/externalEventWrites';

/** One occurrence cannot have a rule of its own. */
function listSeriesScopes(changes: Partial<EventDraft>): readonly SeriesScope[] {
    return 'repeatRule' in changes ? ['following', 'all'] : seriesScopes;
}

export function EditEventScreen({ route }: StaticScreenProps<OccurrenceParams>) {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();
    const occurrence = useFirstLoadedValue(useOccurrence(route.params));
    const sharedPeerIds = useSharedPeerIds(route.params.id);
    const setSharedPeers = useSetSharedPeers();
    if (!occurrence || !sharedPeerIds) {
        return occurrence === null ? <NotFoundScreen /> : null;
    }
    const { event, originalStart, draft } = occurrence;

    async function saveEdit(transaction: Transaction, { changes, scope, calendarId, peerIds }: EventSubmission) {
        if (peerIds) {
            await setSharedPeers(transaction, { itemType: 'event', itemId: event.id }, peerIds);
        }
        await editEvent(transaction, event, { originalStart, changes, scope });
        if (calendarId !== LOCAL_CALENDAR_ID) {
            await moveLocalEvent(transaction, event.id, calendarId);
        }
    }

    return (
        <EventEditor
            title={t('events.edit')}
            initialDraft={draft}
            initialCalendarId={LOCAL_CALENDAR_ID}
            initialPeerIds={sharedPeerIds}
            // Other calendars take a rule but no exceptions to it.
            canChangeCalendar={event.exceptions.length === 0 && event.extraStarts.length === 0}
            listScopes={isSeries(event) ? listSeriesScopes : undefined}
            onSave={(submission) => runWrite((transaction) => saveEdit(transaction, submission))}
        />
    );
}

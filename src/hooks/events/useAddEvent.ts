import { useTranslation } from 'react-i18next';

import type { Transaction } from '@/database/Database';
import { createEvent } from '@/database/events/eventRepository';
import { LOCAL_CALENDAR_ID } from '@/domain/calendar/CalendarItem';
import { formatShortDay } from '@/domain/dates/dateLabels';
import { getEventPosition } from '@/domain/events/getEventPosition';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useSetSharedPeers } from '@/hooks/sharing/useSharedPeers';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';
import type { EventDraft } from '@/schemas/events/event';
import { createExternalEvent } from '@/services/externalCalendars/externalEventWrites';

import { useViewer } from './useViewer';

/** Returns a function that adds an event to a calendar and tells the user its day. `peerIds` applies to a local event. */
export function useAddEvent(): (draft: EventDraft, calendarId: string, peerIds?: string[]) => Promise<boolean> {
    const { t } = useTranslation();
    const { today, timeZone } = useViewer();
    const { supportsRule } = useAppServices().externalCalendars;
    const runWrite = useDatabaseWrite();
    const showToast = useShowToast();
    const setSharedPeers = useSetSharedPeers();

    async function createSharedEvent(transaction: Transaction, draft: EventDraft, peerIds: string[]) {
        const itemId = transaction.generateId();
        await createEvent(transaction, draft, itemId);
        await setSharedPeers(transaction, { itemType: 'event', itemId }, peerIds);
    }

    return async (draft, calendarId, peerIds = []) => {
        const text = t('calendar.quickAdd.addedOn', {
            day: formatShortDay(getEventPosition(draft, timeZone).firstDay, today)
        });
        if (calendarId === LOCAL_CALENDAR_ID) {
            return runWrite((transaction) => createSharedEvent(transaction, draft, peerIds), { undoText: text });
        }
        if (!supportsRule(calendarId, draft.repeatRule)) {
            showToast({ text: t('externalCalendars.unsupportedRule'), isError: true });
            return false;
        }
        const isSaved = await runWrite((transaction) => createExternalEvent(transaction, calendarId, draft));
        if (isSaved) {
            showToast({ text });
        }
        return isSaved;
    };
}

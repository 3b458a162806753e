import { useNavigation } from '@react-navigation/native';

import { buildNewEventDraft } from '@/domain/events/eventFields';
import type { QuickAddTarget } from '@/hooks/calendar/QuickAddTarget';
import { useTargetCalendars } from '@/hooks/externalCalendars/useExternalCalendars';
import { useAppServices } from '@/hooks/useAppServices';

import { useAddEvent } from './useAddEvent';

export function useEventQuickAdd(): QuickAddTarget {
    const navigation = useNavigation();
    const { clockStore } = useAppServices();
    const { defaultCalendarId } = useTargetCalendars();
    const addEvent = useAddEvent();
    return {
        addEntry: (entry) =>
            addEvent(buildNewEventDraft(entry, clockStore.getState()), entry.calendarId ?? defaultCalendarId),
        openEditor: (entry) => navigation.navigate('NewEvent', entry)
    };
}

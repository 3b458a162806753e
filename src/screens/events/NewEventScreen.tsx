import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventEditor } from '@/components/events/EventEditor';
import { buildNewEventDraft } from '@/domain/events/eventFields';
import { useAddEvent } from '@/hooks/events/useAddEvent';
import { useTargetCalendars } from '@/hooks/externalCalendars/useExternalCalendars';
import { useAppServices } from '@/hooks/useAppServices';
import { type EventPrefill, eventPrefillSchema } from '@/schemas/events/eventFields';

export function NewEventScreen({ route }: StaticScreenProps<EventPrefill | undefined>) {
    const { t } = useTranslation();
    const { clockStore } = useAppServices();
    const { isLoaded, options, defaultCalendarId } = useTargetCalendars();
    const addEvent = useAddEvent();
    const prefill = eventPrefillSchema.parse(route.params ?? {});
    if (!isLoaded) {
        return null;
    }
    return (
        <EventEditor
            title={t('events.new')}
            initialDraft={buildNewEventDraft(prefill, clockStore.getState())}
            initialCalendarId={options.find(({ value }) => value === prefill.calendarId)?.value ?? defaultCalendarId}
            initialPeerIds={[]}
            onSave={({ draft, calendarId, peerIds }) => addEvent(draft, calendarId, peerIds)}
        />
    );
}

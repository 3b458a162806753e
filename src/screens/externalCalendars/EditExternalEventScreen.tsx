import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventEditor } from '@/components/events/EventEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useExternalEvent } from '@/hooks/externalCalendars/useExternalCalendars';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useFirstLoadedValue } from '@/hooks/ui/useFirstLoadedValue';
import { useAppServices } from '@/hooks/useAppServices';
import { useTimeZone } from '@/hooks/useClock';
import { editExternalEvent } from '@/services/externalCalendars/externalEventWrites';
import {
    buildExternalDraft,
    type ExternalEventReference,
    isEventEditable
} from '@/services/externalCalendars/externalEvents';

export function EditExternalEventScreen({ route }: StaticScreenProps<ExternalEventReference>) {
    const { t } = useTranslation();
    const timeZone = useTimeZone();
    const { connections } = useAppServices().externalCalendars;
    const runWrite = useDatabaseWrite();
    const event = useFirstLoadedValue(useExternalEvent(route.params));
    if (!event || !isEventEditable(event)) {
        return event === undefined ? null : <NotFoundScreen />;
    }
    const seriesCapabilities = event.seriesId ? connections[event.calendar.source]?.capabilities : undefined;
    return (
        <EventEditor
            title={t('events.edit')}
            initialDraft={buildExternalDraft(event, timeZone)}
            initialCalendarId={event.calendarId}
            canEditRepeat={false}
            canEditTiming={seriesCapabilities?.canEditTiming}
            canChangeCalendar={!event.seriesId}
            // The category is stored in the app, for the whole series.
            listScopes={(changes) =>
                (Object.keys(changes).some((field) => field !== 'categoryId') && seriesCapabilities?.editScopes) || []
            }
            onSave={(submission) => runWrite((transaction) => editExternalEvent(transaction, event, submission))}
        />
    );
}

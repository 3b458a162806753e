import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventEditor } from '@/components/events/EventEditor';
import { createEvent } from '@/database/events/eventRepository';
import { buildNewEventFields, convertFieldsToDraft } from '@/domain/events/eventFields';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useAppServices } from '@/hooks/useAppServices';
import { type EventPrefill, eventPrefillSchema } from '@/schemas/events/eventFields';

export function NewEventScreen({ route }: StaticScreenProps<EventPrefill | undefined>) {
    const { t } = useTranslation();
    const { clockStore } = useAppServices();
    const runWrite = useDatabaseWrite();
    return (
        <EventEditor
            title={t('events.new')}
            initialFields={buildNewEventFields(eventPrefillSchema.parse(route.params ?? {}), clockStore.getState())}
            onSave={(fields) => runWrite((transaction) => createEvent(transaction, convertFieldsToDraft(fields)))}
        />
    );
}

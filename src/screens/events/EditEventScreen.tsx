import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventEditor } from '@/components/events/EventEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { updateRecord } from '@/database/records/recordWrites';
import { convertDraftToFields, convertFieldsToDraft } from '@/domain/events/eventFields';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useRecord } from '@/hooks/records/useRecord';

export function EditEventScreen({ route }: StaticScreenProps<{ id: string }>) {
    const { t } = useTranslation();
    const event = useRecord('event', route.params.id);
    const runWrite = useDatabaseWrite();
    if (!event) {
        return event === null ? <NotFoundScreen /> : null;
    }
    return (
        <EventEditor
            title={t('events.edit')}
            initialFields={convertDraftToFields(event)}
            onSave={(fields) =>
                runWrite((transaction) => updateRecord(transaction, 'event', event.id, convertFieldsToDraft(fields)))
            }
        />
    );
}

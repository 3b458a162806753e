import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { createEvent } from '@/database/events/eventRepository';
import { formatShortDay } from '@/domain/dates/dateLabels';
import { buildNewEventFields, convertFieldsToDraft } from '@/domain/events/eventFields';
import type { QuickAddTarget } from '@/hooks/calendar/QuickAddTarget';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useAppServices } from '@/hooks/useAppServices';

export function useEventQuickAdd(): QuickAddTarget {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { clockStore } = useAppServices();
    const runWrite = useDatabaseWrite();
    return {
        addEntry(entry) {
            const now = clockStore.getState();
            const draft = convertFieldsToDraft(buildNewEventFields(entry, now));
            const undoText = t('calendar.quickAdd.addedOn', { day: formatShortDay(entry.startDay, now.today) });
            return runWrite((transaction) => createEvent(transaction, draft), { undoText });
        },
        openEditor: (entry) => navigation.navigate('NewEvent', entry)
    };
}

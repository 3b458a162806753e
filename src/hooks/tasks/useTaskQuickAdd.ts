import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { createTask } from '@/database/tasks/taskRepository';
import { formatShortDay } from '@/domain/dates/dateLabels';
import type { QuickAddTarget } from '@/hooks/calendar/QuickAddTarget';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useToday } from '@/hooks/useClock';

export function useTaskQuickAdd(): QuickAddTarget {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const runWrite = useDatabaseWrite();
    return {
        addEntry: ({ title, startDay: day, categoryId = null }) =>
            runWrite((transaction) => createTask(transaction, { title, day, categoryId, note: '' }), {
                undoText: t('calendar.quickAdd.addedOn', { day: formatShortDay(day, today) })
            }),
        openEditor: ({ title, startDay, categoryId }) =>
            navigation.navigate('NewTask', { title, day: startDay, categoryId })
    };
}

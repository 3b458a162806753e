import { useTranslation } from 'react-i18next';

import { updateRecord } from '@/database/records/recordWrites';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import type { Assignment } from '@/schemas/school/assignment';

/** Returns a function that completes or reopens an assignment. */
export function useToggleAssignment(): (assignment: Assignment) => void {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();
    return ({ id, done }) =>
        void runWrite((transaction) => updateRecord(transaction, 'assignment', id, { done: !done }), {
            undoText: done ? undefined : t('school.assignments.completed')
        });
}

import { useNavigation } from '@react-navigation/native';

import { listAssignmentsInRange, listCurrentAssignments } from '@/database/school/assignmentRepository';
import { assignmentTable, periodTable } from '@/database/school/schoolTables';
import { formatRelativeDay } from '@/domain/dates/dateLabels';
import { SCHOOL_CATEGORY_ID } from '@/domain/school/schoolCategory';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useCategory } from '@/hooks/settings/useCategories';
import { useSetting } from '@/hooks/settings/useSetting';
import type { DueItem } from '@/hooks/tasks/DueItem';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

import { useToggleAssignment } from './useToggleAssignment';

/** Returns the assignments due on `day`; without it, the undone overdue ones and all from today on. */
export function useAssignmentDueItems(day?: Day): DueItem[] | undefined {
    const navigation = useNavigation();
    const today = useToday();
    const toggleAssignment = useToggleAssignment();
    const schoolCategory = useCategory(SCHOOL_CATEGORY_ID);
    const hiddenCategoryNames = useSetting('hiddenCategoryNames');
    const assignments = useDatabaseQuery({
        queryKey: ['dueAssignments', day, today],
        tables: [assignmentTable, periodTable],
        query: (orm) =>
            day ? listAssignmentsInRange(orm, { firstDay: day, lastDay: day }) : listCurrentAssignments(orm, today),
        keepsPreviousResult: true
    });

    if (schoolCategory && hiddenCategoryNames.includes(schoolCategory.name)) {
        return [];
    }
    return assignments?.map((assignment) => ({
        key: assignment.id,
        title: assignment.title,
        subtitle: !day && assignment.due < today ? formatRelativeDay(assignment.due, today) : undefined,
        day: assignment.due,
        isDone: assignment.done,
        color: assignment.color,
        tag: assignment.subject,
        onToggle: () => toggleAssignment(assignment),
        onOpen: () => navigation.navigate('Period', { id: assignment.periodId })
    }));
}

import { useNavigation } from '@react-navigation/native';

import type { CourseAssignment } from '@/database/school/assignmentRepository';
import { formatRelativeDay } from '@/domain/dates/dateLabels';
import type { DueItem } from '@/hooks/tasks/DueItem';
import { useToday } from '@/hooks/useClock';

import { useToggleAssignment } from './useToggleAssignment';

/** Returns a function that turns an assignment into a row of a checklist. */
export function useAssignmentItemBuilder(): (assignment: CourseAssignment) => DueItem {
    const navigation = useNavigation();
    const today = useToday();
    const toggleAssignment = useToggleAssignment();

    return (assignment) => ({
        key: assignment.id,
        title: assignment.title,
        subtitle: !assignment.done && assignment.due < today ? formatRelativeDay(assignment.due, today) : undefined,
        day: assignment.due,
        isDone: assignment.done,
        color: assignment.color,
        tag: assignment.subject,
        onToggle: () => toggleAssignment(assignment),
        onOpen: () => navigation.navigate('Period', { id: assignment.periodId })
    });
}

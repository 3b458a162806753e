import { ChecklistRow } from '@/components/ui/ChecklistRow';
import { Tag } from '@/components/ui/Tag';
import { palette } from '@/constants/palette';
import type { CourseAssignment } from '@/database/school/assignmentRepository';
import { formatDate } from '@/domain/dates/dateLabels';
import { addDays } from '@/domain/dates/days';
import { useToggleAssignment } from '@/hooks/school/useToggleAssignment';
import { useToday } from '@/hooks/useClock';
import { i18n } from '@/lib/i18n';
import type { Day } from '@/schemas/fields';

function describeDue(due: Day, today: Day): { label: string; color: string } {
    if (due < today) {
        return { label: i18n.t('school.assignments.overdue'), color: palette.red };
    }
    if (due <= addDays(today, 1)) {
        return {
            label: i18n.t(due === today ? 'school.assignments.dueToday' : 'school.assignments.dueTomorrow'),
            color: palette.orange
        };
    }
    return { label: i18n.t('school.assignments.dueOn', { day: formatDate(due, today) }), color: palette.slate };
}

interface AssignmentRowProps {
    assignment: CourseAssignment;
    subtitle?: string;
    onOpen: () => void;
}

export function AssignmentRow({ assignment, subtitle, onOpen }: AssignmentRowProps) {
    const today = useToday();
    const toggleAssignment = useToggleAssignment();
    return (
        <ChecklistRow
            title={assignment.title}
            subtitle={subtitle}
            color={assignment.color}
            isDone={assignment.done}
            onToggle={() => toggleAssignment(assignment)}
            onOpen={onOpen}
        >
            {!assignment.done && <Tag {...describeDue(assignment.due, today)} />}
        </ChecklistRow>
    );
}

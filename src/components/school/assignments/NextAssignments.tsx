import { RowCard } from '@/components/ui/Card';
import type { CourseAssignment } from '@/database/school/assignmentRepository';
import type { Assignment } from '@/schemas/school/assignment';

import { AssignmentRow } from './AssignmentRow';

const VISIBLE_COUNT = 3;

interface NextAssignmentsProps {
    /** In order of their due dates. */
    assignments: CourseAssignment[];
    onOpen: (assignment: Assignment) => void;
}

/** The undone work that is due first. */
export function NextAssignments({ assignments, onOpen }: NextAssignmentsProps) {
    const nextAssignments = assignments.filter(({ done }) => !done).slice(0, VISIBLE_COUNT);
    if (nextAssignments.length === 0) {
        return null;
    }
    return (
        <RowCard>
            {nextAssignments.map((assignment) => (
                <AssignmentRow
                    key={assignment.id}
                    assignment={assignment}
                    subtitle={assignment.subject}
                    onOpen={() => onOpen(assignment)}
                />
            ))}
        </RowCard>
    );
}

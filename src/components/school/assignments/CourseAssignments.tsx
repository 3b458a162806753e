import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { RowCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { DAYS_PER_WEEK } from '@/constants/time';
import type { CourseAssignment } from '@/database/school/assignmentRepository';
import { addDays } from '@/domain/dates/days';
import { findNextMeetingDay } from '@/domain/school/terms';
import { useAppServices } from '@/hooks/useAppServices';
import { useToday } from '@/hooks/useClock';
import type { Assignment } from '@/schemas/school/assignment';
import type { Period } from '@/schemas/school/period';
import type { Timetable } from '@/schemas/school/timetable';

import { AssignmentRow } from './AssignmentRow';
import { AssignmentSheet } from './AssignmentSheet';

interface CourseAssignmentsProps {
    timetable: Timetable;
    /** New assignments belong to this period and are due at its next meeting. */
    period: Period;
    assignments: CourseAssignment[];
}

export function CourseAssignments({ timetable, period, assignments }: CourseAssignmentsProps) {
    const { t } = useTranslation();
    const { generateId } = useAppServices().platform;
    const today = useToday();
    const [editedAssignment, setEditedAssignment] = useState<Assignment | null>(null);
    const [showsOldWork, setShowsOldWork] = useState(false);
    const lastWeek = addDays(today, -DAYS_PER_WEEK);
    const visibleAssignments = assignments.filter(({ done, due }) => showsOldWork || !done || due >= lastWeek);

    function addAssignment() {
        const due = findNextMeetingDay(timetable, period, today) ?? addDays(today, DAYS_PER_WEEK);
        setEditedAssignment({ id: generateId(), periodId: period.id, title: '', due, done: false });
    }

    return (
        <>
            <SectionTitle title={t('school.assignments.title')} />
            <RowCard>
                {visibleAssignments.length < assignments.length && (
                    <ActionRow
                        icon="chevron-up"
                        label={t('school.assignments.showEarlier')}
                        onPress={() => setShowsOldWork(true)}
                    />
                )}
                {visibleAssignments.map((assignment) => (
                    <AssignmentRow
                        key={assignment.id}
                        assignment={assignment}
                        onOpen={() => setEditedAssignment(assignment)}
                    />
                ))}
                <ActionRow
                    label={t('school.assignments.add')}
                    onPress={addAssignment}
                />
            </RowCard>
            {editedAssignment && (
                <AssignmentSheet
                    assignment={editedAssignment}
                    onClose={() => setEditedAssignment(null)}
                />
            )}
        </>
    );
}

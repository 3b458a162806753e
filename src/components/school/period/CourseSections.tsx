import { Fragment } from 'react';

import { listCoursePeriods } from '@/domain/school/courses';
import type { PeriodContent } from '@/hooks/school/useTimetableContent';
import type { Day } from '@/schemas/fields';

import { CourseAssignments } from '../assignments/CourseAssignments';
import { AttendanceSection } from '../attendance/AttendanceSection';

/** The attendance and assignments of a period, pooled over its course. */
export function CourseSections({ content, initialDay }: { content: PeriodContent; initialDay?: Day }) {
    const { timetable, period, periods, attendance, assignments } = content;
    const coursePeriods = listCoursePeriods(periods, period);
    const isInCourse = ({ periodId }: { periodId: string }) => coursePeriods.some(({ id }) => id === periodId);

    return (
        <Fragment key={period.id}>
            <AttendanceSection
                timetable={timetable}
                period={period}
                coursePeriods={coursePeriods}
                records={attendance.filter(isInCourse)}
                initialDay={initialDay}
            />
            <CourseAssignments
                timetable={timetable}
                period={period}
                assignments={assignments.filter(isInCourse)}
            />
        </Fragment>
    );
}

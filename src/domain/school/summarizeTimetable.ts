import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';
import type { Attendance } from '@/schemas/school/attendance';
import type { Period } from '@/schemas/school/period';

import { formatAttendanceRate, summarizeAttendance } from './attendanceRate';
import { calculateTotalCredits } from './courses';

/** "18 credits · 94% attended", without the parts that have no value yet. */
export function summarizeTimetable(periods: Period[], attendance: Attendance[]): string {
    const credits = calculateTotalCredits(periods);
    const { rate } = summarizeAttendance(attendance);
    return joinDetails(
        credits > 0 && i18n.t('school.credits', { count: credits }),
        rate !== null && i18n.t('school.attendance.overall', { rate: formatAttendanceRate(rate) })
    );
}

import countBy from 'lodash/countBy';

import { i18n } from '@/lib/i18n';
import type { Attendance } from '@/schemas/school/attendance';

export interface AttendanceSummary {
    /** Present or late. */
    attendedCount: number;
    excusedCount: number;
    /** Every record that is not excused. */
    countedCount: number;
    /** `attendedCount / countedCount`, or null when `countedCount` is 0. */
    rate: number | null;
}

export function summarizeAttendance(records: Pick<Attendance, 'status'>[]): AttendanceSummary {
    const { present = 0, late = 0, excused = 0 } = countBy(records, 'status');
    const attendedCount = present + late;
    const countedCount = records.length - excused;
    return {
        attendedCount,
        excusedCount: excused,
        countedCount,
        rate: countedCount === 0 ? null : attendedCount / countedCount
    };
}

export function formatAttendanceRate(rate: number | null): string {
    return rate === null
        ? i18n.t('school.attendance.noRate')
        : i18n.t('school.attendance.rate', { percentage: Math.round(rate * 100) });
}

import { z } from 'zod';

import { deriveId } from '@/domain/records/deriveId';

import { type Day, daySchema, idSchema } from '../fields';

export const attendanceStatuses = ['present', 'late', 'absent', 'excused'] as const;
export type AttendanceStatus = (typeof attendanceStatuses)[number];

export const attendanceSchema = z.object({
    id: idSchema,
    periodId: idSchema,
    date: daySchema,
    status: z.enum(attendanceStatuses)
});

export type Attendance = z.infer<typeof attendanceSchema>;

/** A period has one record per date, whichever device writes it. */
export function getAttendanceId(periodId: string, date: Day): string {
    return deriveId('attendance', periodId, date);
}

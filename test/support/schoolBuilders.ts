import { randomUUID } from 'node:crypto';

import { buildNewTimetable } from '@/domain/school/timetables';
import type { Day } from '@/schemas/fields';
import type { Assignment } from '@/schemas/school/assignment';
import { type Attendance, type AttendanceStatus, getAttendanceId } from '@/schemas/school/attendance';
import type { Exam, ExamPaper } from '@/schemas/school/exam';
import type { Period } from '@/schemas/school/period';
import type { Timetable } from '@/schemas/school/timetable';

const TIMETABLE_ID = randomUUID();

/** Monday to Friday from 4 January to 26 March 2027, with six 50-minute slots on the hour from 09:00. */
export function buildTimetable(fields: Partial<Timetable> = {}): Timetable {
    return { ...buildNewTimetable(TIMETABLE_ID, '2027-01-04'), name: 'Spring term', termEnd: '2027-03-26', ...fields };
}

/** The first slot of Thursday in the timetable of `buildTimetable`. */
export function buildPeriod(fields: Partial<Period> = {}): Period {
    return {
        id: randomUUID(),
        timetableId: TIMETABLE_ID,
        weekday: 4,
        slot: 1,
        slotCount: 1,
        weekPattern: 'every',
        subject: 'Calculus',
        room: 'B204',
        teacher: '',
        credits: null,
        startTime: '09:00',
        endTime: '09:50',
        color: '#3498db',
        ...fields
    };
}

export function buildAttendance({ id: periodId }: Period, date: Day, status: AttendanceStatus): Attendance {
    return { id: getAttendanceId(periodId, date), periodId, date, status };
}

export function buildAssignment(period: Period, fields: Partial<Assignment> = {}): Assignment {
    return { id: randomUUID(), periodId: period.id, title: 'Problem set 3', due: '2027-01-18', done: false, ...fields };
}

export function buildExam(fields: Partial<Exam> = {}): Exam {
    return { id: randomUUID(), title: 'Finals', date: '2027-01-26', venue: '', ticketNo: '', items: [], ...fields };
}

export function buildExamPaper(exam: Exam, start: string): ExamPaper {
    return { id: randomUUID(), examId: exam.id, subject: 'Physics', start, durationMin: 90 };
}

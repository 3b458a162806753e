import { palette } from '@/constants/palette';
import { DAYS_PER_WEEK } from '@/constants/time';
import { saveRecords } from '@/database/records/recordWrites';
import { saveExam } from '@/database/school/examRepository';
import { addDays, getWeekRange, listDays } from '@/domain/dates/days';
import { resolveSlotSpan } from '@/domain/school/periods';
import { getTermRange, listPeriodsOnDay } from '@/domain/school/terms';
import { buildNewTimetable } from '@/domain/school/timetables';
import type { Day } from '@/schemas/fields';
import type { Assignment } from '@/schemas/school/assignment';
import { type Attendance, attendanceStatuses, getAttendanceId } from '@/schemas/school/attendance';
import type { Period } from '@/schemas/school/period';

import type { SeedContext, Seeder } from './Seeder';

const TERM_DAY_COUNT = 13 * DAYS_PER_WEEK;

/** Each cell is a weekday, a slot and an optional length in slots. */
const sampleCourses = [
    { subject: 'Calculus', room: 'B204', credits: 4, color: palette.blue, cells: '1:1:2 3:1 4:5', work: 'Problem set' },
    { subject: 'Physics', room: 'Lab 2', credits: 4, color: palette.teal, cells: '2:2:2 4:1 5:1', work: 'Lab report' },
    { subject: 'History', room: 'A110', credits: 3, color: palette.amber, cells: '3:2 3:3 5:5', work: 'Essay' },
    {
        subject: 'Graphic design',
        room: 'Studio',
        credits: 4,
        color: palette.purple,
        cells: '1:5:2 2:6',
        work: 'Poster'
    },
    { subject: 'Spanish', room: 'C31', credits: 3, color: palette.red, cells: '1:4 3:5 5:3', work: 'Vocabulary list' }
];

const sampleExams = [
    { title: 'Winter finals', offset: 12, venue: 'Main hall', ticketNo: '20417', subjects: ['Calculus', 'Physics'] },
    { title: 'Spanish B2', offset: 37, venue: 'Language centre', ticketNo: '', subjects: [] },
    { title: 'Driving theory', offset: 55, venue: '', ticketNo: '', subjects: [] },
    { title: 'History midterm', offset: -34, venue: 'A110', ticketNo: '', subjects: [] }
];

const itemsToBring = ['Student card', 'Two black pens', 'Calculator', 'Ruler', 'Water bottle'];

async function seedTerm({ transaction, today, random }: SeedContext, name: string, termStart: Day): Promise<void> {
    const { generateId } = transaction;
    const termEnd = addDays(termStart, TERM_DAY_COUNT - 1);
    const timetable = { ...buildNewTimetable(generateId(), termStart), name, termStart, termEnd };
    const periods: Period[] = [];
    const assignments: Assignment[] = [];

    for (const [courseIndex, { cells, work, ...course }] of sampleCourses.entries()) {
        const coursePeriods = cells.split(' ').flatMap((cell): Period[] => {
            const [weekday = 1, slot = 1, slotCount = 1] = cell.split(':').map(Number);
            const span = resolveSlotSpan(timetable, { slot, slotCount });
            return span
                ? [
                      {
                          ...course,
                          ...span,
                          id: generateId(),
                          timetableId: timetable.id,
                          weekday,
                          weekPattern: 'every',
                          teacher: ''
                      }
                  ]
                : [];
        });
        periods.push(...coursePeriods);
        for (const [index, period] of coursePeriods.entries()) {
            const due = addDays(termStart, 28 + 14 * index + 2 * courseIndex);
            assignments.push({
                id: generateId(),
                periodId: period.id,
                title: `${work} ${index + 1}`,
                due,
                done: due < today
            });
        }
    }

    const pastDays = listDays(getTermRange(timetable)).filter((day) => day < today);
    const attendance = pastDays.flatMap((date) =>
        listPeriodsOnDay(timetable, periods, date).map(({ id: periodId }): Attendance => {
            const status = random.pickBoolean(0.75) ? 'present' : random.pickItem(attendanceStatuses);
            return { id: getAttendanceId(periodId, date), periodId, date, status };
        })
    );

    await saveRecords(transaction, 'timetable', [timetable]);
    await saveRecords(transaction, 'period', periods);
    await saveRecords(transaction, 'assignment', assignments);
    await saveRecords(transaction, 'attendance', attendance);
}

async function seedExams({ transaction, today }: SeedContext): Promise<void> {
    for (const { offset, subjects, ...details } of sampleExams) {
        const examId = transaction.generateId();
        const date = addDays(today, offset);
        const papers = subjects.map((subject, index) => ({
            id: transaction.generateId(),
            examId,
            subject,
            start: `${date}T${index === 0 ? '09:00' : '13:30'}`,
            durationMin: index === 0 ? 120 : 90
        }));
        const items = itemsToBring.map((text, index) => ({ text, packed: index < 3 }));
        await saveExam(transaction, { ...details, id: examId, date, papers, items: papers.length > 0 ? items : [] });
    }
}

export const schoolSeeder: Seeder = {
    async seedSample(context) {
        const termStart = getWeekRange(addDays(context.today, -5 * DAYS_PER_WEEK), 1).firstDay;
        await seedTerm(context, 'Spring term', termStart);
        await seedExams(context);
    },

    /** A term in every half year, the latest ending with `days`. */
    async seedHistory(context, days) {
        const termStarts = days.filter(
            (_day, index) => (days.length - index) % (2 * TERM_DAY_COUNT) === TERM_DAY_COUNT - 1
        );
        for (const [index, termStart] of termStarts.entries()) {
            await seedTerm(context, `Term ${index + 1}`, termStart);
        }
        await seedExams(context);
    }
};

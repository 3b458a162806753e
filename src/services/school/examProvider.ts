import { UNCATEGORIZED_COLOR } from '@/constants/palette';
import { MINUTES_PER_DAY } from '@/constants/time';
import { listExamsInRange } from '@/database/school/examRepository';
import { examPaperTable, examTable } from '@/database/school/schoolTables';
import {
    buildAllDayPosition,
    type CalendarItem,
    type CalendarPosition,
    LOCAL_CALENDAR_ID
} from '@/domain/calendar/CalendarItem';
import { addDays, doRangesOverlap } from '@/domain/dates/days';
import { convertTimeToMinutes } from '@/domain/dates/times';
import { getPaperStart } from '@/domain/school/exams';
import { SCHOOL_CATEGORY_ID } from '@/domain/school/schoolCategory';
import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';
import type { ExamPaper, ExamWithPapers } from '@/schemas/school/exam';
import type { Category } from '@/schemas/settings/category';

import type { CalendarItemProvider } from '../calendar/CalendarItemProvider';

function getPaperPosition(paper: ExamPaper): CalendarPosition {
    const { day, time } = getPaperStart(paper);
    const startMinute = convertTimeToMinutes(time);
    const endMinute = startMinute + paper.durationMin;
    const extraDayCount = endMinute > MINUTES_PER_DAY ? 1 : 0;
    return {
        allDay: false,
        firstDay: day,
        lastDay: addDays(day, extraDayCount),
        startMinute,
        endMinute: endMinute - extraDayCount * MINUTES_PER_DAY
    };
}

/** Returns a timed item per paper, and an all-day item on the exam's date unless a paper is on that date. */
function buildExamItems(exam: ExamWithPapers, category: Category | undefined): CalendarItem[] {
    const examItem: CalendarItem = {
        ...buildAllDayPosition(exam.date),
        key: exam.id,
        title: exam.title,
        subtitle: exam.venue,
        color: category?.color ?? UNCATEGORIZED_COLOR,
        tag: i18n.t('school.exams.tag'),
        categoryName: category?.name ?? null,
        calendarId: LOCAL_CALENDAR_ID,
        path: `/exams/${exam.id}`
    };
    const paperItems = exam.papers.map((paper) => ({
        ...examItem,
        ...getPaperPosition(paper),
        key: paper.id,
        title: joinDetails(paper.subject, exam.title)
    }));
    return paperItems.some(({ firstDay }) => firstDay === exam.date) ? paperItems : [examItem, ...paperItems];
}

export const examProvider: CalendarItemProvider = {
    tables: [examTable, examPaperTable],
    async listItems(orm, { range, categoriesById }) {
        const exams = await listExamsInRange(orm, range);
        return exams
            .flatMap((exam) => buildExamItems(exam, categoriesById.get(SCHOOL_CATEGORY_ID)))
            .filter((item) => doRangesOverlap(item, range));
    }
};

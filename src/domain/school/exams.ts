import uniq from 'lodash/uniq';

import type { Day } from '@/schemas/fields';
import type { Exam, ExamPaper, ExamWithPapers } from '@/schemas/school/exam';

import type { LocalDateTime } from '../dates/timeZones';

export function getPaperStart({ start }: ExamPaper): LocalDateTime {
    return { day: start.slice(0, 10), time: start.slice(11, 16) };
}

export function countPackedItems({ items }: Exam): { packedCount: number; itemCount: number } {
    return { packedCount: items.filter(({ packed }) => packed).length, itemCount: items.length };
}

/** Returns the exam's date and the days of its papers, ascending and without duplicates. */
export function listExamDays(exam: ExamWithPapers): Day[] {
    return uniq([exam.date, ...exam.papers.map((paper) => getPaperStart(paper).day)]).sort();
}

/** Returns the exam's date, or the day of its next paper once that date has passed. */
export function getCountdownDay(exam: ExamWithPapers, today: Day): Day {
    return listExamDays(exam).find((day) => day >= today) ?? exam.date;
}

import { and, between, desc, eq, getTableColumns, gte, inArray, lt, notInArray, or, type SQL } from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { saveFormValues, deleteRecords, saveRecords, updateRecord } from '@/database/records/recordWrites';
import type { DayRange } from '@/domain/dates/days';
import { getCountdownDay } from '@/domain/school/exams';
import type { Day } from '@/schemas/fields';
import type { Exam, ExamItem, ExamWithPapers } from '@/schemas/school/exam';

import type { Orm, Transaction } from '../Database';
import { findRecord } from '../records/recordReads';

import { examPaperTable, examTable } from './schoolTables';

const { searchText: examSearchText, ...examColumns } = getTableColumns(examTable);
const { searchText: paperSearchText, ...paperColumns } = getTableColumns(examPaperTable);

export function selectExamIdsByPaper(orm: Orm, paperCondition: SQL | undefined) {
    return orm.select({ examId: examPaperTable.examId }).from(examPaperTable).where(paperCondition);
}

export async function attachPapers(orm: Orm, exams: Exam[]): Promise<ExamWithPapers[]> {
    if (exams.length === 0) {
        return [];
    }
    const examIds = exams.map(({ id }) => id);
    const papers = await orm
        .select(paperColumns)
        .from(examPaperTable)
        .where(inArray(examPaperTable.examId, examIds))
        .orderBy(examPaperTable.start, examPaperTable.id);
    const papersByExamId = groupBy(papers, 'examId');
    return exams.map((exam) => ({ ...exam, papers: papersByExamId[exam.id] ?? [] }));
}

export async function findExam(orm: Orm, id: string): Promise<ExamWithPapers | null> {
    const exams = await orm.select(examColumns).from(examTable).where(eq(examTable.id, id));
    const [exam] = await attachPapers(orm, exams);
    return exam ?? null;
}

/** Returns the exams whose date, or one of whose papers, is in the range. */
export async function listExamsInRange(orm: Orm, { firstDay, lastDay }: DayRange): Promise<ExamWithPapers[]> {
    const examIds = selectExamIdsByPaper(orm, between(examPaperTable.start, `${firstDay}T00:00`, `${lastDay}T23:59`));
    const exams = await orm
        .select(examColumns)
        .from(examTable)
        .where(or(between(examTable.date, firstDay, lastDay), inArray(examTable.id, examIds)))
        .orderBy(examTable.date, examTable.title);
    return attachPapers(orm, exams);
}

/** Returns the exams with a date or a paper on or after `today`, the shortest countdown first. */
export async function listUpcomingExams(orm: Orm, today: Day): Promise<ExamWithPapers[]> {
    const exams = await listExamsInRange(orm, { firstDay: today, lastDay: '9999-12-31' });
    return sortBy(exams, (exam) => getCountdownDay(exam, today));
}

/** Returns the exams whose date and papers are all before `today`, the latest first. */
export async function listPastExams(orm: Orm, today: Day, limit: number): Promise<ExamWithPapers[]> {
    const unfinishedExamIds = selectExamIdsByPaper(orm, gte(examPaperTable.start, today));
    const exams = await orm
        .select(examColumns)
        .from(examTable)
        .where(and(lt(examTable.date, today), notInArray(examTable.id, unfinishedExamIds)))
        .orderBy(desc(examTable.date))
        .limit(limit);
    return attachPapers(orm, exams);
}

/** Saves what differs from `initialExam`, the copy that the editor opened with, and deletes the removed papers. */
export async function saveExam(
    transaction: Transaction,
    { papers, ...exam }: ExamWithPapers,
    initialExam: ExamWithPapers = { ...exam, papers: [] }
): Promise<void> {
    const removedPaperIds = differenceBy(initialExam.papers, papers, 'id').map(({ id }) => id);
    await saveFormValues(transaction, 'exam', exam, initialExam);
    await saveRecords(transaction, 'examPaper', papers);
    await deleteRecords(transaction, 'examPaper', removedPaperIds);
}

export async function deleteExam(transaction: Transaction, id: string): Promise<void> {
    const exam = await findExam(transaction.orm, id);
    await deleteRecords(transaction, 'examPaper', exam?.papers.map((paper) => paper.id) ?? []);
    await deleteRecords(transaction, 'exam', [id]);
}

/** Applies `updateItems` to the stored checklist, so that quick successive changes do not overwrite each other. */
export async function updateExamItems(
    transaction: Transaction,
    id: string,
    updateItems: (items: ExamItem[]) => ExamItem[]
): Promise<void> {
    const exam = await findRecord(transaction.orm, 'exam', id);
    if (exam) {
        await updateRecord(transaction, 'exam', id, { items: updateItems(exam.items) });
    }
}

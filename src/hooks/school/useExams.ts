import { findExam, listPastExams, listUpcomingExams } from '@/database/school/examRepository';
import { examPaperTable, examTable } from '@/database/school/schoolTables';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/records/usePagedQuery';
import { useToday } from '@/hooks/useClock';
import type { ExamWithPapers } from '@/schemas/school/exam';

const PAST_PAGE_SIZE = 20;

const tables = [examTable, examPaperTable];

/** Returns undefined while loading and null when the exam does not exist. */
export function useExam(id: string): ExamWithPapers | null | undefined {
    return useDatabaseQuery({ queryKey: ['exam', id], tables, query: (orm) => findExam(orm, id) });
}

export function useUpcomingExams(): ExamWithPapers[] | undefined {
    const today = useToday();
    return useDatabaseQuery({
        queryKey: ['upcomingExams', today],
        tables,
        query: (orm) => listUpcomingExams(orm, today),
        keepsPreviousResult: true
    });
}

export function usePastExams() {
    const today = useToday();
    return usePagedQuery({
        queryKey: ['pastExams', today],
        tables,
        pageSize: PAST_PAGE_SIZE,
        query: (orm, limit) => listPastExams(orm, today, limit)
    });
}

import { desc, eq, inArray, or } from 'drizzle-orm';

import type { SearchResult } from '@/domain/search/SearchResult';
import { joinDetails } from '@/lib/joinDetails';

import type { Orm } from '../Database';
import type { SearchQuery } from '../search/SearchQuery';
import { matchSearchTerms } from '../search/matchSearchTerms';
import { orderByDistance } from '../search/searchRepository';

import { selectAssignments } from './assignmentRepository';
import { attachPapers, selectExamIdsByPaper } from './examRepository';
import { assignmentTable, examPaperTable, examTable, periodTable, timetableTable } from './schoolTables';

/** Returns one result per course, the latest term first. */
export async function searchCourses(orm: Orm, { terms, limit }: SearchQuery): Promise<SearchResult[]> {
    const { id, subject, room, teacher, timetableId, searchText } = periodTable;
    const courses = await orm
        .select({ id, subject, room, teacher, termName: timetableTable.name })
        .from(periodTable)
        .innerJoin(timetableTable, eq(timetableTable.id, timetableId))
        .where(matchSearchTerms(searchText, terms))
        .groupBy(timetableId, subject)
        .orderBy(desc(timetableTable.termStart), subject)
        .limit(limit);
    return courses.map((course) => ({
        id: course.id,
        title: course.subject,
        text: joinDetails(course.termName, course.room, course.teacher),
        day: null,
        path: `/periods/${course.id}`
    }));
}

export async function searchAssignments(orm: Orm, { terms, limit, today }: SearchQuery): Promise<SearchResult[]> {
    const assignments = await selectAssignments(orm, matchSearchTerms(assignmentTable.searchText, terms))
        .orderBy(orderByDistance(assignmentTable.due, today))
        .limit(limit);
    return assignments.map(({ id, title, subject, due, periodId }) => ({
        id,
        title,
        text: subject,
        day: due,
        path: `/periods/${periodId}`
    }));
}

/** Matches an exam's own text or that of one of its papers. */
export async function searchExams(orm: Orm, { terms, limit, today }: SearchQuery): Promise<SearchResult[]> {
    const examIds = selectExamIdsByPaper(orm, matchSearchTerms(examPaperTable.searchText, terms));
    const exams = await orm
        .select()
        .from(examTable)
        .where(or(matchSearchTerms(examTable.searchText, terms), inArray(examTable.id, examIds)))
        .orderBy(orderByDistance(examTable.date, today))
        .limit(limit);
    return (await attachPapers(orm, exams)).map(({ id, title, venue, ticketNo, date, papers }) => ({
        id,
        title,
        text: joinDetails(venue, ticketNo, ...papers.map(({ subject }) => subject)),
        day: date,
        path: `/exams/${id}`
    }));
}

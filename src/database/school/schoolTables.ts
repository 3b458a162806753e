import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { attendanceStatuses } from '@/schemas/school/attendance';
import type { ExamItem } from '@/schemas/school/exam';
import { weekPatterns } from '@/schemas/school/period';
import type { TermBreak, TimeSpan } from '@/schemas/school/timetable';

export const timetableTable = sqliteTable('timetables', {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    termStart: text('term_start').notNull(),
    termEnd: text('term_end').notNull(),
    days: text('days', { mode: 'json' }).$type<number[]>().notNull(),
    periodsPerDay: integer('periods_per_day').notNull(),
    slotTimes: text('slot_times', { mode: 'json' }).$type<TimeSpan[]>().notNull(),
    breaks: text('breaks', { mode: 'json' }).$type<TermBreak[]>().notNull(),
    hasAlternatingWeeks: integer('has_alternating_weeks', { mode: 'boolean' }).notNull()
});

export const periodTable = sqliteTable('periods', {
    id: text('id').primaryKey(),
    timetableId: text('timetable_id').notNull(),
    weekday: integer('weekday').notNull(),
    slot: integer('slot').notNull(),
    slotCount: integer('slot_count').notNull(),
    weekPattern: text('week_pattern', { enum: weekPatterns }).notNull(),
    subject: text('subject').notNull(),
    room: text('room').notNull(),
    teacher: text('teacher').notNull(),
    credits: real('credits'),
    startTime: text('start_time').notNull(),
    endTime: text('end_time').notNull(),
    color: text('color').notNull(),
    searchText: text('search_text').notNull()
});

export const attendanceTable = sqliteTable('attendance', {
    id: text('id').primaryKey(),
    periodId: text('period_id').notNull(),
    date: text('date').notNull(),
    status: text('status', { enum: attendanceStatuses }).notNull()
});

export const assignmentTable = sqliteTable('assignments', {
    id: text('id').primaryKey(),
    periodId: text('period_id').notNull(),
    title: text('title').notNull(),
    due: text('due').notNull(),
    done: integer('done', { mode: 'boolean' }).notNull(),
    searchText: text('search_text').notNull()
});

export const examTable = sqliteTable('exams', {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    date: text('date').notNull(),
    venue: text('venue').notNull(),
    ticketNo: text('ticket_no').notNull(),
    items: text('items', { mode: 'json' }).$type<ExamItem[]>().notNull(),
    searchText: text('search_text').notNull()
});

export const examPaperTable = sqliteTable('exam_papers', {
    id: text('id').primaryKey(),
    examId: text('exam_id').notNull(),
    subject: text('subject').notNull(),
    start: text('start').notNull(),
    durationMin: integer('duration_min').notNull(),
    searchText: text('search_text').notNull()
});

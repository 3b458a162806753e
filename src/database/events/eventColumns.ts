// The columns that the app's own events and the cache of external events have in common.
import { and, between, eq, gte, lte, or, type SQL } from 'drizzle-orm';
import { integer, type SQLiteColumn, text } from 'drizzle-orm/sqlite-core';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import type { DayRange } from '@/domain/dates/days';
import { encodeWallTime } from '@/domain/dates/timeZones';
import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import type { EventDetails } from '@/schemas/events/event';

/** Bounding the span of most rows lets a range query scan a bounded part of the index. */
const MAX_SHORT_SPAN_MS = 3 * DAY_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

export function defineEventColumns() {
    return {
        title: text('title').notNull(),
        allDay: integer('all_day', { mode: 'boolean' }).notNull(),
        start: text('start').notNull(),
        end: text('end').notNull(),
        location: text('location').notNull(),
        notes: text('notes').notNull(),
        spanStart: integer('span_start').notNull(),
        spanEnd: integer('span_end').notNull(),
        hasLongSpan: integer('has_long_span', { mode: 'boolean' }).notNull(),
        searchText: text('search_text').notNull()
    };
}

export function deriveEventColumns(
    { title, location, notes }: EventDetails,
    span: { spanStart: number; spanEnd: number }
) {
    return {
        ...span,
        hasLongSpan: span.spanEnd - span.spanStart > MAX_SHORT_SPAN_MS,
        searchText: normalizeSearchText(title, location, notes)
    };
}

/** Matches every row that can overlap `range` for a viewer in any time zone. */
export function matchNearRange(
    { spanStart, spanEnd, hasLongSpan }: Record<'spanStart' | 'spanEnd' | 'hasLongSpan', SQLiteColumn>,
    range: DayRange
): SQL | undefined {
    const from = encodeWallTime(range.firstDay) - MAX_UTC_OFFSET_MS;
    const to = encodeWallTime(range.lastDay) + DAY_MS + MAX_UTC_OFFSET_MS;
    return or(
        and(eq(hasLongSpan, false), between(spanEnd, from, to + MAX_SHORT_SPAN_MS), lte(spanStart, to)),
        and(eq(hasLongSpan, true), gte(spanEnd, from), lte(spanStart, to))
    );
}

import {
    and,
    desc,
    eq,
    getViewSelectedFields,
    gte,
    inArray,
    isNotNull,
    isNull,
    lte,
    or,
    type SQL,
    sql
} from 'drizzle-orm';

import type { SearchResult } from '@/domain/search/SearchResult';
import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import type { Day } from '@/schemas/fields';
import type { LocalReminder, Reminder } from '@/schemas/reminders/reminder';

import type { Orm, Transaction } from '../Database';
import type { SearchQuery } from '../search/SearchQuery';
import { matchSearchTerms } from '../search/matchSearchTerms';
import { orderByDistance } from '../search/searchRepository';
import { upsertRows } from '../upsertRows';

import { allRemindersView, reminderTable, systemReminderCacheTable } from './reminderTables';

const { searchText, ...reminderColumns } = getViewSelectedFields(allRemindersView);
const { systemId, title, startDate, dueDate, time, done } = reminderColumns;

const dueOrder = [sql`${dueDate} NULLS LAST`, sql`${time} NULLS LAST`, title, systemId];

function selectReminders(orm: Orm, condition: SQL | undefined) {
    return orm.select(reminderColumns).from(allRemindersView).where(condition);
}

function matchOpenAndStarted(today: Day): SQL | undefined {
    return and(eq(done, false), or(isNull(startDate), lte(startDate, today)));
}

function matchDay(day: Day): SQL | undefined {
    // Naming both values of `done` lets SQLite use the index for the dates.
    return and(inArray(done, [false, true]), gte(dueDate, day), lte(startDate, day));
}

export function getReminderPath(id: string): string {
    return `/reminders/${encodeURIComponent(id)}`;
}

export async function findReminder(orm: Orm, id: string): Promise<Reminder | null> {
    const [reminder] = await selectReminders(orm, eq(systemId, id));
    return reminder ?? null;
}

/** Returns the reminders whose start and due dates enclose `day`. */
export function listRemindersOfDay(orm: Orm, day: Day): Promise<Reminder[]> {
    return selectReminders(orm, matchDay(day)).orderBy(...dueOrder);
}

/** Returns the reminders of `today` and the open ones that are overdue. */
export function listCurrentReminders(orm: Orm, today: Day): Promise<Reminder[]> {
    return selectReminders(orm, or(matchDay(today), and(matchOpenAndStarted(today), isNotNull(dueDate)))).orderBy(
        ...dueOrder
    );
}

/** Returns the open reminders that have started, those without a due date last. */
export function listOpenReminders(orm: Orm, today: Day, limit: number): Promise<Reminder[]> {
    return selectReminders(orm, matchOpenAndStarted(today))
        .orderBy(...dueOrder)
        .limit(limit);
}

export function listCompletedReminders(orm: Orm, limit: number): Promise<Reminder[]> {
    return selectReminders(orm, eq(done, true)).orderBy(desc(dueDate)).limit(limit);
}

export function listOpenLocalReminders(orm: Orm): Promise<LocalReminder[]> {
    return orm.select().from(reminderTable).where(eq(reminderTable.done, false));
}

export async function searchReminders(orm: Orm, { terms, today, limit }: SearchQuery): Promise<SearchResult[]> {
    const reminders = await selectReminders(orm, matchSearchTerms(searchText, terms))
        .orderBy(done, orderByDistance(dueDate, today))
        .limit(limit);
    return reminders.map((reminder) => ({
        id: reminder.systemId,
        title: reminder.title,
        text: '',
        day: reminder.dueDate,
        path: getReminderPath(reminder.systemId)
    }));
}

export async function replaceSystemReminderCache(transaction: Transaction, reminders: Reminder[]): Promise<void> {
    await transaction.orm.delete(systemReminderCacheTable);
    transaction.changedTables.add(systemReminderCacheTable);
    const rows = reminders.map((reminder) => ({ ...reminder, searchText: normalizeSearchText(reminder.title) }));
    await upsertRows(transaction, systemReminderCacheTable, [systemReminderCacheTable.systemId], rows);
}

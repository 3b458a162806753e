import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import sortBy from 'lodash/sortBy';
import without from 'lodash/without';

import { MINUTE_MS } from '@/constants/time';
import type { Orm } from '@/database/Database';
import { diaryEntryTable } from '@/database/diary/diaryEntryTable';
import { eventTable } from '@/database/events/eventTable';
import { logEntryTable } from '@/database/log/logEntryTable';
import { isDayLogged, listEventsWithAlerts } from '@/database/reminders/alertSourceRepository';
import { getReminderPath, listOpenLocalReminders } from '@/database/reminders/reminderRepository';
import { reminderTable } from '@/database/reminders/reminderTables';
import { listAssignmentsInRange } from '@/database/school/assignmentRepository';
import { listUpcomingExams } from '@/database/school/examRepository';
import { assignmentTable, examPaperTable, examTable, periodTable } from '@/database/school/schoolTables';
import { addDays, listDays } from '@/domain/dates/days';
import { convertEpochToLocal, encodeWallTime } from '@/domain/dates/timeZones';
import { deriveId } from '@/domain/records/deriveId';
import {
    type Alert,
    type AlertContext,
    buildAssignmentAlert,
    getFireTime,
    listEventAlerts,
    listExamAlerts,
    listReminderAlerts
} from '@/domain/reminders/alerts';
import { i18n } from '@/lib/i18n';
import type { LocalNotification } from '@/platform/notifications/Notifier';
import {
    type NotificationPreferences,
    type NotificationTopic,
    notificationTopics
} from '@/schemas/reminders/notificationPreferences';
import { getOccurrencePath } from '@/services/events/eventOccurrences';

/** iOS keeps only 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;
/** The system can deliver a notification late, so one that has just become due is not stale yet. */
const DELIVERY_TOLERANCE_MS = 15 * MINUTE_MS;
/** A busy planner fills the plan from the first range, and never expands its series further. */
const LOOKAHEAD_DAY_COUNTS = [7, 62, 400];

export interface NotificationQuery extends Omit<AlertContext, 'range'>, NotificationPreferences {
    /** Epoch milliseconds. */
    currentTime: number;
}

type LinkedAlert = Alert & { path: string };

interface AlertSource {
    tables: SQLiteTable[];
    listAlerts: (orm: Orm, context: AlertContext & NotificationPreferences) => Promise<LinkedAlert[]>;
}

function addPath(alerts: Alert[], path: string): LinkedAlert[] {
    return alerts.map((alert) => ({ ...alert, path }));
}

/** Device and Google events and the system's reminders are absent, because their own apps alert for them. */
const alertSources: Record<NotificationTopic, AlertSource> = {
    events: {
        tables: [eventTable],
        async listAlerts(orm, context) {
            const events = await listEventsWithAlerts(orm, encodeWallTime(addDays(context.range.firstDay, -1)));
            return events
                .flatMap((event) => listEventAlerts(event, context))
                .map(({ occurrence, ...alert }) => ({ ...alert, path: getOccurrencePath(occurrence) }));
        }
    },
    reminders: {
        tables: [reminderTable],
        async listAlerts(orm, context) {
            const reminders = await listOpenLocalReminders(orm);
            return reminders.flatMap((reminder) =>
                addPath(listReminderAlerts(reminder, context), getReminderPath(reminder.id))
            );
        }
    },
    assignments: {
        tables: [assignmentTable, periodTable],
        async listAlerts(orm, context) {
            const assignments = await listAssignmentsInRange(orm, {
                ...context.range,
                lastDay: addDays(context.range.lastDay, 1)
            });
            return assignments
                .filter(({ done }) => !done)
                .map((assignment) => ({
                    ...buildAssignmentAlert(assignment, context),
                    path: `/periods/${assignment.periodId}`
                }));
        }
    },
    exams: {
        tables: [examTable, examPaperTable],
        async listAlerts(orm, context) {
            const exams = await listUpcomingExams(orm, context.range.firstDay);
            return exams.flatMap((exam) => addPath(listExamAlerts(exam, context), `/exams/${exam.id}`));
        }
    },
    logPrompt: {
        tables: [logEntryTable, diaryEntryTable],
        async listAlerts(orm, context) {
            const days = listDays(context.range).slice((await isDayLogged(orm, context.range.firstDay)) ? 1 : 0);
            return days.map((day) => ({
                fireTime: getFireTime(day, context.logPromptTime, context),
                title: i18n.t('reminders.notifications.logPrompt.title'),
                body: i18n.t('reminders.notifications.logPrompt.body'),
                path: '/log'
            }));
        }
    }
};

export function listEnabledSources({ disabledTopics }: NotificationPreferences): AlertSource[] {
    return without(notificationTopics, ...disabledTopics).map((topic) => alertSources[topic]);
}

/** Returns the alerts from `fromTime` to the start of the day `dayCount` days later, in order. */
async function listAlertsAhead(
    orm: Orm,
    query: NotificationQuery,
    fromTime: number,
    dayCount: number
): Promise<LinkedAlert[]> {
    const firstDay = convertEpochToLocal(fromTime, query.timeZone).day;
    const context = { ...query, range: { firstDay, lastDay: addDays(firstDay, dayCount) } };
    const endTime = getFireTime(context.range.lastDay, '00:00', context);
    const alertLists = await Promise.all(listEnabledSources(query).map((source) => source.listAlerts(orm, context)));
    const alerts = alertLists.flat().filter(({ fireTime }) => fromTime < fireTime && fireTime < endTime);
    return sortBy(alerts, 'fireTime', 'path');
}

/** Derives from the data the next notifications, preceded by those that became due in the last few minutes. */
export async function planNotifications(orm: Orm, query: NotificationQuery): Promise<LocalNotification[]> {
    let plannedAlerts: LinkedAlert[] = [];
    for (const dayCount of LOOKAHEAD_DAY_COUNTS) {
        const alerts = await listAlertsAhead(orm, query, query.currentTime - DELIVERY_TOLERANCE_MS, dayCount);
        const maxLength =
            alerts.filter(({ fireTime }) => fireTime <= query.currentTime).length + MAX_NOTIFICATION_COUNT;
        plannedAlerts = alerts.slice(0, maxLength);
        if (plannedAlerts.length === maxLength) {
            break;
        }
    }
    return plannedAlerts.map((alert) => ({
        ...alert,
        id: deriveId(String(alert.fireTime), alert.path, alert.title, alert.body)
    }));
}

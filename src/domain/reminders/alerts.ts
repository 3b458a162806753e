import max from 'lodash/max';

import { MINUTE_MS, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/constants/time';
import { formatRelativeDay, formatTime } from '@/domain/dates/dateLabels';
import { addDays, type DayRange } from '@/domain/dates/days';
import {
    convertEpochToLocal,
    convertInstantToLocal,
    convertLocalToInstant,
    convertWallTimeToEpoch
} from '@/domain/dates/timeZones';
import { type EventOccurrence, expandEvent } from '@/domain/events/recurrence/occurrences';
import { getPaperStart, listExamDays } from '@/domain/school/exams';
import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';
import type { LocalEvent } from '@/schemas/events/event';
import type { Day, Time } from '@/schemas/fields';
import type { LocalReminder } from '@/schemas/reminders/reminder';
import type { ExamWithPapers } from '@/schemas/school/exam';
import type { ClockFormat } from '@/schemas/settings/settings';

import { listDueDates } from './reminderRecurrence';

/** When a reminder without a time alerts. */
export const MORNING_ALERT_TIME = '09:00';
/** When an assignment or an exam alerts on the day before. */
export const EVENING_ALERT_TIME = '18:00';
const PAPER_ALERT_MINUTES = MINUTES_PER_HOUR;

export interface Alert {
    /** Epoch milliseconds. */
    fireTime: number;
    title: string;
    body: string;
}

/** Each function returns at least the alerts that fire in `range`, and can return more. */
export interface AlertContext {
    range: DayRange;
    timeZone: string;
    clockFormat: ClockFormat;
}

export function getFireTime(day: Day, time: Time, { timeZone }: AlertContext): number {
    return Date.parse(convertLocalToInstant({ day, time }, timeZone));
}

export function listEventAlerts(event: LocalEvent, context: AlertContext): (Alert & { occurrence: EventOccurrence })[] {
    const { range, timeZone, clockFormat } = context;
    const marginDayCount = Math.ceil((max(event.alerts.map(Math.abs)) ?? 0) / MINUTES_PER_DAY);
    const occurrenceRange = {
        firstDay: addDays(range.firstDay, -marginDayCount),
        lastDay: addDays(range.lastDay, marginDayCount)
    };
    return expandEvent(event, occurrenceRange, timeZone).flatMap((occurrence) => {
        const { title, allDay, start, location } = occurrence.details;
        const startTime = !allDay && formatTime(convertInstantToLocal(start, timeZone).time, clockFormat);
        return event.alerts.map((minutesBefore) => {
            const shiftedStart = Date.parse(start) - minutesBefore * MINUTE_MS;
            // The alert of an all-day event is a wall time, which holds on the day that the clocks change.
            const fireTime = allDay ? convertWallTimeToEpoch(shiftedStart, timeZone) : shiftedStart;
            const dayLabel = formatRelativeDay(
                occurrence.position.firstDay,
                convertEpochToLocal(fireTime, timeZone).day
            );
            return { occurrence, fireTime, title, body: joinDetails(dayLabel, startTime, location) };
        });
    });
}

/** A repeating reminder alerts on each due date, whether or not the previous one was completed. */
export function listReminderAlerts(reminder: LocalReminder, context: AlertContext): Alert[] {
    const body = i18n.t(reminder.time ? 'reminders.notifications.dueNow' : 'reminders.notifications.dueToday');
    return listDueDates(reminder, context.range).map((day) => ({
        fireTime: getFireTime(day, reminder.time ?? MORNING_ALERT_TIME, context),
        title: reminder.title,
        body
    }));
}

export function buildAssignmentAlert(
    { title, subject, due }: { title: string; subject: string; due: Day },
    context: AlertContext
): Alert {
    const body = joinDetails(i18n.t('reminders.notifications.dueTomorrow'), subject);
    return { fireTime: getFireTime(addDays(due, -1), EVENING_ALERT_TIME, context), title, body };
}

export function listExamAlerts(exam: ExamWithPapers, context: AlertContext): Alert[] {
    const dayAlerts = listExamDays(exam).map((day) => ({
        fireTime: getFireTime(addDays(day, -1), EVENING_ALERT_TIME, context),
        title: exam.title,
        body: joinDetails(i18n.t('dates.tomorrow'), exam.venue)
    }));
    const paperAlerts = exam.papers.map((paper) => {
        const { day, time } = getPaperStart(paper);
        return {
            fireTime: getFireTime(day, time, context) - PAPER_ALERT_MINUTES * MINUTE_MS,
            title: exam.title,
            body: joinDetails(paper.subject, formatTime(time, context.clockFormat), exam.venue)
        };
    });
    return [...dayAlerts, ...paperAlerts];
}

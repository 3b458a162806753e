import { listPeriods } from '@/database/school/periodRepository';
import { periodTable, timetableTable } from '@/database/school/schoolTables';
import { listTimetablesInRange } from '@/database/school/timetableRepository';
import { type CalendarItem, LOCAL_CALENDAR_ID } from '@/domain/calendar/CalendarItem';
import { listDays } from '@/domain/dates/days';
import { convertTimeToMinutes } from '@/domain/dates/times';
import { SCHOOL_CATEGORY_ID } from '@/domain/school/schoolCategory';
import { listPeriodsOnDay } from '@/domain/school/terms';
import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';
import type { Day } from '@/schemas/fields';
import type { Period } from '@/schemas/school/period';

import type { CalendarItemProvider } from '../calendar/CalendarItemProvider';

function buildClassItem(period: Period, day: Day, labels: Pick<CalendarItem, 'tag' | 'categoryName'>): CalendarItem {
    return {
        allDay: false,
        firstDay: day,
        lastDay: day,
        startMinute: convertTimeToMinutes(period.startTime),
        endMinute: convertTimeToMinutes(period.endTime),
        key: `${period.id}/${day}`,
        title: period.subject,
        subtitle: joinDetails(period.room, period.teacher),
        color: period.color,
        ...labels,
        calendarId: LOCAL_CALENDAR_ID,
        path: `/periods/${period.id}?day=${day}`
    };
}

export const classProvider: CalendarItemProvider = {
    tables: [timetableTable, periodTable],
    async listItems(orm, { range, categoriesById }) {
        const labels = {
            tag: i18n.t('school.period.tag'),
            categoryName: categoriesById.get(SCHOOL_CATEGORY_ID)?.name ?? null
        };
        const items: CalendarItem[] = [];
        for (const timetable of await listTimetablesInRange(orm, range)) {
            const periods = await listPeriods(orm, timetable.id);
            for (const day of listDays(range)) {
                items.push(
                    ...listPeriodsOnDay(timetable, periods, day).map((period) => buildClassItem(period, day, labels))
                );
            }
        }
        return items;
    }
};

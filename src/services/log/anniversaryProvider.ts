import { listAnniversariesNearRange } from '@/database/log/anniversaryRepository';
import { anniversaryTable } from '@/database/log/anniversaryTable';
import { buildAllDayPosition, LOCAL_CALENDAR_ID } from '@/domain/calendar/CalendarItem';
import { listAnniversaryOccurrences } from '@/domain/log/anniversaries';
import { ANNIVERSARY_COLOR } from '@/domain/log/logColors';
import { i18n } from '@/lib/i18n';

import type { CalendarItemProvider } from '../calendar/CalendarItemProvider';

export const anniversaryProvider: CalendarItemProvider = {
    tables: [anniversaryTable],
    async listItems(orm, { range }) {
        const anniversaries = await listAnniversariesNearRange(orm, range);
        return anniversaries
            .flatMap((anniversary) => listAnniversaryOccurrences(anniversary, range))
            .map(({ anniversary, day, yearCount }) => ({
                ...buildAllDayPosition(day),
                key: `${anniversary.id}/${day}`,
                title: anniversary.title,
                subtitle: yearCount > 0 ? i18n.t('log.anniversaries.years', { count: yearCount }) : '',
                color: ANNIVERSARY_COLOR,
                tag: i18n.t('log.anniversaries.tag'),
                categoryName: null,
                calendarId: LOCAL_CALENDAR_ID,
                path: `/anniversaries/${anniversary.id}`
            }));
    }
};

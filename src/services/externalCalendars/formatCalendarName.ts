import type { ExternalCalendar } from '@/database/externalCalendars/externalTables';
import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';

/** "Google · Work" or "iCloud · Home". */
export function formatCalendarName({ source, accountName, title }: ExternalCalendar): string {
    return joinDetails(source === 'google' ? i18n.t('externalCalendars.google.title') : accountName, title);
}

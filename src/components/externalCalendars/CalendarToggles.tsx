import { useTranslation } from 'react-i18next';

import { DrawerToggle } from '@/components/app/DrawerRows';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { LOCAL_CALENDAR_ID } from '@/domain/calendar/CalendarItem';
import { useCalendarVisibility } from '@/hooks/calendar/useCalendarVisibility';
import { useExternalCalendars } from '@/hooks/externalCalendars/useExternalCalendars';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatCalendarName } from '@/services/externalCalendars/formatCalendarName';

export function CalendarToggle({ calendarId, label, color }: { calendarId: string; label: string; color: string }) {
    const { isVisible, toggleVisibility } = useCalendarVisibility(calendarId);
    return (
        <DrawerToggle
            label={label}
            color={color}
            isChecked={isVisible}
            onToggle={toggleVisibility}
        />
    );
}

/** The drawer's list of calendars. */
export function CalendarToggles() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const calendars = useExternalCalendars();
    return (
        <>
            <SectionTitle title={t('calendar.drawer.calendars')} />
            <CalendarToggle
                calendarId={LOCAL_CALENDAR_ID}
                label={t('common.appName')}
                color={colors.accent}
            />
            {calendars?.map((calendar) => (
                <CalendarToggle
                    key={calendar.id}
                    calendarId={calendar.id}
                    label={formatCalendarName(calendar)}
                    color={calendar.color}
                />
            ))}
        </>
    );
}

import { useTranslation } from 'react-i18next';

import { CalendarToggle } from '@/components/externalCalendars/CalendarToggles';
import { palette } from '@/constants/palette';
import { usePeers } from '@/hooks/sharing/useConnections';
import { SHARED_CALENDAR_ID } from '@/services/sharing/sharedEventProvider';

export function SharedCalendarToggle() {
    const { t } = useTranslation();
    if (!usePeers()?.length) {
        return null;
    }
    return (
        <CalendarToggle
            calendarId={SHARED_CALENDAR_ID}
            label={t('sharing.sharedWithMe')}
            color={palette.teal}
        />
    );
}

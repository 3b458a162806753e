import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IcsSettingsRows } from '@/components/events/IcsSettingsRows';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { palette } from '@/constants/palette';
import { useExternalCalendars } from '@/hooks/externalCalendars/useExternalCalendars';
import { useAppServices } from '@/hooks/useAppServices';

import { DeviceCalendarsRow } from './DeviceCalendarsRow';
import { GoogleAccountRow } from './GoogleAccountRow';

export function CalendarAccountSettings() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { google, deviceCloud } = useAppServices().externalCalendars.connections;
    const calendarCount = useExternalCalendars()?.length ?? 0;
    return (
        <RowCard>
            {google && <GoogleAccountRow connection={google} />}
            {deviceCloud && <DeviceCalendarsRow connection={deviceCloud} />}
            {calendarCount > 0 && (
                <ListRow
                    icon="layers"
                    iconColor={palette.purple}
                    title={t('externalCalendars.title')}
                    value={String(calendarCount)}
                    onPress={() => navigation.navigate('Calendars')}
                />
            )}
            <IcsSettingsRows />
        </RowCard>
    );
}

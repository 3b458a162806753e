import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';

import { DrawerToggle } from '@/components/app/DrawerRows';
import { palette } from '@/constants/palette';
import { useSetting, useUpdateSettings } from '@/hooks/settings/useSetting';
import { usePeers } from '@/hooks/sharing/useConnections';
import { SHARED_CALENDAR_ID } from '@/services/sharing/sharedEventProvider';

export function SharedCalendarToggle() {
    const { t } = useTranslation();
    const peers = usePeers();
    const hiddenCalendarIds = useSetting('hiddenCalendarIds');
    const updateSettings = useUpdateSettings();
    if (!peers?.length) {
        return null;
    }
    return (
        <DrawerToggle
            label={t('sharing.sharedWithMe')}
            color={palette.teal}
            isChecked={!hiddenCalendarIds.includes(SHARED_CALENDAR_ID)}
            onToggle={() => updateSettings({ hiddenCalendarIds: xor(hiddenCalendarIds, [SHARED_CALENDAR_ID]) })}
        />
    );
}

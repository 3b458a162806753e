import xor from 'lodash/xor';

import { useSetting, useUpdateSettings } from '@/hooks/settings/useSetting';

export function useCalendarVisibility(calendarId: string) {
    const hiddenCalendarIds = useSetting('hiddenCalendarIds');
    const updateSettings = useUpdateSettings();
    return {
        isVisible: !hiddenCalendarIds.includes(calendarId),
        toggleVisibility: () => updateSettings({ hiddenCalendarIds: xor(hiddenCalendarIds, [calendarId]) })
    };
}

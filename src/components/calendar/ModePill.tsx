import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useSetting, useUpdateSettings } from '@/hooks/settings/useSetting';
import { useTheme } from '@/hooks/ui/useTheme';
import { type CalendarMode, calendarModes } from '@/schemas/settings/settings';

/** Below this width, in font-scaled points, the header has room for the icon only. */
const MIN_LABELLED_WIDTH = 370;

const modeIcons: Record<CalendarMode, IconName> = {
    month: 'grid',
    week: 'columns',
    day: 'square',
    year: 'calendar',
    agenda: 'list'
};

export function ModePill() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { width, fontScale } = useWindowDimensions();
    const mode = useSetting('calendarMode');
    const updateSettings = useUpdateSettings();
    const [isOpen, setIsOpen] = useState(false);
    const label = t(`calendar.modes.${mode}`);
    const accessibilityLabel = t('calendar.currentMode', { mode: label });
    return (
        <>
            {width / fontScale < MIN_LABELLED_WIDTH ? (
                <IconButton
                    icon={modeIcons[mode]}
                    tone="accentText"
                    label={accessibilityLabel}
                    onPress={() => setIsOpen(true)}
                />
            ) : (
                <Chip
                    icon={modeIcons[mode]}
                    color={colors.accentText}
                    label={label}
                    accessibilityLabel={accessibilityLabel}
                    onPress={() => setIsOpen(true)}
                />
            )}
            {isOpen && (
                <OptionSheet
                    title={t('calendar.chooseMode')}
                    options={calendarModes.map((value) => ({
                        value,
                        label: t(`calendar.modes.${value}`),
                        icon: modeIcons[value]
                    }))}
                    selectedValue={mode}
                    onSelect={(calendarMode) => updateSettings({ calendarMode })}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useTargetCalendars } from '@/hooks/externalCalendars/useExternalCalendars';

interface CalendarChipProps {
    /** Defaults to the calendar chosen in Settings. */
    calendarId: string | undefined;
    onChange: (calendarId: string) => void;
}

/** Names the calendar that receives a new event, if there is more than one. */
export function CalendarChip({ calendarId, onChange }: CalendarChipProps) {
    const { t } = useTranslation();
    const { options, defaultCalendarId } = useTargetCalendars();
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find(({ value }) => value === (calendarId ?? defaultCalendarId));

    if (!selectedOption || options.length === 1) {
        return null;
    }
    return (
        <>
            <Chip
                icon="layers"
                color={selectedOption.color}
                label={selectedOption.label}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OptionSheet
                    title={t('externalCalendars.calendar')}
                    options={options}
                    selectedValue={selectedOption.value}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { updateExternalCalendar } from '@/database/externalCalendars/externalCalendarRepository';
import type { ExternalCalendar } from '@/database/externalCalendars/externalTables';
import { useCalendarVisibility } from '@/hooks/calendar/useCalendarVisibility';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';

/** Opens a sheet with the calendar's visibility and colour. */
export function ExternalCalendarRow({ calendar }: { calendar: ExternalCalendar }) {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();
    const { isVisible, toggleVisibility } = useCalendarVisibility(calendar.id);
    const [isOpen, setIsOpen] = useState(false);

    function selectColor(color: string) {
        void runWrite((transaction) =>
            updateExternalCalendar(transaction, calendar.id, { color, hasChosenColor: true })
        );
    }

    return (
        <>
            <ListRow
                icon="calendar"
                iconColor={calendar.color}
                title={calendar.title}
                subtitle={calendar.isWritable ? calendar.accountName : t('externalCalendars.readOnly')}
                value={isVisible ? undefined : t('externalCalendars.hidden')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet
                    title={calendar.title}
                    onClose={() => setIsOpen(false)}
                >
                    <RowCard>
                        <SwitchRow
                            icon="eye"
                            title={t('externalCalendars.showCalendar')}
                            value={isVisible}
                            onChange={toggleVisibility}
                        />
                    </RowCard>
                    <ColorPicker
                        value={calendar.color}
                        onChange={selectColor}
                    />
                    <Button
                        label={t('common.done')}
                        onPress={() => setIsOpen(false)}
                    />
                </Sheet>
            )}
        </>
    );
}

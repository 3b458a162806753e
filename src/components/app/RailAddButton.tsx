import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { QuickAddSheet } from '@/components/calendar/quickAdd/QuickAddSheet';
import { AddButton } from '@/components/ui/AddButton';
import { useAppServices } from '@/hooks/useAppServices';
import { useToday } from '@/hooks/useClock';

/** The add button of the current tab, or Quick add for a tab that has none. */
export function RailAddButton() {
    const { t } = useTranslation();
    const today = useToday();
    const addAction = useStore(useAppServices().overlayStore, (state) => state.addAction);
    const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
    return (
        <>
            <AddButton
                {...(addAction ?? { label: t('calendar.quickAdd.title'), onPress: () => setIsQuickAddOpen(true) })}
            />
            {isQuickAddOpen && (
                <QuickAddSheet
                    day={today}
                    onClose={() => setIsQuickAddOpen(false)}
                />
            )}
        </>
    );
}

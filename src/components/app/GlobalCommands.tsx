import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutList } from '@/components/settings/ShortcutList';
import { Sheet } from '@/components/ui/Sheet';
import { useCommands } from '@/hooks/ui/useCommands';

/** Handles the commands that work on every screen. */
export function GlobalCommands() {
    const { t } = useTranslation();
    const linkTo = useLinkTo();
    const [isListOpen, setIsListOpen] = useState(false);
    useCommands({
        search: () => linkTo('/search'),
        openCalendar: () => linkTo('/'),
        openTasks: () => linkTo('/tasks'),
        openLog: () => linkTo('/log'),
        openNotes: () => linkTo('/notes'),
        openSchool: () => linkTo('/school'),
        openSettings: () => linkTo('/settings'),
        showShortcuts: () => setIsListOpen(true)
    });
    return (
        isListOpen && (
            <Sheet
                title={t('settings.shortcuts.title')}
                onClose={() => setIsListOpen(false)}
            >
                <ShortcutList />
            </Sheet>
        )
    );
}

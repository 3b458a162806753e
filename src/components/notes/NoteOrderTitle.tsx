import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { SectionAction } from '@/components/ui/SectionAction';
import { useNotePreferences } from '@/hooks/notes/useNotePreferences';
import { noteOrders } from '@/schemas/notes/notePreferences';

/** The heading of the unpinned notes, which names their order and lets the user change it. */
export function NoteOrderTitle() {
    const { t } = useTranslation();
    const { order, updatePreferences } = useNotePreferences();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <SectionAction
                title={t(`notes.orders.${order}`)}
                label={t('notes.sort')}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <OptionSheet
                    title={t('notes.sortTitle')}
                    options={noteOrders.map((value) => ({ value, label: t(`notes.orders.${value}`) }))}
                    selectedValue={order}
                    onSelect={(value) => updatePreferences({ order: value })}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}

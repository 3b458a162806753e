import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useNotePreferences } from '@/hooks/notes/useNotePreferences';

export function NoteLayoutButton() {
    const { t } = useTranslation();
    const { layout, updatePreferences } = useNotePreferences();
    const otherLayout = layout === 'grid' ? 'list' : 'grid';
    return (
        <IconButton
            icon={otherLayout}
            label={t(`notes.layouts.${otherLayout}`)}
            onPress={() => updatePreferences({ layout: otherLayout })}
        />
    );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipFace } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { formatRelativeDay } from '@/domain/dates/dateLabels';
import { useFolders } from '@/hooks/notes/useNoteQueries';
import { useCategories } from '@/hooks/settings/useCategories';
import { useToday } from '@/hooks/useClock';
import type { Note } from '@/schemas/notes/note';

import { FolderPickerSheet } from '../folders/FolderPickerSheet';

import { TagSheet } from './TagSheet';

/** Chips for the folder, category, tags and day of a note. */
export function NoteAttributes({ note, onChange }: { note: Note; onChange: (fields: Partial<Note>) => void }) {
    const { t } = useTranslation();
    const today = useToday();
    const categories = useCategories('note');
    const category = categories.find(({ id }) => id === note.categoryId);
    const folder = useFolders()?.find(({ id }) => id === note.folderId);
    const [openSheet, setOpenSheet] = useState<'folder' | 'category' | 'tags' | null>(null);
    const closeSheet = () => setOpenSheet(null);

    function getLabelProps(field: string, value: string | undefined) {
        return value
            ? { label: value, accessibilityLabel: t('notes.fields.withValue', { field, value }) }
            : { label: field };
    }

    return (
        <ChipRow
            isScrollable
            label={t('notes.fields.details')}
        >
            <Chip
                {...getLabelProps(t('notes.fields.folder'), folder?.name)}
                icon="folder"
                onPress={() => setOpenSheet('folder')}
            />
            <Chip
                {...getLabelProps(t('notes.fields.category'), category?.name)}
                icon={category ? undefined : 'droplet'}
                color={category?.color}
                onPress={() => setOpenSheet('category')}
            />
            <Chip
                {...getLabelProps(t('notes.tags.title'), note.tags.join(', '))}
                icon="hash"
                onPress={() => setOpenSheet('tags')}
            />
            {note.day ? (
                <>
                    <DateField
                        label={t('notes.fields.day')}
                        value={note.day}
                        onChange={(day) => onChange({ day })}
                    >
                        <ChipFace
                            icon="calendar"
                            label={formatRelativeDay(note.day, today)}
                        />
                    </DateField>
                    <IconButton
                        icon="calendar-remove-outline"
                        tone="textMuted"
                        label={t('notes.fields.removeDay')}
                        onPress={() => onChange({ day: null })}
                    />
                </>
            ) : (
                <Chip
                    icon="calendar"
                    label={t('notes.fields.day')}
                    accessibilityLabel={t('notes.fields.addDay')}
                    onPress={() => onChange({ day: today })}
                />
            )}
            {openSheet === 'folder' && (
                <FolderPickerSheet
                    selectedId={folder?.id ?? null}
                    onSelect={(folderId) => onChange({ folderId })}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'category' && (
                <OptionSheet
                    title={t('notes.fields.category')}
                    options={[
                        { value: null, label: t('common.none') },
                        ...categories.map(({ id, name, color }) => ({ value: id, label: name, color }))
                    ]}
                    selectedValue={category?.id ?? null}
                    onSelect={(categoryId) => onChange({ categoryId })}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'tags' && (
                <TagSheet
                    tags={note.tags}
                    onChange={(tags) => onChange({ tags })}
                    onClose={closeSheet}
                />
            )}
        </ChipRow>
    );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteBrowser } from '@/components/notes/NoteBrowser';
import { NoteLayoutButton } from '@/components/notes/NoteLayoutButton';
import { NotePane } from '@/components/notes/NotePane';
import { FolderNameSheet } from '@/components/notes/folders/FolderNameSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SplitView } from '@/components/ui/SplitView';
import { TabScreen } from '@/components/ui/TabScreen';
import { useNoteSelection } from '@/hooks/notes/useNoteSelection';

export function NotesScreen() {
    const { t } = useTranslation();
    const selection = useNoteSelection();
    const [isCreatingFolder, setIsCreatingFolder] = useState(false);
    return (
        <SplitView detail={(selection.hasNotes || selection.noteParams) && <NotePane selection={selection} />}>
            <TabScreen
                title={t('notes.title')}
                actions={
                    <>
                        <IconButton
                            icon="folder-plus"
                            label={t('notes.folders.new')}
                            onPress={() => setIsCreatingFolder(true)}
                        />
                        {selection.hasNotes && <NoteLayoutButton />}
                    </>
                }
                addButton={selection.hasNotes ? { label: t('notes.new'), onPress: selection.createNote } : undefined}
            >
                <NoteBrowser selection={selection} />
                {isCreatingFolder && (
                    <FolderNameSheet
                        parentId={null}
                        onClose={() => setIsCreatingFolder(false)}
                    />
                )}
            </TabScreen>
        </SplitView>
    );
}

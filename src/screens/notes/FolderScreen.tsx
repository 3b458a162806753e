import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NoteBrowser } from '@/components/notes/NoteBrowser';
import { NoteLayoutButton } from '@/components/notes/NoteLayoutButton';
import { NotePane } from '@/components/notes/NotePane';
import { FolderMenuButton } from '@/components/notes/folders/FolderMenuButton';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { SplitView } from '@/components/ui/SplitView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useFolders } from '@/hooks/notes/useNoteQueries';
import { useNoteSelection } from '@/hooks/notes/useNoteSelection';

export function FolderScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
    const { t } = useTranslation();
    const selection = useNoteSelection(params.id);
    const folders = useFolders();
    const folder = folders?.find(({ id }) => id === params.id);
    if (!folder) {
        return folders ? <NotFoundScreen /> : null;
    }
    return (
        <SplitView detail={<NotePane selection={selection} />}>
            <StackScreen
                title={folder.name}
                actions={
                    <>
                        {selection.hasNotes && <NoteLayoutButton />}
                        <FolderMenuButton folder={folder} />
                    </>
                }
                addButton={selection.hasNotes ? { label: t('notes.new'), onPress: selection.createNote } : undefined}
            >
                <NoteBrowser selection={selection} />
            </StackScreen>
        </SplitView>
    );
}

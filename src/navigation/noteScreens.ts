import { FolderScreen } from '@/screens/notes/FolderScreen';
import { NoteConflictScreen } from '@/screens/notes/NoteConflictScreen';
import { NoteScreen } from '@/screens/notes/NoteScreen';
import { TrashScreen } from '@/screens/notes/TrashScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';

export const noteScreens = {
    Search: { screen: SearchScreen, linking: 'search' },
    Note: { screen: NoteScreen, linking: 'notes/:id' },
    NoteConflict: { screen: NoteConflictScreen, linking: 'notes/:id/conflict' },
    Folder: { screen: FolderScreen, linking: 'folders/:id' },
    Trash: { screen: TrashScreen, linking: 'notes/trash' }
};

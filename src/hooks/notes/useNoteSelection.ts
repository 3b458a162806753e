import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useLayout } from '@/hooks/ui/useLayout';
import { useAppServices } from '@/hooks/useAppServices';
import type { NoteParams } from '@/schemas/notes/noteParams';

import { useHasNotes } from './useNoteQueries';

/** The selected tag and note of a list of notes. A note opens in the second pane if there is one, else as a screen. */
export function useNoteSelection(folderId?: string) {
    const navigation = useNavigation();
    const { hasTwoPanes } = useLayout();
    const { generateId } = useAppServices().platform;
    const [noteParams, setNoteParams] = useState<NoteParams | null>(null);
    const [tag, selectTag] = useState<string>();

    // A rotation that removes the second pane keeps its note open, as a screen.
    useEffect(() => {
        if (!hasTwoPanes && noteParams && navigation.isFocused()) {
            navigation.navigate('Note', noteParams);
        }
    }, [hasTwoPanes, navigation, noteParams]);

    function showNote(params: NoteParams) {
        if (hasTwoPanes) {
            setNoteParams(params);
        } else {
            navigation.navigate('Note', params);
        }
    }

    return {
        folderId,
        hasNotes: useHasNotes(folderId),
        tag,
        selectTag,
        noteParams: hasTwoPanes ? noteParams : null,
        openNote: (id: string) => showNote(id === noteParams?.id ? noteParams : { id }),
        createNote: () => showNote({ id: generateId(), mode: 'new', folderId, tag }),
        closeNote: () => setNoteParams(null)
    };
}

export type NoteSelection = ReturnType<typeof useNoteSelection>;

import { type FolderSummary, listChildFolders, listFolders } from '@/database/notes/folderRepository';
import { folderTable } from '@/database/notes/folderTable';
import {
    countTrashedNotes,
    listNotes,
    listNotesOfDay,
    listTags,
    listTrashedNotes,
    type NoteFilter,
    type NoteSummary
} from '@/database/notes/noteRepository';
import { noteTable } from '@/database/notes/noteTable';
import type { FolderNode } from '@/domain/notes/folderTree';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/records/usePagedQuery';
import type { Day } from '@/schemas/fields';

import { useNotePreferences } from './useNotePreferences';

const PAGE_SIZE = 48;

const tables = [noteTable];

export function useFilteredNotes(filter: NoteFilter) {
    const { order } = useNotePreferences();
    return usePagedQuery({
        queryKey: ['notes', filter, order],
        tables,
        pageSize: PAGE_SIZE,
        query: (orm, limit) => listNotes(orm, filter, order, limit)
    });
}

export function useTrashedNotes() {
    return usePagedQuery({ queryKey: ['trashedNotes'], tables, pageSize: PAGE_SIZE, query: listTrashedNotes });
}

export function useHasNotes(folderId?: string): boolean | undefined {
    return useDatabaseQuery({
        queryKey: ['hasNotes', folderId],
        tables,
        query: async (orm) => (await listNotes(orm, { folderId }, 'newest', 1)).length > 0
    });
}

export function useTrashedNoteCount(): number | undefined {
    return useDatabaseQuery({ queryKey: ['trashedNoteCount'], tables, query: countTrashedNotes });
}

export function useNotesOfDay(day: Day): NoteSummary[] | undefined {
    return useDatabaseQuery({ queryKey: ['notesOfDay', day], tables, query: (orm) => listNotesOfDay(orm, day) });
}

export function useTags(folderId?: string): string[] | undefined {
    return useDatabaseQuery({ queryKey: ['tags', folderId], tables, query: (orm) => listTags(orm, folderId) });
}

export function useFolders(): FolderNode[] | undefined {
    return useDatabaseQuery({ queryKey: ['folders'], tables: [folderTable], query: listFolders });
}

export function useChildFolders(parentId: string | null): FolderSummary[] | undefined {
    return useDatabaseQuery({
        queryKey: ['childFolders', parentId],
        tables: [folderTable, noteTable],
        query: (orm) => listChildFolders(orm, parentId)
    });
}

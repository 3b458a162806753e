import { eq } from 'drizzle-orm';

import { flattenFolderTree, type FolderNode, isInSubtree } from '@/domain/notes/folderTree';

import type { Orm, Transaction } from '../Database';
import { deleteRecords, saveRecords, updateRecord } from '../records/recordWrites';

import { folderTable } from './folderTable';
import { countNotesByFolder } from './noteRepository';
import { noteTable } from './noteTable';

export async function listFolders(orm: Orm): Promise<FolderNode[]> {
    return flattenFolderTree(await orm.select().from(folderTable));
}

export interface FolderSummary extends FolderNode {
    /** Includes the notes of its descendants. */
    noteCount: number;
}

export async function listChildFolders(orm: Orm, parentId: string | null): Promise<FolderSummary[]> {
    const folders = await listFolders(orm);
    const noteCounts = new Map((await countNotesByFolder(orm)).map((row) => [row.folderId, row.noteCount]));
    return folders
        .filter((folder) => folder.parentId === parentId)
        .map((child) => {
            const subtree = folders.filter((folder) => isInSubtree(folder, child.id));
            return { ...child, noteCount: subtree.reduce((sum, { id }) => sum + (noteCounts.get(id) ?? 0), 0) };
        });
}

/** Deletes a folder and moves its notes and child folders to its parent. */
export async function deleteFolder(transaction: Transaction, id: string): Promise<void> {
    const folders = await listFolders(transaction.orm);
    const parentId = folders.find((folder) => folder.id === id)?.parentId ?? null;
    for (const child of folders.filter((folder) => folder.parentId === id)) {
        await updateRecord(transaction, 'folder', child.id, { parentId });
    }
    const notes = await transaction.orm.select().from(noteTable).where(eq(noteTable.folderId, id));
    const movedNotes = notes.map((note) => ({ ...note, folderId: parentId }));
    await saveRecords(transaction, 'note', movedNotes);
    await deleteRecords(transaction, 'folder', [id]);
}

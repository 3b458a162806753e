import { randomUUID } from 'node:crypto';

import { encodeInkFile } from '@/domain/ink/inkFile';
import type { FileStore } from '@/platform/files/FileStore';
import type { Stroke } from '@/schemas/ink/inkDocument';
import type { Folder } from '@/schemas/notes/folder';
import type { Note } from '@/schemas/notes/note';
import { buildEmptyNote } from '@/schemas/notes/noteParams';

export function buildNote(fields: Partial<Note> = {}): Note {
    return {
        ...buildEmptyNote({ id: randomUUID() }),
        title: 'Shopping',
        updatedAt: '2027-01-10T09:00:00.000Z',
        ...fields
    };
}

export function buildFolder(fields: Partial<Folder> = {}): Folder {
    return { id: randomUUID(), name: 'Home', parentId: null, ...fields };
}

/** Returns a horizontal pen stroke from x = 1000 to x = 3000. */
export function buildStroke(y = 1000): Stroke {
    return { tool: 'pen', color: null, width: 40, points: [1000, y, 50, 3000, y, 50] };
}

/** Stores an ink file and returns its key. */
export async function storeInkFile(fileStore: FileStore, strokes: Stroke[]): Promise<string> {
    const key = `${randomUUID()}.json`;
    await fileStore.writeFile(key, encodeInkFile({ paper: 'ruled', strokes }));
    return key;
}

import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import type { Folder } from '@/schemas/notes/folder';

export interface FolderNode extends Folder {
    /** The folders that contain this one, outermost first. */
    ancestors: Folder[];
}

function isInCycle(folder: Folder, foldersById: Map<string | null, Folder>): boolean {
    const visitedIds = new Set<string>();
    let ancestor = foldersById.get(folder.parentId);
    while (ancestor && !visitedIds.has(ancestor.id)) {
        visitedIds.add(ancestor.id);
        ancestor = foldersById.get(ancestor.parentId);
    }
    return visitedIds.has(folder.id);
}

/**
 * Returns `folders` in depth-first order, with siblings sorted by name. Sync can deliver a folder whose parent is
 * missing, or two moves that form a cycle; such folders get a null `parentId`.
 */
export function flattenFolderTree(folders: Folder[]): FolderNode[] {
    const foldersById = new Map<string | null, Folder>(folders.map((folder) => [folder.id, folder]));
    const rootedFolders = sortBy(folders, (folder) => normalizeSearchText(folder.name)).map((folder) =>
        foldersById.has(folder.parentId) && !isInCycle(folder, foldersById) ? folder : { ...folder, parentId: null }
    );
    const childrenByParentId = groupBy(rootedFolders, (folder) => folder.parentId ?? 'root');

    function listDescendants(ancestors: Folder[]): FolderNode[] {
        const children = childrenByParentId[ancestors.at(-1)?.id ?? 'root'] ?? [];
        return children.flatMap((child) => [{ ...child, ancestors }, ...listDescendants([...ancestors, child])]);
    }

    return listDescendants([]);
}

/** Returns true when `node` is the folder `folderId` or one of its descendants. */
export function isInSubtree(node: FolderNode, folderId: string): boolean {
    return node.id === folderId || node.ancestors.some((ancestor) => ancestor.id === folderId);
}

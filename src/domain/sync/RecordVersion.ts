import union from 'lodash/union';

import { MAX_WRITE_IDS } from '@protocol/sync';

/** A record's fields, including any that only a newer release understands. */
export type RecordData = Record<string, unknown>;

/** One state of a record, on a device, on the server or in a backup. */
export interface RecordVersion {
    /** Null for a tombstone. */
    data: RecordData | null;
    updatedAt: number;
    /** The ids of the most recent writes, the current one last. */
    writeIds: string[];
}

type Ancestry = Pick<RecordVersion, 'writeIds'>;

export function getCurrentWriteId({ writeIds }: Ancestry): string {
    return writeIds.at(-1) ?? '';
}

/** True when `version` is `ancestor` or was written on top of it. */
export function descendsFrom(version: Ancestry, ancestor: Ancestry): boolean {
    return version.writeIds.includes(getCurrentWriteId(ancestor));
}

/** Returns the ancestry of a merge. Each side gets half of the list, so that neither current write is dropped. */
export function joinAncestries(first: Ancestry, second: Ancestry, mergeWriteId: string): string[] {
    const countPerSide = MAX_WRITE_IDS / 2 - 1;
    return [...union(first.writeIds.slice(-countPerSide), second.writeIds.slice(-countPerSide)), mergeWriteId];
}

/** The winner has the greater `updatedAt`, then the greater write id, so every device picks the same one. */
export function rankVersions(first: RecordVersion, second: RecordVersion) {
    const isFirstLater =
        first.updatedAt === second.updatedAt
            ? getCurrentWriteId(first) > getCurrentWriteId(second)
            : first.updatedAt > second.updatedAt;
    return isFirstLater ? { winner: first, loser: second } : { winner: second, loser: first };
}

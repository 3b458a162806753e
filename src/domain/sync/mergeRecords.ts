import isEqual from 'lodash/isEqual';

import type { RecordData, RecordVersion } from './RecordVersion';
import { buildConflictCopies, type ConflictCopies } from './buildConflictCopies';

/** The types that merge by field, each with the values that stand in for a missing base. */
const emptyDataByType = new Map<string, RecordData>([
    ['task', { done: false, doneAt: null, categoryId: null, note: '' }],
    ['diaryEntry', { text: '', mood: null }],
    ['dayPage', { text: '', inkFileKey: null, thumbKey: null }],
    [
        'note',
        { title: '', body: '', folderId: null, tags: [], pinned: false, categoryId: null, day: null, trashedAt: null }
    ]
]);

/** The fields of a group always come from the same side. */
const fieldGroups = [
    ['inkFileKey', 'thumbKey'],
    ['done', 'doneAt']
];

interface MergeInput {
    type: string;
    /** The copy from which both sides descend, or null if there is none. */
    baseData: RecordData | null;
    winner: Pick<RecordVersion, 'data'>;
    loser: Pick<RecordVersion, 'data' | 'updatedAt'>;
}

export interface MergeResult {
    data: RecordData | null;
    conflictCopies: ConflictCopies;
}

function mergeFields(base: RecordData, winner: RecordData, loser: RecordData): RecordData {
    const merged = { ...loser, ...winner };
    for (const field of Object.keys(loser)) {
        const group = fieldGroups.find((fields) => fields.includes(field)) ?? [field];
        if (group.every((member) => isEqual(winner[member], base[member]))) {
            merged[field] = loser[field];
        }
    }
    return merged;
}

/** The trash empties itself, so a note stays there only with a body that was trashed as it stands. */
function restoreUnseenNote(merged: RecordData, sides: RecordData[]): RecordData {
    const wasBodyTrashed = sides.some((side) => side.trashedAt && side.body === merged.body);
    return merged.trashedAt && !wasBodyTrashed ? { ...merged, trashedAt: null } : merged;
}

/** Combines two concurrent versions of a record. Text or ink that loses is returned as conflict copies. */
export function mergeRecords({ type, baseData, winner, loser }: MergeInput): MergeResult {
    const emptyData = emptyDataByType.get(type);
    if (!emptyData || !loser.data) {
        return { data: winner.data, conflictCopies: { notes: [], inkConflicts: [] } };
    }
    const base = baseData ?? emptyData;
    const data =
        winner.data && restoreUnseenNote(mergeFields(base, winner.data, loser.data), [winner.data, loser.data]);
    const loserData = loser.data;
    const isFieldLost = (field: string) => loserData[field] !== base[field] && loserData[field] !== data?.[field];
    return { data, conflictCopies: buildConflictCopies(type, loserData, loser.updatedAt, isFieldLost) };
}

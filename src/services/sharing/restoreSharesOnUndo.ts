import { MINUTE_MS } from '@/constants/time';
import type { RecordChange } from '@/database/Database';
import { buildNewShare, listItemShares, saveSentShares } from '@/database/sharing/sentShareRepository';
import type { SentShare } from '@/database/sharing/sharingTables';
import { logError } from '@/lib/logError';
import type { CoreServices } from '@/services/CoreServices';

const UNDO_WINDOW_MS = MINUTE_MS;

/**
 * A deletion can sync, and so revoke the item's shares, while its Undo is still on screen. This shares the item
 * again when it returns. Returns a function that stops.
 */
export function restoreSharesOnUndo({ database }: CoreServices): () => void {
    const deletionsByItemId = new Map<string, { time: number; shares: SentShare[] }>();

    function handleChanges(changes: RecordChange[]) {
        return database.runTransaction(async (transaction) => {
            const { orm, currentTime } = transaction;
            for (const { id, after } of changes) {
                const deletion = deletionsByItemId.get(id);
                deletionsByItemId.delete(id);
                if (after === null) {
                    deletionsByItemId.set(id, { time: currentTime, shares: await listItemShares(orm, id) });
                } else if (deletion && currentTime - deletion.time < UNDO_WINDOW_MS) {
                    const shares = deletion.shares.map((share) => buildNewShare(share.ownerId, share, share.peerId));
                    await saveSentShares(transaction, shares);
                }
            }
        });
    }

    return database.subscribeToChanges(({ recordChanges }) => {
        const changes = recordChanges
            .filter(({ type }) => type === 'event' || type === 'timetable')
            .filter(({ id, after }) => after === null || deletionsByItemId.has(id));
        if (changes.length > 0) {
            handleChanges(changes).catch((error) => logError('Restoring shares', error));
        }
    });
}

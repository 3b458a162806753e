import { useMemo } from 'react';

import type { Database, Transaction } from '@/database/Database';
import { revertChanges } from '@/database/records/revertChanges';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';
import { i18n } from '@/lib/i18n';
import { logError } from '@/lib/logError';
import type { ToastMessage } from '@/stores/overlayStore';

interface WriteOptions {
    /** Shown after the commit, with an Undo button that reverts the records written. */
    undoText?: string;
}

/** Resolves to true after the commit. On failure it shows an error and resolves to false; it never rejects. */
export type RunWrite = (
    write: (transaction: Transaction) => Promise<unknown>,
    options?: WriteOptions
) => Promise<boolean>;

function createRunWrite(database: Database, showToast: (toast: ToastMessage) => void): RunWrite {
    return async function runWrite(write, { undoText } = {}) {
        try {
            const changes = await database.runTransaction(async (transaction) => {
                await write(transaction);
                return transaction.recordChanges;
            });
            if (undoText) {
                const undoWrite = () => void runWrite((transaction) => revertChanges(transaction, changes));
                showToast({ text: undoText, action: { label: i18n.t('common.undo'), onPress: undoWrite } });
            }
            return true;
        } catch (error) {
            logError('Writing to the database', error);
            showToast({ text: i18n.t('common.errors.writeFailed'), isError: true });
            return false;
        }
    };
}

/** Returns the same function on every render, so effects can depend on it. */
export function useDatabaseWrite(): RunWrite {
    const { database } = useAppServices();
    const showToast = useShowToast();
    return useMemo(() => createRunWrite(database, showToast), [database, showToast]);
}

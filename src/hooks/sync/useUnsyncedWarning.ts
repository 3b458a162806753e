import { useTranslation } from 'react-i18next';

import { useSyncSummary } from './useSyncSummary';

/** Returns a sentence that counts the changes held only by this device, or null when there are none. */
export function useUnsyncedWarning(): string | null {
    const { t } = useTranslation();
    const summary = useSyncSummary();
    const count = summary ? summary.waitingCount + summary.rejectedCount : 0;
    return count > 0 ? t('sync.signOut.unsynced', { count }) : null;
}

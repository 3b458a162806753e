import { useTranslation } from 'react-i18next';

import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { usePeers } from '@/hooks/sharing/useConnections';
import { useSetSharedPeers, useSharedPeerIds } from '@/hooks/sharing/useSharedPeers';
import { useShowToast } from '@/hooks/ui/useShowToast';
import type { SharedItemKey } from '@protocol/sharing';

import { PeerPickerRow } from './PeerPickerRow';
import { PeerPickerSheet } from './PeerPickerSheet';
import { formatPeerSelection } from './formatPeerSelection';

function useSaveSelection(item: SharedItemKey): (peerIds: string[]) => void {
    const { t } = useTranslation();
    const peers = usePeers() ?? [];
    const runWrite = useDatabaseWrite();
    const setSharedPeers = useSetSharedPeers();
    const showToast = useShowToast();

    async function saveSelection(peerIds: string[]) {
        if (await runWrite((transaction) => setSharedPeers(transaction, item, peerIds))) {
            const names = formatPeerSelection(peers, peerIds);
            showToast({
                text: peerIds.length > 0 ? t('sharing.picker.shared', { names }) : t('sharing.picker.stopped')
            });
        }
    }

    return (peerIds) => void saveSelection(peerIds);
}

/** Chooses who sees a stored item, and saves the choice. */
export function ShareSheet({ item, onClose }: { item: SharedItemKey; onClose: () => void }) {
    const peerIds = useSharedPeerIds(item.itemId);
    const saveSelection = useSaveSelection(item);
    return (
        peerIds && (
            // The key replaces a selection that started from a cached result.
            <PeerPickerSheet
                key={peerIds.join()}
                itemType={item.itemType}
                initialPeerIds={peerIds}
                onChange={saveSelection}
                onClose={onClose}
            />
        )
    );
}

/** Shows who sees a stored item, and saves a new choice. */
export function ShareRow({ item, iconColor }: { item: SharedItemKey; iconColor?: string }) {
    const peerIds = useSharedPeerIds(item.itemId);
    const saveSelection = useSaveSelection(item);
    return (
        peerIds && (
            <PeerPickerRow
                itemType={item.itemType}
                peerIds={peerIds}
                iconColor={iconColor}
                onChange={saveSelection}
            />
        )
    );
}

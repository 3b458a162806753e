import { i18n } from '@/lib/i18n';
import type { Connection } from '@protocol/sharing';

/** Returns "Nobody", the one selected name, or the number of people. */
export function formatPeerSelection(peers: Connection[], peerIds: string[]): string {
    const selectedPeers = peers.filter((peer) => peerIds.includes(peer.peerId));
    if (selectedPeers.length > 1) {
        return i18n.t('sharing.picker.peerCount', { count: selectedPeers.length });
    }
    return selectedPeers[0]?.displayName ?? i18n.t('sharing.picker.nobody');
}

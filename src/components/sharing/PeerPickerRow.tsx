import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { usePeers } from '@/hooks/sharing/useConnections';
import type { SharedItemType } from '@protocol/sharing';

import { PeerPickerSheet } from './PeerPickerSheet';
import { formatPeerSelection } from './formatPeerSelection';

interface PeerPickerRowProps {
    itemType: SharedItemType;
    peerIds: string[];
    iconColor?: string;
    onChange: (peerIds: string[]) => void;
}

/** The "Share with" row of a form. It changes nothing itself. */
export function PeerPickerRow({ itemType, peerIds, iconColor, onChange }: PeerPickerRowProps) {
    const { t } = useTranslation();
    const peers = usePeers();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="users"
                iconColor={iconColor}
                title={t('sharing.picker.title')}
                value={peers && formatPeerSelection(peers, peerIds)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <PeerPickerSheet
                    itemType={itemType}
                    initialPeerIds={peerIds}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

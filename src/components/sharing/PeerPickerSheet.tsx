import { useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RowCard } from '@/components/ui/Card';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePeers } from '@/hooks/sharing/useConnections';
import { useSession } from '@/hooks/sync/useSession';
import { useTheme } from '@/hooks/ui/useTheme';
import type { SharedItemType } from '@protocol/sharing';

import { PersonLabel } from './PersonLabel';

interface PeerPickerSheetProps {
    itemType: SharedItemType;
    initialPeerIds: string[];
    /** Called only when the selection has changed. */
    onChange: (peerIds: string[]) => void;
    onClose: () => void;
}

function NoPeersSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { account } = useSession();

    function openNextStep() {
        onClose();
        navigation.navigate(account ? 'Connections' : 'SignIn');
    }

    return (
        <Sheet
            title={t('sharing.picker.title')}
            onClose={onClose}
        >
            <Text tone="textMuted">{t(account ? 'sharing.picker.noPeers' : 'sharing.picker.signedOut')}</Text>
            <Button
                label={t(account ? 'sharing.picker.openConnections' : 'sync.signIn.title')}
                onPress={openNextStep}
            />
        </Sheet>
    );
}

export function PeerPickerSheet({ itemType, initialPeerIds, onChange, onClose }: PeerPickerSheetProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const peers = usePeers();
    const [peerIds, setPeerIds] = useState(initialPeerIds);
    const differsFromInitial = (selection: string[]) => xor(selection, initialPeerIds).length > 0;

    function submitSelection(selection: string[]) {
        onClose();
        if (differsFromInitial(selection)) {
            onChange(selection);
        }
    }

    if (!peers?.length) {
        return peers ? <NoPeersSheet onClose={onClose} /> : null;
    }
    return (
        <Sheet
            title={t('sharing.picker.title')}
            hasUnsavedChanges={differsFromInitial(peerIds)}
            onClose={onClose}
        >
            <Text tone="textMuted">{t(`sharing.picker.${itemType}`)}</Text>
            <RowCard>
                {peers.map((peer) => {
                    const isChecked = peerIds.includes(peer.peerId);
                    return (
                        <Row
                            key={peer.id}
                            role="checkbox"
                            aria-label={peer.displayName}
                            aria-checked={isChecked}
                            onPress={() => setPeerIds(xor(peerIds, [peer.peerId]))}
                        >
                            <PersonLabel connection={peer} />
                            <CheckCircle
                                isChecked={isChecked}
                                color={isChecked ? colors.accent : colors.textMuted}
                            />
                        </Row>
                    );
                })}
            </RowCard>
            <ButtonRow>
                {initialPeerIds.length > 0 && (
                    <Button
                        variant="danger"
                        label={t('sharing.picker.stop')}
                        onPress={() => submitSelection([])}
                    />
                )}
                <Button
                    label={t('common.done')}
                    onPress={() => submitSelection(peerIds)}
                />
            </ButtonRow>
        </Sheet>
    );
}

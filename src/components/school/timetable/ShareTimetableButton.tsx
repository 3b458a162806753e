import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareSheet } from '@/components/sharing/ShareControls';
import { IconButton } from '@/components/ui/IconButton';
import { useSharedPeerIds } from '@/hooks/sharing/useSharedPeers';

export function ShareTimetableButton({ id }: { id: string }) {
    const { t } = useTranslation();
    const peerIds = useSharedPeerIds(id);
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton
                icon="share-2"
                label={t('school.timetable.share')}
                variant={peerIds?.length ? 'selected' : 'filled'}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ShareSheet
                    item={{ itemType: 'timetable', itemId: id }}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

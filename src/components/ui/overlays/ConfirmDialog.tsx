import { useTranslation } from 'react-i18next';

import type { ConfirmationRequest } from '@/stores/overlayStore';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Text } from '../Text';

import { DialogFrame } from './DialogFrame';
import { Overlay } from './Overlay';

const MAX_WIDTH = 380;

export function ConfirmDialog({ request, onClose }: { request: ConfirmationRequest; onClose: () => void }) {
    const { t } = useTranslation();

    function confirmRequest() {
        onClose();
        request.onConfirm();
    }

    return (
        <Overlay onDismiss={onClose}>
            <DialogFrame
                label={request.title}
                maxWidth={MAX_WIDTH}
            >
                <Text
                    role="heading"
                    variant="heading"
                >
                    {request.title}
                </Text>
                <Text tone="textMuted">{request.message}</Text>
                <ButtonRow>
                    <Button
                        variant="secondary"
                        label={request.cancelLabel ?? t('common.cancel')}
                        onPress={onClose}
                    />
                    <Button
                        variant={request.isDestructive ? 'danger' : 'primary'}
                        label={request.confirmLabel}
                        onPress={confirmRequest}
                    />
                </ButtonRow>
            </DialogFrame>
        </Overlay>
    );
}

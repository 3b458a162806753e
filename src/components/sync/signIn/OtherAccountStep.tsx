import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServerAction } from '@/hooks/sync/useServerAction';
import { useRequestConfirmation } from '@/hooks/ui/useRequestConfirmation';
import type { LocalDataChoice } from '@/services/sync/account/AccountService';

import { StepHeading } from './StepHeading';

interface OtherAccountStepProps {
    email: string;
    onChoose: (choice: LocalDataChoice) => Promise<void>;
}

export function OtherAccountStep({ email, onChoose }: OtherAccountStepProps) {
    const { t } = useTranslation(undefined, { keyPrefix: 'sync.signIn.otherAccount' });
    const requestConfirmation = useRequestConfirmation();
    const { runAction, isPending } = useServerAction(onChoose, { showsErrorToast: true });

    function confirmRemoval() {
        requestConfirmation({
            title: t('confirmTitle'),
            message: t('confirmMessage'),
            confirmLabel: t('confirm'),
            isDestructive: true,
            onConfirm: () => runAction('remove')
        });
    }

    return (
        <>
            <StepHeading
                icon="users"
                title={t('title')}
                message={t('message', { email })}
            />
            <Button
                label={t('add')}
                isDisabled={isPending}
                onPress={() => runAction('add')}
            />
            <Button
                variant="danger"
                label={t('remove')}
                isDisabled={isPending}
                onPress={confirmRemoval}
            />
        </>
    );
}

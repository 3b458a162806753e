import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconHeading } from '@/components/ui/IconHeading';
import { useServerAction } from '@/hooks/sync/useServerAction';
import { useRequestConfirmation } from '@/hooks/ui/useRequestConfirmation';
import type { LocalDataChoice } from '@/services/sync/account/AccountService';

interface OtherAccountStepProps {
    email: string;
    onChoose: (choice: LocalDataChoice) => Promise<void>;
}

export function OtherAccountStep({ email, onChoose }: OtherAccountStepProps) {
    const { t } = useTranslation();
    const requestConfirmation = useRequestConfirmation();
    const { runAction, isPending } = useServerAction(onChoose, { showsErrorToast: true });

    function confirmRemoval() {
        requestConfirmation({
            title: t('sync.signIn.otherAccount.confirmTitle'),
            message: t('sync.signIn.otherAccount.confirmMessage'),
            confirmLabel: t('sync.signIn.otherAccount.confirm'),
            isDestructive: true,
            onConfirm: () => runAction('remove')
        });
    }

    return (
        <>
            <IconHeading
                icon="users"
                title={t('sync.signIn.otherAccount.title')}
                message={t('sync.signIn.otherAccount.message', { email })}
            />
            <Button
                label={t('sync.signIn.otherAccount.add')}
                isDisabled={isPending}
                onPress={() => runAction('add')}
            />
            <Button
                variant="danger"
                label={t('sync.signIn.otherAccount.remove')}
                isDisabled={isPending}
                onPress={confirmRemoval}
            />
        </>
    );
}

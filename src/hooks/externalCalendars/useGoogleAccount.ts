import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRequestConfirmation } from '@/hooks/ui/useRequestConfirmation';
import { useRunAction } from '@/hooks/ui/useRunAction';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';
import { reportSourceFailure } from '@/services/externalCalendars/SourceConnection';

export function useGoogleAccount() {
    const { t } = useTranslation();
    const { googleSession, connections } = useAppServices().externalCalendars;
    const showToast = useShowToast();
    const runAction = useRunAction();
    const requestConfirmation = useRequestConfirmation();

    const signIn = useMutation({
        async mutationFn() {
            const result = await googleSession?.signIn();
            if (result === 'connected') {
                await connections.google?.connectSource();
            } else if (result === 'scopesMissing') {
                showToast({ text: t('externalCalendars.google.scopesMissing'), isError: true });
            }
        },
        onError(error) {
            reportSourceFailure(error);
            showToast({ text: t('externalCalendars.google.connectFailed'), isError: true });
        }
    });

    async function signOut() {
        await connections.google?.disconnectSource();
        await googleSession?.signOut();
    }

    return {
        isConnecting: signIn.isPending,
        connectGoogle: () => signIn.mutate(),
        disconnectGoogle: () =>
            requestConfirmation({
                title: t('externalCalendars.google.disconnectTitle'),
                message: t('externalCalendars.google.disconnectMessage'),
                confirmLabel: t('externalCalendars.google.disconnect'),
                isDestructive: true,
                onConfirm: () => runAction('Disconnecting Google', signOut)
            })
    };
}

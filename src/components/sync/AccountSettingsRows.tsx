import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { palette } from '@/constants/palette';
import { useServerAction } from '@/hooks/sync/useServerAction';
import { useSession } from '@/hooks/sync/useSession';
import { useUnsyncedCount } from '@/hooks/sync/useSyncSummary';
import { useRequestConfirmation } from '@/hooks/ui/useRequestConfirmation';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';

function useAccountAction(name: 'signOut' | 'deleteAccount') {
    const { t } = useTranslation();
    const { account } = useAppServices().sync;
    const showToast = useShowToast();
    return useServerAction(() => account[name]().then(() => showToast({ text: t(`sync.${name}.done`) })), {
        showsErrorToast: true
    });
}

export function AccountSettingsRows() {
    const { t } = useTranslation();
    const { account } = useSession();
    const unsyncedCount = useUnsyncedCount();
    const requestConfirmation = useRequestConfirmation();
    const signOut = useAccountAction('signOut');
    const deletion = useAccountAction('deleteAccount');

    function confirmSignOut() {
        const unsyncedWarning = unsyncedCount > 0 && t('sync.signOut.unsynced', { count: unsyncedCount });
        requestConfirmation({
            title: t('sync.signOut.title'),
            message: compact([unsyncedWarning, t('sync.signOut.message')]).join(' '),
            confirmLabel: t('sync.signOut.label'),
            onConfirm: signOut.runAction
        });
    }

    function confirmDeletion() {
        requestConfirmation({
            title: t('sync.deleteAccount.title'),
            message: t('sync.deleteAccount.message'),
            confirmLabel: t('sync.deleteAccount.confirm'),
            isDestructive: true,
            onConfirm: deletion.runAction
        });
    }

    if (!account) {
        return null;
    }
    return (
        <>
            <ListRow
                icon="log-out"
                iconColor={palette.slate}
                title={t('sync.signOut.label')}
                hasChevron={false}
                onPress={confirmSignOut}
            />
            <ListRow
                icon="trash-2"
                iconColor={palette.red}
                tone="danger"
                title={t('sync.deleteAccount.label')}
                subtitle={deletion.isPending ? t('sync.deleteAccount.inProgress') : undefined}
                hasChevron={false}
                onPress={deletion.isPending ? undefined : confirmDeletion}
            >
                {deletion.isPending && (
                    <ActivityIndicator
                        aria-hidden
                        color={palette.red}
                    />
                )}
            </ListRow>
        </>
    );
}
